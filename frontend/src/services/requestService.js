import { apiClient } from '../api/client';

/**
 * @param {import('../api/schema').CreateJobRequest} request
 * @returns {Promise<import('../api/schema').JobReference>}
 */
export async function createRequest(request) {
  const response = await apiClient.post('/jobs', request);
  return response.data;
}

/** @param {import('../api/schema').UpdateJobRequest} changes */
export async function updateRequest(jobId, changes) {
  await apiClient.patch(`/jobs/${jobId}`, changes);
}
