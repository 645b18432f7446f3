import { createStore } from 'zustand';

import { isTestKey } from '../storage/keys';

function getUnsavedKind(unsavedKeys) {
  if (unsavedKeys.length === 0) {
    return null;
  }
  return unsavedKeys.some(isTestKey) ? 'test' : 'other';
}

export function createStorageStatusStore() {
  return createStore((set) => ({
    /** @type {'test' | 'other' | null} What a failed write left in memory only. */
    unsavedKind: null,
    hasUnreadableRecord: false,

    reportUnsavedKeys: (unsavedKeys) => set({ unsavedKind: getUnsavedKind(unsavedKeys) }),
    reportUnreadableRecord: () => set({ hasUnreadableRecord: true }),
    dismissUnreadableRecord: () => set({ hasUnreadableRecord: false }),
  }));
}
