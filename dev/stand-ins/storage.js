import { SCHEMA_VERSION } from '../../frontend/storage/database';
import { isTestKey, SCHEMA_VERSION_KEY } from '../../frontend/storage/keys';
import { throwDiskFullError } from '../../frontend/test/fakes/storage';
import { createSeededStorage } from '../../frontend/test/seedStorage';
import { DATA_SETS } from '../demo/dataSets';

const FAULT_INJECTORS = {
  full(storage) {
    storage.beforeWrite = (key) => isTestKey(key) && throwDiskFullError();
  },
  corrupt(storage) {
    [...storage.entries.keys()].filter(isTestKey).forEach((key) => storage.entries.set(key, '{'));
  },
  unreadable(storage) {
    storage.beforeRead = (key) => Promise.reject(new Error(`Failed to read key "${key}"`));
  },
  newer(storage) {
    storage.entries.set(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION + 1));
  },
};

/** Returns an in-memory storage with a demo data set and, optionally, a fault. */
export async function createDemoStorage(dataSetName, faultName) {
  if (!(dataSetName in DATA_SETS)) {
    throw new Error(`data ("${dataSetName}") must be one of: ${Object.keys(DATA_SETS).join(', ')}`);
  }
  const storage = await createSeededStorage(DATA_SETS[dataSetName]());
  FAULT_INJECTORS[faultName]?.(storage);
  // The benchmark defines this hook to count reads.
  globalThis.onDemoStorageReady?.(storage);
  return storage;
}
