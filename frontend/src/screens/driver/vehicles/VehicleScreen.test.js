import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { buildJob } from '../../../../test/builders/jobs';
import { buildServiceRecord, buildVehicleDocument } from '../../../../test/builders/vehicleRecords';
import { buildPage, mockApi } from '../../../../test/mockApi';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import { formatIsoDate } from '../../../utils/dateFormat';
import VehicleScreen from './VehicleScreen';

const RECORDS_PATH = '/vehicles/vehicle-1/service-records';

function renderVehicle({ documents = [], records = [], nextCursor, vehicleId = 'vehicle-1' }) {
  mockApi.onGet('/vehicles').reply(200, buildPage([{ ...buildJob().vehicle, id: 'vehicle-1' }]));
  mockApi.onGet('/vehicles/vehicle-1/documents').reply(200, buildPage(documents));
  mockApi.onGet(RECORDS_PATH).reply(200, buildPage(records, nextCursor));
  return renderScreen(VehicleScreen, { params: { vehicleId } });
}

test.each([
  [31, 'Valid'],
  [30, 'In 30 days'],
  [1, 'In 1 day'],
  [0, 'Today'],
  [-1, 'Expired'],
])('labels a document that expires in %i days as "%s"', async (days, expectedLabel) => {
  const expiresOn = formatIsoDate(dayjs().add(days, 'day'));

  await renderVehicle({ documents: [buildVehicleDocument({ expiresOn })] });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('opens the job of a job entry', async () => {
  const record = buildServiceRecord({ jobId: 'job-1', category: 'battery' });
  const { onNavigate } = await renderVehicle({ records: [record] });

  await pressButton(/Battery/);

  expect(onNavigate).toHaveBeenCalledWith('Job', { jobId: 'job-1' });
});

test('opens the form of an own entry', async () => {
  const record = buildServiceRecord();
  const { onNavigate } = await renderVehicle({ records: [record] });

  await pressButton(/Wiper blades/);

  expect(onNavigate).toHaveBeenCalledWith('ServiceRecordForm', { vehicleId: 'vehicle-1', record });
});

test('loads older entries on request', async () => {
  await renderVehicle({ records: [buildServiceRecord()], nextCursor: 'cursor-1' });
  await screen.findByText('Wiper blades');
  const olderRecord = buildServiceRecord({ id: 'record-2', description: 'Timing belt' });
  mockApi.onGet(RECORDS_PATH).reply(200, buildPage([olderRecord]));

  await pressButton('Show more');

  expect(await screen.findByText('Timing belt')).toBeOnTheScreen();
});

test('explains that the vehicle of an old notification was deleted', async () => {
  await renderVehicle({ vehicleId: 'vehicle-0' });

  expect(await screen.findByText('Vehicle deleted')).toBeOnTheScreen();
});
