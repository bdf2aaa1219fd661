import { API_URL } from './environment';

/** Returns `{ get, post, put, patch, delete }`, which resolve to the JSON body or throw. */
export function createApiClient(token) {
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${API_URL}${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return Object.fromEntries(
    methods.map((method) => [
      method,
      (path, body) => sendRequest(method.toUpperCase(), path, body),
    ]),
  );
}

export const anonymousApi = createApiClient();
