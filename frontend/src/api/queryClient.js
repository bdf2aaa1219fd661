import { QueryClient } from '@tanstack/react-query';
import { isTransientError } from './ApiError';

const STALE_TIME_MS = 15_000;
const RETRY_DELAY_MS = 500;

/** Spread into a query's options to keep its data readable offline, without expiry. */
export const PERSISTED_QUERY = { gcTime: Infinity, meta: { isPersisted: true } };

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount === 0 && isTransientError(error),
        retryDelay: RETRY_DELAY_MS,
      },
      // A paused mutation would send a stale emergency request by itself on reconnect.
      mutations: { networkMode: 'always' },
    },
  });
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
