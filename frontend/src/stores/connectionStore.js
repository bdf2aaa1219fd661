import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { adapters } from '../adapters';

export const useConnectionStore = create(() => ({ isDeviceOnline: true, isServerReachable: true }));

export function useIsOffline() {
  return useConnectionStore((state) => !state.isDeviceOnline || !state.isServerReachable);
}

export function setServerReachable(isServerReachable) {
  useConnectionStore.setState({ isServerReachable });
}

/** Returns the function that stops watching. */
export function watchNetwork() {
  return adapters.subscribeToNetwork((isDeviceOnline) => {
    useConnectionStore.setState({ isDeviceOnline });
    onlineManager.setOnline(isDeviceOnline);
  });
}
