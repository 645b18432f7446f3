export function countCodePoints(text) {
  return [...text].length;
}

/** Trims `text` and reduces each run of white space to one space. */
export function collapseWhitespace(text) {
  return text.trim().replace(/\s+/g, ' ');
}

export function hasControlCharacter(text) {
  return /[\u0000-\u001F\u007F-\u009F]/.test(text);
}
