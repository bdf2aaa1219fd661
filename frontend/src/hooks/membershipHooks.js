import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../api/queryClient';
import {
  answerInvitation,
  createInvitation,
  getMembership,
  getTeam,
  removeMember,
  revokeInvitation,
  updateWorkshopSettings,
} from '../services/membershipService';
import { queryKeys } from './queryKeys';
import { useApiMutation } from './useApiMutation';

/** The signed-in user's `{ workshop, member, invitations }`. */
export function useMembership() {
  return useQuery({ queryKey: queryKeys.membership, queryFn: getMembership, ...PERSISTED_QUERY });
}

export function useTeam() {
  return useQuery({
    queryKey: [...queryKeys.membership, 'team'],
    queryFn: getTeam,
    ...PERSISTED_QUERY,
  });
}

export function useUpdateWorkshopSettings() {
  return useApiMutation({
    mutationFn: updateWorkshopSettings,
    invalidatedKeys: [queryKeys.membership, queryKeys.workshops, queryKeys.jobLists],
  });
}

export function useMembershipMutation(mutationFn, options) {
  return useApiMutation({ ...options, mutationFn, invalidatedKeys: [queryKeys.membership] });
}

export function useRemoveMember(memberId, options) {
  return useMembershipMutation(() => removeMember(memberId), options);
}

export function useCreateInvitation(workshopId, options) {
  return useMembershipMutation(({ email }) => createInvitation(workshopId, email), options);
}

export function useRevokeInvitation(invitationId, options) {
  return useMembershipMutation(() => revokeInvitation(invitationId), options);
}

export function useAnswerInvitation(invitationId, answer) {
  return useMembershipMutation(() => answerInvitation(invitationId, answer));
}
