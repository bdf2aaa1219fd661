import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { installTestAdapters } from '../../test/adapters';
import { createTokenStorage } from '../../test/adapters/tokenStorage';
import { buildLogin, buildUser } from '../../test/builders/accounts';
import { adapters } from '../adapters';
import { getLanguage } from '../i18n';
import {
  endLogin,
  endLoginLocally,
  restoreLogin,
  setCurrentUser,
  startLogin,
  subscribeToLoginEnd,
  useLoginStore,
} from './loginStore';
import { createUserStorage } from './userStorage';

async function restartApp() {
  useLoginStore.setState(useLoginStore.getInitialState());
  await restoreLogin();
  return useLoginStore.getState();
}

beforeEach(async () => {
  installTestAdapters({ tokenStorage: createTokenStorage() });
  await startLogin(buildLogin());
});

test('restores the login after a restart', async () => {
  expect(await restartApp()).toMatchObject(buildLogin());
});

test('keeps the token out of unencrypted storage', async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain('new-token');
});

test("adopts the user's language", async () => {
  await setCurrentUser(buildUser({ language: 'pl' }));

  expect(getLanguage()).toBe('pl');
});

test('ignores a late profile of an earlier user', async () => {
  await setCurrentUser(buildUser({ id: 'user-0' }));

  expect(useLoginStore.getState().user.id).toBe('user-1');
});

test('keeps the login when the keychain fails once', async () => {
  jest.spyOn(adapters.tokenStorage, 'readToken').mockRejectedValueOnce(new Error('locked'));
  await restartApp();

  expect(await restartApp()).toMatchObject({ ...buildLogin(), restoreError: null });
});

test('stays signed out after a restart with an unrevoked token', async () => {
  await endLoginLocally();

  expect(await restartApp()).toMatchObject({ token: null, user: null });
});

test('deletes everything but the language when the login ends', async () => {
  await createUserStorage('user-1').setItem('queries', '{}');

  await endLogin();

  expect(await AsyncStorage.getAllKeys()).toEqual(['pannio.language']);
  expect(await adapters.tokenStorage.readToken()).toBeNull();
});

test('deletes cached images when the login ends', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

  await endLoginLocally();

  expect(clearDiskCache).toHaveBeenCalled();
});

test('tells a subscriber once that the login ended', async () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToLoginEnd(listener);

  await Promise.all([endLogin(), endLogin()]);
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
});
