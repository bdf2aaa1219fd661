import {
  MAX_POSITION_AGE_MS,
  parsePosition,
  POSITION_TIMEOUT_MS,
} from '@pannio/frontend/src/adapters/location';
import { applyPositionOverride } from './positionOverride';

const POSITION_OPTIONS = { timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS };

// While a watch is active, Chromium answers `getCurrentPosition` only after the next movement.
const positionsByWatchId = new Map();

async function getPermission() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  // A page cannot open the browser's settings, so asking again is all that it can offer.
  return { isGranted: state === 'granted', canAskAgain: true };
}

async function getPosition() {
  const [watchedPosition] = positionsByWatchId.values();
  if (watchedPosition) return watchedPosition;
  const update = await new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS),
  );
  return parsePosition(update);
}

async function requestPermission() {
  // A browser asks for the permission when a page first requests a position.
  await Promise.allSettled([getPosition()]);
  return getPermission();
}

async function watchPosition(onPosition) {
  const watchId = navigator.geolocation.watchPosition((update) => {
    positionsByWatchId.set(watchId, parsePosition(update));
    onPosition(parsePosition(update));
  });
  return () => {
    navigator.geolocation.clearWatch(watchId);
    positionsByWatchId.delete(watchId);
  };
}

export const location = applyPositionOverride({
  getPermission,
  requestPermission,
  getPosition,
  watchPosition,
});
