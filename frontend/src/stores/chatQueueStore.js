import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { subscribeToLoginEnd } from './loginStore';
import { getServerTimeMs } from './serverClockStore';
import { createUserStorage } from './userStorage';

// Installed apps hold data in this format. A change needs a new version and a `migrate` function.
const FORMAT_VERSION = 1;

function buildStorage(userId) {
  return createJSONStorage(() => createUserStorage(userId));
}

/** Keeps what was typed while the stored queue was being read. */
function mergeStoredState(storedState = { messages: [] }, state) {
  const messages = [...storedState.messages, ...state.messages];
  return {
    messages: [...new Map(messages.map((message) => [message.idempotencyKey, message])).values()],
    drafts: { ...storedState.drafts, ...state.drafts },
  };
}

/** Unsent `messages`, oldest first, and the `drafts` in each chat's input. */
export const useChatQueueStore = create(
  persist(() => ({ messages: [], drafts: {} }), {
    name: 'chatQueue',
    version: FORMAT_VERSION,
    storage: buildStorage(null),
    skipHydration: true,
    merge: mergeStoredState,
  }),
);

subscribeToLoginEnd(() => useChatQueueStore.setState(useChatQueueStore.getInitialState()));

export async function restoreChatQueue(userId) {
  useChatQueueStore.persist.setOptions({ storage: buildStorage(userId) });
  await useChatQueueStore.persist.rehydrate();
}

function updateMessages(transform) {
  useChatQueueStore.setState(({ messages }) => ({ messages: transform(messages) }));
}

/** `content` is `{ kind: 'text', body }` or `{ kind, media }`. */
export function enqueueMessage({ jobId, workshopId }, content) {
  const message = {
    idempotencyKey: randomUUID(),
    jobId,
    workshopId,
    queuedAt: new Date(getServerTimeMs()).toISOString(),
    errorCode: null,
    ...content,
  };
  updateMessages((messages) => [...messages, message]);
}

/** Delivery skips a message while it has an `errorCode`. Null queues it again. */
export function setMessageError(idempotencyKey, errorCode) {
  updateMessages((messages) =>
    messages.map((message) =>
      message.idempotencyKey === idempotencyKey ? { ...message, errorCode } : message,
    ),
  );
}

export function removeQueuedMessage(idempotencyKey) {
  updateMessages((messages) =>
    messages.filter((message) => message.idempotencyKey !== idempotencyKey),
  );
}

export function useChatDraft({ jobId, workshopId }) {
  const key = `${jobId}:${workshopId}`;
  const draft = useChatQueueStore((state) => state.drafts[key] ?? '');

  function setDraft(text) {
    // JSON omits an undefined value, so an empty draft takes no storage.
    useChatQueueStore.setState(({ drafts }) => ({
      drafts: { ...drafts, [key]: text || undefined },
    }));
  }

  return [draft, setDraft];
}
