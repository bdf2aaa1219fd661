/** Sends the mechanic's position. It needs no component, because the location task has none. */
import { create } from 'zustand';
import { adapters } from '../adapters';
import { listTrackedJobIds, sendPing } from '../services/trackingService';
import { restoreLogin, subscribeToLoginEnd, useLoginStore } from './loginStore';
import { getServerTimeMs, useServerClockStore } from './serverClockStore';

export const PING_INTERVAL_MS = 10_000;
// Updates arrive with jitter, and one that is slightly early must not be dropped.
const MIN_PING_GAP_MS = PING_INTERVAL_MS - 500;
const REFUSAL_STATUSES = [401, 403, 404, 409];

export const usePositionSharingStore = create(() => ({
  // Null until known, as when the system has restarted the app for the location task alone.
  jobIds: null,
  // Device time.
  lastAttemptAtMs: 0,
  // Server time. `startedAtMs` is 0 if the location updates failed to start.
  startedAtMs: 0,
  lastPingAtMs: 0,
}));

const { getState, setState } = usePositionSharingStore;

let pendingUpdate = Promise.resolve();

async function updateLocationTask() {
  try {
    if (getState().jobIds.length > 0) await adapters.backgroundLocation.startUpdates();
    else await adapters.backgroundLocation.stopUpdates();
  } catch {
    setState({ startedAtMs: 0 });
  }
}

/** Shares the position with the drivers of `jobIds`. An empty list stops the location updates. */
export function setSharedJobs(jobIds) {
  setState({ jobIds, startedAtMs: getServerTimeMs() });
  if (jobIds.length === 0) setState({ lastAttemptAtMs: 0, lastPingAtMs: 0 });
  // Serialised, so that a stop cannot overtake a start and leave the updates running.
  pendingUpdate = pendingUpdate.then(updateLocationTask);
  return pendingUpdate;
}

async function restoreSharedJobs() {
  if (!useLoginStore.getState().user) await restoreLogin();
  const { user, restoreError } = useLoginStore.getState();
  if (restoreError) return;
  try {
    const jobIds = user ? await listTrackedJobIds() : [];
    setState((state) => ({ jobIds: state.jobIds ?? jobIds }));
  } catch (error) {
    if (REFUSAL_STATUSES.includes(error.status)) setState({ jobIds: [] });
  }
}

async function deliverPing(jobId, ping) {
  try {
    if (await sendPing(jobId, ping)) setState({ lastPingAtMs: Date.parse(ping.at) });
  } catch (error) {
    // After any other failure, the next position replaces this one.
    if (REFUSAL_STATUSES.includes(error.status)) {
      setState(({ jobIds }) => ({ jobIds: jobIds.filter((id) => id !== jobId) }));
    }
  }
}

/** Receives each position from the `backgroundLocation` adapter. `timestampMs` is device time. */
export async function reportPosition({ lat, lng, timestampMs }) {
  if (Math.abs(timestampMs - getState().lastAttemptAtMs) < MIN_PING_GAP_MS) return;
  setState({ lastAttemptAtMs: timestampMs });
  if (getState().jobIds === null) await restoreSharedJobs();
  const { jobIds } = getState();
  if (jobIds === null) return;

  const at = new Date(timestampMs + useServerClockStore.getState().offsetMs).toISOString();
  await Promise.all(jobIds.map((jobId) => deliverPing(jobId, { lat, lng, at })));
  if (getState().jobIds.length === 0) await setSharedJobs([]);
}

subscribeToLoginEnd(() => setSharedJobs([]));
