import { apiClient } from '../api/client';

/** @returns {Promise<import('../api/schema').UserResponse>} */
export async function getProfile(signal) {
  const response = await apiClient.get('/me', { signal });
  return response.data;
}

/**
 * @param {import('../api/schema').UpdateProfileRequest} changes
 * @returns {Promise<import('../api/schema').UserResponse>}
 */
export async function updateProfile(changes) {
  const response = await apiClient.patch('/me', changes);
  return response.data;
}

/** @param {import('../api/schema').SetPasswordRequest} request */
export async function setPassword(request) {
  await apiClient.put('/me/password', request);
}

/** @returns {Promise<import('../api/schema').DeletionRequestResponse>} */
export async function requestDeletion() {
  const response = await apiClient.post('/me/deletion-request');
  return response.data;
}
