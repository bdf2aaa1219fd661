/**
 * A push service without a vendor. The dev API lists what was sent to `getDeviceToken()`.
 * End-to-end tests set the permission and the launch tap in storage before the app loads.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

const DEVICE_TOKEN_KEY = 'pannio.dev.deviceToken';
// "granted" (the default), "undetermined" or "denied".
const PERMISSION_KEY = 'pannio.dev.pushPermission';
// The JSON data of the push whose tap starts the app.
const LAUNCH_PUSH_KEY = 'pannio.dev.launchPush';

const openHandlers = new Set();
let deviceTokenPromise = null;

async function loadDeviceToken() {
  const deviceToken = (await AsyncStorage.getItem(DEVICE_TOKEN_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(DEVICE_TOKEN_KEY, deviceToken);
  return deviceToken;
}

export function getDeviceToken() {
  deviceTokenPromise ??= loadDeviceToken();
  return deviceTokenPromise;
}

export function tapPush(data) {
  console.info('Push tapped', data);
  openHandlers.forEach((handler) => handler(data));
}

async function tapLaunchPush() {
  const storedData = await AsyncStorage.getItem(LAUNCH_PUSH_KEY);
  if (!storedData) return;
  await AsyncStorage.removeItem(LAUNCH_PUSH_KEY);
  tapPush(JSON.parse(storedData));
}

async function getPermission() {
  const status = (await AsyncStorage.getItem(PERMISSION_KEY)) ?? 'granted';
  return { isGranted: status === 'granted', canAskAgain: status !== 'denied' };
}

export const pushService = {
  getPermission,

  async requestPermission() {
    await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
    return getPermission();
  },

  async register() {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    return { deviceToken: await getDeviceToken(), platform };
  },

  async unregister() {
    deviceTokenPromise = null;
    await AsyncStorage.removeItem(DEVICE_TOKEN_KEY);
  },

  onOpen(handler) {
    openHandlers.add(handler);
    tapLaunchPush();
    return () => openHandlers.delete(handler);
  },
};
