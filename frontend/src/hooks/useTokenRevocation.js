import { useQuery } from '@tanstack/react-query';
import { adapters } from '../adapters';
import { revokeLogin } from '../services/accountService';

async function revokeStoredToken() {
  const token = await adapters.tokenStorage.readToken();
  if (!token) return null;
  try {
    await revokeLogin(token);
  } catch (error) {
    if (error.code !== 'unauthenticated') throw error;
  }
  // A sign-in may have stored another token meanwhile.
  if ((await adapters.tokenStorage.readToken()) === token) {
    await adapters.tokenStorage.deleteToken();
  }
  return null;
}

/**
 * Revokes the token that a sign-out left in the keychain. Use it only while signed out. As a query,
 * it runs again on reconnect and on foreground, which completes a sign-out that was made offline.
 */
export function useTokenRevocation() {
  useQuery({ queryKey: ['tokenRevocation'], queryFn: revokeStoredToken, retry: false });
}
