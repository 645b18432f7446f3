import { createStore } from 'zustand';

export function createConfirmationStore() {
  return createStore((set, get) => ({
    request: null,

    /**
     * Opens the confirmation dialog and resolves to whether the user confirmed.
     *
     * @param {{ icon: string, title: string, message: string, confirmLabel: string,
     *   cancelLabel?: string, isDestructive?: boolean }} content
     */
    requestConfirmation(content) {
      get().resolveConfirmation(false);
      return new Promise((resolve) => set({ request: { ...content, resolve } }));
    },

    resolveConfirmation(isConfirmed) {
      get().request?.resolve(isConfirmed);
      set({ request: null });
    },
  }));
}
