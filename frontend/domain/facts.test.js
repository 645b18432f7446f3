import { buildFinishedTest } from '../test/builders';
import { addTestToFactLog, getFactLevel, listWeakFacts, rateFacts } from './facts';

const FAST = { isCorrect: true, responseTimeMs: 4000 };
const SLOW = { isCorrect: true, responseTimeMs: 4001 };
const WRONG = { isCorrect: false, responseTimeMs: 1000 };

function rateTests(problemLists) {
  const factLog = problemLists
    .map((problems) => buildFinishedTest({ problems }))
    .reduce(addTestToFactLog, []);
  return rateFacts(factLog, { op: 'add', thresholdSeconds: 4 }).filter(
    (fact) => fact.level !== 'unseen',
  );
}

test.each([
  ['no attempt', [], 'unseen'],
  ['one fast answer', [FAST], 'developing'],
  ['two fast answers', [FAST, FAST], 'fluent'],
  ['two fast answers after a miss', [FAST, FAST, WRONG], 'fluent'],
  ['a fast answer after a slow one', [FAST, SLOW, FAST], 'developing'],
  ['a fast answer after one miss', [FAST, WRONG, FAST], 'developing'],
  ['a fast answer after two misses', [FAST, WRONG, WRONG], 'weak'],
  ['a miss after fast answers', [WRONG, FAST, FAST], 'weak'],
])('rates %s', (_, attempts, expectedLevel) => {
  expect(getFactLevel(attempts, 4)).toBe(expectedLevel);
});

test('counts a skip as a miss and an unreached problem as no attempt', () => {
  const facts = rateTests([
    [
      { a: 7, b: 8, given: null },
      { a: 1, b: 2 },
    ],
  ]);

  expect(facts).toMatchObject([{ a: 7, b: 8, level: 'weak' }]);
});

test('keeps the last three attempts, newest first', () => {
  const [fact] = rateTests([11, 12, 13, 14].map((given) => [{ a: 7, b: 8, given }]));

  expect(fact.attempts.map((attempt) => attempt.given)).toEqual([14, 13, 12]);
});

test('ignores attempts before the last 30 tests', () => {
  const facts = rateTests([
    [{ a: 7, b: 8, given: 1 }],
    ...Array(30).fill([{ a: 1, b: 1, given: 2 }]),
  ]);

  expect(facts).toMatchObject([{ a: 1, b: 1 }]);
});

test('lists the most missed weak fact first', () => {
  const facts = rateTests([
    [
      { a: 2, b: 2, given: 0 },
      { a: 7, b: 8, given: 0 },
    ],
    [{ a: 7, b: 8, given: 0 }],
  ]);

  expect(listWeakFacts(facts)).toMatchObject([
    { a: 7, b: 8 },
    { a: 2, b: 2 },
  ]);
});

test("covers a test's whole range, and only its fixed operand", () => {
  const finishedTest = buildFinishedTest({
    settings: { maxOperand: 2, fixedOperand: 9 },
    problems: [{ a: 1, b: 9, given: 10 }],
  });

  const facts = rateFacts(addTestToFactLog([], finishedTest), { op: 'add', thresholdSeconds: 4 });

  expect(facts.map(({ a, b, level }) => [a, b, level])).toEqual([
    [0, 9, 'unseen'],
    [1, 9, 'developing'],
    [2, 9, 'unseen'],
  ]);
});
