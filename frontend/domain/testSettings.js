import { FREE_OPERATION, isOperationLocked } from './operations';

export const PROBLEM_COUNT_LIMITS = { min: 5, max: 100, step: 5 };
export const OPERAND_LIMITS = { min: 0, max: 20 };
export const TIMER_MINUTES_LIMITS = { min: 1, max: 10 };

export const INITIAL_TEST_SETTINGS = {
  operation: 'add',
  problemCount: 20,
  minOperand: 0,
  maxOperand: 10,
  timerSeconds: 120,
  instantFeedback: true,
  fixedOperand: null,
  hideClock: false,
};

export function hasFixedOperand(settings) {
  return Number.isInteger(settings.fixedOperand);
}

/** Returns the message that explains why the settings allow no test, or null. */
export function getSettingsError({ operation, minOperand, maxOperand, fixedOperand }) {
  if (minOperand > maxOperand) {
    return 'Minimum must not exceed maximum';
  }
  if (operation === 'div' && maxOperand === 0) {
    return 'Division needs a maximum of at least 1';
  }
  if (operation === 'div' && fixedOperand === 0) {
    return "You can't divide by 0. Pick another focus number.";
  }
  return null;
}

export function areSettingsValid(settings) {
  return getSettingsError(settings) === null;
}

/** Falls back to addition when `settings.operation` is locked. */
export function restrictToEntitlement(settings, fullVersion) {
  if (isOperationLocked(settings.operation, fullVersion)) {
    return { ...settings, operation: FREE_OPERATION };
  }
  return settings;
}

/** Returns a string that is equal for settings with equal values, whatever their `id`. */
export function getSettingsKey(settings) {
  return [
    settings.operation,
    settings.problemCount,
    settings.minOperand,
    settings.maxOperand,
    settings.timerSeconds,
    settings.instantFeedback,
    settings.fixedOperand,
    settings.timerSeconds !== null && Boolean(settings.hideClock),
  ].join();
}
