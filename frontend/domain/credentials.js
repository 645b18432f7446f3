import { countCodePoints } from './text';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 15;
export const PASSWORD_LENGTH_LIMITS = { min: 10, max: 128 };

/** Keeps the digits of a sign-in code as it was typed or pasted, such as "1234 5678". */
export function normalizeCode(text) {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export function getCodeError(text) {
  return normalizeCode(text).length === CODE_LENGTH ? null : `Enter all ${CODE_LENGTH} digits`;
}

export function getPasswordError(password) {
  const { min, max } = PASSWORD_LENGTH_LIMITS;
  const length = countCodePoints(password.normalize('NFC'));
  return length >= min && length <= max ? null : `Use ${min} to ${max} characters`;
}

export function isCodeUsable({ requestedAtMs }, nowMs = Date.now()) {
  return nowMs - requestedAtMs < CODE_LIFETIME_MINUTES * 60 * 1000;
}
