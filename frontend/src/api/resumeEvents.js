import { AppState } from 'react-native';
import { useConnectionStore } from '../stores/connectionStore';

/**
 * Calls `listener` when a retry is likely to succeed: the app returns to the foreground, or the
 * network is back. Returns the function that unsubscribes.
 */
export function subscribeToResume(listener) {
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  const unsubscribeFromConnection = useConnectionStore.subscribe((state, previousState) => {
    if (state.isDeviceOnline && !previousState.isDeviceOnline) listener();
  });
  return () => {
    appStateSubscription.remove();
    unsubscribeFromConnection();
  };
}
