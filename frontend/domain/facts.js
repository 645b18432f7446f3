/** Rates each fact of one operation from a fact log: its recent finished tests, oldest first. */
import { calculateAnswer, createEquation, getFact } from './operations';
import { listFacts } from './problemGeneration';
import { isReached, isTargetedPractice } from './testLifecycle';
import { getSettingsKey } from './testSettings';

export const FACT_LOG_TEST_COUNT = 30;
const RATED_ATTEMPT_COUNT = 3;

export const FLUENCY_THRESHOLDS_SECONDS = [3, 4, 6, 12];
const DEFAULT_FLUENCY_THRESHOLD_SECONDS = 4;

export function getFluencyThresholdSeconds(profile) {
  return profile.fluencyThresholdSeconds ?? DEFAULT_FLUENCY_THRESHOLD_SECONDS;
}

export const getFactKey = ({ first, second }) => `${first},${second}`;

export function addTestToFactLog(factLog, test) {
  const attempts = test.problems
    .filter(isReached)
    .map(({ a, b, given, responseTimeMs }) => [a, b, given, responseTimeMs]);
  // A targeted practice has no range of its own.
  const settings = isTargetedPractice(test) ? null : test.settings;
  return [...factLog, { finishedAt: test.finishedAt, settings, attempts }].slice(
    -FACT_LOG_TEST_COUNT,
  );
}

const countMisses = (attempts) => attempts.filter((attempt) => !attempt.isCorrect).length;

/**
 * @param attempts The fact's last three attempts or fewer, newest first.
 * @returns {'unseen' | 'weak' | 'developing' | 'fluent'}
 */
export function getFactLevel(attempts, thresholdSeconds) {
  if (attempts.length === 0) {
    return 'unseen';
  }
  if (!attempts[0].isCorrect || countMisses(attempts) >= 2) {
    return 'weak';
  }
  const isFluent = (attempt) =>
    attempt.isCorrect && attempt.responseTimeMs <= thresholdSeconds * 1000;
  return attempts.length >= 2 && attempts.slice(0, 2).every(isFluent) ? 'fluent' : 'developing';
}

function listPracticedRange(factLog) {
  const settingsList = factLog.map((entry) => entry.settings).filter(Boolean);
  const distinctSettings = new Map(
    settingsList.map((settings) => [getSettingsKey(settings), settings]),
  );
  return [...distinctSettings.values()].flatMap(listFacts);
}

/** Returns `{ first, second, a, b, op, attempts, level }` for every fact in the practiced range. */
export function rateFacts(factLog, { op, thresholdSeconds }) {
  const factsByKey = new Map();

  function findOrAddFact(fact) {
    const key = getFactKey(fact);
    if (!factsByKey.has(key)) {
      factsByKey.set(key, { ...fact, ...createEquation(op, fact), attempts: [] });
    }
    return factsByKey.get(key);
  }

  listPracticedRange(factLog).forEach(findOrAddFact);
  for (const { finishedAt, attempts } of factLog) {
    for (const [a, b, given, responseTimeMs] of attempts) {
      const isCorrect = given === calculateAnswer({ a, b, op });
      findOrAddFact(getFact({ a, b, op })).attempts.push({
        finishedAt,
        given,
        responseTimeMs,
        isCorrect,
      });
    }
  }
  return [...factsByKey.values()].map((fact) => {
    const attempts = fact.attempts.slice(-RATED_ATTEMPT_COUNT).reverse();
    return { ...fact, attempts, level: getFactLevel(attempts, thresholdSeconds) };
  });
}

/** Returns the weak facts: the most missed first, then the most recently attempted. */
export function listWeakFacts(ratedFacts) {
  const getLatestMs = (fact) => Date.parse(fact.attempts[0].finishedAt);
  return ratedFacts
    .filter((fact) => fact.level === 'weak')
    .sort(
      (left, right) =>
        countMisses(right.attempts) - countMisses(left.attempts) ||
        getLatestMs(right) - getLatestMs(left),
    );
}
