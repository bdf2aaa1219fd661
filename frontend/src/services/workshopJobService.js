import { apiClient } from '../api/client';

/** @returns {Promise<import('../api/schema').RequestSummary[]>} */
export async function listOpenRequests() {
  const response = await apiClient.get('/requests');
  return response.data.items;
}

/** @returns {Promise<import('../api/schema').PageJobSummary>} */
export async function listAppointments(cursor) {
  const response = await apiClient.get('/appointments', { params: { cursor } });
  return response.data;
}

export async function setAvailability(available) {
  await apiClient.put('/me/workshop/availability', { available });
}

/**
 * @param {import('../api/schema').OfferRequest} offer
 * @returns {Promise<import('../api/schema').OfferResponse>}
 */
export async function submitOffer(jobId, offer) {
  const response = await apiClient.post(`/jobs/${jobId}/offers`, offer);
  return response.data;
}

export async function withdrawOffer(offerId) {
  await apiClient.post(`/offers/${offerId}/withdraw`);
}
