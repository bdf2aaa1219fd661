import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { buildBookedJob, buildTimestamp } from '../../../../../test/builders/jobs';
import { mockApi } from '../../../../../test/mockApi';
import { renderScreen } from '../../../../../test/renderScreen';
import { queryKeys } from '../../../../hooks/queryKeys';
import { useConnectionStore } from '../../../../stores/connectionStore';
import LiveTrackingScreen from './LiveTrackingScreen';

jest.mock('./PingStatus', () => mockWithProfiler('./PingStatus'));
jest.mock('./TrackingEta', () => mockWithProfiler('./TrackingEta'));
jest.mock('../../../../components/job/TrackingMap', () =>
  mockWithProfiler('../../../../components/job/TrackingMap'),
);
jest.mock('./TrackingSummary', () => mockWithProfiler('./TrackingSummary'));

const renderedComponentNames = new Set();

function mockWithProfiler(modulePath) {
  const Component = jest.requireActual(modulePath).default;
  return function ProfiledComponent(props) {
    return (
      <Profiler id={Component.name} onRender={(id) => renderedComponentNames.add(id)}>
        <Component {...props} />
      </Profiler>
    );
  };
}

function buildPing(overrides) {
  return { lat: 52.53, lng: 13.39, at: buildTimestamp(), distanceKm: 2.1, etaMin: 8, ...overrides };
}

async function renderTracking(ping, jobOverrides) {
  const job = buildBookedJob({ status: 'en_route', mechanicName: 'Jonas Weber', ...jobOverrides });
  mockApi.onGet('/jobs/job-1').reply(200, job);
  mockApi.onGet('/jobs/job-1/pings/latest').reply(200, ping);
  return renderScreen(LiveTrackingScreen, { params: { jobId: 'job-1' } });
}

function receivePing(queryClient, ping) {
  return act(() => queryClient.setQueryData(queryKeys.latestPing('job-1'), ping));
}

test('says that it is waiting before the first ping', async () => {
  await renderTracking(null);

  expect(await screen.findByText('Waiting for the position…')).toBeOnTheScreen();
});

test("shows the latest ping's ETA", async () => {
  await renderTracking(buildPing());

  expect(await screen.findByText('About 8 min')).toBeOnTheScreen();
});

test('shows the distance when a service job has no ETA', async () => {
  await renderTracking(buildPing({ etaMin: null }), { type: 'service' });

  expect(await screen.findByText('2.1 km away')).toBeOnTheScreen();
});

test('animates the marker to a new ping', async () => {
  const { queryClient } = await renderTracking(buildPing());
  await screen.findByText('Live');

  await receivePing(queryClient, buildPing({ lat: 52.525 }));

  expect(screen.getByTestId('map').props.markers).toContainEqual(
    expect.objectContaining({ label: 'Mechanic', lat: 52.525, isAnimated: true }),
  );
});

test('keeps the first ping when an earlier, empty response arrives after it', async () => {
  const { queryClient } = await renderTracking(null);
  await screen.findByText('Waiting for the position…');
  await receivePing(queryClient, buildPing());

  await act(() => queryClient.refetchQueries({ queryKey: queryKeys.latestPing('job-1') }));

  expect(screen.getByText('About 8 min')).toBeOnTheScreen();
});

test('re-renders only the parts that show a new ping', async () => {
  const { queryClient } = await renderTracking(buildPing());
  await screen.findByText('Live');
  renderedComponentNames.clear();

  await receivePing(queryClient, buildPing({ lat: 52.525, etaMin: 4 }));

  expect(renderedComponentNames).toEqual(new Set(['TrackingMap', 'TrackingEta', 'PingStatus']));
});

test("measures a ping's age by the server's clock", async () => {
  await renderTracking(buildPing(), { serverTime: buildTimestamp(3.5) });

  expect(await screen.findByText('Position last updated 3 min ago')).toBeOnTheScreen();
});

test('counts a ping under a minute old as live', async () => {
  await renderTracking(buildPing({ at: buildTimestamp(-0.5) }));

  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

test("hides the mechanic's position after the arrival", async () => {
  await renderTracking(buildPing(), { status: 'in_progress' });

  await screen.findByText('Jonas has arrived');
  expect(screen.queryByLabelText('Mechanic')).not.toBeOnTheScreen();
});

test('returns to the job when the workshop has cancelled', async () => {
  const { onNavigate } = await renderTracking(null, { status: 'cancelled' });

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Job', { jobId: 'job-1' }));
});

test('does not call a position live while offline', async () => {
  await renderTracking(buildPing());
  await screen.findByText('Live');

  await act(() => useConnectionStore.setState({ isDeviceOnline: false }));

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});
