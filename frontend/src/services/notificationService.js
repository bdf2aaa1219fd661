import { apiClient } from '../api/client';

/** @returns {Promise<import('../api/schema').PageNotificationResponse>} */
export async function listNotifications(cursor) {
  const response = await apiClient.get('/notifications', { params: { cursor } });
  return response.data;
}

/** @returns {Promise<import('../api/schema').UnreadCountResponse>} */
export async function getUnreadNotificationCount() {
  const response = await apiClient.get('/notifications/unread-count');
  return response.data;
}

/** @param {import('../api/schema').MarkReadRequest} selection */
export async function markNotificationsRead(selection) {
  await apiClient.post('/notifications/mark-read', selection);
}

/** @param {import('../api/schema').PushTokenRequest} device */
export async function registerPushToken(device) {
  await apiClient.put('/me/push-token', device);
}
