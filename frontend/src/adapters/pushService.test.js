import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { pushService } from './pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'apns-token' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const PUSH_DATA = { kind: 'offer_accepted', jobId: 'job-1' };
const handler = jest.fn();

function buildResponse(identifier, data = PUSH_DATA) {
  return { notification: { request: { identifier, content: { data } } } };
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

test('reports a permission that is denied for good', async () => {
  expect(await pushService.getPermission()).toEqual({ isGranted: false, canAskAgain: false });
});

test('creates a channel for the permission prompt only on Android', async () => {
  await pushService.requestPermission();

  const expectedCount = Platform.OS === 'android' ? 1 : 0;
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCount);
});

test('registers with the native device token', async () => {
  expect(await pushService.register()).toEqual({ deviceToken: 'apns-token', platform: 'ios' });
});

test('unregisters without rejecting when the push service is unreachable', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('offline'));

  await expect(pushService.unregister()).resolves.toBeUndefined();
});

test('reports a tap while the app runs', () => {
  pushService.onOpen(handler);

  emitResponse(buildResponse('foreground'));

  expect(handler.mock.calls).toEqual([[PUSH_DATA]]);
});

test('reports and clears the tap that started the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse('launch'));

  pushService.onOpen(handler);

  expect(handler.mock.calls).toEqual([[PUSH_DATA]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap once if the listener repeats the launch response', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse('repeated'));
  pushService.onOpen(handler);

  emitResponse(buildResponse('repeated'));

  expect(handler).toHaveBeenCalledTimes(1);
});

test('ignores a push without data', () => {
  pushService.onOpen(handler);

  emitResponse(buildResponse('empty', null));

  expect(handler).not.toHaveBeenCalled();
});
