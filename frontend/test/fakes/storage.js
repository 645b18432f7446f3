/**
 * An in-memory AsyncStorage. Assign `beforeRead` or `beforeWrite`, which receive the key, to
 * observe, delay or fail operations. As on iOS, `multiRemove` is not atomic.
 */
export function createFakeStorage(initialEntries = []) {
  const entries = new Map(initialEntries);

  const storage = {
    entries,
    beforeRead: null,
    beforeWrite: null,

    getAllKeys: async () => [...entries.keys()],

    async getItem(key) {
      await storage.beforeRead?.(key);
      return entries.get(key) ?? null;
    },

    async setItem(key, value) {
      await storage.beforeWrite?.(key, value);
      entries.set(key, value);
    },

    async removeItem(key) {
      await storage.beforeWrite?.(key, null);
      entries.delete(key);
    },

    async multiRemove(keys) {
      if (keys.length === 0) {
        throw new Error('keys must not be empty');
      }
      for (const key of keys) {
        await storage.removeItem(key).catch((error) => Promise.reject([error]));
      }
    },
  };
  return storage;
}

export function throwDiskFullError() {
  throw new Error('database or disk is full');
}
