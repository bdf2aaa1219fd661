import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Query's default timer would deliver updates after the `act` scope that caused them.
notifyManager.setScheduler(queueMicrotask);

// No test depends on the machine's speed, and no timer fires outside an `act` scope.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
beforeEach(() => AsyncStorage.clear());

const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
afterEach(() => consoleSpies.forEach((spy) => expect(spy).not.toHaveBeenCalled()));
