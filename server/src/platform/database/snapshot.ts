import { sql } from 'kysely';
import type { Reader, Services } from '../services';
import { runTransaction } from './transactions';

/** Runs `read` in a read-only transaction, in which every statement sees the same snapshot. */
export function readFromSnapshot<Result>(
  { pool, log, settings, clock }: Services,
  read: (reader: Reader) => Promise<Result>,
): Promise<Result> {
  // `transact` may run a statement first, after which the isolation level can't be set.
  return runTransaction(pool, log, async (db, connection) => {
    await sql`set transaction isolation level repeatable read, read only`.execute(db);
    return read({ db, connection, settings, clock });
  });
}
