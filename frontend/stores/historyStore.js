import { createStore } from 'zustand';

import { findNewUnlocks } from '../domain/achievements';
import { correctProblem } from '../domain/corrections';
import { getFluencyThresholdSeconds, rateFacts } from '../domain/facts';
import { OPERATIONS } from '../domain/operations';
import {
  abandonTest,
  advanceClock,
  isInProgress,
  isTargetedPractice,
} from '../domain/testLifecycle';
import { addTestToStats, isPersonalBest } from '../domain/testStats';
import { createMutex } from './mutex';

/**
 * Every stored test. A test is active until it ends and is archived into the history. An active
 * test that was found at launch and is not yet resumed is the student's `interruptedTest`.
 */
export function createHistoryStore({ repository, outboxStore, studentStore }) {
  // Changes read a page and write it back, so they must not interleave.
  const runExclusive = createMutex();
  const { setStudentFields } = studentStore.getState();
  const getStudent = (profileId) => studentStore.getState().students[profileId];

  return createStore((set) => {
    function publishChange(profileId, studentFields) {
      setStudentFields(profileId, studentFields);
      set(({ revision }) => ({ revision: revision + 1 }));
    }

    /** Returns all `unlocks` and the `newUnlocks` among them: none while the record is unreadable. */
    async function evaluateAchievements(test, { stats, unlockedAt }) {
      const storedUnlocks = await repository.readUnlocks(test.profileId);
      if (!storedUnlocks) {
        return { unlocks: getStudent(test.profileId).unlocks, newUnlocks: [] };
      }
      const newUnlocks = findNewUnlocks({ test, stats, unlocks: storedUnlocks, unlockedAt });
      return { unlocks: [...storedUnlocks, ...newUnlocks], newUnlocks };
    }

    async function archiveTest(test) {
      // Before any await, so that the test can no longer be resumed.
      setStudentFields(test.profileId, { interruptedTest: null });
      const { historyIndex } = getStudent(test.profileId);
      const stats = addTestToStats(historyIndex.stats, test);
      const { unlocks, newUnlocks } = await evaluateAchievements(test, {
        stats,
        unlockedAt: test.finishedAt,
      });
      const updatedIndex = await repository.archiveTest(test, { historyIndex, stats, unlocks });
      publishChange(test.profileId, { historyIndex: updatedIndex, unlocks });
      return { newUnlocks, isPersonalBest: isPersonalBest(historyIndex.stats, test) };
    }

    async function advanceInterruptedTest(interruptedTest) {
      const test = advanceClock(interruptedTest, Date.now(), 'hidden');
      if (!isInProgress(test)) {
        await archiveTest(test);
      } else if (test.elapsedSeconds > interruptedTest.elapsedSeconds) {
        repository.saveActiveTest(test);
        setStudentFields(test.profileId, { interruptedTest: test });
      }
    }

    function advanceInterruptedTests() {
      const tests = Object.values(studentStore.getState().students).map(
        (student) => student.interruptedTest,
      );
      return Promise.all(tests.filter(Boolean).map(advanceInterruptedTest));
    }

    async function abandonInterruptedTest(profileId) {
      const { interruptedTest } = getStudent(profileId);
      if (interruptedTest) {
        await archiveTest(abandonTest(advanceClock(interruptedTest, Date.now(), 'hidden')));
      }
    }

    async function submitCorrection({ profileId, testId, problemIndex, answer }) {
      const storedTest = await repository.readTest(profileId, testId);
      if (!storedTest) {
        publishChange(profileId, {});
        return { newUnlocks: [] };
      }
      const test = correctProblem(storedTest, { problemIndex, answer });
      const { unlocks, newUnlocks } = await evaluateAchievements(test, {
        stats: getStudent(profileId).historyIndex.stats,
        unlockedAt: new Date().toISOString(),
      });
      await repository.updateArchivedTest(test, { unlocks });
      publishChange(profileId, { unlocks });
      return { newUnlocks };
    }

    async function deleteTest(summary) {
      outboxStore.getState().removeMessages((message) => message.testId === summary.id);
      const student = getStudent(summary.profileId);
      const historyIndex = await repository.deleteArchivedTest(summary, student.historyIndex);
      publishChange(summary.profileId, { historyIndex });
    }

    async function loadRatedFacts(profileId) {
      const { profile, historyIndex } = getStudent(profileId);
      const { pageCount } = historyIndex;
      const thresholdSeconds = getFluencyThresholdSeconds(profile);
      const loadEntry = async (operation) => {
        const factLog = await repository.readFactLog({ profileId, operation, pageCount });
        return [operation, rateFacts(factLog, { op: operation, thresholdSeconds })];
      };
      return Object.fromEntries(await Promise.all(Object.keys(OPERATIONS).map(loadEntry)));
    }

    return {
      /** Increases whenever an archived test is added, corrected or deleted. */
      revision: 0,

      /** Resolves to the test with its problems, or to null when it is unreadable. */
      loadTest: repository.readTest,

      /** Resolves to `{ summaries, hasMore, hasUnreadablePage }`, newest first. */
      loadSummaries(profileId, { limit, filter }) {
        const { pageCount } = getStudent(profileId).historyIndex;
        return repository.readSummaries({ profileId, pageCount, limit, filter });
      },

      /** Resolves to the rated facts by operation. Exclusive, as it may rebuild a fact log. */
      loadRatedFacts: (profileId) => runExclusive(() => loadRatedFacts(profileId)),

      addActiveTest(test) {
        const student = getStudent(test.profileId);
        const profile = isTargetedPractice(test)
          ? student.profile
          : { ...student.profile, lastUsedSettings: test.settings };
        const historyIndex = repository.addActiveTest(test, { ...student, profile });
        setStudentFields(test.profileId, { profile, historyIndex });
      },

      saveActiveTest: repository.saveActiveTest,
      markTestResumed: (test) => setStudentFields(test.profileId, { interruptedTest: null }),
      abandonInterruptedTest: (profileId) => runExclusive(() => abandonInterruptedTest(profileId)),
      archiveTest: (test) => runExclusive(() => archiveTest(test)),
      /** Brings the clocks of interrupted tests up to date, and archives those that ended. */
      advanceInterruptedTests: () => runExclusive(advanceInterruptedTests),
      submitCorrection: (correction) => runExclusive(() => submitCorrection(correction)),
      deleteTest: (summary) => runExclusive(() => deleteTest(summary)),
    };
  });
}
