import type { Reader } from '../../platform/services';

/** Returns the baker of the design's paid, open order. Undefined if it has none. */
export async function findPaidBakerId(
  { db }: Reader,
  designId: string | null,
): Promise<string | undefined> {
  const order = await db
    .selectFrom('orders')
    .select('bakerId')
    .where('designId', '=', designId)
    .where('closedAt', 'is', null)
    .where('status', '!=', 'pending_payment')
    .executeTakeFirst();
  return order?.bakerId;
}

export async function isPaidToOtherBaker(
  reader: Reader,
  designId: string | null,
  bakerId: string,
): Promise<boolean> {
  const paidBakerId = await findPaidBakerId(reader, designId);
  return paidBakerId !== undefined && paidBakerId !== bakerId;
}
