import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL, useLinkingURL } from 'expo-linking';
import { createTokenStorage } from '../../../test/adapters/tokenStorage';
import { buildLogin } from '../../../test/builders/accounts';
import { getRequestBodies, mockApi } from '../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../test/renderScreen';
import { adapters } from '../../adapters';
import { useLoginStore } from '../../stores/loginStore';
import WelcomeScreen from './WelcomeScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), useLinkingURL: jest.fn() }));

function renderWelcome({ url = null, storedToken } = {}) {
  useLinkingURL.mockReturnValue(url);
  const tokenStorage = createTokenStorage(storedToken);
  return renderScreen(WelcomeScreen, { role: null, adapters: { tokenStorage } });
}

async function submitPassword() {
  await renderWelcome();
  await fillField('Email', 'lena@example.com');
  await fillField('Password', 'a long password');
  await pressButton('Sign in');
}

test('signs in with a password', async () => {
  mockApi.onPost('/auth/login').reply(200, buildLogin());

  await submitPassword();

  await waitFor(() => expect(useLoginStore.getState()).toMatchObject(buildLogin()));
});

test('explains a refused password', async () => {
  mockApi.onPost('/auth/login').reply(401, { code: 'invalid_credentials' });

  await submitPassword();

  expect(await screen.findByRole('alert', { name: /don't match/ })).toBeOnTheScreen();
});

test('reveals the password on request', async () => {
  await renderWelcome();

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('asks for an email link in the chosen language, without a password', async () => {
  mockApi.onPost('/auth/email-link').reply(204);
  await renderWelcome();
  await pressButton('Language: English');
  await fireEvent.press(screen.getByRole('radio', { name: /Deutsch/ }));
  await fillField('E-Mail', 'lena@example.com');

  await pressButton('Anmeldelink per E-Mail');

  const expectedBody = { email: 'lena@example.com', language: 'de' };
  await waitFor(() => expect(getRequestBodies('post', '/auth/email-link')).toEqual([expectedBody]));
});

test("opens the operator's privacy policy before sign-in", async () => {
  mockApi.onGet('/config').reply(200, { privacyPolicyUrl: 'https://pannio.example/privacy' });
  await renderWelcome();

  await fireEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));

  await waitFor(() => expect(openURL).toHaveBeenCalledWith('https://pannio.example/privacy'));
});

test.each(['https://pannio.example/sign-in?language=de', 'pannio://sign-in'])(
  'opens the code screen for a link to %s',
  async (baseUrl) => {
    const url = `${baseUrl}#email=lena%2Bcar%40example.com&code=7KQ2M9XA`;

    const { onNavigate } = await renderWelcome({ url });

    const expectedParams = { email: 'lena+car@example.com', code: '7KQ2M9XA' };
    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('EmailCode', expectedParams));
  },
);

test('does not handle the same link again after a sign-out', async () => {
  const url = 'pannio://sign-in#email=lena%40example.com&code=AAAA1111';
  await renderWelcome({ url });
  await screen.unmount();

  const { onNavigate } = await renderWelcome({ url });

  expect(onNavigate).not.toHaveBeenCalled();
});

test.each([
  [204, undefined],
  [401, { code: 'unauthenticated' }],
])('deletes the token of a sign-out once the server answers %i', async (status, body) => {
  mockApi.onPost('/auth/logout').reply(status, body);

  const { queryClient } = await renderWelcome({ storedToken: 'old-token' });

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(await adapters.tokenStorage.readToken()).toBeNull();
  expect(mockApi.history.post[0].headers.Authorization).toBe('Bearer old-token');
});

test('keeps the token of a sign-out while the server is unreachable', async () => {
  mockApi.onPost('/auth/logout').networkError();

  const { queryClient } = await renderWelcome({ storedToken: 'old-token' });

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(await adapters.tokenStorage.readToken()).toBe('old-token');
});
