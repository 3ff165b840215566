import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@cake-market/contract';

/** Long enough that only a stalled system reaches it, even on a loaded machine. */
export const STALL_TIMEOUT = 2 * MINUTE;
const POLL_INTERVAL = 200;

/** Returns the first truthy result of `getResult`. */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Result | Promise<Result>,
) {
  const deadline = Date.now() + STALL_TIMEOUT;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL);
  }
  throw new Error(`Timed out after ${STALL_TIMEOUT / SECOND} s waiting until ${description}`);
}

/** Repeats `task` without overlap. The returned function stops it and awaits the last run. */
export function startRepeatingTask(interval: number, task: () => unknown) {
  let isRunning = true;

  async function repeatTask() {
    while (isRunning) {
      await task();
      await sleep(interval);
    }
  }

  const completion = repeatTask();
  return () => {
    isRunning = false;
    return completion;
  };
}
