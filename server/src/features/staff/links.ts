import type { Tx } from '../../platform/services';
import { requireOpenForBusiness } from '../accounts/users';
import { notifyUser } from '../notifications/notifyUser';

export interface LinkKey {
  bakerId: string;
  riderId: string;
}

/** Idempotent: an existing link is left unchanged. */
export async function createLink(tx: Tx, { bakerId, riderId }: LinkKey): Promise<void> {
  await requireOpenForBusiness(tx, riderId, bakerId);
  const inserted = await tx.db
    .insertInto('riderLinks')
    .values({ bakerId, riderId, createdAt: tx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('riderId')
    .executeTakeFirst();
  if (!inserted) return;
  await notifyUser(tx, bakerId, { kind: 'rider_joined', actorId: riderId });
  // The baker's allowed order transitions depend on whether she has a rider.
  tx.hint([bakerId, riderId], ['staff'], ['orders']);
}
