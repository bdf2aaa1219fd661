import { isTransientError } from '../api/ApiError';
import { subscribeToResume } from '../api/resumeEvents';
import { removeQueuedMessage, setMessageError, useChatQueueStore } from '../stores/chatQueueStore';
import { computeBackoffMs } from '../utils/backoff';
import { sendMessage } from './chatService';

const MAX_INTERNAL_ERROR_RETRIES = 5;

function findNextMessage() {
  return useChatQueueStore.getState().messages.find((message) => !message.errorCode);
}

function isRetryable(error, failureCount) {
  // An internal error can be specific to one message, which must not block the queue for good.
  if (error.code === 'internal_error') return failureCount < MAX_INTERNAL_ERROR_RETRIES;
  return isTransientError(error) || error.code === 'rate_limited';
}

/**
 * Sends queued messages one at a time, which keeps their order. A retry repeats the idempotency
 * key, so a lost response causes no duplicate. Returns the function that stops delivery.
 */
export function startChatDelivery(onDelivered) {
  let isStopped = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer = null;

  /** Returns false if `message` must be retried before any later one is sent. */
  async function deliverMessage(message) {
    const { idempotencyKey, kind, body, media } = message;
    try {
      const request = { idempotencyKey, kind, body, mediaId: media?.id };
      onDelivered(message, await sendMessage(message, request));
      removeQueuedMessage(idempotencyKey);
    } catch (error) {
      if (isRetryable(error, failureCount)) return false;
      setMessageError(idempotencyKey, error.code ?? 'internal_error');
    }
    return true;
  }

  async function deliverNextMessage() {
    const message = findNextMessage();
    if (isStopped || isSending || !message) return;
    clearTimeout(retryTimer);
    isSending = true;
    const isSettled = await deliverMessage(message);
    isSending = false;
    failureCount = isSettled ? 0 : failureCount + 1;
    if (isSettled) deliverNextMessage();
    else retryTimer = setTimeout(deliverNextMessage, computeBackoffMs(failureCount));
  }

  const unsubscribeFromResume = subscribeToResume(deliverNextMessage);
  const unsubscribeFromQueue = useChatQueueStore.subscribe((state, previousState) => {
    if (state.messages !== previousState.messages) deliverNextMessage();
  });
  deliverNextMessage();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromResume();
    unsubscribeFromQueue();
  };
}
