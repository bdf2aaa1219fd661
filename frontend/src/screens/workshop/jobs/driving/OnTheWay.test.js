import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { backgroundLocation } from '../../../../../test/adapters/backgroundLocation';
import { buildLocation } from '../../../../../test/adapters/location';
import { buildBookedJob, buildTimestamp } from '../../../../../test/builders/jobs';
import { mockApi } from '../../../../../test/mockApi';
import { pressButton } from '../../../../../test/renderScreen';
import { renderWorkshopJob } from '../../../../../test/renderWorkshopJob';
import { usePositionSharing } from '../../../../hooks/positionSharingHooks';
import { queryKeys } from '../../../../hooks/queryKeys';
import { reportPosition, usePositionSharingStore } from '../../../../stores/positionSharingStore';
import JobScreen from '../JobScreen';

const JOB = buildBookedJob({
  status: 'en_route',
  mechanicId: 'user-1',
  allowedActions: ['start_work', 'cancel'],
});
const PING = { lat: 52.54, lng: 13.4, at: buildTimestamp(), distanceKm: 2.1 };

function SharingJobScreen(screenProps) {
  usePositionSharing();
  return <JobScreen {...screenProps} />;
}

async function renderDrive(options) {
  usePositionSharingStore.setState(usePositionSharingStore.getInitialState());
  mockApi.onGet('/me/tracked-jobs').reply(200, { jobIds: [JOB.id] });
  mockApi.onGet('/jobs/job-1/pings/latest').reply(200, PING);
  mockApi.onPost().reply(200, PING);
  const result = await renderWorkshopJob(SharingJobScreen, JOB, options);
  await screen.findByRole('heading', { name: '2.1 km to go' });
  return result;
}

async function resumeApp() {
  await act(() => focusManager.setFocused(false));
  await act(() => focusManager.setFocused(true));
}

test('starts the location updates when the app opens during a drive', async () => {
  await renderDrive();

  await waitFor(() => expect(backgroundLocation.startUpdates).toHaveBeenCalledTimes(1));
});

test('does not claim to share before the first ping is confirmed', async () => {
  await renderDrive();

  expect(screen.getByText('Finding your position')).toBeOnTheScreen();
});

test('claims to share once a ping is confirmed', async () => {
  await renderDrive();

  await act(() => reportPosition({ ...PING, timestampMs: Date.now() }));

  expect(screen.getByText('Sharing your position')).toBeOnTheScreen();
});

test('says that it is not sharing when the updates fail to start', async () => {
  backgroundLocation.startUpdates.mockRejectedValueOnce(new Error('Location services disabled'));

  await renderDrive();

  expect(await screen.findByText('Not sharing')).toBeOnTheScreen();
});

test('retries a failed start when the app resumes', async () => {
  backgroundLocation.startUpdates.mockRejectedValueOnce(new Error('Location services disabled'));
  await renderDrive();

  await resumeApp();

  await waitFor(() => expect(backgroundLocation.startUpdates).toHaveBeenCalledTimes(2));
});

test('leads to Settings when the permission is denied for good', async () => {
  const location = buildLocation({ isGranted: false, canAskAgain: false });
  await renderDrive({ adapters: { location } });

  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('starts the location updates once the permission is granted', async () => {
  await renderDrive({ adapters: { location: buildLocation({ isGranted: false }) } });

  await pressButton('Allow location');

  await waitFor(() => expect(backgroundLocation.startUpdates).toHaveBeenCalledTimes(1));
});

test('stops the location updates after "Arrived"', async () => {
  await renderDrive();
  mockApi.onGet('/me/tracked-jobs').reply(200, { jobIds: [] });

  await pressButton('Arrived');

  await waitFor(() => expect(backgroundLocation.stopUpdates).toHaveBeenCalled());
});

test('keeps the newer distance when an older ping is fetched', async () => {
  const { queryClient } = await renderDrive();
  const olderPing = { ...PING, at: buildTimestamp(-10), distanceKm: 3 };
  mockApi.onGet('/jobs/job-1/pings/latest').reply(200, olderPing);

  await act(() => queryClient.refetchQueries({ queryKey: queryKeys.latestPing(JOB.id) }));

  expect(screen.getByText('2.1 km to go')).toBeOnTheScreen();
});
