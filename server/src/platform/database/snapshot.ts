import { sql } from 'kysely';
import type { Reader, Services } from '../services';

/** Runs `read` in a read-only transaction, in which every statement sees the same snapshot. */
export function readFromSnapshot<Result>(
  services: Services,
  read: (reader: Reader) => Promise<Result>,
): Promise<Result> {
  return services.transact(async (tx) => {
    await sql`set transaction isolation level repeatable read, read only`.execute(tx.db);
    return read(tx);
  });
}
