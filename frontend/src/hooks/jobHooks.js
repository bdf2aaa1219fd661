import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../api/queryClient';
import { applyJobAction, getJob, listJobs } from '../services/jobService';
import { queryKeys } from './queryKeys';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export function buildJobQuery(jobId) {
  return { queryKey: queryKeys.job(jobId), queryFn: () => getJob(jobId), ...PERSISTED_QUERY };
}

export function useJob(jobId) {
  return useQuery(buildJobQuery(jobId));
}

/** `group` is "active" or "past". */
export function useJobs(group) {
  return usePagedQuery({
    queryKey: [...queryKeys.jobLists, group],
    fetchPage: (cursor) => listJobs(group, cursor),
    ...PERSISTED_QUERY,
  });
}

/** A mutation that refreshes everything that shows `jobId`. */
export function useJobMutation(jobId, options) {
  return useApiMutation({
    ...options,
    invalidatedKeys: [queryKeys.job(jobId), queryKeys.chats(jobId), queryKeys.jobLists],
  });
}

export function useJobAction(jobId, action, options) {
  return useJobMutation(jobId, {
    ...options,
    mutationFn: (body) => applyJobAction(jobId, action, body),
  });
}
