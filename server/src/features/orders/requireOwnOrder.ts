import { notFound } from '@cake-market/contract';
import type { Reader } from '../../platform/services';
import type { OrderRow } from './lifecycle';
import { participantColumns, type OrderViewer } from './visibility';

/** Reads without a lock. Throws `not_found` unless `viewer` is the order's customer, baker or rider. */
export function requireOwnOrder(
  { db }: Reader,
  viewer: OrderViewer,
  orderId: string,
): Promise<OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .where(participantColumns[viewer.role], '=', viewer.id)
    .executeTakeFirstOrThrow(notFound);
}
