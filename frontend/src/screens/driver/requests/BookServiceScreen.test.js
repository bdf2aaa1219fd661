import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { DEVICE_POSITION } from '../../../../test/adapters/location';
import { buildMedia } from '../../../../test/builders/media';
import { BERLIN_POSTCODE, VEHICLES } from '../../../../test/builders/requests';
import { chooseFromLibrary } from '../../../../test/mediaPicker';
import { buildPage, getRequestBodies, mockApi } from '../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../test/renderScreen';
import BookServiceScreen from './BookServiceScreen';

async function chooseCategory(category) {
  const isInSheet = Platform.OS === 'ios';
  if (isInSheet) await pressButton(/^What needs doing/);
  await fireEvent(screen.getByTestId('picker'), 'valueChange', category);
  if (isInSheet) await pressButton('Done');
}

async function renderForm(category = 'brakes') {
  mockApi.onGet('/vehicles').reply(200, buildPage(VEHICLES));
  mockApi.onGet('/postcodes/10115').reply(200, BERLIN_POSTCODE);
  mockApi.onPost('/jobs').reply(201, { id: 'job-1' });
  await renderScreen(BookServiceScreen);
  await screen.findByText('My position');
  await chooseCategory(category);
}

async function addPhoto() {
  await pressButton(/^Add .*video/);
  await chooseFromLibrary();
  await waitFor(() => expect(mockApi.history.post).toHaveLength(1));
}

async function sendRequest() {
  await pressButton('Send request');
  await waitFor(() => expect(getRequestBodies('post', '/jobs')).toHaveLength(1));
  return getRequestBodies('post', '/jobs')[0];
}

test('sends the category with the default vehicle and the current position', async () => {
  await renderForm();

  expect(await sendRequest()).toMatchObject({
    type: 'service',
    category: 'brakes',
    vehicleId: 'vehicle-1',
    ...DEVICE_POSITION,
  });
});

test('covers the whole of the next seven days by default', async () => {
  await renderForm();

  expect(await sendRequest()).toMatchObject({
    windowStart: dayjs().add(1, 'day').startOf('day').toISOString(),
    windowEnd: dayjs().add(7, 'day').endOf('day').toISOString(),
  });
});

test('moves the end of the window along with a later start', async () => {
  const startDay = dayjs().add(20, 'day');
  await renderForm();
  await pressButton(/^From:/);
  await fireEvent(screen.getByText(/Confirm date/i), 'confirm', startDay.toDate());

  expect(await sendRequest()).toMatchObject({ windowEnd: startDay.endOf('day').toISOString() });
});

test('sends a chosen postcode in place of the position', async () => {
  await renderForm();
  await fireEvent.press(screen.getByRole('radio', { name: 'A postcode' }));
  await fillField('Postcode', '10115');

  const { postcode, lat } = await sendRequest();

  expect({ postcode, lat }).toEqual({ postcode: '10115', lat: undefined });
});

test('attaches an uploaded photo', async () => {
  const media = buildMedia();
  mockApi.onPost('/media').reply(201, media);
  await renderForm();
  await addPhoto();

  expect(await sendRequest()).toMatchObject({ mediaIds: [media.id] });
});

test('refuses to send while an upload is unfinished', async () => {
  mockApi.onPost('/media').reply(() => new Promise(() => {}));
  await renderForm();
  await addPhoto();

  await pressButton('Send request');

  expect(await screen.findByRole('alert', { name: /Wait for the uploads/ })).toBeOnTheScreen();
});

test.each([
  ['a category', ''],
  ['a description for "Other"', 'other'],
])('requires %s', async (_requirement, category) => {
  await renderForm(category);

  await pressButton('Send request');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('repeats the idempotency key after a lost response', async () => {
  mockApi.onPost('/jobs').networkErrorOnce();
  await renderForm();
  const { idempotencyKey } = await sendRequest();
  await screen.findByRole('alert', { name: /No connection/ });
  mockApi.resetHistory();

  expect(await sendRequest()).toMatchObject({ idempotencyKey });
});
