import * as Location from 'expo-location';

export const POSITION_TIMEOUT_MS = 5_000;
export const MAX_POSITION_AGE_MS = 60_000;
const MAX_CACHED_ERROR_METRES = 500;
const WATCH_INTERVAL_MS = 5_000;
// Dismissing Android's settings dialog resumes the app, which would ask for the position again.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

export function parsePosition({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy };
}

function parsePermission({ granted, canAskAgain }) {
  return { isGranted: granted, canAskAgain };
}

/** expo-location has no timeout, and without a GPS signal its request may never settle. */
function measureLocation() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within timeout_ms=${POSITION_TIMEOUT_MS}`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync(POSITION_OPTIONS)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location = {
  getPermission: async () => parsePermission(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () =>
    parsePermission(await Location.requestForegroundPermissionsAsync()),

  async getPosition() {
    const cachedLocation = await Location.getLastKnownPositionAsync({
      maxAge: MAX_POSITION_AGE_MS,
      requiredAccuracy: MAX_CACHED_ERROR_METRES,
    });
    return parsePosition(cachedLocation ?? (await measureLocation()));
  },

  /** Reports positions while the app is in the foreground. Resolves to the function that stops. */
  async watchPosition(onPosition) {
    const subscription = await Location.watchPositionAsync(
      // The default distance filter reports nothing for a parked vehicle.
      { ...POSITION_OPTIONS, distanceInterval: 0, timeInterval: WATCH_INTERVAL_MS },
      (update) => onPosition(parsePosition(update)),
    );
    return () => subscription.remove();
  },
};
