/** Whole numbers below a bound, the same ones for the same seed. */
export function seededRandom(seed: number) {
  let state = (seed * 7919 + 104_729) % 2_147_483_647;
  return (bound: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return Math.floor((state / 2_147_483_647) * bound);
  };
}

export type RandomBelow = ReturnType<typeof seededRandom>;
