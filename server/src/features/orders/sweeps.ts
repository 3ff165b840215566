import {
  atBusinessHour,
  businessDay,
  businessHour,
  DAY,
  later,
  WINDOW_LENGTH,
  type NoticeKind,
} from '@cake-market/contract';
import type { SelectQueryBuilder } from 'kysely';
import { claimRows } from '../../platform/database/claims';
import type { DB } from '../../platform/database/tables';
import { enqueue } from '../../platform/jobs';
import type { Services, Tx } from '../../platform/services';
import type { BatchResult } from '../../platform/sweeps';
import { notifyUser } from '../notifications/notifyUser';
import type { OrderRow } from './orderRows';
import { overdueMailJob } from './overdueMail';

/** Business hour before which no reminder is sent, so that none arrives at midnight. */
const REMINDER_START_HOUR = 8;
/** Small, because a batch holds its orders' locks until it commits. */
const BATCH_SIZE = 25;

type OrderIdQuery = SelectQueryBuilder<DB, 'orders', { id: string }>;

function selectOpenPaidIds({ db }: Services): OrderIdQuery {
  return db
    .selectFrom('orders')
    .select('id')
    .where('closedAt', 'is', null)
    .where('isPaid', '=', true);
}

/** Claims a batch of `ids` whose `sentAtColumn` is null, sets it, and notifies for each order. */
function notifyBatch(
  services: Services,
  ids: OrderIdQuery,
  sentAtColumn: 'dueReminderSentAt' | 'overdueAlertSentAt',
  notifyForOrder: (tx: Tx, order: OrderRow) => Promise<void>,
): Promise<BatchResult> {
  const batchIds = ids.where(sentAtColumn, 'is', null).orderBy('deliveryAt').limit(BATCH_SIZE);
  return services.transact(async (tx) => {
    const orders = await tx.db
      .updateTable('orders')
      .set(sentAtColumn, tx.clock.now())
      .where(claimRows(batchIds))
      .returningAll()
      .execute();
    for (const order of orders) await notifyForOrder(tx, order);
    return { hasMore: orders.length === BATCH_SIZE };
  });
}

async function notifyCustomerAndBaker(tx: Tx, order: OrderRow, kind: NoticeKind): Promise<void> {
  await notifyUser(tx, order.customerId, { kind, orderId: order.id });
  await notifyUser(tx, order.bakerId, { kind, orderId: order.id });
}

export async function sendDueReminders(services: Services): Promise<BatchResult> {
  const now = services.clock.now();
  if (businessHour(now) < REMINDER_START_HOUR) return { hasMore: false };
  const endOfTomorrow = atBusinessHour(businessDay(later(now, DAY)), 24);
  const dueIds = selectOpenPaidIds(services)
    .where('deliveryAt', '>', now)
    .where('deliveryAt', '<', endOfTomorrow);
  return notifyBatch(services, dueIds, 'dueReminderSentAt', async (tx, order) => {
    // After downtime the reminder can fall on the delivery day itself.
    const isDueToday = businessDay(order.deliveryAt) === businessDay(now);
    const kind = isDueToday ? 'order_due_today' : 'order_due_tomorrow';
    await notifyCustomerAndBaker(tx, order, kind);
    if (order.riderId) await notifyUser(tx, order.riderId, { kind, orderId: order.id });
  });
}

export function sendOverdueAlerts(services: Services): Promise<BatchResult> {
  const cutoff = later(services.clock.now(), -(WINDOW_LENGTH + DAY));
  const overdueIds = selectOpenPaidIds(services).where('deliveryAt', '<=', cutoff);
  return notifyBatch(services, overdueIds, 'overdueAlertSentAt', async (tx, order) => {
    await notifyCustomerAndBaker(tx, order, 'order_overdue');
    await enqueue(tx, overdueMailJob, { orderId: order.id });
  });
}
