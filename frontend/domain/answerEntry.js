export const MAX_ANSWER_DIGITS = 4;

/** Reduces typed text to at most four digits without leading zeros: "007" becomes "7". */
export function normalizeEntry(text) {
  return text
    .replace(/\D/g, '')
    .replace(/^0+(?=\d)/, '')
    .slice(0, MAX_ANSWER_DIGITS);
}

/** Returns the entered integer, or null for a blank entry. */
export function parseEntry(entry) {
  return entry === '' ? null : Number(entry);
}
