import { sql } from 'kysely';
import type { Services } from './services';

// graphile-worker keeps its times by the database's clock, so these sweeps ignore `clock`.

/** Longer than any retryable job runs, given the providers' timeouts. */
const ABANDONED_LOCK_AGE = '2 minutes';
/** Leaves time to inspect `last_error`. */
const EXHAUSTED_JOB_RETENTION = '7 days';

/** Retries the jobs of a crashed process, which graphile-worker would keep locked for 4 hours. */
export async function unlockAbandonedJobs({ db }: Services): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_at < now() - ${ABANDONED_LOCK_AGE}::interval and attempts < max_attempts
    group by locked_by`.execute(db);
}

/** graphile-worker never deletes a job whose last attempt failed or was interrupted. */
export async function deleteExhaustedJobs({ db }: Services): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and run_at < now() - ${EXHAUSTED_JOB_RETENTION}::interval
    ))`.execute(db);
}
