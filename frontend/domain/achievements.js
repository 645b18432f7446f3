import { countUncorrected, isPerfectScore, isScoredTest } from './scoring';

const PERFECT_SCORE_MIN_PROBLEMS = 20;

const getScoredTestCount = (stats) => stats.scoredTestCount;

/**
 * The catalog. An achievement is either cumulative (`getProgress(stats)` must reach `target`) or
 * earned by a single test (`isEarnedBy(test)`).
 */
export const ACHIEVEMENTS = [
  {
    code: 'first_test',
    title: 'First Test',
    rule: 'Finish your first test',
    target: 1,
    getProgress: getScoredTestCount,
  },
  ...[10, 50, 100].map((target) => ({
    code: `tests_${target}`,
    title: `${target} Tests`,
    rule: `Finish ${target} tests`,
    target,
    getProgress: getScoredTestCount,
  })),
  {
    code: 'perfect_score',
    title: 'Perfect Score',
    rule: `Get them all right on a test of ${PERFECT_SCORE_MIN_PROBLEMS} or more`,
    isEarnedBy: (test) =>
      isPerfectScore(test) && test.settings.problemCount >= PERFECT_SCORE_MIN_PROBLEMS,
  },
  {
    code: 'rate_30',
    title: 'Speedy',
    rule: 'Answer 30 problems a minute',
    target: 30,
    getProgress: (stats) => Math.floor(stats.bestProblemsPerMinute),
  },
  {
    code: 'all_corrected',
    title: 'All Fixed',
    rule: 'Correct every wrong answer on a test',
    isEarnedBy: (test) => test.correctedCount > 0 && countUncorrected(test) === 0,
  },
  {
    code: 'days_5',
    title: 'Five Days',
    rule: 'Take tests on 5 different days',
    target: 5,
    getProgress: (stats) => stats.scoredDays.length,
  },
];

export function getAchievement(code) {
  return ACHIEVEMENTS.find((achievement) => achievement.code === code);
}

function isEarned(achievement, test, stats) {
  if (achievement.isEarnedBy) {
    return achievement.isEarnedBy(test);
  }
  return achievement.getProgress(stats) >= achievement.target;
}

/**
 * Returns the AchievementUnlock records that a finished or corrected `test` adds to `unlocks`.
 * `stats` must already include `test`.
 */
export function findNewUnlocks({ test, stats, unlocks, unlockedAt }) {
  if (!isScoredTest(test)) {
    return [];
  }
  const unlockedCodes = new Set(unlocks.map((unlock) => unlock.code));
  return ACHIEVEMENTS.filter(
    (achievement) => !unlockedCodes.has(achievement.code) && isEarned(achievement, test, stats),
  ).map(({ code }) => ({ profileId: test.profileId, code, unlockedAt, testId: test.id }));
}
