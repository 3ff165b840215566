import { isDeepStrictEqual } from 'node:util';

/** Returns one violation if the values differ, and none otherwise. */
export function compareValues(subject: string, actual: unknown, expected: unknown): string[] {
  if (isDeepStrictEqual(actual, expected)) return [];
  return [`${subject}: found ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`];
}
