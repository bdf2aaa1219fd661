import { createRequest, updateRequest } from '../services/requestService';
import { playSuccessHaptic } from '../utils/haptics';
import { useJobMutation } from './jobHooks';
import { queryKeys } from './queryKeys';
import { useApiMutation } from './useApiMutation';

/** Sends the result of `buildRequest(variables)`. `onCreated` does not wait for the job lists. */
export function useCreateRequest({ buildRequest, onCreated, onError }) {
  return useApiMutation({
    mutationFn: async (variables) => createRequest(await buildRequest(variables)),
    invalidatedKeys: [queryKeys.jobLists],
    onSuccess(job) {
      playSuccessHaptic();
      onCreated(job);
    },
    onError,
  });
}

export function useUpdateRequest(jobId) {
  return useJobMutation(jobId, {
    mutationFn: (changes) => updateRequest(jobId, changes),
    // Changes in quick succession must reach the server in order.
    scope: { id: `updateRequest:${jobId}` },
  });
}
