import { useQueries, useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../api/queryClient';
import {
  getApproval,
  getOwnMedia,
  listCertificateRequirements,
  submitApplication,
} from '../services/applicationService';
import { useMembershipMutation } from './membershipHooks';
import { queryKeys } from './queryKeys';

/** The signed-in member's applications, certificates and suspension. */
export function useApproval() {
  return useQuery({
    queryKey: [...queryKeys.membership, 'approval'],
    queryFn: getApproval,
    ...PERSISTED_QUERY,
  });
}

export function useCertificateRequirements(kind, services) {
  return useQuery({
    queryKey: [...queryKeys.config, 'certificateRequirements', kind, services],
    queryFn: () => listCertificateRequirements(kind, services),
    ...PERSISTED_QUERY,
  });
}

/** Returns one query for each of `mediaIds`. */
export function useOwnMedia(mediaIds) {
  return useQueries({
    queries: mediaIds.map((mediaId) => ({
      queryKey: [...queryKeys.membership, 'media', mediaId],
      queryFn: () => getOwnMedia(mediaId),
    })),
  });
}

export function useSubmitApplication(options) {
  return useMembershipMutation(submitApplication, options);
}
