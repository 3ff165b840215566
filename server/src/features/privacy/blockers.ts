import { later, MAX_SETTLEMENT_DELAY } from '@cake-market/contract';
import type { Reader } from '../../platform/services';
import { getBakerBalance } from '../ledger/entries';

async function hasOpenOrder({ db }: Reader, userId: string): Promise<boolean> {
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where((eb) => eb.or({ customerId: userId, bakerId: userId, riderId: userId }))
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  return order !== undefined;
}

async function hasOpenComplaint({ db }: Reader, userId: string): Promise<boolean> {
  const complaint = await db
    .selectFrom('complaints')
    .innerJoin('orders', 'orders.id', 'complaints.orderId')
    .select('complaints.id')
    .where((eb) => eb.or({ 'orders.customerId': userId, 'orders.bakerId': userId }))
    .where('complaints.closedAt', 'is', null)
    .executeTakeFirst();
  return complaint !== undefined;
}

async function hasPendingRefund({ db }: Reader, userId: string): Promise<boolean> {
  const refund = await db
    .selectFrom('refunds')
    .innerJoin('orders', 'orders.id', 'refunds.orderId')
    .select('refunds.id')
    .where('customerId', '=', userId)
    .where('completedAt', 'is', null)
    .executeTakeFirst();
  return refund !== undefined;
}

/** `dueAt` is the end of the grace period. */
export async function isErasureBlocked(
  reader: Reader,
  userId: string,
  dueAt: Date,
): Promise<boolean> {
  if (await hasOpenOrder(reader, userId)) return true;
  if (await hasOpenComplaint(reader, userId)) return true;
  if (reader.clock.now() >= later(dueAt, MAX_SETTLEMENT_DELAY)) return false;
  return (await hasPendingRefund(reader, userId)) || (await getBakerBalance(reader, userId)) !== 0;
}
