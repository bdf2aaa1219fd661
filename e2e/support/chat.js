import { randomUUID } from 'node:crypto';
import { startFromPush } from './push';

export function buildMessagesPath(job, workshop) {
  return `/jobs/${job.id}/workshops/${workshop.workshopId}/messages`;
}

/** `content` is a text, or the response of an upload. */
export function sendMessage(sender, messagesPath, content) {
  const fields = content.id
    ? { kind: content.kind, mediaId: content.id }
    : { kind: 'text', body: content };
  return sender.api.post(messagesPath, { idempotencyKey: randomUUID(), ...fields });
}

/** Returns the options with which `openApp` starts in the chat. */
export function startInChat(job, workshop) {
  return startFromPush({ kind: 'chat_message', jobId: job.id, workshopId: workshop.workshopId });
}
