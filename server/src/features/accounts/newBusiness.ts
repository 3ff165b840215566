import { Refusal } from '@cake-market/contract';
import type { Database } from '../../platform/database/connect';
import type { Tx } from '../../platform/services';

/** A blocked actor gets the generic `no_new_business`, which does not reveal the block. */
async function assertNoBlock(db: Database, actorId: string, otherId: string): Promise<void> {
  const blocks = await db
    .selectFrom('blocks')
    .select('blockerId')
    .where('customerId', 'in', [actorId, otherId])
    .where('bakerId', 'in', [actorId, otherId])
    .execute();
  if (blocks.some(({ blockerId }) => blockerId === actorId)) throw new Refusal('user_blocked');
  if (blocks.length) throw new Refusal('no_new_business');
}

/** Throws unless both users can start a chat, quote, order or rider link. Share-locks both. */
export async function assertNewBusinessAllowed(
  { db }: Tx,
  actorId: string,
  otherId: string,
): Promise<void> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'takesNewBusiness'])
    .where('id', 'in', [actorId, otherId])
    .orderBy('id')
    .forShare()
    .execute();
  const unavailableIds = users.filter((user) => !user.takesNewBusiness).map((user) => user.id);
  if (unavailableIds.includes(actorId)) throw new Refusal('deletion_pending');
  if (unavailableIds.length) throw new Refusal('no_new_business');
  await assertNoBlock(db, actorId, otherId);
}
