const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a deterministic `Math.random` (Park-Miller) for a positive integer `seed`. */
export function createSeededRandom(seed) {
  let state = (seed * MULTIPLIER) % MODULUS;
  return function generateRandom() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
