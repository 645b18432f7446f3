import { createStore } from 'zustand';

import { UnsupportedSchemaError } from '../storage/database';
import { startBackgroundSync } from './backgroundSync';

/** Operations on the app's data as a whole: loading it, saving it again and deleting it. */
export function createLifecycleStore({ services, database, stores }) {
  const persistedStores = [
    stores.appSettingsStore,
    stores.entitlementStore,
    stores.outboxStore,
    stores.recipientStore,
    stores.studentStore,
  ];

  return createStore((set, get) => {
    async function loadStores() {
      set({ status: 'loading' });
      stores.storageStatusStore.getState().dismissUnreadableRecord();
      stores.adultGateStore.getState().revokeAccess();
      try {
        await database.open();
        stores.testRunStore.getState().closeTest();
        await Promise.all(persistedStores.map((store) => store.getState().load()));
        await stores.accountStore.getState().load();
        await stores.historyStore.getState().advanceInterruptedTests();
        set({ status: 'ready', loadCount: get().loadCount + 1 });
      } catch (error) {
        set({ status: error instanceof UnsupportedSchemaError ? 'unsupportedSchema' : 'error' });
      }
    }

    return {
      /** @type {'loading' | 'ready' | 'error' | 'unsupportedSchema'} */
      status: 'loading',
      /** The number of successful loads. Each one restarts navigation at Profiles. */
      loadCount: 0,

      loadStores,
      startBackgroundSync: () => startBackgroundSync({ services, database, stores }),
      retrySave: database.flush,

      async removeUnreadableRecords() {
        await database.removeUnreadableRecords();
        await database.flush();
        await loadStores();
      },

      async deleteAllData() {
        set({ status: 'loading' });
        stores.outboxStore.getState().removeMessages(() => true);
        await stores.accountStore.getState().signOut();
        database.removeAllRecords();
        await database.flush();
        await loadStores();
      },
    };
  });
}
