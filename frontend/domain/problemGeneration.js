import { createEquation } from './operations';
import { pickElement } from './random';
import { createRange } from './range';
import { hasFixedOperand } from './testSettings';

/** Returns every fact `{ first, second }` that `settings` allow. A divisor is never 0. */
export function listFacts(settings) {
  const operands = createRange(settings.minOperand, settings.maxOperand);
  const candidates = hasFixedOperand(settings) ? [settings.fixedOperand] : operands;
  const secondOperands = candidates.filter(
    (operand) => settings.operation !== 'div' || operand !== 0,
  );
  return operands.flatMap((first) => secondOperands.map((second) => ({ first, second })));
}

/**
 * Returns `settings.problemCount` uniformly random equations. No fact occurs twice in a row,
 * unless it is the only one.
 */
export function generateProblems(settings, random = Math.random) {
  const facts = listFacts(settings);
  if (facts.length === 0) {
    throw new RangeError(`settings allow no operand pair: ${JSON.stringify(settings)}`);
  }

  const selectedFacts = [];
  while (selectedFacts.length < settings.problemCount) {
    const previousFact = selectedFacts.at(-1);
    const candidates = facts.length > 1 ? facts.filter((fact) => fact !== previousFact) : facts;
    selectedFacts.push(pickElement(candidates, random));
  }
  return selectedFacts.map((fact) => createEquation(settings.operation, fact));
}
