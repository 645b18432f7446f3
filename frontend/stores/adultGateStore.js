import { createStore } from 'zustand';

import { isAccessValid } from '../domain/adultGate';

export function createAdultGateStore() {
  let grantedAtMs = null;

  return createStore((set, get) => {
    function resolveRequest(isGranted) {
      get().request?.resolve(isGranted);
      set({ request: null });
    }

    return {
      request: null,

      /** Resolves to whether an adult passed the gate, which opens unless a pass is still valid. */
      async requestAdultAccess() {
        if (isAccessValid(grantedAtMs, Date.now())) {
          return true;
        }
        resolveRequest(false);
        return new Promise((resolve) => set({ request: { resolve } }));
      },

      grantAccess() {
        grantedAtMs = Date.now();
        resolveRequest(true);
      },

      cancelRequest: () => resolveRequest(false),

      revokeAccess() {
        grantedAtMs = null;
      },
    };
  });
}
