// Each function accepts a test or its summary.
import { isTargetedPractice } from './testLifecycle';

/** Whether the test counts toward scores, charts and achievements. */
export function isScoredTest(test) {
  return test.status === 'finished' && !isTargetedPractice(test);
}

export function calculateScorePercent({ correctCount, settings }) {
  return Math.round((100 * correctCount) / settings.problemCount);
}

function calculatePerMinute(count, elapsedSeconds) {
  return elapsedSeconds < 1 ? 0 : (count * 60) / elapsedSeconds;
}

export function calculateProblemsPerMinute({ answeredCount, elapsedSeconds }) {
  return calculatePerMinute(answeredCount, elapsedSeconds);
}

export function calculateCorrectPerMinute({ correctCount, elapsedSeconds }) {
  return calculatePerMinute(correctCount, elapsedSeconds);
}

/** Counts the problems whose first answer was wrong or blank. */
export function countMissed({ correctCount, settings }) {
  return settings.problemCount - correctCount;
}

export function countUncorrected(test) {
  return countMissed(test) - test.correctedCount;
}

export function isPerfectScore(test) {
  return countMissed(test) === 0;
}

/** A test that the student finished early has too few answers for its rate to be compared. */
export function hasComparableRate(test) {
  return test.endedBy !== 'user';
}
