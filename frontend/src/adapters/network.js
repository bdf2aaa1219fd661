import NetInfo from '@react-native-community/netinfo';

// The default reachability probe calls a third party. Requests to the API reveal the same.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(isOnline)` on each change. Returns the function that unsubscribes. */
export function subscribeToNetwork(listener) {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
