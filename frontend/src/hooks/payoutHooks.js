import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../api/queryClient';
import { getPayoutTotals, listPayouts } from '../services/payoutService';
import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

/** `filter` is "all" or a payout state. */
export function usePayouts(filter) {
  return usePagedQuery({
    queryKey: [...queryKeys.jobLists, 'payouts', filter],
    fetchPage: (cursor) => listPayouts(filter === 'all' ? null : filter, cursor),
    ...PERSISTED_QUERY,
  });
}

export function usePayoutTotals() {
  return useQuery({
    queryKey: [...queryKeys.jobLists, 'payoutTotals'],
    queryFn: getPayoutTotals,
    ...PERSISTED_QUERY,
  });
}
