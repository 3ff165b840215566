import { businessDay, Refusal } from '@cake-market/contract';
import type { Tx } from '../../../platform/services';
import { assertDayAvailable } from '../../schedule/assertions';
import type { OrderRow } from '../orderRows';

/** The caller holds the locks of the baker and of `order`. */
export async function assertReschedulable(
  tx: Tx,
  order: OrderRow,
  deliveryAt: Date,
): Promise<void> {
  if (deliveryAt <= tx.clock.now()) throw Refusal.ofField('deliveryAt', 'change_time_past');
  // The order already counts toward its own day, even if that day is now closed or overbooked.
  if (businessDay(deliveryAt) === businessDay(order.deliveryAt)) return;
  await assertDayAvailable(tx, { bakerId: order.bakerId, deliveryAt });
}
