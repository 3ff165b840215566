import { notFound } from '@cake-market/contract';
import type { Selectable, Updateable } from 'kysely';
import type { Orders } from '../../platform/database/tables';
import type { Reader, Tx } from '../../platform/services';
import { participantColumns, type OrderViewer } from './visibility';

export type OrderRow = Selectable<Orders>;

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

export function lockOrder({ db }: Tx, orderId: string): Promise<OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

/** Throws `not_found` unless `viewer` is the order's customer, baker or assigned rider. */
export async function lockOwnOrder(
  tx: Tx,
  viewer: OrderViewer,
  orderId: string,
): Promise<OrderRow> {
  const order = await lockOrder(tx, orderId);
  if (order[participantColumns[viewer.role]] !== viewer.id) throw notFound();
  return order;
}

/** Invalidates the participants' queries that derive from `order`. */
export function publishOrderChange(
  tx: Tx,
  order: Pick<OrderRow, 'customerId' | 'bakerId' | 'riderId'>,
): void {
  tx.hint([order.customerId], ['orders'], ['quotes'], ['designs']);
  tx.hint([order.bakerId], ['orders'], ['quotes'], ['earnings']);
  tx.hint([order.riderId], ['orders']);
}

/** Updates a locked order, publishes the change and returns the updated row. */
export async function updateOrder(
  tx: Tx,
  order: OrderRow,
  changes: Updateable<Orders>,
): Promise<OrderRow> {
  const updated = await tx.db
    .updateTable('orders')
    .set(changes)
    .where('id', '=', order.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  publishOrderChange(tx, updated);
  if (order.riderId !== updated.riderId) tx.hint([order.riderId], ['orders']);
  return updated;
}
