import { randomUUID } from 'node:crypto';
import { anonymousApi } from './api';

export function buildUniqueEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the `url` of the latest sign-in email to `email`, its `path` in the app and its `code`. */
export async function readSignInEmail(email) {
  const { items } = await anonymousApi.get(`/dev/emails?to=${encodeURIComponent(email)}`);
  const [url, path, code] = items[0].text.match(/\S+(\/sign-in\S+code=(\w+))/);
  return { url, path, code };
}

export async function requestSignInEmail(email, language = 'en') {
  await anonymousApi.post('/auth/email-link', { email, language });
  return readSignInEmail(email);
}
