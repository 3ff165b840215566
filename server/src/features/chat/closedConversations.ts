import type { Tx } from '../../platform/services';

/**
 * Call it when a block, suspension or erasure closes the conversations that match `filter`. The
 * baker can no longer answer them, so they would otherwise stay at the top of her inbox.
 */
export async function clearAwaitsBaker(
  tx: Tx,
  filter: { customerId: string; bakerId?: string },
): Promise<void> {
  const conversations = await tx.db
    .updateTable('conversations')
    .set({ awaitsBaker: false })
    .where((eb) => eb.and({ ...filter, awaitsBaker: true }))
    .returning('bakerId')
    .execute();
  const bakerIds = conversations.map(({ bakerId }) => bakerId);
  tx.hint(bakerIds, ['conversations']);
}
