const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 15_000;

/** Doubles with each failure. The jitter spreads out clients that failed at the same moment. */
export function computeBackoffMs(failureCount) {
  const limitMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return limitMs * (0.5 + Math.random() / 2);
}
