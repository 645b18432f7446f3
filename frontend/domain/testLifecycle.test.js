import { buildActiveTest, buildFinishedTest } from '../test/builders';
import { advanceClock, answerCurrentProblem } from './testLifecycle';

const START_MS = Date.parse('2027-01-08T10:00:00Z');

function buildUnansweredTest(settings) {
  return buildActiveTest({
    startedAt: START_MS,
    settings,
    problems: [
      { a: 7, b: 8 },
      { a: 1, b: 2 },
    ],
  });
}

test('dates a timeout at the limit, however late it is noticed', () => {
  const timedOutTest = advanceClock(buildUnansweredTest(), START_MS + 86_400_000, 'hidden');

  expect(timedOutTest).toMatchObject({
    endedBy: 'timeout',
    elapsedSeconds: 120,
    finishedAt: '2027-01-08T10:02:00.000Z',
  });
});

test('keeps counting after the device clock is set back', () => {
  const beforeChange = advanceClock(buildUnansweredTest(), START_MS + 30_000, 'problem');
  const afterChange = advanceClock(beforeChange, START_MS - 60_000, 'problem');

  const laterTest = advanceClock(afterChange, START_MS - 55_000, 'problem');

  expect([afterChange.elapsedSeconds, laterTest.elapsedSeconds]).toEqual([30, 35]);
});

test('excludes feedback and time away from responseTimeMs', () => {
  const afterFeedback = advanceClock(buildUnansweredTest(), START_MS + 600, 'feedback');
  const afterAbsence = advanceClock(afterFeedback, START_MS + 10_000, 'hidden');
  const afterThinking = advanceClock(afterAbsence, START_MS + 12_500, 'problem');

  const answeredTest = answerCurrentProblem(afterThinking, 15);

  expect(answeredTest.problems[0]).toMatchObject({ responseTimeMs: 2500, answeredAtMs: 12_500 });
});

test('sets responseTimeMs for a skipped problem but not for one never reached', () => {
  const finishedTest = buildFinishedTest({
    problems: [
      { a: 7, b: 8, given: null, responseTimeMs: 900 },
      { a: 1, b: 2 },
    ],
  });

  expect(finishedTest.problems.map((problem) => problem.responseTimeMs)).toEqual([900, null]);
});
