import { getFactKey, listWeakFacts } from './facts';
import { createEquation, isOperationLocked, OPERATIONS } from './operations';
import { listFacts } from './problemGeneration';
import { shuffleElements } from './random';
import { INITIAL_TEST_SETTINGS } from './testSettings';

const PROBLEM_COUNT = 20;
const MAX_WEAK_FACT_COUNT = 5;
const MAX_REPETITION_COUNT = 4;
// Even the range 0 to this operand has enough distinct facts to fill a test.
const MIN_FILLER_RANGE_MAX = 5;

const listOperands = (facts) => facts.flatMap(({ first, second }) => [first, second]);

/** Returns an unlocked operation that has weak facts, trying `preferredOperation` first. */
export function findTargetedOperation(factsByOperation, { preferredOperation, fullVersion }) {
  return [preferredOperation, ...Object.keys(OPERATIONS)].find(
    (operation) =>
      !isOperationLocked(operation, fullVersion) &&
      listWeakFacts(factsByOperation[operation]).length > 0,
  );
}

/** Returns the facts that are not weak: fluent ones, then developing ones, then unseen ones. */
function listFillerFacts(operation, ratedFacts, random) {
  const seenKeys = new Set(ratedFacts.map(getFactKey));
  const maxOperand = Math.max(MIN_FILLER_RANGE_MAX, ...listOperands(ratedFacts));
  return [
    ratedFacts.filter((fact) => fact.level === 'fluent'),
    ratedFacts.filter((fact) => fact.level === 'developing'),
    listFacts({ operation, minOperand: 0, maxOperand }).filter(
      (fact) => !seenKeys.has(getFactKey(fact)),
    ),
  ].flatMap((facts) => shuffleElements(facts, random));
}

/** Returns the `testType`, `settings` and `equations` of a test that repeats the weakest facts. */
export function createTargetedPractice(operation, ratedFacts, random = Math.random) {
  const weakFacts = listWeakFacts(ratedFacts);
  const targetFacts = weakFacts.slice(0, MAX_WEAK_FACT_COUNT);
  const repetitionCount = Math.min(
    MAX_REPETITION_COUNT,
    Math.floor(PROBLEM_COUNT / 2 / targetFacts.length),
  );
  const repeatedFacts = Array(repetitionCount).fill(targetFacts).flat();

  const fillerFacts = [
    ...listFillerFacts(operation, ratedFacts, random),
    ...weakFacts.slice(MAX_WEAK_FACT_COUNT),
  ];
  const facts = fillerFacts.slice(0, PROBLEM_COUNT - repeatedFacts.length);
  repeatedFacts.forEach((fact, index) => {
    const evenlySpacedIndex = Math.floor(((index + 0.5) * PROBLEM_COUNT) / repeatedFacts.length);
    facts.splice(evenlySpacedIndex, 0, fact);
  });

  return {
    testType: 'targeted',
    settings: {
      ...INITIAL_TEST_SETTINGS,
      operation,
      problemCount: PROBLEM_COUNT,
      minOperand: Math.min(...listOperands(facts)),
      maxOperand: Math.max(...listOperands(facts)),
      timerSeconds: null,
      instantFeedback: true,
    },
    equations: facts.map((fact) => createEquation(operation, fact)),
  };
}
