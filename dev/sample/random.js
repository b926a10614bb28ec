/** The same numbers from 0 up to 1 for the same seed (Park and Miller's generator). */
export function seededRandom(seed) {
  let state = seed * 7919 + 104_729;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}
