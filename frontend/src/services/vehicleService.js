import { apiClient } from '../api/client';

/** @returns {Promise<import('../api/schema').VehicleResponse[]>} */
export async function listVehicles() {
  const response = await apiClient.get('/vehicles');
  return response.data.items;
}

/**
 * @param {import('../api/schema').VehicleRequest} vehicle
 * @returns {Promise<import('../api/schema').VehicleResponse>}
 */
export async function createVehicle(vehicle) {
  const response = await apiClient.post('/vehicles', vehicle);
  return response.data;
}

/** @returns {Promise<import('../api/schema').VehicleResponse>} */
export async function updateVehicle(vehicleId, vehicle) {
  const response = await apiClient.put(`/vehicles/${vehicleId}`, vehicle);
  return response.data;
}

export async function deleteVehicle(vehicleId) {
  await apiClient.delete(`/vehicles/${vehicleId}`);
}
