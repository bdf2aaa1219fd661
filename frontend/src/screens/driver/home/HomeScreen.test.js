import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  buildApproximateLocation,
  buildLocation,
  DEVICE_POSITION,
} from '../../../../test/adapters/location';
import { buildJob } from '../../../../test/builders/jobs';
import { BERLIN_POSTCODE, VEHICLES } from '../../../../test/builders/requests';
import { buildPage, getRequestBodies, mockApi } from '../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../test/renderScreen';
import HomeScreen from './HomeScreen';

async function renderHome({
  vehicles = VEHICLES,
  jobs = [],
  location = buildLocation(),
  params,
} = {}) {
  mockApi.onGet('/vehicles').reply(200, buildPage(vehicles));
  mockApi.onGet('/workshops').reply(200, buildPage([]));
  mockApi.onGet('/jobs').reply(200, buildPage(jobs));
  mockApi.onGet('/postcodes/10115').reply(200, BERLIN_POSTCODE);
  mockApi.onPost('/jobs').reply(201, { id: 'job-1', status: 'requested' });
  const result = await renderScreen(HomeScreen, { adapters: { location }, params });
  await screen.findByText(/VW Golf|Add vehicle/);
  return result;
}

function expectSentRequest(fields) {
  return waitFor(() => expect(getRequestBodies('post', '/jobs')).toMatchObject([fields]));
}

function expectNavigation(onNavigate, name, params) {
  return waitFor(() => expect(onNavigate).toHaveBeenCalledWith(name, params));
}

describe('Breakdown help', () => {
  test('sends the default vehicle and the position at the time of the tap', async () => {
    const location = buildLocation();
    await renderHome({ location });
    location.getPosition.mockResolvedValue({ lat: 48.1, lng: 11.5 });

    await pressButton('Breakdown help');

    await expectSentRequest({ type: 'emergency', vehicleId: 'vehicle-1', lat: 48.1, lng: 11.5 });
  });

  test('marks a coarse position as approximate', async () => {
    await renderHome({ location: buildApproximateLocation() });

    await pressButton('Breakdown help');

    await expectSentRequest({ isPositionApproximate: true });
  });

  test('clears its error when a postcode is typed', async () => {
    await renderHome({ location: buildLocation({ isGranted: false }) });
    await pressButton('Breakdown help');
    await screen.findByRole('alert');

    await fillField('Postcode', '1');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('opens the new job', async () => {
    const { onNavigate } = await renderHome();

    await pressButton('Breakdown help');

    await expectNavigation(onNavigate, 'Job', { jobId: 'job-1' });
  });

  test('sends the vehicle chosen in the switcher', async () => {
    await renderHome();
    await pressButton('VW Golf, change vehicle');
    await fireEvent.press(screen.getByRole('radio', { name: /Opel Corsa/ }));

    await pressButton('Breakdown help');

    await expectSentRequest({ vehicleId: 'vehicle-2' });
  });

  test('opens the vehicle form when no vehicle is saved', async () => {
    const { onNavigate } = await renderHome({ vehicles: [] });

    await pressButton('Breakdown help');

    await expectNavigation(onNavigate, 'VehicleForm', { isForEmergency: true });
    expect(mockApi.history.post).toEqual([]);
  });

  test('sends once when the vehicle form returns', async () => {
    await renderHome({ params: { emergencyVehicleId: 'vehicle-2' } });

    await expectSentRequest({ vehicleId: 'vehicle-2', ...DEVICE_POSITION });
  });

  test('sends the postcode without the location permission', async () => {
    await renderHome({ location: buildLocation({ isGranted: false }) });
    await fillField('Postcode', '10115');

    await pressButton('Breakdown help');

    await expectSentRequest({ postcode: '10115' });
  });

  test('asks for a postcode instead of sending an outdated position', async () => {
    const location = buildLocation();
    await renderHome({ location });
    location.getPosition.mockRejectedValue(new Error('Position request timed out'));

    await pressButton('Breakdown help');

    expect(await screen.findByRole('alert', { name: /Nothing was sent yet/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Postcode')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('explains the permission before asking for it', async () => {
    const location = buildLocation({ isGranted: false });

    await renderHome({ location });

    expect(screen.getByText(/so that a mechanic finds you/)).toBeOnTheScreen();
    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  test('shows the map once the permission is granted', async () => {
    await renderHome({ location: buildLocation({ isGranted: false }) });

    await pressButton('Allow location');

    expect(await screen.findByTestId('map')).toHaveProp('centre', DEVICE_POSITION);
  });

  test('leads to Settings when the permission is denied for good', async () => {
    await renderHome({ location: buildLocation({ isGranted: false, canAskAgain: false }) });

    await pressButton('Open Settings');

    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  });

  test('checks the permission again on resume', async () => {
    const location = buildLocation({ isGranted: false });
    await renderHome({ location });
    location.getPermission.mockResolvedValue({ isGranted: true, canAskAgain: true });
    focusManager.setFocused(false);

    await act(() => focusManager.setFocused(true));

    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });

  test('shows the map when a position arrives after the timeout', async () => {
    const location = buildLocation();
    location.getPosition.mockRejectedValue(new Error('Position request timed out'));
    await renderHome({ location });
    await screen.findByText(/No position yet/);

    await act(() => location.watchPosition.mock.lastCall[0](DEVICE_POSITION));

    expect(await screen.findByTestId('map')).toBeOnTheScreen();
  });
});

test('leads back to an emergency rather than a newer service request', async () => {
  const serviceRequest = buildJob({ id: 'job-2', type: 'service', category: 'brakes' });
  const { onNavigate } = await renderHome({ jobs: [serviceRequest, buildJob()] });

  await pressButton(/Waiting for offers/);

  await expectNavigation(onNavigate, 'Job', { jobId: 'job-1' });
});

test('prompts a driver without vehicles to add one below the map', async () => {
  await renderHome({ vehicles: [] });

  expect(screen.getByRole('heading', { name: 'Add your vehicle' })).toBeOnTheScreen();
});
