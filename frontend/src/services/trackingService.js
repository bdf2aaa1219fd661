import { apiClient } from '../api/client';

/** @returns {Promise<import('../api/schema').PingEvent | null>} */
export async function getLatestPing(jobId) {
  const response = await apiClient.get(`/jobs/${jobId}/pings/latest`);
  return response.data;
}

/**
 * @param {import('../api/schema').PingRequest} ping
 * @returns {Promise<import('../api/schema').PingEvent | null>} Null if a newer ping is stored.
 */
export async function sendPing(jobId, ping) {
  const response = await apiClient.post(`/jobs/${jobId}/pings`, ping);
  return response.data;
}

/** @returns {Promise<import('../api/schema').TrackedJobs['jobIds']>} */
export async function listTrackedJobIds() {
  const response = await apiClient.get('/me/tracked-jobs');
  return response.data.jobIds;
}
