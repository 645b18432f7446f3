import { createServices } from '../frontend/services/createServices';
import { createDevBilling } from './stand-ins/billing';
import { createBrowserPrinter } from './stand-ins/browserPrinter';
import { createDemoStorage } from './stand-ins/storage';
import { IS_BROWSER, switches } from './switches';

/** Returns the production services, with stand-ins for those that the switches replace. */
export async function createDevServices() {
  const services = { ...createServices(), billing: createDevBilling(switches.billing) };
  if (IS_BROWSER) {
    services.printer = createBrowserPrinter();
  }
  if (switches.data) {
    services.storage = await createDemoStorage(switches.data, switches.storage);
  }
  return services;
}
