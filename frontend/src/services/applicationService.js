import { apiClient } from '../api/client';

/** @returns {Promise<import('../api/schema').ApprovalResponse>} */
export async function getApproval() {
  const response = await apiClient.get('/me/approval');
  return response.data;
}

/** @returns {Promise<import('../api/schema').CertificateRequirement[]>} */
export async function listCertificateRequirements(kind, services) {
  const response = await apiClient.get('/certificate-requirements', {
    params: { kind, services },
    paramsSerializer: { indexes: null },
  });
  return response.data.items;
}

/**
 * @param {import('../api/schema').ApplicationRequest} application
 * @returns {Promise<import('../api/schema').ApplicationResponse>}
 */
export async function submitApplication(application) {
  const response = await apiClient.post('/applications', application);
  return response.data;
}

/**
 * Returns one of the user's own uploads with newly signed URLs.
 *
 * @returns {Promise<import('../api/schema').MediaResponse>}
 */
export async function getOwnMedia(mediaId) {
  const response = await apiClient.get(`/media/${mediaId}`);
  return response.data;
}
