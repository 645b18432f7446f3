import { getDayKey } from './calendar';
import { calculateProblemsPerMinute, calculateScorePercent, isScoredTest } from './scoring';

const TRACKED_DAY_COUNT = 7;

/** Running totals of a profile's history, so that no screen has to scan it. */
export const EMPTY_TEST_STATS = {
  testCount: 0,
  scoredTestCount: 0,
  scorePercentSum: 0,
  lastScore: null,
  bestProblemsPerMinute: 0,
  scoredDays: [],
};

function addDay(dayKeys, date) {
  return [...new Set([...dayKeys, getDayKey(date)])].slice(-TRACKED_DAY_COUNT);
}

export function addTestToStats(stats, test) {
  const testCount = stats.testCount + 1;
  if (!isScoredTest(test)) {
    return { ...stats, testCount };
  }
  return {
    testCount,
    scoredTestCount: stats.scoredTestCount + 1,
    scorePercentSum: stats.scorePercentSum + calculateScorePercent(test),
    lastScore: { correctCount: test.correctCount, problemCount: test.settings.problemCount },
    bestProblemsPerMinute: Math.max(stats.bestProblemsPerMinute, calculateProblemsPerMinute(test)),
    scoredDays: addDay(stats.scoredDays, test.finishedAt),
  };
}

/** @param summaries Test summaries, oldest first. */
export function calculateStats(summaries) {
  return summaries.reduce(addTestToStats, EMPTY_TEST_STATS);
}

/** Returns null when no test is scored. */
export function calculateAveragePercent({ scorePercentSum, scoredTestCount }) {
  return scoredTestCount === 0 ? null : Math.round(scorePercentSum / scoredTestCount);
}
