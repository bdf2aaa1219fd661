import * as SecureStore from 'expo-secure-store';
import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

beforeEach(() => tokenStorage.writeToken('token-1'));

test('reads the stored token', async () => {
  expect(await tokenStorage.readToken()).toBe('token-1');
});

test('stores the token so that a locked phone can read it', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'token-1', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('deletes the token', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});
