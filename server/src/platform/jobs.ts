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
