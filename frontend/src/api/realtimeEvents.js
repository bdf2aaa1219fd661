import { partialMatchKey } from '@tanstack/react-query';
import { queryKeys } from '../hooks/queryKeys';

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

/** Invalidates the queries that match `filters`, or all of them. */
export async function refreshQueries(queryClient, filters) {
  // Invalidation does not restart a query's first fetch, whose response may predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);
  await queryClient.invalidateQueries(filters);
  await queryClient.invalidateQueries({
    predicate: (query) => loadingQueries.includes(query) && query.state.status === 'success',
  });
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
