import { buildTimestamp, buildWorkshop } from './jobs';

export const CHAT_IDS = { jobId: 'job-1', workshopId: 'workshop-1' };
export const MESSAGES_PATH = '/jobs/job-1/workshops/workshop-1/messages';

export function buildMessage(overrides) {
  return {
    id: 'message-1',
    kind: 'text',
    body: 'Is it a diesel?',
    isFromDriver: false,
    sentAt: buildTimestamp(),
    readAt: null,
    idempotencyKey: null,
    media: null,
    offer: null,
    ...overrides,
  };
}

export function buildChat(overrides) {
  return {
    workshop: buildWorkshop(),
    isReadOnly: false,
    unreadCount: 0,
    lastMessage: buildMessage(),
    ...overrides,
  };
}
