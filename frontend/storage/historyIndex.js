import { calculateStats, EMPTY_TEST_STATS } from '../domain/testStats';
import { getHistoryIndexKey, getPagePrefix, getTestPrefix } from './keys';
import { readSummaries } from './summaryPages';
import { readTest } from './testRecord';
import { createSetChange } from './writeQueue';

/** What the app must know about a profile's tests without reading them. */
export const EMPTY_HISTORY_INDEX = { activeTestId: null, pageCount: 0, stats: EMPTY_TEST_STATS };

function isHistoryIndex({ pageCount, stats }) {
  return Number.isInteger(pageCount) && Object.keys(EMPTY_TEST_STATS).every((key) => key in stats);
}

export function createHistoryIndexChange(profileId, historyIndex) {
  return createSetChange(getHistoryIndexKey(profileId), historyIndex);
}

async function findActiveTestId(database, profileId, summaries) {
  const archivedIds = new Set(summaries.map((summary) => summary.id));
  const testIds = await database.listKeySegments(getTestPrefix(profileId));
  const unlistedTests = await Promise.all(
    testIds.filter((id) => !archivedIds.has(id)).map((id) => readTest(database, profileId, id)),
  );
  return unlistedTests.find((test) => test && test.pageIndex === undefined)?.id ?? null;
}

async function rebuildHistoryIndex(database, profileId) {
  const pageIndexes = await database.listKeySegments(getPagePrefix(profileId));
  const pageCount = Math.max(-1, ...pageIndexes.map(Number)) + 1;
  const { summaries } = await readSummaries(database, { profileId, pageCount });
  const historyIndex = {
    activeTestId: await findActiveTestId(database, profileId, summaries),
    pageCount,
    stats: calculateStats(summaries.toReversed()),
  };
  database.commit([createHistoryIndexChange(profileId, historyIndex)]);
  return historyIndex;
}

export async function readHistoryIndex(database, profileId) {
  const historyIndex = await database.readIndex(getHistoryIndexKey(profileId), isHistoryIndex);
  return historyIndex ?? rebuildHistoryIndex(database, profileId);
}
