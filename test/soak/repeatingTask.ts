import { setTimeout as sleep } from 'node:timers/promises';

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
