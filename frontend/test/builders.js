import { correctProblem } from '../domain/corrections';
import { calculateAnswer } from '../domain/operations';
import { createRange } from '../domain/range';
import {
  abandonTest,
  advanceClock,
  answerCurrentProblem,
  createTest,
  finishTestEarly,
} from '../domain/testLifecycle';
import { INITIAL_TEST_SETTINGS } from '../domain/testSettings';

const HOUR_MS = 60 * 60 * 1000;
let idCount = 0;

export function createSequentialId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** Returns the additions 0 + 1, 1 + 1, ... of which the first `wrongCount` are answered 99. */
export function buildProblems({ count, wrongCount = 0, responseTimeMs }) {
  return createRange(0, count - 1).map((index) => {
    const a = index % 10;
    const b = 1 + Math.floor(index / 10);
    return { a, b, given: index < wrongCount ? 99 : a + b, responseTimeMs };
  });
}

/**
 * @param options.problems `{ a, b, given, responseTimeMs }` each. A `given` of null is a skip; a
 *   problem without `given` is not reached.
 */
export function buildActiveTest({
  profileId = 'profile-id',
  problems,
  settings: settingsFields,
  startedAt = Date.now() - HOUR_MS,
  ...definition
}) {
  const settings = { ...INITIAL_TEST_SETTINGS, problemCount: problems.length, ...settingsFields };
  const op = settings.operation;
  const equations = problems.map(({ a, b }) => ({
    a,
    b,
    op,
    answer: calculateAnswer({ a, b, op }),
  }));
  let nowMs = new Date(startedAt).getTime();
  let test = createTest({
    ...definition,
    profileId,
    settings,
    equations,
    nowMs,
    createId: createSequentialId,
  });

  for (const { given, responseTimeMs = 3000 } of problems.filter((problem) => 'given' in problem)) {
    nowMs += responseTimeMs;
    test = answerCurrentProblem(advanceClock(test, nowMs, 'problem'), given);
  }
  return test;
}

/** Takes the options of `buildActiveTest`; a problem may also have `isCorrected`. */
export function buildFinishedTest({
  problems = buildProblems({ count: 5 }),
  isAbandoned = false,
  ...options
} = {}) {
  const activeTest = buildActiveTest({ problems, ...options });
  let test = isAbandoned ? abandonTest(activeTest) : finishTestEarly(activeTest);

  for (const { index, answer } of activeTest.problems) {
    if (problems[index].isCorrected) {
      test = correctProblem(test, { problemIndex: index, answer });
    }
  }
  return test;
}
