import { createDatabase } from '../storage/database';
import { readTest } from '../storage/testRecord';

export function listKeys(storage, keyFragment) {
  return [...storage.entries.keys()].filter((key) => key.includes(keyFragment));
}

/** Returns every stored test with its problems, in the order of creation. */
export function readStoredTests(storage) {
  const records = listKeys(storage, ':test:').map((key) => JSON.parse(storage.entries.get(key)));
  return Promise.all(
    records.map(({ profileId, id }) => readTest(createDatabase(storage), profileId, id)),
  );
}
