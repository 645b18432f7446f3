import { listWeakFacts } from './facts';
import { compareNames } from './profile';
import {
  calculateCorrectPerMinute,
  calculateProblemsPerMinute,
  calculateScorePercent,
  hasComparableRate,
} from './scoring';

export const RECENT_TEST_COUNT = 5;
export const TREND_TEST_COUNT = 2 * RECENT_TEST_COUNT;
const TREND_THRESHOLD_RATIO = 0.1;
const LISTED_FACT_COUNT = 3;

export const TREND_LABELS = { down: 'Slipping', flat: 'Steady', up: 'Improving' };

function calculateMean(summaries, calculateValue) {
  return summaries.reduce((sum, summary) => sum + calculateValue(summary), 0) / summaries.length;
}

/**
 * Compares correct answers per minute between the newer and the older half of `summaries`.
 *
 * @returns {'up' | 'flat' | 'down' | null} Null for fewer than two tests.
 */
export function calculateTrend(summaries) {
  if (summaries.length < 2) {
    return null;
  }
  const middleIndex = Math.floor(summaries.length / 2);
  const newerRate = calculateMean(summaries.slice(0, middleIndex), calculateCorrectPerMinute);
  const olderRate = calculateMean(summaries.slice(middleIndex), calculateCorrectPerMinute);
  if (Math.abs(newerRate - olderRate) <= TREND_THRESHOLD_RATIO * olderRate) {
    return 'flat';
  }
  return newerRate > olderRate ? 'up' : 'down';
}

/**
 * Score, speed and trend cover the operation of the latest test only, so that moving on to a
 * harder operation does not read as a decline.
 *
 * @param summaries The student's last TREND_TEST_COUNT scored tests, newest first.
 */
export function createOverviewRow({ profile, stats, summaries, factsByOperation }) {
  const operation = summaries[0]?.settings.operation ?? null;
  const operationTests = summaries.filter((summary) => summary.settings.operation === operation);
  const recentTests = operationTests.slice(0, RECENT_TEST_COUNT);
  const recentRateTests = recentTests.filter(hasComparableRate);
  return {
    profile,
    operation,
    lastPracticeDay: stats.practiceDays.at(-1) ?? null,
    scorePercent: operation && Math.round(calculateMean(recentTests, calculateScorePercent)),
    problemsPerMinute:
      recentRateTests.length > 0
        ? calculateMean(recentRateTests, calculateProblemsPerMinute)
        : null,
    trend: calculateTrend(operationTests.filter(hasComparableRate)),
    weakFacts: listWeakFacts(Object.values(factsByOperation).flat()).slice(0, LISTED_FACT_COUNT),
  };
}

const MISSING_SORT_VALUE = Number.MAX_SAFE_INTEGER;
const TREND_SORT_VALUES = { down: 0, flat: 1, up: 2 };

const SORT_VALUE_GETTERS = {
  name: () => 0,
  lastPractice: (row) => (row.lastPracticeDay ? Date.parse(row.lastPracticeDay) : -1),
  score: (row) => row.scorePercent ?? MISSING_SORT_VALUE,
  speed: (row) => row.problemsPerMinute ?? MISSING_SORT_VALUE,
  trend: (row) => TREND_SORT_VALUES[row.trend] ?? MISSING_SORT_VALUE,
};

/** Sorts ascending, which puts the students who need attention first, and then by name. */
export function sortOverviewRows(rows, sortKey) {
  const getValue = SORT_VALUE_GETTERS[sortKey];
  return [...rows].sort(
    (left, right) => getValue(left) - getValue(right) || compareNames(left.profile, right.profile),
  );
}
