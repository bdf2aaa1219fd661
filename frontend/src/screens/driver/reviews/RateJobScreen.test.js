import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBookedJob } from '../../../../test/builders/jobs';
import { buildReview } from '../../../../test/builders/reviews';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../test/renderScreen';
import RateJobScreen from './RateJobScreen';

const REVIEW_PATH = '/jobs/job-1/review';

async function renderForm() {
  mockApi.onGet('/jobs/job-1').reply(200, buildBookedJob({ status: 'completed' }));
  await renderScreen(RateJobScreen, { params: { jobId: 'job-1' } });
}

async function submitReview() {
  await renderForm();
  await fireEvent.press(await screen.findByRole('radio', { name: '4 out of 5 stars' }));
  await fillField('Your review (optional)', 'Quick.');
  await pressButton('Send review');
}

test('sends the stars and the text', async () => {
  mockApi.onPost(REVIEW_PATH).reply(201, buildReview());

  await submitReview();

  await waitFor(() =>
    expect(getRequestBodies('post', REVIEW_PATH)).toEqual([{ stars: 4, text: 'Quick.' }]),
  );
});

test('closes once the review is saved', async () => {
  mockApi.onPost(REVIEW_PATH).reply(201, buildReview());

  await submitReview();

  await waitFor(() => expect(screen.queryByText('Send review')).toBeNull());
});

test('asks for stars before sending', async () => {
  await renderForm();

  await pressButton('Send review');

  expect(await screen.findByRole('alert')).toHaveTextContent('Please choose 1 to 5 stars.');
});

test('keeps the text when the server is unreachable', async () => {
  mockApi.onPost(REVIEW_PATH).networkError();

  await submitReview();

  await screen.findByRole('alert', { name: /No connection/ });
  expect(screen.getByDisplayValue('Quick.')).toBeOnTheScreen();
});
