import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';

const OVERRIDE_KEY = 'pannio.dev.position';

const watchers = new Set();

export async function getPositionOverride() {
  return JSON.parse(await AsyncStorage.getItem(OVERRIDE_KEY));
}

/** Makes the app see `position` in place of the device's own, until it is called with null. */
export async function setPositionOverride(position) {
  const override = position && { lat: position.lat, lng: position.lng };
  await AsyncStorage.setItem(OVERRIDE_KEY, JSON.stringify(override));
  if (override) watchers.forEach((onPosition) => onPosition(override));
  // The app reads permission and position again when it regains focus.
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

/** Returns a location adapter that prefers the override, which needs no permission. */
export function applyPositionOverride(location) {
  async function getOverridePermission() {
    return (await getPositionOverride()) && { isGranted: true, canAskAgain: true };
  }

  async function watchDevicePosition(onPosition) {
    if (!(await location.getPermission()).isGranted) return undefined;
    return location.watchPosition(async (position) =>
      onPosition((await getPositionOverride()) ?? position),
    );
  }

  return {
    getPermission: async () => (await getOverridePermission()) ?? location.getPermission(),
    requestPermission: async () => (await getOverridePermission()) ?? location.requestPermission(),
    getPosition: async () => (await getPositionOverride()) ?? location.getPosition(),

    async watchPosition(onPosition) {
      const override = await getPositionOverride();
      if (override) onPosition(override);
      const stopDeviceWatch = await watchDevicePosition(onPosition);
      watchers.add(onPosition);
      return () => {
        watchers.delete(onPosition);
        stopDeviceWatch?.();
      };
    },
  };
}
