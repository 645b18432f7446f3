import { formatCount } from './formatting';
import { getNameError, normalizeName, suggestProfileColor } from './profile';

export const MAX_ROSTER_SIZE = 100;

const LIST_MARKER_PATTERN = /^\s*(\d+[.)\t]|[-*•])\s*/;

function splitLine(line, separatorPattern) {
  return line
    .replace(LIST_MARKER_PATTERN, '')
    .replaceAll('"', '')
    .split(separatorPattern)
    .map(normalizeName)
    .filter(Boolean);
}

/**
 * Returns the names in pasted text: either one a line, where "Last, First" is reordered, or a
 * single line of separated names. List markers and a spreadsheet's quotes are dropped.
 */
export function parseRoster(text) {
  const lines = text.split(/[\r\n\u2028]+/).filter((line) => line.trim() !== '');
  if (lines.length === 1) {
    return splitLine(lines[0], /[,;\t]/);
  }
  return lines.flatMap((line) => {
    const parts = splitLine(line, /[,;]/);
    return parts.length === 2 ? `${parts[1]} ${parts[0]}` : parts;
  });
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
