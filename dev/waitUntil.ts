import { MINUTE, SECOND } from '@cake-market/contract';
import pWaitFor from 'p-wait-for';

/** Long enough that only a stalled system reaches it, even on a loaded machine. */
export const STALL_TIMEOUT = 2 * MINUTE;
const POLL_INTERVAL = 100;

/** Returns the first truthy result of `getResult`. `description` completes "waiting until". */
export function waitUntil<Result>(
  description: string,
  getResult: () => Result | Promise<Result>,
  timeout = STALL_TIMEOUT,
): Promise<NonNullable<Result>> {
  const message = `Timed out after ${timeout / SECOND} s waiting until ${description}`;
  return pWaitFor(
    async () => {
      const result = await getResult();
      return result ? pWaitFor.resolveWith(result) : false;
    },
    { interval: POLL_INTERVAL, timeout: { milliseconds: timeout, message } },
  );
}
