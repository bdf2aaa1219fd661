import { apiClient } from '../api/client';

/** @returns {Promise<import('../api/schema').MembershipResponse>} */
export async function getMembership() {
  const response = await apiClient.get('/me/workshop');
  return response.data;
}

/**
 * @param {import('../api/schema').WorkshopSettingsRequest} settings
 * @returns {Promise<import('../api/schema').OwnWorkshop>}
 */
export async function updateWorkshopSettings(settings) {
  const response = await apiClient.patch('/me/workshop', settings);
  return response.data;
}

/** @returns {Promise<import('../api/schema').TeamResponse>} */
export async function getTeam() {
  const response = await apiClient.get('/me/workshop/team');
  return response.data;
}

export async function removeMember(memberId) {
  await apiClient.delete(`/members/${memberId}`);
}

/** @returns {Promise<import('../api/schema').SentInvitation>} */
export async function createInvitation(workshopId, email) {
  const response = await apiClient.post(`/workshops/${workshopId}/invitations`, { email });
  return response.data;
}

export async function revokeInvitation(invitationId) {
  await apiClient.delete(`/invitations/${invitationId}`);
}

/** `answer` is "accept" or "decline". */
export async function answerInvitation(invitationId, answer) {
  await apiClient.post(`/invitations/${invitationId}/${answer}`);
}
