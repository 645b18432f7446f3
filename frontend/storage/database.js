import { DATA_PREFIX, JOURNAL_KEY, listDependentKeys, SCHEMA_VERSION_KEY } from './keys';
import {
  createRemoveChange,
  createRemovePrefixChange,
  createSetChange,
  createWriteQueue,
} from './writeQueue';

export const SCHEMA_VERSION = 1;

export class UnsupportedSchemaError extends Error {}

/**
 * JSON values over AsyncStorage, with atomic commits. A commit is visible to reads at once and is
 * written in the background.
 *
 * @param listeners.onUnsavedKeys Called after each write attempt with the keys still unsaved.
 * @param listeners.onUnreadableRecord Called when a record cannot be read, and when a change to
 *   such a record is refused.
 */
export function createDatabase(storage, listeners = {}) {
  const writeQueue = createWriteQueue(storage, (keys) => listeners.onUnsavedKeys?.(keys));
  // Maps the key of each unreadable record to its validator.
  const unreadableKeys = new Map();
  let isOpen = false;

  async function readValue(key, isValid) {
    const pendingChange = writeQueue.findPendingChange(key);
    if (pendingChange) {
      return pendingChange.value ?? null;
    }
    const json = await storage.getItem(key);
    if (json === null) {
      return null;
    }
    const value = JSON.parse(json);
    if (!isValid(value)) {
      throw new SyntaxError(`Value of key "${key}" has an unexpected shape`);
    }
    return value;
  }

  /** Returns null for a missing or unreadable record; the latter becomes write-protected. */
  async function readRecord(key, isValid) {
    try {
      const value = await readValue(key, isValid);
      unreadableKeys.delete(key);
      return value;
    } catch {
      if (!unreadableKeys.has(key)) {
        unreadableKeys.set(key, isValid);
        listeners.onUnreadableRecord?.();
      }
      return null;
    }
  }

  /** Returns an empty array for a missing record, and null for an unreadable one. */
  async function readList(key, isValid) {
    const elements = await readRecord(key, isValid);
    return unreadableKeys.has(key) ? null : (elements ?? []);
  }

  /** Reads a value derived from records. Null means that the caller must rebuild it from them. */
  function readIndex(key, isValid) {
    return readValue(key, isValid).catch(() => null);
  }

  /** Returns the distinct key segments that follow `prefix`. It scans every key: use it rarely. */
  async function listKeySegments(prefix) {
    const pendingKeys = writeQueue.listPendingKeys();
    const segments = [...(await storage.getAllKeys()), ...pendingKeys]
      .filter((key) => key.startsWith(prefix))
      .filter((key) => (writeQueue.findPendingChange(key)?.type ?? 'set') === 'set')
      .map((key) => key.slice(prefix.length).split(':')[0]);
    return [...new Set(segments)];
  }

  /** Applies all of `changes` or, if the app is killed first, none. */
  function commit(changes) {
    const allowedChanges = changes.filter(
      ({ type, key }) => type !== 'set' || !unreadableKeys.has(key),
    );
    if (allowedChanges.length < changes.length) {
      listeners.onUnreadableRecord?.();
    }
    writeQueue.enqueue(allowedChanges);
  }

  async function readJournal() {
    try {
      return await readValue(JOURNAL_KEY, Array.isArray);
    } catch (error) {
      // A malformed journal is an interrupted journal write: none of its changes were applied.
      if (error instanceof SyntaxError) {
        return null;
      }
      throw error;
    }
  }

  /** Checks the schema version and completes the commit that a kill interrupted, if any. */
  async function open() {
    // Once open, the journal belongs to the write queue, and replaying it would undo later commits.
    if (isOpen) {
      return;
    }
    const version = await readRecord(SCHEMA_VERSION_KEY, Number.isInteger);
    if (version > SCHEMA_VERSION) {
      throw new UnsupportedSchemaError(
        `Stored schema version (${version}) exceeds SCHEMA_VERSION (${SCHEMA_VERSION})`,
      );
    }
    const interruptedChanges = await readJournal();
    if (interruptedChanges) {
      commit([...interruptedChanges, createRemoveChange(JOURNAL_KEY)]);
    }
    if (version === null) {
      commit([createSetChange(SCHEMA_VERSION_KEY, SCHEMA_VERSION)]);
    }
    isOpen = true;
  }

  /** Removes the records that are still unreadable on one more attempt. */
  async function removeUnreadableRecords() {
    await Promise.all([...unreadableKeys].map(([key, isValid]) => readRecord(key, isValid)));
    const keys = [...unreadableKeys.keys()];
    commit([...keys, ...keys.flatMap(listDependentKeys)].map(createRemoveChange));
    unreadableKeys.clear();
  }

  function removeAllRecords() {
    commit([createRemovePrefixChange(DATA_PREFIX)]);
    unreadableKeys.clear();
  }

  return {
    open,
    readRecord,
    readList,
    readIndex,
    isUnreadable: (key) => unreadableKeys.has(key),
    listKeySegments,
    commit,
    flush: writeQueue.flush,
    removeUnreadableRecords,
    removeAllRecords,
  };
}
