import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders/accounts';
import { buildMedia } from '../../../../test/builders/media';
import { chooseFromLibrary } from '../../../../test/mediaPicker';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import {
  fillField,
  pressAndConfirm,
  pressButton,
  renderScreen,
} from '../../../../test/renderScreen';
import { useCurrentUser, useLoginStore } from '../../../stores/loginStore';
import ProfileScreen from './ProfileScreen';

/** Unmounts the screen when the login ends, as the root navigator does. */
function SignedInProfile() {
  return useCurrentUser() && <ProfileScreen />;
}

async function renderProfile(userOverrides) {
  const user = buildUser(userOverrides);
  mockApi.onGet('/me').reply(200, user);
  mockApi.onPatch('/me').reply(({ data }) => [200, { ...user, ...JSON.parse(data) }]);
  await renderScreen(SignedInProfile, { role: user.role });
}

async function saveField(rowName, label, text) {
  await pressButton(rowName);
  await fillField(label, text);
  await pressButton('Save');
}

test('shows the new name after saving it', async () => {
  await renderProfile();

  await saveField(/Name/, 'Your name', 'Lena Roth');

  expect(await screen.findByRole('heading', { name: 'Lena Roth' })).toBeOnTheScreen();
});

test.each([
  ['workshop_member', 1],
  ['driver', 0],
])('shows a %s %i hints that drivers see the checked name', async (role, expectedCount) => {
  await renderProfile({ role });

  await pressButton(/Name/);

  expect(screen.queryAllByText(/Drivers see the name that we checked/)).toHaveLength(expectedCount);
});

test('keeps the typed name when the server is unreachable', async () => {
  await renderProfile();
  mockApi.onPatch('/me').networkError();

  await saveField(/Name/, 'Your name', 'Lena Roth');

  await screen.findByRole('alert', { name: /No connection/ });
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Lena Roth');
});

test('switches the language once the server has stored it', async () => {
  await renderProfile();
  await pressButton(/Language/);

  await fireEvent.press(screen.getByRole('radio', { name: /Polski/ }));

  expect(await screen.findByRole('button', { name: 'Wyloguj się' })).toBeOnTheScreen();
});

test('sends a new password exactly as typed', async () => {
  mockApi.onPut('/me/password').reply(204);
  await renderProfile();

  await saveField(/Set a password/, 'New password', ' a long password ');

  await waitFor(() =>
    expect(getRequestBodies('put', '/me/password')).toEqual([{ password: ' a long password ' }]),
  );
});

test('saves an uploaded photo as the avatar', async () => {
  mockApi.onPost('/media').reply(201, buildMedia());
  await renderProfile();
  await pressButton('Change photo');

  await chooseFromLibrary();

  await waitFor(() =>
    expect(getRequestBodies('patch', '/me')).toEqual([{ avatarMediaId: 'media-1' }]),
  );
});

test('removes the avatar after a confirmation', async () => {
  await renderProfile({ avatarUrl: buildMedia().thumbnailUrl });

  await pressAndConfirm(/Remove photo/);

  await waitFor(() => expect(getRequestBodies('patch', '/me')).toEqual([{ avatarMediaId: null }]));
});

test('signs out without the server', async () => {
  await renderProfile();
  mockApi.onPost().networkError();

  await pressAndConfirm('Sign out');

  expect(useLoginStore.getState().user).toBeNull();
});

test('signs out when nothing delays the deletion', async () => {
  mockApi.onPost('/me/deletion-request').reply(201, { isDeferred: false });
  await renderProfile();
  await pressButton('Delete my data');

  await pressButton('Delete for good');

  await waitFor(() => expect(useLoginStore.getState().user).toBeNull());
});

test('shows the deadline in place of the button when a job delays the deletion', async () => {
  mockApi.onPost('/me/deletion-request').reply(201, { isDeferred: true });
  await renderProfile();
  await pressButton('Delete my data');
  mockApi.onGet('/me').reply(200, buildUser({ deletionRequestedAt: '2027-01-09T12:00:00Z' }));

  await pressButton('Delete for good');

  expect(await screen.findByText(/by 8 Feb 2027 at the latest/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete my data' })).toBeNull();
});
