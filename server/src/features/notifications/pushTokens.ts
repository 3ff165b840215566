import type { Reader, Tx } from '../../platform/services';

/** Replaces the session's token. A token that another session holds moves to this one. */
export async function setPushToken(
  { db }: Tx,
  sessionId: string,
  token: string | null,
): Promise<void> {
  await db
    .deleteFrom('pushTokens')
    .where('sessionId', '=', sessionId)
    .where('token', 'is distinct from', token)
    .execute();
  if (token === null) return;
  await db
    .insertInto('pushTokens')
    .values({ token, sessionId })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId }))
    .execute();
}

export async function getPushTokens(
  { db }: Reader,
  userIds: string[],
): Promise<{ userId: string; token: string }[]> {
  if (!userIds.length) return [];
  return db
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select(['sessions.userId', 'pushTokens.token'])
    .where('sessions.userId', 'in', userIds)
    .execute();
}

export async function deletePushTokens({ db }: Tx, tokens: string[]): Promise<void> {
  if (tokens.length) await db.deleteFrom('pushTokens').where('token', 'in', tokens).execute();
}
