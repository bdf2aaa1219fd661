import { apiClient } from '../api/client';

/** Replaces the item that has `id` in the collection at `path`, or creates one without an id. */
async function saveItem(path, { id, ...body }) {
  const response = await (id ? apiClient.put(`${path}/${id}`, body) : apiClient.post(path, body));
  return response.data;
}

/** @returns {Promise<import('../api/schema').VehicleDocumentResponse[]>} */
export async function listVehicleDocuments(vehicleId) {
  const response = await apiClient.get(`/vehicles/${vehicleId}/documents`);
  return response.data.items;
}

/** @returns {Promise<import('../api/schema').VehicleDocumentResponse>} */
export function saveVehicleDocument(vehicleId, document) {
  return saveItem(`/vehicles/${vehicleId}/documents`, document);
}

export async function deleteVehicleDocument(vehicleId, documentId) {
  await apiClient.delete(`/vehicles/${vehicleId}/documents/${documentId}`);
}

/** @returns {Promise<import('../api/schema').PageServiceRecordResponse>} */
export async function listServiceRecords(vehicleId, cursor) {
  const response = await apiClient.get(`/vehicles/${vehicleId}/service-records`, {
    params: { cursor },
  });
  return response.data;
}

/** @returns {Promise<import('../api/schema').ServiceRecordResponse>} */
export function saveServiceRecord(vehicleId, record) {
  return saveItem(`/vehicles/${vehicleId}/service-records`, record);
}

export async function deleteServiceRecord(vehicleId, recordId) {
  await apiClient.delete(`/vehicles/${vehicleId}/service-records/${recordId}`);
}
