/** Returns a uniform integer in [min, max]. `random` has the contract of `Math.random`. */
export function pickInteger(min, max, random) {
  return min + Math.floor(random() * (max - min + 1));
}

export function pickElement(elements, random) {
  return elements[pickInteger(0, elements.length - 1, random)];
}

export function shuffleElements(elements, random) {
  const shuffled = [];
  for (const element of elements) {
    shuffled.splice(pickInteger(0, shuffled.length, random), 0, element);
  }
  return shuffled;
}
