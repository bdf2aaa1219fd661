import { AppState } from 'react-native';
import { useConnectionStore } from '../stores/connectionStore';
import { subscribeToResume } from './resumeEvents';

const listener = jest.fn();
let unsubscribe;

beforeEach(() => {
  unsubscribe = subscribeToResume(listener);
});

afterEach(() => unsubscribe());

test('reports a return to the foreground', () => {
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;

  changeAppState('background');
  changeAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a return of the network', () => {
  useConnectionStore.setState({ isDeviceOnline: false });
  useConnectionStore.setState({ isDeviceOnline: true });

  expect(listener).toHaveBeenCalledTimes(1);
});
