import { create } from 'zustand';

// A smaller change is network latency, and storing it would re-render every countdown.
const MIN_OFFSET_CHANGE_MS = 2_000;

export const useServerClockStore = create(() => ({ offsetMs: 0 }));

export function recordServerTime(serverTime) {
  const offsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(offsetMs - useServerClockStore.getState().offsetMs) >= MIN_OFFSET_CHANGE_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}

export function getServerTimeMs() {
  return Date.now() + useServerClockStore.getState().offsetMs;
}
