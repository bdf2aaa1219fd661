import { apiClient } from '@pannio/frontend/src/api/client';
import { useQuery } from '@tanstack/react-query';

const POLL_INTERVAL_MS = 2_000;

/** Polls the items of a list route of the dev API. `getParams` may be async. */
export function useDevList(path, getParams) {
  return useQuery({
    queryKey: [path],
    queryFn: async () => {
      const response = await apiClient.get(path, { params: await getParams?.() });
      return response.data.items;
    },
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
  });
}
