import { DELETION_GRACE_PERIOD, later } from '@cake-market/contract';
import { eachInTurn } from '../../platform/jobs';
import type { Services, Tx } from '../../platform/services';
import { clearAwaitsBaker } from '../chat/closedConversations';
import { releaseImages } from '../media/images';
import { unlinkUser } from '../staff/links';
import { isErasureBlocked } from './blockers';
import { tablePolicies } from './policies';
import { listReferencedImageIds } from './policies/designs';
import { listComplaintImageIds } from './policies/support';

/** Includes photos that other users took for the user's orders. */
async function listImageIds({ db }: Tx, userId: string): Promise<string[]> {
  const ownImages = await db
    .selectFrom('images')
    .select('id')
    .where('ownerId', '=', userId)
    .execute();
  const orders = await db
    .selectFrom('orders')
    .select(['readyPhotoId', 'deliveryPhotoId'])
    .where((eb) => eb.or({ customerId: userId, bakerId: userId }))
    .execute();
  const orderPhotoIds = orders.flatMap((order) => [order.readyPhotoId, order.deliveryPhotoId]);
  return [...ownImages.map(({ id }) => id), ...orderPhotoIds.filter((id) => id !== null)];
}

/** Makes the apps of the user's chat partners refetch what they have cached about her. */
async function publishErasure(tx: Tx, userId: string): Promise<void> {
  const conversations = await tx.db
    .selectFrom('conversations')
    .select(['customerId', 'bakerId'])
    .distinct()
    .where((eb) => eb.or({ customerId: userId, bakerId: userId }))
    .execute();
  const partnerIds = conversations.map(({ customerId, bakerId }) =>
    customerId === userId ? bakerId : customerId,
  );
  tx.hint(partnerIds, ['conversations'], ['messages'], ['quotes'], ['orders'], ['notifications']);
  tx.hint([userId], ['me']);
}

async function eraseAccount(tx: Tx, userId: string): Promise<void> {
  await releaseImages(tx, await listImageIds(tx, userId));
  await releaseImages(tx, await listComplaintImageIds(tx.db, userId));
  await releaseImages(tx, await listReferencedImageIds(tx.db, userId));
  await clearAwaitsBaker(tx, { customerId: userId });
  await unlinkUser(tx, userId);
  for (const policy of Object.values(tablePolicies)) {
    if (policy === 'no_personal_data') continue;
    for (const statement of policy.buildErasure(tx.db, userId)) await statement.execute();
  }
  await tx.db
    .updateTable('users')
    .set({
      email: null,
      emailConfirmedAt: null,
      passwordHash: null,
      name: null,
      phone: null,
      erasedAt: tx.clock.now(),
    })
    .where('id', '=', userId)
    .execute();
  await publishErasure(tx, userId);
}

/** Checks again under the user's lock, because she may have just undone the request. */
async function eraseAccountIfDue(tx: Tx, userId: string): Promise<void> {
  const { deletionRequestedAt, erasedAt } = await tx.db
    .selectFrom('users')
    .select(['deletionRequestedAt', 'erasedAt'])
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (!deletionRequestedAt || erasedAt) return;
  const dueAt = later(deletionRequestedAt, DELETION_GRACE_PERIOD);
  if (tx.clock.now() < dueAt || (await isErasureBlocked(tx, userId, dueAt))) return;
  await eraseAccount(tx, userId);
}

export async function eraseDueAccounts(services: Services): Promise<void> {
  const dueUsers = await services.db
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<=', later(services.clock.now(), -DELETION_GRACE_PERIOD))
    .where('erasedAt', 'is', null)
    .execute();
  await eachInTurn(services, dueUsers, ({ id }) =>
    services.transact((tx) => eraseAccountIfDue(tx, id)),
  );
}
