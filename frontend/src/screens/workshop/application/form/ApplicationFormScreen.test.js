import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildApplication,
  buildCertificates,
  mockApplicant,
  mockFirstApplication,
  mockNewApplicant,
} from '../../../../../test/builders/applicant';
import { getRequestBodies, mockApi } from '../../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../../test/renderScreen';
import ApplicationFormScreen from './ApplicationFormScreen';

const POSTCODE_CENTRE = { lat: 52.486, lng: 13.439 };

function renderForm() {
  mockApi
    .onGet('/postcodes/12045')
    .reply(200, { postcode: '12045', city: 'Berlin', ...POSTCODE_CENTRE });
  mockApi.onPost('/applications').reply(201, buildApplication());
  return renderScreen(ApplicationFormScreen, { role: 'workshop_member' });
}

async function openAddressStep() {
  mockNewApplicant();
  await renderForm();
  await fillField('Business name', 'Autohaus Lindner');
  await pressButton('Continue');
  await fillField('Street and number', 'Sonnenallee 88');
}

async function changeName(name) {
  await pressButton(/Kfz-Service Spreetal/);
  await fillField('Business name', name);
  await pressButton('Done');
  await screen.findByText(new RegExp(name));
}

async function submitForm(label) {
  await waitFor(() => expect(screen.getByRole('button', { name: label })).toBeEnabled());
  await pressButton(label);
  await waitFor(() => expect(mockApi.history.post).toHaveLength(1));
  return getRequestBodies('post', '/applications')[0];
}

test('restores the step and its unconfirmed input after a restart', async () => {
  await openAddressStep();
  await screen.unmount();

  await renderForm();

  expect(await screen.findByLabelText('Street and number')).toHaveDisplayValue('Sonnenallee 88');
});

test('goes back one step and keeps its input', async () => {
  await openAddressStep();

  await pressButton('Back');

  expect(await screen.findByLabelText('Business name')).toHaveDisplayValue('Autohaus Lindner');
});

test('goes back one step on the iOS swipe', async () => {
  await openAddressStep();

  await fireEvent(screen.getByLabelText('Postcode'), 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });

  expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
});

test('closes from a later step with one tap', async () => {
  await openAddressStep();

  await pressButton('Save and close');

  expect(screen.queryAllByRole('heading')).toHaveLength(0);
});

test('keeps the camera still when a tap moves the pin', async () => {
  await openAddressStep();
  await fillField('Postcode', '12045');
  const [pinMap] = await screen.findAllByTestId('map');

  await fireEvent(pinMap, 'press', { lat: 52.51, lng: 13.42 });

  expect(pinMap.props).toMatchObject({ centre: POSTCODE_CENTRE, markers: [{ lat: 52.51 }] });
});

test("draws the radius around the postcode's centre", async () => {
  await openAddressStep();
  await fillField('Postcode', '12045');

  await pressButton('Larger radius');

  expect(screen.getAllByTestId('map')[1].props.circles).toMatchObject([
    { ...POSTCODE_CENTRE, radiusKm: 20 },
  ]);
});

test('stays on the address while its postcode is incomplete', async () => {
  await openAddressStep();
  await fillField('Postcode', '120');

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/postcode/);
});

test('submits the position that was tapped on the map', async () => {
  const position = { lat: 52.51, lng: 13.42 };
  mockApplicant();
  await renderForm();
  await pressButton(/Address/);
  await fireEvent(await screen.findByTestId('map'), 'press', position);
  await pressButton('Done');

  expect(await submitForm('Send for review')).toMatchObject({ kind: 'change', ...position });
});

test('disables a change that changes nothing', async () => {
  mockApplicant();

  await renderForm();

  await screen.findByText('Liability insurance');
  expect(screen.getByRole('button', { name: 'Send for review' })).toBeDisabled();
});

test('asks for the document that an added service requires', async () => {
  mockApplicant();
  await renderForm();
  await pressButton(/Services/);

  await fireEvent.press(await screen.findByRole('checkbox', { name: /Brakes/ }));
  await pressButton('Done');

  expect(await screen.findByText('One document is still needed.')).toBeOnTheScreen();
});

test('lets a corrected name answer a document rejected for its name', async () => {
  const certificates = buildCertificates({ verdict: 'rejected', reasonCode: 'name_differs' });
  mockFirstApplication('rejected', { reasonCode: 'name_differs', certificates });
  await renderForm();

  await changeName('Spreetal GmbH');

  expect(await submitForm('Submit again')).toMatchObject({ name: 'Spreetal GmbH' });
});

test('opens the step of a field that the server rejects', async () => {
  mockFirstApplication('rejected');
  await renderForm();
  mockApi
    .onPost('/applications')
    .reply(422, { code: 'validation_failed', fields: { phone: 'invalid' } });

  await submitForm('Submit again');

  expect(await screen.findByText("This doesn't look right. Please check it.")).toBeOnTheScreen();
});

test('drops a draft once a newer application exists', async () => {
  mockApplicant();
  await renderForm();
  await changeName('Spreetal GmbH');
  await screen.unmount();
  mockApplicant({ applications: [buildApplication({ id: 'application-2' })] });

  await renderForm();

  expect(await screen.findByText("You haven't changed anything yet.")).toBeOnTheScreen();
});
