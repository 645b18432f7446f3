export function createFakeTokenStore() {
  let storedSession = null;
  return {
    readSession: async () => storedSession,
    async saveSession(session) {
      storedSession = session;
    },
    async deleteSession() {
      storedSession = null;
    },
  };
}
