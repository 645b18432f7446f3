import { getFactKey, listWeakFacts } from './facts';
import { createEquation, isOperationLocked, OPERATIONS } from './operations';
import { listFacts } from './problemGeneration';
import { shuffleElements } from './random';
import { INITIAL_TEST_SETTINGS } from './testSettings';

const PROBLEM_COUNT = 20;
const MAX_WEAK_FACT_COUNT = 5;
const MAX_REPETITION_COUNT = 4;
// Fewer distinct fillers than this would repeat too closely.
const MIN_FILLER_COUNT = 5;
const EASY_RANGE = { minOperand: 0, maxOperand: 3 };

const listOperands = (facts) => facts.flatMap(({ first, second }) => [first, second]);

/** Returns an unlocked operation that has weak facts, trying `preferredOperation` first. */
export function findTargetedOperation(factsByOperation, { preferredOperation, fullVersion }) {
  return [preferredOperation, ...Object.keys(OPERATIONS)].find(
    (operation) =>
      !isOperationLocked(operation, fullVersion) &&
      listWeakFacts(factsByOperation[operation]).length > 0,
  );
}

export function listTargetFacts(ratedFacts) {
  return listWeakFacts(ratedFacts).slice(0, MAX_WEAK_FACT_COUNT);
}

/**
 * Returns the practiced range's fluent facts, then its developing and unseen ones. A range with
 * too few of them is supplemented with the easiest facts.
 */
function listFillerFacts(operation, ratedFacts, random) {
  const fillerFacts = ['fluent', 'developing', 'unseen'].flatMap((level) =>
    shuffleElements(
      ratedFacts.filter((fact) => fact.level === level),
      random,
    ),
  );
  const usedKeys = new Set([...fillerFacts, ...listTargetFacts(ratedFacts)].map(getFactKey));
  const easyFacts = listFacts({ operation, ...EASY_RANGE }).filter(
    (fact) => !usedKeys.has(getFactKey(fact)),
  );
  const missingCount = Math.max(0, MIN_FILLER_COUNT - fillerFacts.length);
  return [...fillerFacts, ...shuffleElements(easyFacts, random).slice(0, missingCount)];
}

/** Returns the `testType`, `settings` and `equations` of a test that repeats the weakest facts. */
export function createTargetedPractice(operation, ratedFacts, random = Math.random) {
  const targetFacts = listTargetFacts(ratedFacts);
  const repetitionCount = Math.min(
    MAX_REPETITION_COUNT,
    Math.floor(PROBLEM_COUNT / 2 / targetFacts.length),
  );
  const repeatedFacts = Array(repetitionCount).fill(targetFacts).flat();

  const fillerFacts = listFillerFacts(operation, ratedFacts, random);
  const facts = Array.from(
    { length: PROBLEM_COUNT - repeatedFacts.length },
    (_, index) => fillerFacts[index % fillerFacts.length],
  );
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
