import { Refusal } from '@cake-market/contract';
import type { Database } from '../../platform/database/connect';

/** A blocked actor gets the generic `no_new_business`, which does not reveal the block. */
export async function requireNoBlock(
  db: Database,
  actorId: string,
  otherId: string,
): Promise<void> {
  const blocks = await db
    .selectFrom('blocks')
    .select('blockerId')
    .where('customerId', 'in', [actorId, otherId])
    .where('bakerId', 'in', [actorId, otherId])
    .execute();
  if (blocks.some(({ blockerId }) => blockerId === actorId)) throw new Refusal('user_blocked');
  if (blocks.length) throw new Refusal('no_new_business');
}
