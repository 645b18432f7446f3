import { Platform } from 'react-native';

export const IS_BROWSER = Platform.OS === 'web';

const urlSwitches = IS_BROWSER ? Object.fromEntries(new URLSearchParams(location.search)) : {};

/** Dev switches, from the environment or, in the browser preview, from the URL's query. */
export const switches = {
  api: process.env.EXPO_PUBLIC_DEV_API,
  apiPort: process.env.EXPO_PUBLIC_API_PORT,
  signedIn: process.env.EXPO_PUBLIC_DEV_SIGNED_IN,
  data: process.env.EXPO_PUBLIC_DEV_DATA,
  billing: process.env.EXPO_PUBLIC_DEV_BILLING,
  storage: process.env.EXPO_PUBLIC_DEV_STORAGE,
  ...urlSwitches,
};
