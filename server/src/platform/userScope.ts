import { Refusal } from '@cake-market/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { prepared } from './database/prepared';
import type { Reader, Services } from './services';

/**
 * Selects the user's `id` unless she is erased. Erasure locks her row `for update`, so this waits
 * for one in progress, and a later one waits for this transaction and then sees its writes.
 */
export function selectUnerasedUser(userId: Expression<string>): RawBuilder<{ id: string }> {
  return sql`select id from users where id = ${userId} and erased_at is null for key share`;
}

const queryIsErased = prepared<{ userId: string }>()((db, bind) =>
  db.selectNoFrom(sql<boolean>`not exists (${selectUnerasedUser(bind('userId'))})`.as('isErased')),
);

export async function assertNotErased(reader: Reader, userId: string): Promise<void> {
  const [row] = await queryIsErased(reader, { userId });
  if (row?.isErased) throw new Refusal('signed_out');
}

/** Returns services whose transactions commit before the user's erasure, or not at all. */
export function scopeToUser(services: Services, userId: string): Services {
  return {
    ...services,
    transact: (work) =>
      services.transact(async (tx) => {
        await assertNotErased(tx, userId);
        return work(tx);
      }),
  };
}
