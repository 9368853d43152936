export type Random = (low?: number, high?: number) => number;

/**
 * A generator (mulberry32) seeded by what is being drawn, usually its position. Every part is
 * therefore a pure function, and editing one part never reshuffles its neighbours.
 */
export function seeded(...key: unknown[]): Random {
  let state = 7;
  for (const character of JSON.stringify(key, roundNumbers)) {
    state = (Math.imul(state, 31) + character.charCodeAt(0)) | 0;
  }
  return (low = 0, high = 1) => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), 1 | state);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return low + ((high - low) * ((bits ^ (bits >>> 14)) >>> 0)) / 2 ** 32;
  };
}

// The last digits of a sine differ between machines, and must not reach a seed.
const roundNumbers = (_name: string, value: unknown): unknown =>
  typeof value === 'number' ? Math.round(value * 97.3) : value;

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** The item at `index`, wrapping round in both directions. */
export function cycle<T>(items: readonly T[], index: number): T {
  const item = items.at(index % items.length);
  if (item === undefined) throw new Error('Cannot cycle through an empty list');
  return item;
}
