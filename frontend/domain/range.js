/** Returns the integers from `min` to `max`, inclusive; none when `min` exceeds `max`. */
export function createRange(min, max) {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

export function splitIntoChunks(elements, chunkSize) {
  const chunkCount = Math.ceil(elements.length / chunkSize);
  return createRange(0, chunkCount - 1).map((index) =>
    elements.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
