import { addTestToFactLog, FACT_LOG_TEST_COUNT } from '../domain/facts';
import { getFactLogKey } from './keys';
import { readSummaries } from './summaryPages';
import { readTest } from './testRecord';
import { createRemoveChange, createSetChange } from './writeQueue';

const isFactLog = (value) =>
  value.every(({ settings, attempts }) => settings !== undefined && attempts.every(Array.isArray));

export function createFactLogChange(profileId, operation, factLog) {
  return createSetChange(getFactLogKey(profileId, operation), factLog);
}

async function rebuildFactLog(database, { profileId, operation, pageCount }) {
  const { summaries, hasUnreadablePage } = await readSummaries(database, {
    profileId,
    pageCount,
    limit: FACT_LOG_TEST_COUNT,
    filter: ({ status, settings }) => status === 'finished' && settings.operation === operation,
  });
  const tests = await Promise.all(
    summaries.toReversed().map(({ id }) => readTest(database, profileId, id)),
  );
  const factLog = tests.filter(Boolean).reduce(addTestToFactLog, []);
  if (!hasUnreadablePage && tests.every(Boolean)) {
    database.commit([createFactLogChange(profileId, operation, factLog)]);
  }
  return factLog;
}

/** Returns the attempts of the operation's recent tests, from one value instead of 30. */
export async function readFactLog(database, query) {
  const factLog = await database.readIndex(
    getFactLogKey(query.profileId, query.operation),
    isFactLog,
  );
  return factLog ?? rebuildFactLog(database, query);
}

/** Returns the change that adds a finished test to its fact log, or leaves it to be rebuilt. */
export async function createFactLogUpdate(database, test) {
  const key = getFactLogKey(test.profileId, test.settings.operation);
  const factLog = await database.readIndex(key, isFactLog);
  return factLog ? createSetChange(key, addTestToFactLog(factLog, test)) : createRemoveChange(key);
}
