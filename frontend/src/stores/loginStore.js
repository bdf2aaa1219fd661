import AsyncStorage from '@react-native-async-storage/async-storage';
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
  useLoginStore.setState({ token });
  await setCurrentUser(user);
}

export async function setCurrentUser(user) {
  if (!useLoginStore.getState().token) return;
  useLoginStore.setState({ user });
  await Promise.all([
    AsyncStorage.setItem(USER_KEY, JSON.stringify(user)),
    setLanguage(user.language),
  ]);
}

export async function endLogin() {
  useLoginStore.setState({ token: null, user: null });
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(USER_DATA_PREFIX)));
  await adapters.tokenStorage.deleteToken();
}

/** Calls `listener` after a sign-out or a refused token. Returns the function that unsubscribes. */
export function subscribeToLoginEnd(listener) {
  return useLoginStore.subscribe((state, previousState) => {
    if (previousState.user && !state.user) listener();
  });
}
