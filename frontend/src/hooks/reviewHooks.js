import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../api/queryClient';
import { createReview, getJobReview, listWorkshopReviews } from '../services/reviewService';
import { queryKeys } from './queryKeys';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export function useJobReview(job) {
  return useQuery({
    queryKey: [...queryKeys.job(job.id), 'review'],
    queryFn: () => getJobReview(job.id),
    enabled: job.status === 'completed',
    ...PERSISTED_QUERY,
  });
}

export function useCreateReview(jobId) {
  return useApiMutation({
    mutationFn: (review) => createReview(jobId, review),
    invalidatedKeys: [queryKeys.job(jobId), queryKeys.workshops],
  });
}

export function useWorkshopReviews(workshopId) {
  return usePagedQuery({
    queryKey: [...queryKeys.workshops, workshopId, 'reviews'],
    fetchPage: (cursor) => listWorkshopReviews(workshopId, cursor),
  });
}
