import { screen, waitFor } from '@testing-library/react-native';
import { buildBookedJob, buildTimestamp } from '../../../test/builders/jobs';
import { buildReview } from '../../../test/builders/reviews';
import { mockApi } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import JobReviewSection from './JobReviewSection';

function renderSection({ status = 'completed', review = null, reviewableUntil = null } = {}) {
  mockApi.onGet('/jobs/job-1/review').reply(200, { review, reviewableUntil });
  return renderScreen(() => <JobReviewSection job={buildBookedJob({ status })} />);
}

test('leads to the form while the job can be reviewed', async () => {
  const { onNavigate } = await renderSection({ reviewableUntil: buildTimestamp(60) });

  await pressButton('Rate');

  expect(onNavigate).toHaveBeenCalledWith('RateJob', { jobId: 'job-1' });
});

test('shows the given review', async () => {
  await renderSection({ review: buildReview() });

  expect(await screen.findByLabelText('4 out of 5 stars')).toBeOnTheScreen();
});

test('offers no review after the review period', async () => {
  await renderSection();

  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  expect(screen.queryByRole('button')).toBeNull();
});

test('requests nothing for an unfinished job', async () => {
  await renderSection({ status: 'in_progress' });

  expect(mockApi.history.get).toHaveLength(0);
});
