import { partialMatchKey } from '@tanstack/react-query';
import { queryKeys } from '../hooks/queryKeys';
import { refreshQueries } from './queryClient';

// One action on the server publishes several events, which should cause one refetch.
const BATCH_DELAY_MS = 30;

/** @param {import('./schema').RealtimeEvent} event */
function listAffectedKeys({ type, jobId }) {
  const { job, chats, jobLists, disputes } = queryKeys;
  const jobKeys = jobId ? [job(jobId), chats(jobId), jobLists, disputes] : [jobLists, disputes];
  if (type !== 'notification') return jobKeys;
  const { notifications, membership, approvals, vehicles } = queryKeys;
  return [...jobKeys, notifications, membership, approvals, vehicles];
}

function storePing(queryClient, ping) {
  queryClient.setQueryData(queryKeys.latestPing(ping.jobId), (cachedPing) =>
    cachedPing && Date.parse(cachedPing.at) > Date.parse(ping.at) ? undefined : ping,
  );
}

/** Returns the function that applies a socket event to `queryClient`. */
export function createEventHandler(queryClient) {
  const pendingKeys = [];

  function refreshPendingKeys() {
    const keys = pendingKeys.splice(0);
    refreshQueries(queryClient, {
      predicate: (query) => keys.some((key) => partialMatchKey(query.queryKey, key)),
    });
  }

  return function handleEvent(event) {
    if (event.type === 'ping') {
      storePing(queryClient, event);
    } else if (event.type !== 'heartbeat') {
      if (pendingKeys.length === 0) setTimeout(refreshPendingKeys, BATCH_DELAY_MS);
      pendingKeys.push(...listAffectedKeys(event));
    }
  };
}
