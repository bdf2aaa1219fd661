import NetInfo from '@react-native-community/netinfo';
import { subscribeToNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as isOnline=%s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  subscribeToNetwork(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});
