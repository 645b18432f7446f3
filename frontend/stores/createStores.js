import { createDatabase } from '../storage/database';
import {
  createAppSettingsRepository,
  createEntitlementRepository,
  createOutboxRepository,
  createRecipientRepository,
} from '../storage/deviceRepositories';
import { createStudentRepository } from '../storage/studentRepository';
import { createTestRepository } from '../storage/testRepository';
import { createAccountStore } from './accountStore';
import { createAdultGateStore } from './adultGateStore';
import { createAppSettingsStore } from './appSettingsStore';
import { createConfirmationStore } from './confirmationStore';
import { createEntitlementStore } from './entitlementStore';
import { createHistoryStore } from './historyStore';
import { createLifecycleStore } from './lifecycleStore';
import { createNetworkStore } from './networkStore';
import { createOutboxStore } from './outboxStore';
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
  const entitlementStore = createEntitlementStore({
    repository: createEntitlementRepository(database),
    billing: services.billing,
  });
  const outboxStore = createOutboxStore(createOutboxRepository(database));
  const studentStore = createStudentStore({
    repository: createStudentRepository(database),
    outboxStore,
  });
  const historyStore = createHistoryStore({
    repository: createTestRepository(database),
    outboxStore,
    studentStore,
  });

  const stores = {
    accountStore: createAccountStore({
      api: services.api,
      tokenStore: services.tokenStore,
      appSettingsStore,
    }),
    adultGateStore: createAdultGateStore(),
    appSettingsStore,
    confirmationStore: createConfirmationStore(),
    entitlementStore,
    historyStore,
    networkStore: createNetworkStore(),
    outboxStore,
    printStore: createPrintStore(services.printer),
    recipientStore: createRecipientStore({
      repository: createRecipientRepository(database),
      studentStore,
    }),
    storageStatusStore,
    studentStore,
    testRunStore: createTestRunStore({ audio: services.audio, appSettingsStore, historyStore }),
  };
  return { ...stores, lifecycleStore: createLifecycleStore({ services, database, stores }) };
}
