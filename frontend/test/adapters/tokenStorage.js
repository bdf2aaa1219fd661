/** Returns a token storage that keeps its token in memory. */
export function createTokenStorage(initialToken = null) {
  let storedToken = initialToken;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
