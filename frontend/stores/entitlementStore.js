import { createStore } from 'zustand';

export function createEntitlementStore({ repository, billing }) {
  return createStore((set) => {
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
        try {
          const { fullVersion } = await billing.getEntitlement();
          saveEntitlement(fullVersion);
        } catch {
          // The store is unreachable, so the cached entitlement stays in effect.
        }
      },
    };
  });
}
