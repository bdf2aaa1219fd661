import { act, screen, waitFor } from '@testing-library/react-native';
import { buildLogin } from '../../../test/builders/accounts';
import { getRequestBodies, mockApi } from '../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../test/renderScreen';
import { useLoginStore } from '../../stores/loginStore';
import EmailCodeScreen from './EmailCodeScreen';

const VERIFY_PATH = '/auth/email-link/verify';
const LINK = { email: 'lena@example.com', code: '7KQ2M9XA' };

function renderEmailCode(params) {
  return renderScreen(EmailCodeScreen, { role: null, params: { email: LINK.email, ...params } });
}

async function submitCode(code) {
  await fillField('Code', code);
  await pressButton('Sign in');
}

beforeEach(() => {
  mockApi.onPost(VERIFY_PATH).reply(200, buildLogin());
});

test('sends the typed code with the details of the sign-up', async () => {
  const details = { name: 'Lena Krüger', role: 'driver' };
  await renderEmailCode({ ...details, isRequested: true });

  await submitCode(LINK.code);

  const expectedBody = { ...LINK, ...details, language: 'en' };
  await waitFor(() => expect(getRequestBodies('post', VERIFY_PATH)).toEqual([expectedBody]));
});

test('marks an incomplete code without spending an attempt', async () => {
  await renderEmailCode({ isRequested: true });

  await submitCode('7KQ2');

  expect(await screen.findByText('The code has 8 characters.')).toBeOnTheScreen();
  expect(getRequestBodies('post', VERIFY_PATH)).toEqual([]);
});

test('signs in at once with a link that this device requested', async () => {
  await renderEmailCode({ ...LINK, isRequested: true });

  await waitFor(() => expect(useLoginStore.getState().token).toBe('new-token'));
});

test('asks before it uses a link that this device did not request', async () => {
  await renderEmailCode(LINK);

  expect(await screen.findByText('You are signing in as')).toBeOnTheScreen();
  expect(getRequestBodies('post', VERIFY_PATH)).toEqual([]);
});

test('opens account creation when the address has no account', async () => {
  mockApi.onPost(VERIFY_PATH).reply(409, { code: 'account_details_required' });
  const { onNavigate } = await renderEmailCode(LINK);

  await pressButton('Sign in');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('CreateAccount', LINK));
});

test.each([
  [28, 0],
  [31, 1],
])('after %i seconds shows %i buttons for a new code', async (elapsedSeconds, expectedCount) => {
  await renderEmailCode({ isRequested: true });

  await act(() => jest.advanceTimersByTime(elapsedSeconds * 1_000));

  expect(screen.queryAllByRole('button', { name: 'Send a new code' })).toHaveLength(expectedCount);
});

test('clears the old code after sending a new one', async () => {
  mockApi.onPost('/auth/email-link').reply(204);
  await renderEmailCode(LINK);

  await pressButton('Send a new code');

  await screen.findByText('Check your email');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});
