import { createDatabase } from '../storage/database';
import {
  createAppSettingsRepository,
  createEntitlementRepository,
  createRecipientRepository,
} from '../storage/deviceRepositories';
import { createStudentRepository } from '../storage/studentRepository';
import { createTestRepository } from '../storage/testRepository';
import { createAdultGateStore } from './adultGateStore';
import { createAppSettingsStore } from './appSettingsStore';
import { createConfirmationStore } from './confirmationStore';
import { createEntitlementStore } from './entitlementStore';
import { createHistoryStore } from './historyStore';
import { createLifecycleStore } from './lifecycleStore';
import { createPrintStore } from './printStore';
import { createRecipientStore } from './recipientStore';
import { createStorageStatusStore } from './storageStatusStore';
import { createStudentStore } from './studentStore';
import { createTestRunStore } from './testRunStore';

/** Connects every store to its repositories and to the `services` of the entry point. */
export function createStores(services) {
  const storageStatusStore = createStorageStatusStore();
  const database = createDatabase(services.storage, {
    onUnsavedKeys: storageStatusStore.getState().reportUnsavedKeys,
    onUnreadableRecord: storageStatusStore.getState().reportUnreadableRecord,
  });

  const appSettingsStore = createAppSettingsStore(createAppSettingsRepository(database));
  const recipientStore = createRecipientStore(createRecipientRepository(database));
  const entitlementStore = createEntitlementStore({
    repository: createEntitlementRepository(database),
    billing: services.billing,
  });
  const studentStore = createStudentStore(createStudentRepository(database));
  const historyStore = createHistoryStore({
    repository: createTestRepository(database),
    studentStore,
  });

  const stores = {
    adultGateStore: createAdultGateStore(),
    appSettingsStore,
    confirmationStore: createConfirmationStore(),
    entitlementStore,
    historyStore,
    printStore: createPrintStore(services.printer),
    recipientStore,
    storageStatusStore,
    studentStore,
    testRunStore: createTestRunStore({ audio: services.audio, appSettingsStore, historyStore }),
  };
  return { ...stores, lifecycleStore: createLifecycleStore(database, stores) };
}
