import { JOURNAL_KEY } from './keys';

// iOS keeps values of up to 1,024 characters in one manifest, which lists every key and is
// rewritten whole. A longer value has its own file, so updating it costs the same at any key count.
const MIN_VALUE_LENGTH = 1025;

const serializeValue = (value) => JSON.stringify(value).padEnd(MIN_VALUE_LENGTH);

export const createSetChange = (key, value) => ({ type: 'set', key, value });
export const createRemoveChange = (key) => ({ type: 'remove', key });
export const createRemovePrefixChange = (prefix) => ({ type: 'removePrefix', key: prefix });

function affectsKey(change, key) {
  return change.type === 'removePrefix' ? key.startsWith(change.key) : key === change.key;
}

async function applyChange(storage, { type, key, value }) {
  if (type === 'set') {
    await storage.setItem(key, serializeValue(value));
  } else if (type === 'remove') {
    await storage.removeItem(key);
  } else {
    const keys = (await storage.getAllKeys()).filter((storedKey) => storedKey.startsWith(key));
    if (keys.length > 0) {
      await storage.multiRemove(keys);
    }
  }
}

/**
 * Writes transactions (arrays of changes) to `storage` in order, in the background. A transaction
 * that fails stays queued, with all later ones, until a flush succeeds.
 *
 * @param onFlushEnd Called after each flush with the keys that remain unsaved.
 */
export function createWriteQueue(storage, onFlushEnd) {
  const transactions = [];
  let lastFlush = Promise.resolve();
  let hasFailed = false;

  async function writeTransaction(changes) {
    // A retry always uses the journal: after a failed manifest write, iOS reports success for the
    // same key without saving it, until adding or removing a key rewrites the manifest.
    if (changes.length === 1 && changes[0].type === 'set' && !hasFailed) {
      await applyChange(storage, changes[0]);
      return;
    }
    await storage.setItem(JOURNAL_KEY, serializeValue(changes));
    for (const change of changes) {
      await applyChange(storage, change);
    }
    await storage.removeItem(JOURNAL_KEY);
  }

  const listPendingKeys = () => transactions.flat().map((change) => change.key);

  async function writeQueuedTransactions() {
    try {
      while (transactions.length > 0) {
        await writeTransaction(transactions[0]);
        transactions.shift();
        hasFailed = false;
      }
    } catch {
      // Storage errors carry no code, so every rejection is reported in the same way.
      hasFailed = true;
    }
    onFlushEnd(listPendingKeys());
  }

  function flush() {
    lastFlush = lastFlush.then(writeQueuedTransactions);
    return lastFlush;
  }

  return {
    flush,
    listPendingKeys,
    findPendingChange: (key) => transactions.flat().findLast((change) => affectsKey(change, key)),

    enqueue(changes) {
      transactions.push(changes);
      flush();
    },
  };
}
