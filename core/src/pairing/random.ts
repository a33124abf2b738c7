/** Returns a whole number from 0 up to, but not including, `bound`. */
export type RandomBelow = (bound: number) => number;

/** A xorshift generator. Each `stream` of one seed gives a sequence of its own. */
export function seededRandom(seed: number, stream: number): RandomBelow {
  let state = Math.imul(seed, 0x9e3779b1) ^ Math.imul(stream + 1, 0x85ebca6b);
  state = Math.imul(state ^ (state >>> 15), 0x2c1b3c6d);
  state = state ^ (state >>> 13) || 1;
  return (bound) => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 2) % bound;
  };
}

export function shuffled<Item>(items: readonly Item[], randomBelow: RandomBelow): Item[] {
  const result = [...items];
  for (let last = result.length - 1; last > 0; last--) {
    const other = randomBelow(last + 1);
    [result[last], result[other]] = [result[other]!, result[last]!];
  }
  return result;
}
