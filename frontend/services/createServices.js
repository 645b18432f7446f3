import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClient } from './api/client';
import { createAudio } from './audio';
import { createUnavailableBilling } from './billing';
import { createNetwork } from './network';
import { createPrinter } from './printer';
import { createSignInLinks } from './signInLinks';
import { createStatusSocket } from './statusSocket';
import { createTokenStore } from './tokenStore';

/** Returns the production implementation of everything through which the app does I/O. */
export function createServices({ apiUrl }) {
  return {
    api: createApiClient({ baseURL: apiUrl }),
    audio: createAudio(),
    billing: createUnavailableBilling(),
    network: createNetwork(),
    printer: createPrinter(),
    signInLinks: createSignInLinks(),
    statusSocket: createStatusSocket(apiUrl),
    storage: AsyncStorage,
    tokenStore: createTokenStore(),
  };
}
