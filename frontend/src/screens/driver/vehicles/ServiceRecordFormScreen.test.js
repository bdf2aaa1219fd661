import { screen, waitFor } from '@testing-library/react-native';
import { buildServiceRecord } from '../../../../test/builders/vehicleRecords';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../test/renderScreen';
import ServiceRecordFormScreen from './ServiceRecordFormScreen';

const RECORDS_PATH = '/vehicles/vehicle-1/service-records';

async function submitRecord(record, textsByLabel) {
  await renderScreen(ServiceRecordFormScreen, { params: { vehicleId: 'vehicle-1', record } });
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
  await pressButton('Save');
}

test.each([
  ['1.234,50', 123450],
  ['', null],
])('saves the cost "%s" as %p and keeps the other values', async (text, amountCents) => {
  const path = `${RECORDS_PATH}/record-1`;
  mockApi.onPut(path).reply(200, buildServiceRecord());

  await submitRecord(buildServiceRecord(), { 'Cost (optional)': text });

  const { date, description, mileageKm } = buildServiceRecord();
  await waitFor(() =>
    expect(getRequestBodies('put', path)).toEqual([{ date, description, mileageKm, amountCents }]),
  );
});

test('marks an ambiguous cost', async () => {
  await submitRecord(buildServiceRecord(), { 'Cost (optional)': '1.234' });

  expect(await screen.findByText(/Thousands or cents/)).toBeOnTheScreen();
});

test('retries a new entry with the same idempotency key', async () => {
  mockApi.onPost(RECORDS_PATH).networkError();
  await submitRecord(undefined, { 'What was done?': 'Timing belt', Mileage: '96 400' });
  await screen.findByRole('alert', { name: /No connection/ });

  await pressButton('Save');

  await waitFor(() => expect(mockApi.history.post).toHaveLength(2));
  const [firstBody, secondBody] = getRequestBodies('post', RECORDS_PATH);
  expect(firstBody).toHaveProperty('idempotencyKey');
  expect(secondBody).toEqual(firstBody);
});
