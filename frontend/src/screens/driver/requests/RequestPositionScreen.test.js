import { screen, waitFor } from '@testing-library/react-native';
import { buildApproximateLocation, DEVICE_POSITION } from '../../../../test/adapters/location';
import { buildJob } from '../../../../test/builders/jobs';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import RequestPositionScreen from './RequestPositionScreen';

function renderPositionScreen(adapters) {
  mockApi.onGet('/jobs/job-1').reply(200, buildJob({ lat: 52.4, lng: 13.1 }));
  mockApi.onPatch('/jobs/job-1').reply(200);
  return renderScreen(RequestPositionScreen, { params: { jobId: 'job-1' }, adapters });
}

test('disables saving until a pin is placed', async () => {
  await renderPositionScreen();

  expect(await screen.findByRole('button', { name: 'Save position' })).toBeDisabled();
});

test('saves the position of the device as the pin', async () => {
  await renderPositionScreen();
  await pressButton('Use my current position');

  await pressButton('Save position');

  await waitFor(() => expect(getRequestBodies('patch', '/jobs/job-1')).toEqual([DEVICE_POSITION]));
});

test('places no pin at an approximate position of the device', async () => {
  await renderPositionScreen({ location: buildApproximateLocation() });

  await pressButton('Use my current position');

  expect(screen.getByRole('button', { name: 'Save position' })).toBeDisabled();
});
