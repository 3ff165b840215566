import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run, type Runner, type Task } from 'graphile-worker';
import type pg from 'pg';
import { createPool } from './database/connect';
import type { Job } from './jobs';
import type { Services } from './services';

/** Jobs mostly wait for providers, a preview for up to a minute. */
const CONCURRENT_JOBS = 16;
const POOL_DRAIN_POLL_INTERVAL = 10;

function createWorkerLogger({ log }: Services): Logger {
  return new Logger(
    () => (level, message) => log[String(level) === 'error' ? 'warn' : 'debug'](message),
  );
}

/** graphile-worker caches a failure of its first poll, and would then never run a job. */
function waitForFirstPoll({ events }: Runner): Promise<unknown> {
  return new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }) => reject(error));
  });
}

/** `end` abandons queued queries, and a stopped runner may still have to record a job's result. */
async function drainAndEndPool(pool: pg.Pool): Promise<void> {
  while (pool.waitingCount > 0) await sleep(POOL_DRAIN_POLL_INTERVAL);
  await pool.end();
}

export async function startJobs(
  services: Services,
  jobs: readonly Job<never>[],
): Promise<Pick<Runner, 'stop'>> {
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    (payload) => job.run(services, payload as never),
  ]);
  const pgPool = createPool(services.settings.databaseUrl, services.log, 4);
  const runner = await run({
    concurrency: CONCURRENT_JOBS,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: [],
    pgPool,
    logger: createWorkerLogger(services),
    noHandleSignals: true,
  });
  const stop = (): Promise<void> => runner.stop().finally(() => drainAndEndPool(pgPool));
  try {
    await waitForFirstPoll(runner);
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
