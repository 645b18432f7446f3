import Constants from 'expo-constants';
import { DevSettings } from 'react-native';

import { createServices } from '../frontend/services/createServices';
import { seedSession } from '../frontend/test/seedStorage';
import { API_MODES, createFakeApi } from './stand-ins/api';
import { createDevBilling } from './stand-ins/billing';
import { createBrowserPrinter } from './stand-ins/browserPrinter';
import { createBrowserTokenStore } from './stand-ins/browserTokenStore';
import { createDemoStorage } from './stand-ins/storage';
import { IS_BROWSER, switches } from './switches';

/** The dev API runs on the computer that served the bundle. */
function getDevApiUrl() {
  const host = IS_BROWSER ? location.hostname : Constants.expoConfig.hostUri.split(':')[0];
  return `http://${host}:${switches.apiPort}`;
}

function addApiModeControls(fakeApi) {
  if (IS_BROWSER) {
    globalThis.setApiMode = fakeApi.setMode;
    return;
  }
  for (const mode of API_MODES) {
    DevSettings.addMenuItem(`Fake API: ${mode}`, () => fakeApi.setMode(mode));
  }
}

/** Returns the production services, with stand-ins for those that the switches replace. */
export async function createDevServices() {
  const services = createServices({ apiUrl: getDevApiUrl() });
  services.billing = createDevBilling(switches.billing);
  if (IS_BROWSER) {
    services.printer = createBrowserPrinter();
    services.tokenStore = createBrowserTokenStore();
  }
  if (switches.data) {
    services.storage = await createDemoStorage(switches.data, switches.storage);
  }
  if (switches.api || !switches.apiPort) {
    const fakeApi = createFakeApi(switches.api);
    Object.assign(services, fakeApi.services);
    addApiModeControls(fakeApi);
    if (switches.signedIn) {
      await seedSession(services, fakeApi.createSession());
    }
  }
  return services;
}
