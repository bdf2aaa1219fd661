import { apiClient } from '../api/client';

/** @returns {Promise<import('../api/schema').NearbyWorkshop[]>} */
export async function listNearbyWorkshops({ lat, lng }) {
  const response = await apiClient.get('/workshops', { params: { lat, lng } });
  return response.data.items;
}

/** @returns {Promise<import('../api/schema').WorkshopProfile>} */
export async function getWorkshopProfile(workshopId) {
  const response = await apiClient.get(`/workshops/${workshopId}`);
  return response.data;
}
