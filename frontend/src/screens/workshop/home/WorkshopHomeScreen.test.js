import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildLocation } from '../../../../test/adapters/location';
import { buildBookedJob, buildJob, buildTimestamp } from '../../../../test/builders/jobs';
import { buildMembership } from '../../../../test/builders/membership';
import { buildPage, getRequestBodies, mockApi } from '../../../../test/mockApi';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import { queryKeys } from '../../../hooks/queryKeys';
import WorkshopHomeScreen from './WorkshopHomeScreen';

const AVAILABILITY_URL = '/me/workshop/availability';
const COLLEAGUE = { mechanicId: 'user-2', mechanicName: 'Emre Aydın' };

async function renderHome({
  workshop,
  jobs = [],
  requests = [],
  appointments = [],
  adapters,
} = {}) {
  mockApi.onGet('/me/workshop').reply(200, buildMembership({ workshop }));
  mockApi
    .onGet('/jobs', { params: { group: 'running', cursor: null } })
    .reply(200, buildPage(jobs));
  mockApi.onGet('/requests').reply(200, buildPage(requests));
  mockApi.onGet('/appointments').reply(200, buildPage(appointments));
  const result = await renderScreen(WorkshopHomeScreen, { role: 'workshop_member', adapters });
  await screen.findByRole('heading', { name: /^REQUESTS/ });
  return result;
}

test('leads the owner to a dispute that waits for a statement', async () => {
  const payout = { state: 'disputed', category: 'brakes', amountCents: 24000, refundedCents: 0 };
  const payouts = [
    { ...payout, jobId: 'job-1', needsStatement: false },
    { ...payout, jobId: 'job-2', needsStatement: true },
  ];
  mockApi.onGet('/payouts').reply(200, buildPage(payouts));
  const { onNavigate } = await renderHome();

  await pressButton(/Disputed/);

  expect(onNavigate).toHaveBeenCalledWith('Job', { jobId: 'job-2' });
});

test('switches availability off', async () => {
  mockApi.onPut(AVAILABILITY_URL).reply(200, {});
  await renderHome();

  await fireEvent.press(screen.getByRole('switch'));

  await waitFor(() =>
    expect(getRequestBodies('put', AVAILABILITY_URL)).toEqual([{ available: false }]),
  );
});

test('stays available when the switch fails', async () => {
  mockApi.onPut(AVAILABILITY_URL).networkError();
  await renderHome();

  await fireEvent.press(screen.getByRole('switch'));

  expect(await screen.findByRole('switch', { disabled: false })).toBeChecked();
});

test.each(['suspended', 'closed'])('disables the switch of a %s workshop', async (status) => {
  await renderHome({ workshop: { status } });

  expect(screen.getByRole('switch', { checked: false })).toBeDisabled();
});

test('leads back to a running emergency', async () => {
  const { onNavigate } = await renderHome({ jobs: [buildBookedJob({ status: 'en_route' })] });

  await pressButton(/On the way/);

  expect(onNavigate).toHaveBeenCalledWith('Job', { jobId: 'job-1' });
});

test('names the colleague who has a running job', async () => {
  await renderHome({ jobs: [buildBookedJob({ status: 'en_route', ...COLLEAGUE })] });

  expect(await screen.findByText(/Emre Aydın/)).toBeOnTheScreen();
});

test("names no mechanic on the user's own running job", async () => {
  const mechanic = { mechanicId: 'user-1', mechanicName: 'Lena Krüger' };

  await renderHome({ jobs: [buildBookedJob({ status: 'in_progress', ...mechanic })] });

  expect(await screen.findByRole('button', { name: /Battery/ })).not.toHaveTextContent(/Lena/);
});

test("lists the user's own running job before a colleague's", async () => {
  const colleagueJob = buildBookedJob({ id: 'job-2', status: 'in_progress', ...COLLEAGUE });
  const ownJob = buildBookedJob({ status: 'in_progress', mechanicId: 'user-1' });

  await renderHome({ jobs: [colleagueJob, ownJob] });

  expect(screen.getAllByText(/^Battery/).at(-1)).toHaveTextContent(/Emre Aydın/);
});

test('shows an error when only the running jobs fail to load', async () => {
  mockApi.onGet('/jobs').reply(500, { code: 'internal_error' });
  mockApi.onGet(/requests|appointments/).reply(200, buildPage([]));

  await renderScreen(WorkshopHomeScreen, { role: 'workshop_member' });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('names the colleague who has started an appointment', async () => {
  await renderHome({ appointments: [buildBookedJob({ status: 'in_progress', ...COLLEAGUE })] });

  expect(screen.getByText(/Emre Aydın/)).toBeOnTheScreen();
});

test('warns when the app opens during a drive without the location permission', async () => {
  const job = buildBookedJob({ status: 'en_route', mechanicId: 'user-1' });

  await renderHome({ jobs: [job], adapters: { location: buildLocation({ isGranted: false }) } });

  expect(await screen.findByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
});

test('announces a request that arrives later', async () => {
  const knownRequest = buildJob();
  const { queryClient } = await renderHome({ requests: [knownRequest] });
  const newRequest = buildJob({ id: 'job-2', category: 'flat_tyre' });
  mockApi.onGet('/requests').reply(200, buildPage([knownRequest, newRequest]));

  await act(() => queryClient.invalidateQueries({ queryKey: queryKeys.jobLists }));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringMatching(/^New request: Flat tyre, 2\skm away$/)],
  ]);
});

test('hides a saved request that has expired since', async () => {
  await renderHome({ requests: [buildJob({ expiresAt: buildTimestamp(-1) })] });

  expect(screen.getByText('No open requests')).toBeOnTheScreen();
});

test('hides a saved appointment whose day has passed since', async () => {
  await renderHome({ appointments: [buildBookedJob({ appointmentAt: '2026-01-05T09:00:00Z' })] });

  expect(screen.getByText('No upcoming appointments')).toBeOnTheScreen();
});

test('mounts a bounded number of requests', async () => {
  const requests = Array.from({ length: 200 }, (_, index) => buildJob({ id: `job-${index}` }));

  await renderHome({ requests });

  expect(screen.getAllByText('Send offer').length).toBeLessThan(20);
});
