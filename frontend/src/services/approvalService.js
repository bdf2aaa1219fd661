import { apiClient } from '../api/client';

/** @returns {Promise<import('../api/schema').ApplicationQueue>} */
export async function listApplications(filters, cursor) {
  const response = await apiClient.get('/applications', { params: { ...filters, cursor } });
  return response.data;
}

/** @returns {Promise<import('../api/schema').ApplicationCase>} */
export async function getApplicationCase(applicationId) {
  const response = await apiClient.get(`/applications/${applicationId}`);
  return response.data;
}

/**
 * @param {'verify' | 'reject' | 'reopen'} action
 * @param {import('../api/schema').RejectionRequest} [rejection]
 * @returns {Promise<import('../api/schema').ApplicationCase>}
 */
export async function setVerdict(certificateId, action, rejection) {
  const response = await apiClient.post(`/certificates/${certificateId}/${action}`, rejection);
  return response.data;
}

/**
 * @param {'approve' | 'reject'} action
 * @param {import('../api/schema').RejectionRequest} [rejection]
 * @returns {Promise<import('../api/schema').DecidedApplication>}
 */
export async function decideApplication(applicationId, action, nextKind, rejection) {
  const response = await apiClient.post(`/applications/${applicationId}/${action}`, rejection, {
    params: { nextKind },
  });
  return response.data;
}

/** @returns {Promise<import('../api/schema').PageWorkshopCaseSummary>} */
export async function listWorkshopCases(filters, cursor) {
  const response = await apiClient.get('/workshop-cases', { params: { ...filters, cursor } });
  return response.data;
}

/** @returns {Promise<import('../api/schema').WorkshopCase>} */
export async function getWorkshopCase(workshopId) {
  const response = await apiClient.get(`/workshop-cases/${workshopId}`);
  return response.data;
}

/** @returns {Promise<import('../api/schema').PageDecisionResponse>} */
export async function listDecisions(workshopId, cursor) {
  const response = await apiClient.get(`/workshop-cases/${workshopId}/decisions`, {
    params: { cursor },
  });
  return response.data;
}

/**
 * @param {'suspend' | 'reinstate'} action
 * @returns {Promise<import('../api/schema').WorkshopCase>}
 */
export async function applyWorkshopAction(workshopId, action, reason) {
  const response = await apiClient.post(`/workshops/${workshopId}/${action}`, { reason });
  return response.data;
}
