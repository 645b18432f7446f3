import { createStore } from 'zustand';

export function createAppSettingsStore(repository) {
  return createStore((set, get) => ({
    appSettings: null,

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
