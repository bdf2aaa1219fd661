import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../api/queryClient';
import {
  listAppointments,
  listOpenRequests,
  setAvailability,
  submitOffer,
  withdrawOffer,
} from '../services/workshopJobService';
import { useJobMutation } from './jobHooks';
import { queryKeys } from './queryKeys';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export function useOpenRequests() {
  return useQuery({
    queryKey: [...queryKeys.jobLists, 'requests'],
    queryFn: listOpenRequests,
    ...PERSISTED_QUERY,
  });
}

export function useAppointments() {
  return usePagedQuery({
    queryKey: [...queryKeys.jobLists, 'appointments'],
    fetchPage: listAppointments,
    ...PERSISTED_QUERY,
  });
}

export function useSetAvailability(options) {
  return useApiMutation({
    ...options,
    mutationFn: setAvailability,
    invalidatedKeys: [queryKeys.membership, queryKeys.jobLists],
  });
}

export function useSubmitOffer(jobId, options) {
  return useJobMutation(jobId, { ...options, mutationFn: (offer) => submitOffer(jobId, offer) });
}

export function useWithdrawOffer(offer, options) {
  return useJobMutation(offer.jobId, { ...options, mutationFn: () => withdrawOffer(offer.id) });
}
