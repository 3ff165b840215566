import { hash } from 'node:crypto';
import { later, Refusal, SESSION_IDLE_LIMIT, type SignedIn } from '@cake-market/contract';
import type { Served } from '../../platform/http/route';
import { createToken } from '../../platform/http/tokens';
import type { Viewer } from '../../platform/http/viewer';
import type { Services, Tx } from '../../platform/services';
import { toUser, type Account } from './users';

export const MAX_SESSIONS_PER_ACCOUNT = 20;

export const hashToken = (token: string): Buffer => hash('sha256', token, 'buffer');

/** Deletes the least recently used sessions above `MAX_SESSIONS_PER_ACCOUNT`. */
async function deleteExcessSessions(tx: Tx, userId: string): Promise<void> {
  const excessIds = tx.db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('lastUsedAt', 'desc')
    .offset(MAX_SESSIONS_PER_ACCOUNT);
  const { numDeletedRows } = await tx.db
    .deleteFrom('sessions')
    .where('id', 'in', excessIds)
    .executeTakeFirstOrThrow();
  if (numDeletedRows) tx.hint([userId], ['me']);
}

export async function startSession(tx: Tx, account: Account): Promise<Served<SignedIn>> {
  if (account.suspendedAt) throw new Refusal('account_suspended');
  const token = createToken(tx.settings);
  await tx.db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId: account.id, lastUsedAt: tx.clock.now() })
    .execute();
  await deleteExcessSessions(tx, account.id);
  return { token, user: toUser(account) };
}

export async function endSession(tx: Tx, viewer: Viewer): Promise<void> {
  await tx.db.deleteFrom('sessions').where('id', '=', viewer.sessionId).execute();
  tx.hint([viewer.id], ['me']);
}

export async function endAllSessions(
  tx: Tx,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  await tx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', exceptSessionId ?? null)
    .execute();
  tx.hint([userId], ['me']);
}

export async function deleteIdleSessions({ db, clock }: Services): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', later(clock.now(), -SESSION_IDLE_LIMIT))
    .execute();
}
