import { getDayKey } from './calendar';
import { getFirstName } from './profile';

/**
 * Returns what a results email and a printed page show. This is the only data about a child that
 * can leave the device, so every field is listed explicitly.
 */
export function createResultSummary(test, profile) {
  const { operation, problemCount, minOperand, maxOperand, timerSeconds, instantFeedback } =
    test.settings;
  return {
    firstName: getFirstName(profile.name),
    testDate: getDayKey(test.finishedAt),
    settings: { operation, problemCount, minOperand, maxOperand, timerSeconds, instantFeedback },
    correctCount: test.correctCount,
    elapsedSeconds: test.elapsedSeconds,
    problems: test.problems.map(({ a, b, op, given, state }) => ({ a, b, op, given, state })),
  };
}
