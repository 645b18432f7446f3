/**
 * State transitions of a Test. Call `advanceClock` first: the others take the current time from
 * `test.clock`, and ignore a test that is no longer in progress.
 */

export function createTest({
  profileId,
  testType = 'standard',
  settings,
  equations,
  nowMs,
  createId,
}) {
  const testId = createId();
  return {
    id: testId,
    profileId,
    testType,
    settings: { ...settings, id: createId() },
    status: 'in_progress',
    startedAt: new Date(nowMs).toISOString(),
    finishedAt: null,
    elapsedSeconds: 0,
    endedBy: null,
    answeredCount: 0,
    correctCount: 0,
    correctedCount: 0,
    clock: { updatedAtMs: nowMs, elapsedMs: 0, responseTimeMs: 0 },
    problems: equations.map((equation, index) => ({
      id: createId(),
      testId,
      index,
      ...equation,
      given: null,
      state: 'unanswered',
      answeredAtMs: null,
      responseTimeMs: null,
    })),
  };
}

export function isTargetedPractice(test) {
  return test.testType === 'targeted';
}

export function isInProgress(test) {
  return test.status === 'in_progress';
}

/** Whether the student answered or skipped the problem before the test ended. */
export function isReached(problem) {
  return problem.responseTimeMs !== null;
}

export function findCurrentProblem(test) {
  return test.problems.find((problem) => !isReached(problem));
}

/** Returns null for an untimed test. */
export function getRemainingSeconds({ settings, elapsedSeconds }) {
  return settings.timerSeconds === null ? null : settings.timerSeconds - elapsedSeconds;
}

function finishTest(test, endedBy, finishedAtMs = test.clock.updatedAtMs) {
  return { ...test, status: 'finished', endedBy, finishedAt: new Date(finishedAtMs).toISOString() };
}

/**
 * Adds the wall-clock time since the previous call, and ends a test that reached its limit.
 * Summing non-negative intervals keeps the timer running when the device clock is set back.
 *
 * @param {'problem' | 'feedback' | 'hidden'} displayState What was on screen during that interval.
 */
export function advanceClock(test, nowMs, displayState) {
  if (!isInProgress(test)) {
    return test;
  }
  const { timerSeconds } = test.settings;
  const isTimed = timerSeconds !== null;
  const intervalMs = Math.max(0, nowMs - test.clock.updatedAtMs);
  const clock = {
    updatedAtMs: nowMs,
    elapsedMs: test.clock.elapsedMs + (isTimed || displayState !== 'hidden' ? intervalMs : 0),
    responseTimeMs: test.clock.responseTimeMs + (displayState === 'problem' ? intervalMs : 0),
  };
  const elapsedSeconds = Math.floor(clock.elapsedMs / 1000);

  if (isTimed && elapsedSeconds >= timerSeconds) {
    const deadlineMs = Date.parse(test.startedAt) + timerSeconds * 1000;
    return finishTest({ ...test, elapsedSeconds: timerSeconds }, 'timeout', deadlineMs);
  }
  return { ...test, clock, elapsedSeconds };
}

function getAnswerState(problem, given) {
  if (given === null) {
    return 'unanswered';
  }
  return given === problem.answer ? 'correct' : 'wrong';
}

/** Records `given` (null for a blank) on the current problem. The last answer ends the test. */
export function answerCurrentProblem(test, given) {
  if (!isInProgress(test)) {
    return test;
  }
  const problem = findCurrentProblem(test);
  const state = getAnswerState(problem, given);
  const { elapsedMs, responseTimeMs } = test.clock;
  const answeredProblem = { ...problem, given, state, answeredAtMs: elapsedMs, responseTimeMs };
  const answeredTest = {
    ...test,
    answeredCount: test.answeredCount + (given === null ? 0 : 1),
    correctCount: test.correctCount + (state === 'correct' ? 1 : 0),
    clock: { ...test.clock, responseTimeMs: 0 },
    problems: test.problems.toSpliced(problem.index, 1, answeredProblem),
  };
  return findCurrentProblem(answeredTest) ? answeredTest : finishTest(answeredTest, 'completed');
}

export function finishTestEarly(test) {
  return isInProgress(test) ? finishTest(test, 'user') : test;
}

export function abandonTest(test) {
  return isInProgress(test) ? { ...test, status: 'abandoned', endedBy: 'user' } : test;
}

/** Returns the fields that lists need, which excludes the problems. */
export function summarizeTest({ problems, clock, ...summary }) {
  return summary;
}

/** Returns when an archived test ended or, if it was abandoned, when it started. */
export function getTestDate({ finishedAt, startedAt }) {
  return finishedAt ?? startedAt;
}
