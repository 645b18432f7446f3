import { createStore } from 'zustand';

export function createAppSettingsStore(repository) {
  return createStore((set, get) => ({
    appSettings: null,
    isUnreadable: repository.isUnreadable,

    async load() {
      set({ appSettings: await repository.read() });
    },

    updateAppSettings(fields) {
      const appSettings = { ...get().appSettings, ...fields };
      repository.save(appSettings);
      set({ appSettings });
    },
  }));
}
