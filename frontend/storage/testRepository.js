import { addTestToFactLog } from '../domain/facts';
import { summarizeTest } from '../domain/testLifecycle';
import { calculateStats } from '../domain/testStats';
import { createFactLogChange, readFactLog } from './factLog';
import { createHistoryIndexChange } from './historyIndex';
import { getFactLogKey, getTestKey, getUnlocksKey } from './keys';
import { createProfileChange } from './studentRepository';
import { createPageChange, findWritablePage, readPage, readSummaries } from './summaryPages';
import { createTestChange, readTest } from './testRecord';
import { createRemoveChange, createSetChange } from './writeQueue';

/** Each method that writes is one atomic commit. */
export function createTestRepository(database) {
  async function createPageUpdates({ profileId, pageIndex }, updatePage) {
    const page = await readPage(database, profileId, pageIndex);
    return page ? [createPageChange(profileId, pageIndex, updatePage(page))] : [];
  }

  async function createFactLogUpdates(test, pageCount) {
    if (test.status !== 'finished') {
      return [];
    }
    const { profileId } = test;
    const { operation } = test.settings;
    const factLog = await readFactLog(database, { profileId, operation, pageCount });
    return [createFactLogChange(profileId, operation, addTestToFactLog(factLog, test))];
  }

  return {
    readFactLog: (query) => readFactLog(database, query),
    readTest: (profileId, testId) => readTest(database, profileId, testId),
    readSummaries: (query) => readSummaries(database, query),

    /** Returns the updated history index. */
    addActiveTest(test, { profile, historyIndex }) {
      const updatedIndex = { ...historyIndex, activeTestId: test.id };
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
    async archiveTest(test, { pageCount, stats, unlocks }) {
      const { profileId } = test;
      const { pageIndex, summaries } = await findWritablePage(database, profileId, pageCount);
      const archivedTest = { ...test, pageIndex };
      const updatedIndex = { activeTestId: null, pageCount: pageIndex + 1, stats };
      database.commit([
        createTestChange(archivedTest),
        createPageChange(profileId, pageIndex, [...summaries, summarizeTest(archivedTest)]),
        createSetChange(getUnlocksKey(profileId), unlocks),
        ...(await createFactLogUpdates(test, pageCount)),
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
        createSetChange(getUnlocksKey(test.profileId), unlocks),
      ]);
    },

    /** Returns the updated history index, whose stats are recalculated from every page. */
    async deleteArchivedTest(deletedSummary, historyIndex) {
      const { id, profileId } = deletedSummary;
      const { pageCount } = historyIndex;
      const filter = (summary) => summary.id !== id;
      const { summaries } = await readSummaries(database, { profileId, pageCount, filter });
      const updatedIndex = { ...historyIndex, stats: calculateStats(summaries.toReversed()) };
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
