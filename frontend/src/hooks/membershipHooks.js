import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../api/queryClient';
import { getMembership } from '../services/membershipService';
import { queryKeys } from './queryKeys';

/** The signed-in user's `{ workshop, member, invitations }`. */
export function useMembership() {
  return useQuery({ queryKey: queryKeys.membership, queryFn: getMembership, ...PERSISTED_QUERY });
}
