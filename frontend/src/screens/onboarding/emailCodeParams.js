/** Returns the params of the `EmailCode` route after this device has requested a code. */
export function buildEmailCodeParams({ email, name, role }) {
  return { email: email.trim().toLowerCase(), name, role, isRequested: true };
}
