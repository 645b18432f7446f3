import { summarizeTest } from '../domain/testLifecycle';
import { createFactLogUpdate, readFactLog } from './factLog';
import { createHistoryIndexChange, recalculateStats } from './historyIndex';
import { getFactLogKey, getTestKey } from './keys';
import { createProfileChange } from './studentRepository';
import { createPageChange, findWritablePage, readPage, readSummaries } from './summaryPages';
import { createTestChange, readTest } from './testRecord';
import { createUnlocksChange, readUnlocks } from './unlocks';
import { createRemoveChange } from './writeQueue';

/** Each method that writes is one atomic commit. */
export function createTestRepository(database) {
  async function createPageUpdates({ profileId, pageIndex }, updatePage) {
    const page = await readPage(database, profileId, pageIndex);
    return page ? [createPageChange(profileId, pageIndex, updatePage(page))] : [];
  }

  return {
    readFactLog: (query) => readFactLog(database, query),
    readTest: (profileId, testId) => readTest(database, profileId, testId),
    readUnlocks: (profileId) => readUnlocks(database, profileId),
    readSummaries: (query) => readSummaries(database, query),

    /** Returns the updated history index. */
    addActiveTest(test, { profile, historyIndex }) {
      const updatedIndex = {
        ...historyIndex,
        activeTestIds: [...historyIndex.activeTestIds, test.id],
      };
      database.commit([
        createTestChange(test),
        createProfileChange(profile),
        createHistoryIndexChange(profile.id, updatedIndex),
      ]);
      return updatedIndex;
    },

    saveActiveTest(test) {
      database.commit([createTestChange(test)]);
    },

    /** Moves an ended test into the history. Returns the updated history index. */
    async archiveTest(test, { historyIndex, stats, unlocks }) {
      const { profileId } = test;
      const { pageIndex, summaries } = await findWritablePage(
        database,
        profileId,
        historyIndex.pageCount,
      );
      const archivedTest = { ...test, pageIndex };
      const updatedIndex = {
        ...historyIndex,
        activeTestIds: historyIndex.activeTestIds.filter((id) => id !== test.id),
        pageCount: pageIndex + 1,
        stats,
      };
      database.commit([
        createTestChange(archivedTest),
        createPageChange(profileId, pageIndex, [...summaries, summarizeTest(archivedTest)]),
        createUnlocksChange(profileId, unlocks),
        ...(test.status === 'finished' ? [await createFactLogUpdate(database, test)] : []),
        createHistoryIndexChange(profileId, updatedIndex),
      ]);
      return updatedIndex;
    },

    async updateArchivedTest(test, { unlocks }) {
      const pageUpdates = await createPageUpdates(test, (page) =>
        page.map((summary) => (summary.id === test.id ? summarizeTest(test) : summary)),
      );
      database.commit([
        createTestChange(test),
        ...pageUpdates,
        createUnlocksChange(test.profileId, unlocks),
      ]);
    },

    /** Returns the updated history index, whose stats are recalculated from every page. */
    async deleteArchivedTest(deletedSummary, historyIndex) {
      const { id, profileId } = deletedSummary;
      const { pageCount } = historyIndex;
      const filter = (summary) => summary.id !== id;
      const updatedIndex = {
        ...historyIndex,
        ...(await recalculateStats(database, { profileId, pageCount, filter })),
      };
      database.commit([
        createRemoveChange(getTestKey(profileId, id)),
        // The next read rebuilds the fact log without this test.
        createRemoveChange(getFactLogKey(profileId, deletedSummary.settings.operation)),
        ...(await createPageUpdates(deletedSummary, (page) => page.filter(filter))),
        createHistoryIndexChange(profileId, updatedIndex),
      ]);
      return updatedIndex;
    },
  };
}
