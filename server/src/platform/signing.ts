import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from '../settings';

/** A keyed hash. The first part names the purpose, so that one kind never passes as another. */
export function sign({ secretKey }: Settings, ...parts: (string | number)[]): string {
  return createHmac('sha256', secretKey).update(parts.join('\n')).digest('base64url');
}

export function signaturesMatch(expected: string, given: string): boolean {
  const [a, b] = [Buffer.from(expected), Buffer.from(given)];
  return a.length === b.length && timingSafeEqual(a, b);
}
