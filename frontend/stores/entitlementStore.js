import { createStore } from 'zustand';

export function createEntitlementStore({ repository, billing }) {
  return createStore((set, get) => {
    function saveEntitlement(fullVersion) {
      const entitlement = { fullVersion, verifiedAt: new Date().toISOString() };
      repository.save(entitlement);
      set(entitlement);
    }

    return {
      fullVersion: false,
      verifiedAt: null,

      async load() {
        set(await repository.read());
      },

      async verifyEntitlement() {
        const { verifiedAt } = get();
        try {
          const { fullVersion } = await billing.getEntitlement();
          // A purchase that completed in the meantime is newer than this response.
          if (get().verifiedAt === verifiedAt) {
            saveEntitlement(fullVersion);
          }
        } catch {
          // The store is unreachable, so the cached entitlement stays in effect.
        }
      },

      /**
       * Resolves to the billing adapter's result, or to 'failed' when the adapter rejects.
       *
       * @param {'buy' | 'restore'} action
       */
      async runBillingAction(action) {
        const result = await billing[action]().catch(() => 'failed');
        if (result === 'purchased' || result === 'restored') {
          saveEntitlement(true);
        }
        return result;
      },
    };
  });
}
