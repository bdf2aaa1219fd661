import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PERSISTED_QUERY } from '../api/queryClient';
import { applyJobAction, getJob, listJobs } from '../services/jobService';
import { getServerTimeMs } from '../stores/serverClockStore';
import { queryKeys } from './queryKeys';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

const MIN_REFETCH_DELAY_MS = 1_000;

export function buildJobQuery(jobId) {
  return { queryKey: queryKeys.job(jobId), queryFn: () => getJob(jobId), ...PERSISTED_QUERY };
}

export function useJob(jobId) {
  return useQuery(buildJobQuery(jobId));
}

/** Refetches the job at `deadline`, when the server's answer changes without an event. */
export function useRefetchAtDeadline({ data: job, refetch }, deadline) {
  const serverTime = job?.serverTime;

  useEffect(() => {
    if (!deadline || Date.parse(deadline) < Date.parse(serverTime)) return undefined;
    const delayMs = Math.max(Date.parse(deadline) - getServerTimeMs(), MIN_REFETCH_DELAY_MS);
    const timer = setTimeout(refetch, delayMs);
    return () => clearTimeout(timer);
  }, [deadline, serverTime, refetch]);
}

/** `group` is "active", "past" or "running". */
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
