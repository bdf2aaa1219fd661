import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { create } from 'zustand';
import { adapters } from '../adapters';
import { restoreLanguage, setLanguage } from '../i18n';

const USER_KEY = 'pannio.user';
/** Every stored key with this prefix is deleted when the login ends. */
export const USER_DATA_PREFIX = USER_KEY;

export const useLoginStore = create(() => ({
  isRestoring: true,
  restoreError: null,
  token: null,
  user: null,
}));

export function useCurrentUser() {
  return useLoginStore((state) => state.user);
}

export async function restoreLogin() {
  try {
    const [token, storedUser] = await Promise.all([
      adapters.tokenStorage.readToken(),
      AsyncStorage.getItem(USER_KEY),
      restoreLanguage(),
    ]);
    // The iOS keychain outlives an uninstall, so a token without its user is not a login.
    const login = token && storedUser ? { token, user: JSON.parse(storedUser) } : {};
    useLoginStore.setState({ ...login, isRestoring: false, restoreError: null });
  } catch (restoreError) {
    // The keychain can be unavailable for a moment, which must not sign the user out.
    useLoginStore.setState({ isRestoring: false, restoreError });
  }
}

export async function startLogin({ token, user }) {
  await adapters.tokenStorage.writeToken(token);
  useLoginStore.setState({ token, user });
  await setCurrentUser(user);
}

export async function setCurrentUser(user) {
  // A response can arrive after its user has signed out.
  if (useLoginStore.getState().user?.id !== user.id) return;
  useLoginStore.setState({ user });
  await Promise.all([
    AsyncStorage.setItem(USER_KEY, JSON.stringify(user)),
    setLanguage(user.language),
  ]);
}

/**
 * Signs out without the server. The token stays in the keychain until `useTokenRevocation` has
 * revoked it, which also stops its pushes.
 */
export async function endLoginLocally() {
  useLoginStore.setState({ token: null, user: null });
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(USER_DATA_PREFIX)));
  await Image.clearDiskCache();
}

/** Ends a login whose token the server has refused. */
export async function endLogin() {
  await Promise.all([adapters.tokenStorage.deleteToken(), endLoginLocally()]);
}

/** Calls `listener` after a sign-out or a refused token. Returns the function that unsubscribes. */
export function subscribeToLoginEnd(listener) {
  return useLoginStore.subscribe((state, previousState) => {
    if (previousState.user && !state.user) listener();
  });
}
