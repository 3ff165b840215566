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

interface Scope {
  userId: string;
  /** Omitted for work that continues after a sign-out, such as a job. */
  sessionId?: string;
}

const queryScope = prepared<Scope>()((db, bind) =>
  db.selectNoFrom(
    sql<boolean>`exists (${selectUnerasedUser(bind('userId'))}) and (
      ${bind('sessionId')}::uuid is null
      or exists (select from sessions where id = ${bind('sessionId')})
    )`.as('isValid'),
  ),
);

/** Throws `signed_out` if the user is erased or the session has ended. */
export async function assertValidScope(reader: Reader, scope: Scope): Promise<void> {
  const [row] = await queryScope(reader, scope);
  if (!row?.isValid) throw new Refusal('signed_out');
}

/**
 * Returns services whose transactions commit before the user's erasure, or not at all. Each checks
 * the session again, because a request's body can arrive minutes after its session lookup.
 */
export function scopeToUser(services: Services, scope: Scope): Services {
  return {
    ...services,
    transact: (work) =>
      services.transact(async (tx) => {
        await assertValidScope(tx, scope);
        return work(tx);
      }),
  };
}
