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
