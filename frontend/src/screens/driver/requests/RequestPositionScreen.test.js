import { screen, waitFor } from '@testing-library/react-native';
import { DEVICE_POSITION } from '../../../../test/adapters/location';
import { buildJob } from '../../../../test/builders/jobs';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import RequestPositionScreen from './RequestPositionScreen';

function renderPositionScreen() {
  mockApi.onGet('/jobs/job-1').reply(200, buildJob({ lat: 52.4, lng: 13.1 }));
  mockApi.onPatch('/jobs/job-1').reply(200);
  return renderScreen(RequestPositionScreen, { params: { jobId: 'job-1' } });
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
