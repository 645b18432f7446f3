import { addTestToFactLog, FACT_LOG_TEST_COUNT } from '../domain/facts';
import { getFactLogKey } from './keys';
import { readSummaries } from './summaryPages';
import { readTest } from './testRecord';
import { createSetChange } from './writeQueue';

const isFactLog = (value) => value.every(({ attempts }) => attempts.every(Array.isArray));

export function createFactLogChange(profileId, operation, factLog) {
  return createSetChange(getFactLogKey(profileId, operation), factLog);
}

async function rebuildFactLog(database, { profileId, operation, pageCount }) {
  const { summaries } = await readSummaries(database, {
    profileId,
    pageCount,
    limit: FACT_LOG_TEST_COUNT,
    filter: ({ status, settings }) => status === 'finished' && settings.operation === operation,
  });
  const tests = await Promise.all(
    summaries.toReversed().map(({ id }) => readTest(database, profileId, id)),
  );
  const factLog = tests.filter(Boolean).reduce(addTestToFactLog, []);
  database.commit([createFactLogChange(profileId, operation, factLog)]);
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
