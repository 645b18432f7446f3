import { buildFinishedTest } from '../test/builders';
import { calculateProblemsPerMinute, calculateScorePercent } from './scoring';

test.each([
  [2, 15, 13],
  [1, 40, 3],
  [0, 5, 0],
])('rounds %i of %i to %i percent', (correctCount, problemCount, expectedPercent) => {
  expect(calculateScorePercent({ correctCount, settings: { problemCount } })).toBe(expectedPercent);
});

test('counts only non-blank first answers in problems per minute', () => {
  const finishedTest = buildFinishedTest({
    problems: [
      { a: 1, b: 1, given: 2, responseTimeMs: 10_000 },
      { a: 1, b: 2, given: 9, responseTimeMs: 10_000 },
      { a: 1, b: 3, given: null, responseTimeMs: 10_000, isCorrected: true },
    ],
  });

  expect(calculateProblemsPerMinute(finishedTest)).toBe(4);
});

test('gives 0 problems per minute under one second', () => {
  const finishedTest = buildFinishedTest({
    problems: [{ a: 1, b: 1, given: 2, responseTimeMs: 999 }],
  });

  expect(calculateProblemsPerMinute(finishedTest)).toBe(0);
});
