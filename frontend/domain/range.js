/** Returns the integers from `min` to `max`, inclusive; none when `min` exceeds `max`. */
export function createRange(min, max) {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}
