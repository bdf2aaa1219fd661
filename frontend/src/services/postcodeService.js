import { apiClient } from '../api/client';

/** @returns {Promise<import('../api/schema').Postcode>} */
export async function getPostcode(text) {
  const response = await apiClient.get(`/postcodes/${encodeURIComponent(text)}`);
  return response.data;
}
