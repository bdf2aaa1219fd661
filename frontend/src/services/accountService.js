import { apiClient } from '../api/client';

/**
 * @param {import('../api/schema').LoginRequest} credentials
 * @returns {Promise<import('../api/schema').LoginResponse>}
 */
export async function createPasswordLogin(credentials) {
  const response = await apiClient.post('/auth/login', credentials);
  return response.data;
}

/** @param {import('../api/schema').EmailLinkRequest} request */
export async function sendEmailLink(request) {
  await apiClient.post('/auth/email-link', request);
}

/**
 * @param {import('../api/schema').VerifyEmailCodeRequest} request
 * @returns {Promise<import('../api/schema').LoginResponse>}
 */
export async function verifyEmailCode(request) {
  const response = await apiClient.post('/auth/email-link/verify', request);
  return response.data;
}

export async function revokeLogin(token) {
  await apiClient.post('/auth/logout', undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
}

/** @returns {Promise<import('../api/schema').ConfigResponse>} */
export async function getConfig() {
  const response = await apiClient.get('/config');
  return response.data;
}
