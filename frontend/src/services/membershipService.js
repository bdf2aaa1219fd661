import { apiClient } from '../api/client';

/** @returns {Promise<import('../api/schema').MembershipResponse>} */
export async function getMembership() {
  const response = await apiClient.get('/me/workshop');
  return response.data;
}
