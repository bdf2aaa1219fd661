import { useShallow } from 'zustand/shallow';
import { useChatQueueStore } from '../../../stores/chatQueueStore';
import { useCurrentUser } from '../../../stores/loginStore';

// Gifted Chat places a row by its `user`. A reviewer sees the chat from the workshop's side.
export const OWN_SIDE = { _id: 'own' };
const OTHER_SIDE = { _id: 'other' };

/** Returns Gifted Chat's rows, newest first. Each has an `upload`, `queuedMessage` or `message`. */
export function useChatRows({ jobId, workshopId }, messages, uploads) {
  const isDriver = useCurrentUser().role === 'driver';
  const queuedMessages = useChatQueueStore(
    useShallow((state) =>
      state.messages.filter(
        (message) => message.jobId === jobId && message.workshopId === workshopId,
      ),
    ),
  );
  // After a lost response, a message is both on the server and in the queue.
  const deliveredKeys = new Set(messages.map((message) => message.idempotencyKey));

  const uploadRows = uploads.map((upload) => ({ _id: upload.key, user: OWN_SIDE, upload }));
  const queuedRows = queuedMessages
    .filter(({ idempotencyKey }) => !deliveredKeys.has(idempotencyKey))
    .map((queuedMessage) => ({
      _id: queuedMessage.idempotencyKey,
      user: OWN_SIDE,
      createdAt: queuedMessage.queuedAt,
      queuedMessage,
    }));
  const deliveredRows = messages.map((message) => ({
    _id: message.idempotencyKey ?? message.id,
    user: message.isFromDriver === isDriver ? OWN_SIDE : OTHER_SIDE,
    createdAt: message.sentAt,
    message,
  }));
  return [...uploadRows.reverse(), ...queuedRows.reverse(), ...deliveredRows];
}
