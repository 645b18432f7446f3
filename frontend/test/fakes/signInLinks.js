/** @param initialToken The token of the link that launches the app, if any. */
export function createFakeSignInLinks(initialToken) {
  const listeners = new Set();
  return {
    openLink: (token) => listeners.forEach((listener) => listener(token)),

    subscribe(listener) {
      listeners.add(listener);
      if (initialToken) {
        listener(initialToken);
      }
      return { remove: () => listeners.delete(listener) };
    },
  };
}
