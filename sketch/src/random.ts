/** Returns the next number of a deterministic sequence, from `min` up to `max`. */
export type Random = (min: number, max: number) => number;

/** A 32-bit linear congruential generator, seeded with the hash of `key`. */
export function createRandom(key: string): Random {
  let state = hashText(key);
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}

/** 32-bit FNV-1a. */
export function hashText(text: string): number {
  let hash = 2166136261;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 16777619);
  }
  return hash >>> 0;
}
