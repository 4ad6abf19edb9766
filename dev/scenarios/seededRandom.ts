/** Returns a generator of numbers in (0, 1) that repeats for the same `seed` (Park-Miller). */
export function createSeededRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
