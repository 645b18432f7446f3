const KEY = 'sumtick-dev-session';

/** expo-secure-store has no browser implementation. */
export function createBrowserTokenStore() {
  return {
    readSession: async () => JSON.parse(localStorage.getItem(KEY)),
    saveSession: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
    deleteSession: async () => localStorage.removeItem(KEY),
  };
}
