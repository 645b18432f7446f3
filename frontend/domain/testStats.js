import { getDayKey } from './calendar';
import {
  calculateCorrectPerMinute,
  calculateProblemsPerMinute,
  calculateScorePercent,
  hasComparableRate,
  isScoredTest,
} from './scoring';
import { getSettingsKey } from './testSettings';

const TRACKED_DAY_COUNT = 7;

/** Running totals of a profile's history, so that no screen has to scan it. */
export const EMPTY_TEST_STATS = {
  testCount: 0,
  scoredTestCount: 0,
  scorePercentSum: 0,
  lastScore: null,
  bestProblemsPerMinute: 0,
  bestCorrectRateBySettings: {},
  scoredDays: [],
  practiceDays: [],
};

function addDay(dayKeys, date) {
  return [...new Set([...dayKeys, getDayKey(date)])].slice(-TRACKED_DAY_COUNT);
}

function addCorrectRate(bestRates, test) {
  if (!hasComparableRate(test)) {
    return bestRates;
  }
  const key = getSettingsKey(test.settings);
  return { ...bestRates, [key]: Math.max(bestRates[key] ?? 0, calculateCorrectPerMinute(test)) };
}

function addScoredTest(stats, test) {
  return {
    ...stats,
    scoredTestCount: stats.scoredTestCount + 1,
    scorePercentSum: stats.scorePercentSum + calculateScorePercent(test),
    lastScore: { correctCount: test.correctCount, problemCount: test.settings.problemCount },
    bestProblemsPerMinute: Math.max(stats.bestProblemsPerMinute, calculateProblemsPerMinute(test)),
    bestCorrectRateBySettings: addCorrectRate(stats.bestCorrectRateBySettings, test),
    scoredDays: addDay(stats.scoredDays, test.finishedAt),
  };
}

export function addTestToStats(stats, test) {
  const isFinished = test.status === 'finished';
  return {
    ...(isScoredTest(test) ? addScoredTest(stats, test) : stats),
    testCount: stats.testCount + 1,
    practiceDays: isFinished ? addDay(stats.practiceDays, test.finishedAt) : stats.practiceDays,
  };
}

/** Whether `test` beats an earlier one with its settings. `stats` must not include `test` yet. */
export function isPersonalBest(stats, test) {
  const previousBest = stats.bestCorrectRateBySettings[getSettingsKey(test.settings)];
  return (
    isScoredTest(test) &&
    hasComparableRate(test) &&
    previousBest !== undefined &&
    calculateCorrectPerMinute(test) > previousBest
  );
}

/** @param summaries Test summaries, oldest first. */
export function calculateStats(summaries) {
  return summaries.reduce(addTestToStats, EMPTY_TEST_STATS);
}

/** Returns null when no test is scored. */
export function calculateAveragePercent({ scorePercentSum, scoredTestCount }) {
  return scoredTestCount === 0 ? null : Math.round(scorePercentSum / scoredTestCount);
}
