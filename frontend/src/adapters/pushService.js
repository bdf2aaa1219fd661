import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translateKey } from '../i18n';

const ANDROID_CHANNEL_ID = 'default';

// Without a handler, a push that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither the permission prompt nor a push before a channel exists. */
async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: translateKey('push.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertPermission({ granted, canAskAgain }) {
  return { isGranted: granted, canAskAgain };
}

let lastOpenedId = null;

export const pushService = {
  async getPermission() {
    return convertPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  /** Returns the device's APNs or FCM token. */
  async register() {
    await createAndroidChannel();
    const { data, type } = await Notifications.getDevicePushTokenAsync();
    return { deviceToken: data, platform: type };
  },

  /** Never rejects, because a sign-out must also work without a connection. */
  async unregister() {
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },

  /**
   * Calls `handler(data)` once for each tapped push, including the one that started the app.
   * Returns the function that unsubscribes.
   */
  onOpen(handler) {
    function handleResponse(response) {
      const { identifier, content } = response.notification.request;
      // The last response is replayed until it is cleared, and the listener can report it too.
      Notifications.clearLastNotificationResponse();
      if (!content.data?.kind || identifier === lastOpenedId) return;
      lastOpenedId = identifier;
      handler(content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
