import { installTestAdapters } from '../../test/adapters';
import { backgroundLocation } from '../../test/adapters/backgroundLocation';
import { getRequestBodies, mockApi } from '../../test/mockApi';
import { adapters } from '../adapters';
import { endLogin, startLogin, useLoginStore } from './loginStore';
import { reportPosition, setSharedJobs, usePositionSharingStore } from './positionSharingStore';
import { useServerClockStore } from './serverClockStore';

const PINGS_URL = '/jobs/job-1/pings';
const START_MS = Date.parse('2027-01-12T09:00:00Z');

function reportPositionAt(elapsedSeconds) {
  return reportPosition({ lat: 52.5, lng: 13.4, timestampMs: START_MS + elapsedSeconds * 1_000 });
}

function listPingTimes() {
  return getRequestBodies('post', PINGS_URL).map(({ at }) => (Date.parse(at) - START_MS) / 1_000);
}

/** Empties the stores and keeps the storage, as a new JavaScript context does. */
async function resetStores() {
  useLoginStore.setState(useLoginStore.getInitialState());
  await setSharedJobs([]);
  usePositionSharingStore.setState(usePositionSharingStore.getInitialState());
  backgroundLocation.stopUpdates.mockClear();
}

beforeEach(async () => {
  installTestAdapters();
  await resetStores();
  await startLogin({ token: 'token-1', user: { id: 'user-1', language: 'en' } });
  mockApi.onPost(PINGS_URL).reply(200, {});
});

describe('during a drive', () => {
  beforeEach(() => setSharedJobs(['job-1']));

  test('sends one ping per 10 s', async () => {
    for (const elapsedSeconds of [0, 1, 9, 10, 15, 19.8]) await reportPositionAt(elapsedSeconds);

    expect(listPingTimes()).toEqual([0, 10, 19.8]);
  });

  test("converts the position's time to server time", async () => {
    useServerClockStore.setState({ offsetMs: 300_000 });

    await reportPositionAt(0);

    expect(listPingTimes()).toEqual([300]);
  });

  test('continues with the next position after a network error', async () => {
    mockApi.onPost(PINGS_URL).networkError();

    await reportPositionAt(0);
    await reportPositionAt(10);

    expect(listPingTimes()).toEqual([0, 10]);
  });

  test('stops the updates when a ping is refused', async () => {
    mockApi.onPost(PINGS_URL).reply(409, { code: 'action_not_allowed' });

    await reportPositionAt(0);

    expect(backgroundLocation.stopUpdates).toHaveBeenCalled();
  });

  test('keeps the updates for a second job when the first refuses', async () => {
    await setSharedJobs(['job-2', 'job-1']);
    mockApi.onPost('/jobs/job-2/pings').reply(409, { code: 'action_not_allowed' });

    await reportPositionAt(0);

    expect(backgroundLocation.stopUpdates).not.toHaveBeenCalled();
  });

  test('stops the updates on sign-out', async () => {
    await endLogin();

    expect(backgroundLocation.stopUpdates).toHaveBeenCalled();
  });

  test('sends no position that arrives after the stop', async () => {
    await setSharedJobs([]);

    await reportPositionAt(0);

    expect(listPingTimes()).toEqual([]);
  });
});

describe('after a headless restart', () => {
  beforeEach(async () => {
    await resetStores();
    adapters.tokenStorage.readToken.mockResolvedValue('token-1');
    mockApi.onGet('/me/tracked-jobs').reply(200, { jobIds: ['job-1'] });
  });

  test('sends the ping with the stored login', async () => {
    await reportPositionAt(0);

    expect(mockApi.history.post).toMatchObject([
      { url: PINGS_URL, headers: { Authorization: 'Bearer token-1' } },
    ]);
  });

  test('stops the updates if the drive has ended', async () => {
    mockApi.onGet('/me/tracked-jobs').reply(200, { jobIds: [] });

    await reportPositionAt(0);

    expect(backgroundLocation.stopUpdates).toHaveBeenCalled();
  });

  test('stops the updates without a stored login', async () => {
    adapters.tokenStorage.readToken.mockResolvedValue(null);

    await reportPositionAt(0);

    expect(backgroundLocation.stopUpdates).toHaveBeenCalled();
  });

  test('resumes once the keychain is readable', async () => {
    adapters.tokenStorage.readToken.mockRejectedValueOnce(new Error('Keychain unavailable'));

    await reportPositionAt(0);
    await reportPositionAt(10);

    expect(listPingTimes()).toEqual([10]);
  });
});
