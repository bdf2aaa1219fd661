import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../api/queryClient';
import {
  addDisputeStatement,
  getDispute,
  listDisputes,
  openDispute,
  resolveDispute,
} from '../services/disputeService';
import { useJobMutation } from './jobHooks';
import { queryKeys } from './queryKeys';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export function useDispute(jobId) {
  return useQuery({
    queryKey: [...queryKeys.job(jobId), 'dispute'],
    queryFn: () => getDispute(jobId),
    ...PERSISTED_QUERY,
  });
}

function buildDisputeListQuery(status) {
  return {
    queryKey: [...queryKeys.disputes, status],
    fetchPage: (cursor) => listDisputes(status, cursor),
  };
}

/** `status` is "open" or "resolved". */
export function useDisputes(status) {
  return usePagedQuery(buildDisputeListQuery(status));
}

export function useOpenDisputeCount() {
  const getOpenCount = (data) => data.pages[0].openCount;
  return usePagedQuery({ ...buildDisputeListQuery('open'), select: getOpenCount }).data;
}

export function useOpenDispute(jobId) {
  return useJobMutation(jobId, { mutationFn: (dispute) => openDispute(jobId, dispute) });
}

export function useAddDisputeStatement(jobId) {
  return useJobMutation(jobId, {
    mutationFn: ({ statement }) => addDisputeStatement(jobId, statement),
  });
}

export function useResolveDispute(dispute) {
  return useApiMutation({
    mutationFn: (decision) => resolveDispute(dispute.id, decision),
    invalidatedKeys: [queryKeys.job(dispute.jobId), queryKeys.disputes],
  });
}
