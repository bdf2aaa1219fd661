import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildApplication, mockApplicant } from '../../../../test/builders/applicant';
import { buildOwnWorkshop } from '../../../../test/builders/membership';
import { mockApi } from '../../../../test/mockApi';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import WorkshopSettingsScreen from './WorkshopSettingsScreen';

async function renderSettings(options) {
  mockApplicant(options);
  await renderScreen(WorkshopSettingsScreen, { role: 'workshop_member' });
  return screen.findByLabelText('Business phone (optional)');
}

async function savePhone() {
  mockApi.onPatch('/me/workshop').reply(200, buildOwnWorkshop({ phone: '+49301234567' }));
  const phoneField = await renderSettings();
  await fireEvent.changeText(phoneField, '030/1234567');
  await pressButton('Save');
  return phoneField;
}

test('shows the phone number as the server saved it', async () => {
  const phoneField = await savePhone();

  await waitFor(() => expect(phoneField).toHaveDisplayValue('+49301234567'));
});

test('asks before discarding an edit made after a save', async () => {
  const phoneField = await savePhone();
  await screen.findByDisplayValue('+49301234567');
  await fireEvent.changeText(phoneField, '040 7654321');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the approved address while a change is pending', async () => {
  const change = buildApplication({ kind: 'change', status: 'pending', address: 'Sonnenallee 88' });

  await renderSettings({ applications: [change], allowedApplicationKind: null });

  expect(screen.getByText('Köpenicker Str. 40, 10179 Berlin')).toBeOnTheScreen();
});
