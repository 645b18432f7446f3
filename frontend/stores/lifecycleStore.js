import { createStore } from 'zustand';

import { UnsupportedSchemaError } from '../storage/database';

/** Operations on the app's data as a whole: loading it, saving it again and deleting it. */
export function createLifecycleStore(database, stores) {
  const persistedStores = [
    stores.appSettingsStore,
    stores.entitlementStore,
    stores.recipientStore,
    stores.studentStore,
  ];

  return createStore((set) => {
    async function loadStores() {
      set({ status: 'loading' });
      stores.storageStatusStore.getState().dismissUnreadableRecord();
      try {
        await database.open();
        stores.testRunStore.getState().closeTest();
        await Promise.all(persistedStores.map((store) => store.getState().load()));
        await stores.historyStore.getState().archiveEndedTests();
        set({ status: 'ready', hasLaunched: true });
      } catch (error) {
        set({ status: error instanceof UnsupportedSchemaError ? 'unsupportedSchema' : 'error' });
      }
    }

    return {
      /** @type {'loading' | 'ready' | 'error' | 'unsupportedSchema'} */
      status: 'loading',
      /** True from the first successful load on, also during a later one. */
      hasLaunched: false,

      loadStores,
      retrySave: database.flush,

      async removeUnreadableRecords() {
        database.removeUnreadableRecords();
        await database.flush();
        await loadStores();
      },

      async deleteAllData() {
        set({ status: 'loading' });
        database.removeAllRecords();
        await database.flush();
        await loadStores();
      },
    };
  });
}
