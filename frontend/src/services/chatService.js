import { apiClient } from '../api/client';

const MESSAGE_PAGE_SIZE = 50;

function buildMessagesPath({ jobId, workshopId }) {
  return `/jobs/${jobId}/workshops/${workshopId}/messages`;
}

/** @returns {Promise<import('../api/schema').ChatSummary[]>} */
export async function listChats(jobId) {
  const response = await apiClient.get(`/jobs/${jobId}/chats`);
  return response.data.items;
}

/** @returns {Promise<import('../api/schema').PageMessageResponse>} */
export async function listMessages(chatIds, cursor) {
  const params = { cursor, limit: MESSAGE_PAGE_SIZE };
  const response = await apiClient.get(buildMessagesPath(chatIds), { params });
  return response.data;
}

/**
 * @param {import('../api/schema').MessageRequest} message
 * @returns {Promise<import('../api/schema').MessageResponse>}
 */
export async function sendMessage(chatIds, message) {
  const response = await apiClient.post(buildMessagesPath(chatIds), message);
  return response.data;
}

export async function markChatRead(chatIds) {
  await apiClient.post(`${buildMessagesPath(chatIds)}/mark-read`);
}
