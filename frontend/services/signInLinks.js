import * as Linking from 'expo-linking';

// Matches a build's sumtick://sign-in and Expo Go's exp://host/--/sign-in. Tokens are URL-safe.
const SIGN_IN_LINK_PATTERN = /\/sign-in\/?\?token=([\w-]+)/;

export function createSignInLinks() {
  return {
    /** Calls `listener(token)` for the magic link that launched the app and for later ones. */
    subscribe(listener) {
      function handleUrl(url) {
        const token = url?.match(SIGN_IN_LINK_PATTERN)?.[1];
        if (token) {
          listener(token);
        }
      }
      Linking.getInitialURL().then(handleUrl);
      return Linking.addEventListener('url', ({ url }) => handleUrl(url));
    },
  };
}
