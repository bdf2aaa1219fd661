/** Returns the `UserResponse` of the user that `renderScreen` signs in. */
export function buildUser(overrides) {
  return {
    id: 'user-1',
    role: 'driver',
    email: 'lena@example.com',
    name: 'Lena Krüger',
    language: 'en',
    avatarUrl: null,
    hasPassword: false,
    deletionRequestedAt: null,
    ...overrides,
  };
}

export function buildLogin(userOverrides) {
  return { token: 'new-token', user: buildUser(userOverrides) };
}
