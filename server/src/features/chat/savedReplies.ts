import { MAX_SAVED_REPLIES, notFound, Refusal, type SavedReply } from '@cake-market/contract';
import type { Reader, Tx } from '../../platform/services';
import { lockAccount } from '../accounts/users';

export function listSavedReplies({ db }: Reader, bakerId: string): Promise<SavedReply[]> {
  return db
    .selectFrom('savedReplies')
    .select(['id', 'body'])
    .where('bakerId', '=', bakerId)
    .orderBy('createdAt')
    .execute();
}

export async function setSavedReply(
  tx: Tx,
  bakerId: string,
  { id, body }: SavedReply,
): Promise<void> {
  // The lock keeps concurrent requests within MAX_SAVED_REPLIES.
  await lockAccount(tx, bakerId);
  const otherReplies = (await listSavedReplies(tx, bakerId)).filter((reply) => reply.id !== id);
  if (otherReplies.length >= MAX_SAVED_REPLIES) {
    throw new Refusal('saved_replies_full', { max: MAX_SAVED_REPLIES });
  }
  await tx.db
    .insertInto('savedReplies')
    .values({ id, bakerId, body, createdAt: tx.clock.now() })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ body }).where('savedReplies.bakerId', '=', bakerId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  tx.hint([bakerId], ['savedReplies']);
}

export async function deleteSavedReply(tx: Tx, bakerId: string, id: string): Promise<void> {
  await tx.db
    .deleteFrom('savedReplies')
    .where('id', '=', id)
    .where('bakerId', '=', bakerId)
    .execute();
  tx.hint([bakerId], ['savedReplies']);
}
