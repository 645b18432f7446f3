import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAudio } from './audio';
import { createUnavailableBilling } from './billing';
import { createPrinter } from './printer';

/** Returns the production implementation of everything through which the app does I/O. */
export function createServices() {
  return {
    audio: createAudio(),
    billing: createUnavailableBilling(),
    printer: createPrinter(),
    storage: AsyncStorage,
  };
}
