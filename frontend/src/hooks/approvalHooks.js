import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  applyWorkshopAction,
  decideApplication,
  getApplicationCase,
  getWorkshopCase,
  listApplications,
  listDecisions,
  listWorkshopCases,
  setVerdict,
} from '../services/approvalService';
import { showConflictToast } from '../utils/errorToasts';
import { queryKeys } from './queryKeys';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

function buildQueueQuery(filters) {
  return {
    queryKey: [...queryKeys.approvals, 'queue', filters],
    fetchPage: (cursor) => listApplications(filters, cursor),
    placeholderData: keepPreviousData,
  };
}

function buildApplicationCaseKey(applicationId) {
  return [...queryKeys.approvals, 'application', applicationId];
}

export function useApplicationQueue(filters) {
  return usePagedQuery(buildQueueQuery(filters));
}

/** Returns the number of pending applications by kind. It shares the queue's request. */
export function useQueueCounts(filters) {
  return usePagedQuery({ ...buildQueueQuery(filters), select: (data) => data.pages[0].counts })
    .data;
}

export function useApplicationCase(applicationId) {
  return useQuery({
    queryKey: buildApplicationCaseKey(applicationId),
    queryFn: () => getApplicationCase(applicationId),
  });
}

/** The response is the updated case, so the next document opens without a second request. */
export function useSetVerdict(applicationId, certificateId, action, onSuccess) {
  const queryClient = useQueryClient();
  const queryKey = buildApplicationCaseKey(applicationId);
  return useMutation({
    mutationFn: (rejection) => setVerdict(certificateId, action, rejection),
    onSuccess: async (applicationCase) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, applicationCase);
      onSuccess();
    },
    onError: (error) => {
      showConflictToast(error);
      queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useDecideApplication(applicationId, action, nextKind, options) {
  return useApiMutation({
    ...options,
    mutationFn: (rejection) => decideApplication(applicationId, action, nextKind, rejection),
    invalidatedKeys: [queryKeys.approvals],
  });
}

export function useWorkshopCases(filters) {
  return usePagedQuery({
    queryKey: [...queryKeys.approvals, 'workshops', filters],
    fetchPage: (cursor) => listWorkshopCases(filters, cursor),
    placeholderData: keepPreviousData,
  });
}

export function useWorkshopCase(workshopId) {
  return useQuery({
    queryKey: [...queryKeys.approvals, 'workshop', workshopId],
    queryFn: () => getWorkshopCase(workshopId),
  });
}

export function useDecisions(workshopId) {
  return usePagedQuery({
    queryKey: [...queryKeys.approvals, 'decisions', workshopId],
    fetchPage: (cursor) => listDecisions(workshopId, cursor),
  });
}

export function useWorkshopAction(workshopId, action, options) {
  return useApiMutation({
    ...options,
    mutationFn: ({ reason }) => applyWorkshopAction(workshopId, action, reason),
    invalidatedKeys: [queryKeys.approvals],
  });
}
