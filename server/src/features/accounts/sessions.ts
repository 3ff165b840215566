import { hash } from 'node:crypto';
import { HOUR, later, Refusal, SESSION_IDLE_LIMIT, type SignedIn } from '@cake-market/contract';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { hideFromPlanner, prepared } from '../../platform/database/prepared';
import type { Served } from '../../platform/http/route';
import { createToken } from '../../platform/http/tokens';
import type { FindViewer, Viewer } from '../../platform/http/viewer';
import type { Services, Tx } from '../../platform/services';
import { presentUser, type Account } from './users';

/** Recording each use would turn every read into a write. */
const RECORD_USE_EVERY = HOUR;

export const MAX_SESSIONS_PER_ACCOUNT = 20;

const hashToken = (token: string): Buffer => hash('sha256', token, 'buffer');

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
  return { token, user: presentUser(account) };
}

const querySessions = prepared<{ tokenHashes: Buffer[] }>()((db, bind) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.role', 'sessions.id as sessionId', 'lastUsedAt', 'tokenHash'])
    .where('tokenHash', '=', sql<Buffer>`any(${hideFromPlanner(bind('tokenHashes'), 'bytea[]')})`)
    .where('users.suspendedAt', 'is', null),
);

type SessionRow = Viewer & { lastUsedAt: Date };

const MAX_SESSION_BATCH_SIZE = 50;

/** Returns one element per token, in the order of `tokens`. */
async function findSessions(
  services: Services,
  tokens: readonly string[],
): Promise<(SessionRow | undefined)[]> {
  const tokenHashes = tokens.map(hashToken);
  const rows = await querySessions(services, { tokenHashes });
  return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash.equals(tokenHash)));
}

/**
 * The lookups of one event loop iteration share a statement. Nothing is cached: each lookup's
 * statement starts after its request arrived, so a revoked session is refused at once.
 */
export function createViewerFinder(services: Services): FindViewer {
  const sessionLoader = new DataLoader(
    (tokens: readonly string[]) => findSessions(services, tokens),
    {
      cache: false,
      maxBatchSize: MAX_SESSION_BATCH_SIZE,
      batchScheduleFn: setImmediate,
    },
  );

  return async (token) => {
    const session = await sessionLoader.load(token);
    const now = services.clock.now();
    if (!session || later(session.lastUsedAt, SESSION_IDLE_LIMIT) <= now) return undefined;
    if (later(session.lastUsedAt, RECORD_USE_EVERY) <= now) {
      await services.db
        .updateTable('sessions')
        .set({ lastUsedAt: now })
        .where('id', '=', session.sessionId)
        .execute();
    }
    return session;
  };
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

export async function forgetIdleSessions({ db, clock }: Services): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', later(clock.now(), -SESSION_IDLE_LIMIT))
    .execute();
}
