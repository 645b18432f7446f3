import * as SecureStore from 'expo-secure-store';

const KEY = 'sumtick.session';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Holds the session: `{ token, adultUserId, email }`. */
export function createTokenStore() {
  return {
    readSession: async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)),
    saveSession: (session) => SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS),
    deleteSession: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
  };
}
