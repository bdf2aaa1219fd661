/** The adapters that map directly to a browser API. */
import { showToast } from '@pannio/frontend/src/stores/toastStore';

const TOKEN_KEY = 'pannio.token';

export const tokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export function subscribeToNetwork(listener) {
  const controller = new AbortController();
  const reportState = () => listener(navigator.onLine);
  window.addEventListener('online', reportState, { signal: controller.signal });
  window.addEventListener('offline', reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}

/** The dev API converts these subprotocols to the header that a browser cannot set. */
export function openSocket(url, token) {
  return new WebSocket(url, ['bearer', token]);
}

export async function createUploadPart({ uri, fileName, mimeType }) {
  const response = await fetch(uri);
  return new File([await response.blob()], fileName, { type: mimeType });
}

export async function shareLink({ url }) {
  showToast(url);
}
