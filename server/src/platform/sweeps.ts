import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from './services';

export interface BatchResult {
  /** If true, the sweep runs again at once. */
  hasMore: boolean;
}

/**
 * Finds overdue work in the rows, and does it. Every process runs every sweep, so concurrent runs
 * must be safe. A sweep with many rows claims one batch with SKIP LOCKED, so processes share them.
 */
export type Sweep = (services: Services) => Promise<BatchResult | void>;

async function runSweep(services: Services, sweep: Sweep, signal?: AbortSignal): Promise<void> {
  try {
    let result;
    do {
      result = await sweep(services);
    } while (result?.hasMore && !signal?.aborted);
  } catch (err) {
    services.log.error({ err, sweep: sweep.name }, 'Sweep failed');
  }
}

/** Runs each sweep to completion, in sequence. */
export async function runSweeps(services: Services, sweeps: readonly Sweep[]): Promise<void> {
  for (const sweep of sweeps) await runSweep(services, sweep);
}

function sleepUnlessAborted(duration: number, signal: AbortSignal): Promise<void> {
  return sleep(duration, undefined, { signal }).catch(() => undefined);
}

async function repeatSweep(services: Services, sweep: Sweep, signal: AbortSignal): Promise<void> {
  const { sweepInterval } = services.settings;
  // The random offset keeps processes that start together from selecting the same rows.
  await sleepUnlessAborted(Math.random() * sweepInterval, signal);
  while (!signal.aborted) {
    await runSweep(services, sweep, signal);
    await sleepUnlessAborted(sweepInterval, signal);
  }
}

/** Gives each sweep its own timer, so a slow one delays no other. `stop` awaits running batches. */
export function startSweeps(
  services: Services,
  sweeps: readonly Sweep[],
): { stop(): Promise<void> } {
  const controller = new AbortController();
  setMaxListeners(sweeps.length, controller.signal);
  const loops = sweeps.map((sweep) => repeatSweep(services, sweep, controller.signal));
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
