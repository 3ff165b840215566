import { SECOND } from '@cake-market/contract';
import { sql } from 'kysely';
import type { Services, Writer } from './services';

/** Work that follows a commit. Its payload holds ids, never personal text. */
export interface Job<Payload> {
  name: string;
  maxAttempts: number;
  run: (services: Services, payload: Payload) => Promise<void>;
}

/** Identifies a job that a higher-level feature implements. */
export type JobReference = Pick<Job<never>, 'name' | 'maxAttempts'> & { run?: never };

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

function logFailure({ log }: Services, work: Promise<unknown>): Promise<unknown> {
  return work.catch((err: unknown) => log.error({ err }, 'Background work failed'));
}

/** Processes `items` in sequence. A failure is logged and affects no other item. */
export async function eachInTurn<Item>(
  services: Services,
  items: readonly Item[],
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  for (const item of items) await logFailure(services, processItem(item));
}

/** Processes all `items` at once. A failure is logged and affects no other item. */
export async function processConcurrently<Item>(
  services: Services,
  items: readonly Item[],
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  await Promise.all(items.map((item) => logFailure(services, processItem(item))));
}
