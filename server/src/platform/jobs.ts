import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@cake-market/contract';
import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import { createPool } from './database/connect';
import type { Services, Writer } from './services';

/** Work that follows a commit. Its payload holds ids, never personal text. */
export interface Job<Payload> {
  name: string;
  maxAttempts: number;
  run: (services: Services, payload: Payload) => Promise<void>;
}

/** Identifies a job that a higher-level feature implements. */
export type JobReference = Pick<Job<never>, 'name' | 'maxAttempts'> & { run?: never };

/** Finds in the rows whatever is overdue or owed. It must be safe to run twice at once. */
export type Sweep = (services: Services) => Promise<void>;

interface Timing {
  /** In milliseconds of real time. */
  delay?: number;
  /** A job with the same key that is still waiting takes this one's place. */
  key?: string;
}

export async function enqueue<Payload>(
  { db }: Writer,
  job: Job<Payload> | JobReference,
  payload: Payload,
  { delay = 0, key }: Timing = {},
): Promise<void> {
  await sql`select graphile_worker.add_job(
    ${job.name}, ${JSON.stringify(payload)}::json,
    run_at := now() + make_interval(secs => ${delay / SECOND}),
    max_attempts := ${job.maxAttempts}, job_key := ${key ?? null}, job_key_mode := 'preserve_run_at'
  )`.execute(db);
}

/** Works through `items`, so that one that fails is logged and holds up no other. */
export async function eachInTurn<Item>(
  { log }: Services,
  items: readonly Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  for (const item of items) {
    await work(item).catch((err: unknown) => log.error({ err }, 'Background work failed'));
  }
}

export function runSweeps(services: Services, sweeps: readonly Sweep[]): Promise<void> {
  return eachInTurn(services, sweeps, (sweep) => sweep(services));
}

/** Jobs mostly wait for providers, a preview for up to a minute. */
const CONCURRENT_JOBS = 16;
const POOL_DRAIN_POLL_INTERVAL = 10;

function quietLogger({ log }: Services): Logger {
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

async function startRunner(
  services: Services,
  options: Pick<Parameters<typeof run>[0], 'taskList' | 'parsedCronItems'> & {
    concurrency: number;
  },
): Promise<Pick<Runner, 'stop'>> {
  const pgPool = createPool(services.settings.databaseUrl, services.log, 4);
  const runner = await run({
    ...options,
    pgPool,
    logger: quietLogger(services),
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

export function startJobs(
  services: Services,
  jobs: readonly Job<never>[],
): Promise<Pick<Runner, 'stop'>> {
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    (payload) => job.run(services, payload as never),
  ]);
  return startRunner(services, {
    concurrency: CONCURRENT_JOBS,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: [],
  });
}

/** Each minute, one of the server's processes runs the sweeps. */
export function scheduleSweeps(
  services: Services,
  sweeps: readonly Sweep[],
): Promise<Pick<Runner, 'stop'>> {
  return startRunner(services, {
    concurrency: 2,
    taskList: { sweep: () => runSweeps(services, sweeps) },
    parsedCronItems: parseCronItems([
      {
        task: 'sweep',
        match: '* * * * *',
        options: { maxAttempts: 1, jobKey: 'sweep', backfillPeriod: 0 },
      },
    ]),
  });
}
