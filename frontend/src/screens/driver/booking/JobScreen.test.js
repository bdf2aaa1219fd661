import { act, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Linking } from 'react-native';
import { buildBookedJob, buildJob, buildTimestamp } from '../../../../test/builders/jobs';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { pressAndConfirm, pressButton, renderScreen } from '../../../../test/renderScreen';
import { queryKeys } from '../../../hooks/queryKeys';
import JobScreen from './JobScreen';

jest.mock('expo-haptics');

function mockJob(job) {
  mockApi.onGet('/jobs/job-1').reply(200, job);
}

async function renderJob(job) {
  mockJob(job);
  const result = await renderScreen(JobScreen, { params: { jobId: 'job-1' } });
  await screen.findByRole('heading', { name: 'Battery' });
  return result;
}

function buildStartedJob(status, overrides) {
  const allowedActions = ['open_dispute'];
  return buildBookedJob({ status, mechanicName: 'Jonas Weber', allowedActions, ...overrides });
}

function receiveJob(queryClient, job) {
  return act(() => queryClient.setQueryData(queryKeys.job('job-1'), job));
}

test('opens live tracking when the mechanic sets off', async () => {
  const { onNavigate, queryClient } = await renderJob(buildBookedJob());

  await receiveJob(queryClient, buildStartedJob('en_route'));

  expect(onNavigate).toHaveBeenCalledWith('LiveTracking', { jobId: 'job-1' });
});

test('stays on a job whose mechanic was already on the way', async () => {
  const { onNavigate } = await renderJob(buildStartedJob('en_route'));

  expect(onNavigate).not.toHaveBeenCalled();
});

test('announces a status change', async () => {
  const { queryClient } = await renderJob(buildStartedJob('en_route'));

  await receiveJob(queryClient, buildStartedJob('in_progress'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Job status: In progress',
  );
});

test('plays a haptic when the mechanic arrives', async () => {
  const { queryClient } = await renderJob(buildStartedJob('en_route'));
  Haptics.notificationAsync.mockClear();

  await receiveJob(queryClient, buildStartedJob('in_progress'));

  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test('names the refund before cancelling a booking', async () => {
  await renderJob(buildBookedJob({ allowedActions: ['cancel'] }));

  await pressButton('Cancel booking');

  expect(screen.getByText('The full €100.00 goes back to your card.')).toBeOnTheScreen();
});

test('cancels a booking after the confirmation', async () => {
  await renderJob(buildBookedJob({ allowedActions: ['cancel'] }));

  await pressAndConfirm('Cancel booking');

  expect(getRequestBodies('post', '/jobs/job-1/cancel')).toHaveLength(1);
});

test('offers "Cancel and ask again" once the promised arrival has passed', async () => {
  await renderJob(buildBookedJob({ allowedActions: ['cancel'] }));
  mockJob(buildBookedJob({ allowedActions: ['cancel', 'repeat'] }));

  await act(() => jest.advanceTimersByTime(15 * 60_000));

  expect(await screen.findByRole('button', { name: 'Cancel and ask again' })).toBeOnTheScreen();
});

test('opens the new request after "Cancel and ask again"', async () => {
  mockApi.onPost('/jobs/job-1/repeat').reply(201, { id: 'job-2', status: 'requested' });
  const { onNavigate } = await renderJob(buildBookedJob({ allowedActions: ['cancel', 'repeat'] }));

  await pressAndConfirm('Cancel and ask again');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Job', { jobId: 'job-2' }));
});

test('retries "Send again" with the same idempotency key', async () => {
  mockApi.onPost('/jobs/job-1/repeat').networkError();
  await renderJob(buildJob({ status: 'expired', allowedActions: ['repeat'] }));
  await pressButton('Send again');
  await screen.findByRole('alert');

  await pressButton('Send again');

  const [firstBody, secondBody] = getRequestBodies('post', '/jobs/job-1/repeat');
  expect(secondBody).toEqual(firstBody);
});

test('asks for a rating after confirming completion', async () => {
  mockApi.onPost('/jobs/job-1/confirm-completion').reply(200, { id: 'job-1' });
  const { onNavigate } = await renderJob(
    buildStartedJob('completed_pending', {
      allowedActions: ['confirm_completion'],
      autoConfirmAt: buildTimestamp(72 * 60),
    }),
  );

  await pressButton('Confirm completion');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('RateJob', { jobId: 'job-1' }));
});

test("navigates to the workshop's position for an appointment", async () => {
  await renderJob(buildBookedJob({ type: 'service', allowedActions: ['cancel'] }));

  await pressButton('Navigate');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining('52.51,13.42'));
});

test('calls a workshop that has a phone number', async () => {
  const job = buildBookedJob();
  await renderJob({ ...job, workshop: { ...job.workshop, phone: '030 2345678' } });

  await pressButton('Call');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:0302345678');
});

test("shows the workshop's reason for a cancellation", async () => {
  const cancelReason = 'Our van broke down.';

  await renderJob(buildBookedJob({ status: 'cancelled', cancelledBy: 'workshop', cancelReason }));

  expect(screen.getByText(cancelReason)).toBeOnTheScreen();
});
