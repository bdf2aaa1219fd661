import * as Location from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const NATIVE_LOCATION = { coords: { latitude: 52.52, longitude: 13.405, accuracy: 12 } };
const POSITION = { lat: 52.52, lng: 13.405, accuracyMetres: 12 };

test('reports a permission that is denied for good', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await location.getPermission()).toEqual({ isGranted: false, canAskAgain: false });
});

test('reports the answer to a permission request', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
    canAskAgain: true,
  });

  expect(await location.requestPermission()).toMatchObject({ isGranted: true });
});

test('uses a cached position that is at most 60 s old', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(NATIVE_LOCATION);

  expect(await location.getPosition()).toEqual(POSITION);
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ maxAge: 60_000 }),
  );
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('measures the position when none is cached', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(NATIVE_LOCATION);

  expect(await location.getPosition()).toEqual(POSITION);
});

test('rejects when the measurement takes 5 s', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = location.getPosition().catch((error) => error);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(await result).toEqual(new Error('No position within timeout_ms=5000'));
});

test('passes watched positions on', async () => {
  const onPosition = jest.fn();
  await location.watchPosition(onPosition);

  Location.watchPositionAsync.mock.lastCall[1](NATIVE_LOCATION);

  expect(onPosition).toHaveBeenCalledWith(POSITION);
});

test('removes the subscription when the watch stops', async () => {
  const subscription = { remove: jest.fn() };
  Location.watchPositionAsync.mockResolvedValue(subscription);
  const stopWatch = await location.watchPosition(jest.fn());

  stopWatch();

  expect(subscription.remove).toHaveBeenCalled();
});
