import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@cake-market/contract';

/** Long enough that only a stalled system reaches it, even on a loaded machine. */
export const STALL_TIMEOUT = 2 * MINUTE;
const POLL_INTERVAL_MS = 100;

/** Returns the first truthy result of `getResult`. `description` completes "waiting until". */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Result | Promise<Result>,
  timeoutMs = STALL_TIMEOUT,
): Promise<NonNullable<Result>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs / SECOND} s waiting until ${description}`);
}
