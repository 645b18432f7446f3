import * as Linking from 'expo-linking';

function parseToken(url) {
  const { hostname, path, queryParams } = Linking.parse(url);
  // "sign-in" is the hostname in a build's link and the path in Expo Go's.
  const isSignInLink = hostname === 'sign-in' || path === 'sign-in';
  return isSignInLink && typeof queryParams?.token === 'string' ? queryParams.token : null;
}

export function createSignInLinks() {
  return {
    /** Calls `listener(token)` for the magic link that launched the app and for later ones. */
    subscribe(listener) {
      function handleUrl(url) {
        const token = url && parseToken(url);
        if (token) {
          listener(token);
        }
      }
      Linking.getInitialURL().then(handleUrl);
      return Linking.addEventListener('url', ({ url }) => handleUrl(url));
    },
  };
}
