import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDispute, buildDisputedJob } from '../../../../test/builders/disputes';
import { buildBookedJob } from '../../../../test/builders/jobs';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../test/renderScreen';
import OpenDisputeScreen from './OpenDisputeScreen';

const DISPUTE_URL = '/jobs/job-1/dispute';
const STATEMENT = 'The engine started by itself.';

async function renderFormWithStatement() {
  mockApi.onGet('/jobs/job-1').reply(200, buildBookedJob({ status: 'en_route' }));
  await renderScreen(OpenDisputeScreen, { params: { jobId: 'job-1', jobStatus: 'en_route' } });
  await fillField('What happened?', STATEMENT);
}

test('sends a late cancellation as a dispute', async () => {
  mockApi.onPost(DISPUTE_URL).reply(201, buildDispute());
  await renderFormWithStatement();
  await fireEvent.press(screen.getByRole('radio', { name: 'I want to cancel' }));

  await pressButton('Open dispute');

  expect(getRequestBodies('post', DISPUTE_URL)).toEqual([
    { reason: 'late_cancellation', driverStatement: STATEMENT },
  ]);
});

test('asks for a reason', async () => {
  await renderFormWithStatement();

  await pressButton('Open dispute');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('keeps the statement when the server is unreachable', async () => {
  mockApi.onPost(DISPUTE_URL).networkError();
  await renderFormWithStatement();
  await fireEvent.press(screen.getByRole('radio', { name: 'Nobody came' }));

  await pressButton('Open dispute');

  await screen.findByRole('alert', { name: /No connection/ });
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(STATEMENT);
});

test('closes the form when the response is lost but the dispute was opened', async () => {
  mockApi.onPost(DISPUTE_URL).timeout();
  await renderFormWithStatement();
  await fireEvent.press(screen.getByRole('radio', { name: 'Nobody came' }));
  mockApi.onGet('/jobs/job-1').reply(200, buildDisputedJob());

  await pressButton('Open dispute');

  await waitFor(() => expect(screen.queryByLabelText('What happened?')).not.toBeOnTheScreen());
});
