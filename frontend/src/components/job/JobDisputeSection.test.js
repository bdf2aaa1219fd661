import { screen } from '@testing-library/react-native';
import {
  buildDispute,
  buildDisputedJob,
  buildResolvedDispute,
} from '../../../test/builders/disputes';
import { mockApi } from '../../../test/mockApi';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import JobDisputeSection from './JobDisputeSection';

function renderSection(dispute) {
  mockApi.onGet('/jobs/job-1/dispute').reply(200, dispute);
  return renderScreen(() => <JobDisputeSection job={buildDisputedJob()} />);
}

test('leads a side without a statement to the statement form', async () => {
  const { onNavigate } = await renderSection(buildDispute({ canAddStatement: true }));

  await pressButton('Give your statement');

  expect(onNavigate).toHaveBeenCalledWith('DisputeStatement', { jobId: 'job-1' });
});

test('shows both amounts of a partial refund', async () => {
  await renderSection(buildResolvedDispute());

  expect(await screen.findByText('€30.00')).toBeOnTheScreen();
  expect(screen.getByText('€70.00')).toBeOnTheScreen();
});

test('explains a dispute that the system opened', async () => {
  await renderSection(buildDispute({ openedBy: 'system', reason: 'stalled' }));

  expect(await screen.findByText(/made no progress for 7 days/)).toBeOnTheScreen();
});

test('explains a refund that no reviewer decided', async () => {
  await renderSection(buildResolvedDispute({ isAutoRefunded: true, decisionReason: null }));

  expect(await screen.findByText(/refunded automatically/)).toBeOnTheScreen();
});

test("shows a reason in the driver's own words", async () => {
  await renderSection(buildDispute({ reason: 'Wrong oil' }));

  expect(await screen.findByText('DRIVER · WRONG OIL')).toBeOnTheScreen();
});
