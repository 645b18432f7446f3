import { formatCount } from './formatting';
import { getNameError, MAX_NAME_LENGTH, normalizeName, suggestProfileColor } from './profile';
import { countCodePoints } from './text';

export const MAX_ROSTER_SIZE = 100;

const LIST_MARKER_PATTERN = /^(\d+[.)]? +|\d+[.)]|[-–—*•●◦] *|(and|&) +)/;
const HEADER_PATTERN = /^((first|last|full|student) ?)?names?$|^students?$/i;
const NUMBER_PATTERN = /^\d+[.)]?$/;
const SUFFIX = '(?:Jr|Sr|II|III|IV)\\b\\.?';

/** Splits at line breaks and semicolons, and around each quoted field that contains a comma. */
function splitEntries(text) {
  return text
    .replace(new RegExp(`, *(${SUFFIX})`, 'g'), ' $1')
    .replace(/["“]([^"“”]*)["”]/g, (_, field) => (field.includes(',') ? `\n${field}\n` : field))
    .split(/[\r\n\u2028;]/)
    .filter((entry) => /[^\s,]/.test(entry));
}

/** Returns an entry's comma-separated fields, without list markers and numeric cells. */
function splitFields(entry) {
  const cleanField = (field) =>
    field
      .split('\t')
      .map(normalizeName)
      .filter((cell) => cell && !NUMBER_PATTERN.test(cell))
      .join(' ')
      .replace(LIST_MARKER_PATTERN, '');
  return entry.split(',').map(cleanField).filter(Boolean);
}

function isHeader(entry) {
  return entry.split(/[,\t]/).some((cell) => HEADER_PATTERN.test(cell.trim()));
}

/** Whether the entry's commas separate students, and not a last name from a first name. */
function isCommaList(entry) {
  const fieldCount = splitFields(entry).length;
  return fieldCount > 2 || (fieldCount === 2 && entry.trimEnd().endsWith(','));
}

function reorderName(fields) {
  return fields
    .toReversed()
    .join(' ')
    .replace(new RegExp(` (${SUFFIX})( .+)`), '$2 $1');
}

/** Reduces a name that is too long to its first word and the initial of its last word. */
function shortenName(name) {
  const words = name.split(' ');
  const isTooLong = countCodePoints(name) > MAX_NAME_LENGTH && words.length > 1;
  return isTooLong ? `${words[0]} ${[...words.at(-1)][0]}.` : name;
}

/** Returns the names in pasted text: one a line ("Last, First" is reordered) or a comma list. */
export function parseRoster(text) {
  const allEntries = splitEntries(text);
  const entries = allEntries.filter((entry) => !isHeader(entry));
  const names =
    allEntries.length === 1 || entries.some(isCommaList)
      ? entries.flatMap((entry) => splitFields(entry.replaceAll('\t', ',')))
      : entries.map((entry) => reorderName(splitFields(entry)));
  return names.filter(Boolean).map(shortenName);
}

/** Returns the message that explains why `names` cannot be added, or null. */
export function getRosterError(names) {
  if (names.length > MAX_ROSTER_SIZE) {
    return `Add up to ${MAX_ROSTER_SIZE} students at a time`;
  }
  const invalidCount = names.filter(getNameError).length;
  return invalidCount > 0 ? `Fix ${formatCount(invalidCount, 'name')}, marked below` : null;
}

/** Returns `{ name, color }` for each name, spreading the colors evenly over all profiles. */
export function assignColors(names, existingProfiles) {
  const drafts = [];
  for (const name of names) {
    drafts.push({ name, color: suggestProfileColor([...existingProfiles, ...drafts]) });
  }
  return drafts;
}
