import * as fc from 'fast-check';

import { createSeededRandom } from '../test/seededRandom';
import { calculateAnswer, getFact } from './operations';
import { generateProblems } from './problemGeneration';
import { createRange } from './range';
import { getSettingsError, INITIAL_TEST_SETTINGS } from './testSettings';

const EVERY_RANGE = createRange(0, 20).flatMap((minOperand) =>
  createRange(minOperand, 20).map((maxOperand) => ({ minOperand, maxOperand })),
);

describe.each(['add', 'sub', 'mul', 'div'])('for %s over every range', (operation) => {
  /** Asserts that `predicate(problems, settings)` holds for random seeds and problem counts. */
  function assertProperty(predicate) {
    const seedAndCount = [fc.integer({ min: 1, max: 1_000_000 }), fc.integer({ min: 5, max: 100 })];
    for (const range of EVERY_RANGE.filter((entry) => !getSettingsError({ operation, ...entry }))) {
      const property = fc.property(...seedAndCount, (seed, problemCount) => {
        const settings = { operation, problemCount, ...range };
        return predicate(generateProblems(settings, createSeededRandom(seed)), settings);
      });
      fc.assert(property, { numRuns: 3 });
    }
  }

  test('generates problemCount problems', () => {
    assertProperty((problems, { problemCount }) => problems.length === problemCount);
  });

  test('keeps both operands of each fact in the range', () => {
    assertProperty((problems, { minOperand, maxOperand }) =>
      problems
        .flatMap((problem) => Object.values(getFact(problem)))
        .every((operand) => operand >= minOperand && operand <= maxOperand),
    );
  });

  test('has correct, whole, non-negative answers', () => {
    assertProperty((problems) =>
      problems.every(
        ({ answer, ...equation }) =>
          Number.isInteger(answer) && answer >= 0 && answer === calculateAnswer(equation),
      ),
    );
  });

  test('never repeats a pair at once when the range has several', () => {
    assertProperty(
      (problems, { minOperand, maxOperand }) =>
        minOperand === maxOperand ||
        problems
          .slice(1)
          .every(({ a, b }, index) => a !== problems[index].a || b !== problems[index].b),
    );
  });
});

test('draws operands uniformly', () => {
  const settings = { operation: 'add', problemCount: 20_000, minOperand: 0, maxOperand: 4 };

  const problems = generateProblems(settings, createSeededRandom(1));

  const percents = createRange(0, 4).map(
    (operand) => problems.filter(({ a }) => a === operand).length / 200,
  );
  percents.forEach((percent) => expect(Math.abs(percent - 20)).toBeLessThan(1));
});

test('repeats the only possible pair', () => {
  const problems = generateProblems({
    operation: 'add',
    problemCount: 5,
    minOperand: 5,
    maxOperand: 5,
  });

  expect(problems).toEqual(Array(5).fill({ a: 5, b: 5, op: 'add', answer: 10 }));
});

test.each(['add', 'sub', 'mul', 'div'])('uses fixedOperand in every %s problem', (operation) => {
  const problems = generateProblems({ ...INITIAL_TEST_SETTINGS, operation, fixedOperand: 12 });

  expect(problems.map((problem) => problem.b)).toEqual(Array(20).fill(12));
});

test('throws for a division whose only divisor is 0', () => {
  const settings = { ...INITIAL_TEST_SETTINGS, operation: 'div', maxOperand: 0 };

  expect(() => generateProblems(settings)).toThrow(RangeError);
});
