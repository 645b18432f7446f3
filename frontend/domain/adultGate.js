import { createEquation } from './operations';
import { pickElement, pickInteger } from './random';
import { createRange } from './range';

export const GATE_HOLD_MS = 1500;
const ACCESS_DURATION_MS = 5 * 60 * 1000;

// Beyond the app's largest operand, so that practicing never teaches a child to pass the gate.
const MULTIPLICANDS = createRange(21, 49).filter((number) => number % 10 !== 0);

/** Returns a multiplication equation that differs from `previousQuestion`. */
export function generateGateQuestion(previousQuestion = null, random = Math.random) {
  const multiplicands = MULTIPLICANDS.filter((number) => number !== previousQuestion?.a);
  return createEquation('mul', {
    first: pickElement(multiplicands, random),
    second: pickInteger(3, 9, random),
  });
}

export function isAccessValid(grantedAtMs, nowMs) {
  return grantedAtMs !== null && nowMs >= grantedAtMs && nowMs < grantedAtMs + ACCESS_DURATION_MS;
}
