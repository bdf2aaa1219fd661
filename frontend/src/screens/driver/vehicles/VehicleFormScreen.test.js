import { screen, waitFor } from '@testing-library/react-native';
import { buildPage, getRequestBodies, mockApi } from '../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../test/renderScreen';
import VehicleFormScreen from './VehicleFormScreen';

const VALID_INPUT = {
  Make: 'VW',
  Model: 'Golf',
  'Number plate': 'B KM 2041',
  Year: '2018',
  Mileage: '96400',
};

async function submitForm(overrides) {
  mockApi.onGet('/vehicles').reply(200, buildPage([]));
  await renderScreen(VehicleFormScreen);
  for (const [label, text] of Object.entries({ ...VALID_INPUT, ...overrides })) {
    await fillField(label, text);
  }
  await pressButton('Save');
}

test('sends a mileage with a thousands separator as a number', async () => {
  mockApi.onPost('/vehicles').reply(201, { id: 'vehicle-1' });

  await submitForm({ Mileage: '96.400' });

  await waitFor(() =>
    expect(getRequestBodies('post', '/vehicles')).toMatchObject([{ mileageKm: 96400 }]),
  );
});

test('marks an empty field', async () => {
  await submitForm({ Make: ' ' });

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('marks the field that the server rejects', async () => {
  mockApi
    .onPost('/vehicles')
    .reply(422, { code: 'validation_failed', fields: { plate: 'duplicate_plate' } });

  await submitForm();

  expect(await screen.findByText('You already have a vehicle with this plate.')).toBeOnTheScreen();
});

test('keeps the input when the server is unreachable', async () => {
  mockApi.onPost('/vehicles').networkError();

  await submitForm();

  await screen.findByRole('alert', { name: /No connection/ });
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('Golf');
});
