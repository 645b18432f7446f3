import { summarizeTest } from '../domain/testLifecycle';
import { calculateStats, EMPTY_TEST_STATS } from '../domain/testStats';
import { getHistoryIndexKey, getPagePrefix, getTestPrefix } from './keys';
import { createPageChange, readPage, readSummaries } from './summaryPages';
import { readTest } from './testRecord';
import { createSetChange } from './writeQueue';

/** What the app must know about a profile's tests without reading them. */
export const EMPTY_HISTORY_INDEX = {
  // More than one only when a test was started while an earlier one was unreadable.
  activeTestIds: [],
  pageCount: 0,
  stats: EMPTY_TEST_STATS,
  // Whether `stats` omit an unreadable page, in which case the next launch recalculates them.
  isPartial: false,
};

function isCompleteIndex({ activeTestIds, pageCount, stats, isPartial }) {
  return (
    !isPartial &&
    Array.isArray(activeTestIds) &&
    Number.isInteger(pageCount) &&
    Object.keys(EMPTY_TEST_STATS).every((key) => key in stats)
  );
}

export function createHistoryIndexChange(profileId, historyIndex) {
  return createSetChange(getHistoryIndexKey(profileId), historyIndex);
}

/** Returns the index fields `stats` and `isPartial` for the summaries that `query` selects. */
export async function recalculateStats(database, query) {
  const { summaries, hasUnreadablePage } = await readSummaries(database, query);
  return { stats: calculateStats(summaries.toReversed()), isPartial: hasUnreadablePage };
}

async function countPages(database, profileId) {
  const pageIndexes = await database.listKeySegments(getPagePrefix(profileId));
  return Math.max(-1, ...pageIndexes.map(Number)) + 1;
}

/** Returns the readable tests that no readable page lists, oldest first. */
async function readUnlistedTests(database, profileId) {
  const pageCount = await countPages(database, profileId);
  const { summaries } = await readSummaries(database, { profileId, pageCount });
  const listedIds = new Set(summaries.map((summary) => summary.id));
  const testIds = await database.listKeySegments(getTestPrefix(profileId));
  const tests = await Promise.all(
    testIds.filter((id) => !listedIds.has(id)).map((id) => readTest(database, profileId, id)),
  );
  return tests
    .filter(Boolean)
    .sort((left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt));
}

async function restoreSummary(database, test) {
  const page = await readPage(database, test.profileId, test.pageIndex);
  if (page) {
    database.commit([
      createPageChange(test.profileId, test.pageIndex, [...page, summarizeTest(test)]),
    ]);
  }
}

async function rebuildHistoryIndex(database, profileId) {
  const activeTestIds = [];
  for (const test of await readUnlistedTests(database, profileId)) {
    if (test.pageIndex === undefined) {
      activeTestIds.push(test.id);
    } else {
      await restoreSummary(database, test);
    }
  }
  const pageCount = await countPages(database, profileId);
  const historyIndex = {
    activeTestIds,
    pageCount,
    ...(await recalculateStats(database, { profileId, pageCount })),
  };
  database.commit([createHistoryIndexChange(profileId, historyIndex)]);
  return historyIndex;
}

export async function readHistoryIndex(database, profileId) {
  const historyIndex = await database.readIndex(getHistoryIndexKey(profileId), isCompleteIndex);
  return historyIndex ?? rebuildHistoryIndex(database, profileId);
}
