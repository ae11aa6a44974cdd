export type NextInteger = (exclusiveMaximum: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: equal positive seeds give equal sequences. */
export function createSeededRandom(seed: number): NextInteger {
  let state = seed;
  return (exclusiveMaximum) => {
    state = (state * MULTIPLIER) % MODULUS;
    return Math.floor((state / MODULUS) * exclusiveMaximum);
  };
}

export function pickItem<Item>(items: readonly Item[], nextInteger: NextInteger): Item {
  return items[nextInteger(items.length)] as Item;
}
