import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildLogin } from '../../../test/builders/accounts';
import { getRequestBodies, mockApi } from '../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../test/renderScreen';
import CreateAccountScreen from './CreateAccountScreen';

const DETAILS = { email: 'jonas@example.com', name: 'Jonas Weber', role: 'workshop_member' };

async function submitDetails(params) {
  const { onNavigate } = await renderScreen(CreateAccountScreen, { role: null, params });
  await fireEvent.press(screen.getByRole('radio', { name: /Workshop/ }));
  await fillField('Your name', DETAILS.name);
  if (!params) await fillField('Email', ' Jonas@example.com');
  await pressButton('Continue');
  return onNavigate;
}

test('passes the details on to the code screen', async () => {
  mockApi.onPost('/auth/email-link').reply(204);

  const onNavigate = await submitDetails();

  const expectedParams = { ...DETAILS, isRequested: true };
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('EmailCode', expectedParams));
});

test('explains that the email could not be sent', async () => {
  mockApi.onPost('/auth/email-link').reply(503, { code: 'mail_unavailable' });

  await submitDetails();

  expect(await screen.findByRole('alert', { name: /couldn't send the email/ })).toBeOnTheScreen();
});

test('creates the account directly when the mailbox is already proved', async () => {
  mockApi.onPost('/auth/email-link/verify').reply(200, buildLogin());

  await submitDetails({ email: DETAILS.email, code: '7KQ2M9XA' });

  await waitFor(() =>
    expect(getRequestBodies('post', '/auth/email-link/verify')).toMatchObject([
      { ...DETAILS, code: '7KQ2M9XA' },
    ]),
  );
});
