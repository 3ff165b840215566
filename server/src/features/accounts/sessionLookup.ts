import { HOUR, later, SESSION_IDLE_LIMIT } from '@cake-market/contract';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { hideFromPlanner, prepared } from '../../platform/database/prepared';
import type { FindViewer, Viewer } from '../../platform/http/viewer';
import type { Services } from '../../platform/services';
import { hashToken } from './sessions';

/** Recording each use would turn every read into a write. */
const LAST_USE_UPDATE_INTERVAL = HOUR;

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
    if (later(session.lastUsedAt, LAST_USE_UPDATE_INTERVAL) <= now) {
      await services.db
        .updateTable('sessions')
        .set({ lastUsedAt: now })
        .where('id', '=', session.sessionId)
        .execute();
    }
    return session;
  };
}
