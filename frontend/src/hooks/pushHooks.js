import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { adapters } from '../adapters';
import { registerPushToken } from '../services/notificationService';
import { subscribeToLoginEnd } from '../stores/loginStore';
import { useApiMutation } from './useApiMutation';

const PERMISSION_KEY = ['pushPermission'];
const REGISTRATION_KEY = ['pushRegistration'];

/** Returns `{ isGranted, canAskAgain }` once it is known. It is read again on each foreground. */
export function usePushPermission() {
  const query = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => adapters.pushService.getPermission(),
  });
  return query.data;
}

export function useRequestPushPermission() {
  return useApiMutation({
    mutationFn: () => adapters.pushService.requestPermission(),
    invalidatedKeys: [PERMISSION_KEY],
  });
}

async function registerDevice({ client }) {
  const device = await adapters.pushService.register();
  if (device.deviceToken !== client.getQueryData(REGISTRATION_KEY)) await registerPushToken(device);
  return device.deviceToken;
}

/** Keeps the server informed of this device's push token until the login ends. */
export function usePushRegistration() {
  const isGranted = usePushPermission()?.isGranted ?? false;
  // A query runs again on foreground and on reconnect, which covers a failure and a rotated token.
  useQuery({ queryKey: REGISTRATION_KEY, queryFn: registerDevice, enabled: isGranted });
  // A sign-out without a connection leaves the token on the server, so the device revokes it too.
  useEffect(() => subscribeToLoginEnd(() => adapters.pushService.unregister()), []);
}
