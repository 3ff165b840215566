import type { Actor, Order, OrderStatus } from '@cake-market/contract';
import type { Served } from '../../platform/http/route';
import type { Reader, Tx } from '../../platform/services';

type OrderHistory = Served<Order['history']>;

interface HistoryEntry {
  status: OrderStatus;
  actor: Actor;
  actorId?: string;
}

export async function insertHistoryEntry(
  { db, clock }: Tx,
  orderId: string,
  { status, actor, actorId }: HistoryEntry,
): Promise<void> {
  await db
    .insertInto('orderHistory')
    .values({ orderId, status, actor, actorId, createdAt: clock.now() })
    .execute();
}

export function listHistory({ db }: Reader, orderId: string): Promise<OrderHistory> {
  return db
    .selectFrom('orderHistory')
    .select(['status', 'createdAt as at', 'actor as by'])
    .where('orderId', '=', orderId)
    .orderBy('status')
    .execute();
}
