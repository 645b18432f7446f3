import * as fc from 'fast-check';

import { createSeededRandom } from '../test/seededRandom';
import { getFactKey, listWeakFacts } from './facts';
import { getFact } from './operations';
import { createRange } from './range';
import { createTargetedPractice, findTargetedOperation } from './targetedPractice';

const ATTEMPTS = [{ isCorrect: false, finishedAt: '2027-01-08T12:00:00Z' }];
const WEAK_FACT = { first: 7, second: 8, level: 'weak', attempts: ATTEMPTS };

const factArbitrary = fc.record({
  first: fc.integer({ min: 0, max: 6 }),
  second: fc.integer({ min: 1, max: 6 }),
  level: fc.constantFrom('weak', 'developing', 'fluent'),
  attempts: fc.constant(ATTEMPTS),
});

/** Asserts `predicate(keys, targetKeys)`, where keys name the practice's facts in order. */
function assertProperty(predicate) {
  const operations = fc.constantFrom('add', 'sub', 'mul', 'div');
  const factLists = fc.uniqueArray(factArbitrary, {
    selector: getFactKey,
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(operations, factLists, (operation, otherFacts) => {
      const ratedFacts = [WEAK_FACT, ...otherFacts];
      const { equations } = createTargetedPractice(operation, ratedFacts, createSeededRandom(1));
      return predicate(
        equations.map(getFact).map(getFactKey),
        listWeakFacts(ratedFacts).slice(0, 5).map(getFactKey),
      );
    }),
  );
}

test('has 20 problems', () => {
  assertProperty((keys) => keys.length === 20);
});

test('repeats each of up to five weak facts', () => {
  assertProperty((keys, targetKeys) =>
    targetKeys.every((key) => keys.indexOf(key) < keys.lastIndexOf(key)),
  );
});

test('puts at least four other problems between repetitions', () => {
  assertProperty((keys) =>
    keys.every((key, index) => !keys.slice(index + 1, index + 5).includes(key)),
  );
});

test('fills at least half with other facts', () => {
  assertProperty(
    (keys, targetKeys) => keys.filter((key) => !targetKeys.includes(key)).length >= 10,
  );
});

test('prefers known facts as the other facts', () => {
  const fluentFacts = createRange(1, 16).map((second) => ({ first: 1, second, level: 'fluent' }));
  const developingFact = { first: 2, second: 2, level: 'developing' };

  const { equations } = createTargetedPractice('add', [WEAK_FACT, developingFact, ...fluentFacts]);

  expect(new Set(equations.map((equation) => equation.a))).toEqual(new Set([1, 7]));
});

test.each([
  [true, 'mul'],
  [false, undefined],
])('with fullVersion %s, weak multiplication facts select %s', (fullVersion, expectedOperation) => {
  const factsByOperation = { add: [], sub: [], mul: [WEAK_FACT], div: [] };

  expect(findTargetedOperation(factsByOperation, { preferredOperation: 'add', fullVersion })).toBe(
    expectedOperation,
  );
});

test('is untimed, with feedback', () => {
  expect(createTargetedPractice('add', [WEAK_FACT]).settings).toMatchObject({
    timerSeconds: null,
    instantFeedback: true,
  });
});

test('repeats the facts of a narrow practiced range instead of leaving it', () => {
  const unseenFacts = createRange(0, 5).map((first) => ({ first, second: 8, level: 'unseen' }));

  const { equations } = createTargetedPractice('mul', [WEAK_FACT, ...unseenFacts]);

  expect(equations.map((equation) => equation.b)).toEqual(Array(20).fill(8));
});
