import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { setLanguage } from '../i18n';
import { reportPosition } from '../stores/positionSharingStore';
import { backgroundLocation } from './backgroundLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('../stores/positionSharingStore');

const [[taskName, runTask]] = TaskManager.defineTask.mock.calls;

function buildLocation(latitude, timestamp) {
  return { coords: { latitude, longitude: 13.4 }, timestamp };
}

test('reports the newest location of a batch', async () => {
  await runTask({ data: { locations: [buildLocation(52.5, 1_000), buildLocation(52.6, 2_000)] } });

  expect(reportPosition.mock.calls).toEqual([[{ lat: 52.6, lng: 13.4, timestampMs: 2_000 }]]);
});

test('reports nothing when the task runs with an error', async () => {
  await runTask({ data: null, error: { message: 'Location unknown' } });

  expect(reportPosition).not.toHaveBeenCalled();
});

test('starts updates that continue while the vehicle stands still', async () => {
  await backgroundLocation.startUpdates();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({ distanceInterval: 0, pausesUpdatesAutomatically: false }),
  );
});

test("starts a foreground service with a notification in the user's language", async () => {
  await setLanguage('de');

  await backgroundLocation.startUpdates();

  const [[, { foregroundService }]] = Location.startLocationUpdatesAsync.mock.calls;
  expect(foregroundService.notificationTitle).toBe('Standort wird geteilt');
});

test('stops a running task', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await backgroundLocation.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});

test('does not stop a task that is not registered', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await backgroundLocation.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
