import { calculateCommission, Refusal, type Place } from '@cake-market/contract';
import type { Tx } from '../../platform/services';
import { lockBaker } from '../bakers/profiles';
import { assertDayAvailable } from '../schedule/assertions';
import { insertHistoryEntry } from './history';
import { transitionOrder } from './lifecycle';
import { publishOrderChange } from './orderRows';

interface NewOrder {
  quoteId: string;
  conversationId: string;
  customerId: string;
  bakerId: string;
  designId: string;
  designCopyId: string;
  priceMinor: number;
  deliveryFeeMinor: number;
  deliveryAt: Date;
  quotedLocality: Place | null;
  isCollection?: boolean;
  /** Cancel the design's unpaid order instead of throwing `design_has_unpaid_order`. */
  dropUnpaidOrder: boolean;
}

async function ensureNoOpenOrder(
  tx: Tx,
  { designId, customerId, dropUnpaidOrder }: NewOrder,
): Promise<void> {
  const openOrder = await tx.db
    .selectFrom('orders')
    .selectAll()
    .where('designId', '=', designId)
    .where('closedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!openOrder) return;
  if (openOrder.status !== 'pending_payment') throw new Refusal('design_already_ordered');
  if (!dropUnpaidOrder) throw new Refusal('design_has_unpaid_order');
  await transitionOrder(tx, openOrder, {
    status: 'cancelled',
    actor: 'customer',
    actorId: customerId,
  });
}

/**
 * Creates an unpaid order and returns its id. The caller holds the design's row lock, which
 * serialises orders for one design; the `one_open_order` index backs that rule.
 */
export async function createOrder(tx: Tx, newOrder: NewOrder): Promise<string> {
  const { bakerId, deliveryAt } = newOrder;
  await lockBaker(tx, bakerId);
  // Runs before the capacity check, because dropping an unpaid order can free the same day.
  await ensureNoOpenOrder(tx, newOrder);
  await assertDayAvailable(tx, { bakerId, deliveryAt });
  const order = await tx.db
    .insertInto('orders')
    .values({
      quoteId: newOrder.quoteId,
      conversationId: newOrder.conversationId,
      customerId: newOrder.customerId,
      bakerId,
      bakerFssaiNumber: tx.db
        .selectFrom('bakers')
        .select('fssaiNumber')
        .where('userId', '=', bakerId),
      designId: newOrder.designId,
      designCopyId: newOrder.designCopyId,
      priceMinor: newOrder.priceMinor,
      deliveryFeeMinor: newOrder.deliveryFeeMinor,
      commissionMinor: calculateCommission(newOrder.priceMinor, tx.settings.commissionPercent),
      deliveryAt,
      quotedLocality: newOrder.quotedLocality,
      isCollection: newOrder.isCollection,
      createdAt: tx.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await insertHistoryEntry(tx, order.id, {
    status: order.status,
    actor: 'customer',
    actorId: order.customerId,
  });
  publishOrderChange(tx, order);
  return order.id;
}
