import { apiClient } from '../api/client';

/** @returns {Promise<import('../api/schema').DisputeDetail>} */
export async function getDispute(jobId) {
  const response = await apiClient.get(`/jobs/${jobId}/dispute`);
  return response.data;
}

/**
 * @param {import('../api/schema').OpenDisputeRequest} dispute
 * @returns {Promise<import('../api/schema').DisputeDetail>}
 */
export async function openDispute(jobId, dispute) {
  const response = await apiClient.post(`/jobs/${jobId}/dispute`, dispute);
  return response.data;
}

/** @returns {Promise<import('../api/schema').DisputeDetail>} */
export async function addDisputeStatement(jobId, statement) {
  const response = await apiClient.post(`/jobs/${jobId}/dispute/statement`, { statement });
  return response.data;
}

/** @returns {Promise<import('../api/schema').DisputePage>} */
export async function listDisputes(status, cursor) {
  const response = await apiClient.get('/disputes', { params: { status, cursor } });
  return response.data;
}

/**
 * @param {import('../api/schema').ResolveDisputeRequest} decision
 * @returns {Promise<import('../api/schema').DisputeDetail>}
 */
export async function resolveDispute(disputeId, decision) {
  const response = await apiClient.post(`/disputes/${disputeId}/resolve`, decision);
  return response.data;
}
