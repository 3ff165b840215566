import { SECOND } from '@cake-market/contract';
import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import { sql } from 'kysely';
import { createPool } from './database/connect';
import type { Services, Tx } from './services';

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
  { db }: Tx,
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

function quietLogger({ log }: Services): Logger {
  return new Logger(
    () => (level, message) => log[String(level) === 'error' ? 'warn' : 'debug'](message),
  );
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
  return { stop: () => runner.stop().finally(() => void pgPool.end()) };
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
