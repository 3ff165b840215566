import { SECOND } from '@cake-market/contract';

/** Milliseconds to wait. It is jittered, so that phones don't all come back at the same moment. */
export function backoff(failures: number): number {
  return Math.min(2 ** failures, 15) * SECOND * (0.5 + Math.random() / 2);
}
