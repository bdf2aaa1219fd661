import { noop, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { buildJobQuery, useJobs } from '../hooks/jobHooks';
import { useIsOffline } from '../stores/connectionStore';

const MAX_PREFETCHED_JOBS_PER_GROUP = 20;

/** Fetches one job at a time, so that the user's own requests do not queue behind them. */
async function prefetchJobs(queryClient, jobs, signal) {
  for (const job of jobs.slice(0, MAX_PREFETCHED_JOBS_PER_GROUP)) {
    if (signal.aborted) return;
    const query = buildJobQuery(job.id);
    const isSaved = queryClient.getQueryData(query.queryKey)?.status === job.status;
    // A failure stays in the query's state, where the job's screen shows it.
    if (!isSaved) await queryClient.query({ ...query, staleTime: 0 }).catch(noop);
  }
}

function useJobPrefetch(group) {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const jobs = useJobs(group).data;

  useEffect(() => {
    if (!jobs || isOffline) return undefined;
    const controller = new AbortController();
    prefetchJobs(queryClient, jobs, controller.signal);
    return () => controller.abort();
  }, [queryClient, jobs, isOffline]);
}

/** Saves the job lists and their newest jobs for offline reading, without any being opened. */
export default function JobPrefetcher() {
  useJobPrefetch('active');
  useJobPrefetch('past');
  return null;
}
