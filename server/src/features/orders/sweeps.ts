import {
  atBusinessHour,
  businessDay,
  businessHour,
  DAY,
  later,
  WINDOW_LENGTH,
  type NoticeKind,
} from '@cake-market/contract';
import { eachInTurn, enqueue } from '../../platform/jobs';
import type { Services, Tx } from '../../platform/services';
import { notifyUser } from '../notifications/notifyUser';
import type { OrderRow } from './lifecycle';
import { overdueMailJob } from './overdueMail';

/** Business hour before which no reminder is sent, so that none arrives at midnight. */
const REMINDER_START_HOUR = 8;

/**
 * Sets `column` if it is null on an open order whose `deliveryAt` has not changed since it was
 * selected. Only one of several concurrent sweeps gets the row.
 */
function claimNotification(
  { db, clock }: Tx,
  { id, deliveryAt }: Pick<OrderRow, 'id' | 'deliveryAt'>,
  column: 'dueReminderSentAt' | 'overdueAlertSentAt',
): Promise<OrderRow | undefined> {
  return db
    .updateTable('orders')
    .set(column, clock.now())
    .where('id', '=', id)
    .where('deliveryAt', '=', deliveryAt)
    .where('closedAt', 'is', null)
    .where(column, 'is', null)
    .returningAll()
    .executeTakeFirst();
}

async function notifyCustomerAndBaker(tx: Tx, order: OrderRow, kind: NoticeKind): Promise<void> {
  await notifyUser(tx, order.customerId, { kind, orderId: order.id });
  await notifyUser(tx, order.bakerId, { kind, orderId: order.id });
}

export async function sendDueReminders(services: Services): Promise<void> {
  const now = services.clock.now();
  if (businessHour(now) < REMINDER_START_HOUR) return;
  const endOfTomorrow = atBusinessHour(businessDay(later(now, DAY)), 24);
  const dueOrders = await services.db
    .selectFrom('orders')
    .select(['id', 'deliveryAt'])
    .where('closedAt', 'is', null)
    .where('status', '!=', 'pending_payment')
    .where('dueReminderSentAt', 'is', null)
    .where('deliveryAt', '>', now)
    .where('deliveryAt', '<', endOfTomorrow)
    .execute();
  await eachInTurn(services, dueOrders, (dueOrder) =>
    services.transact(async (tx) => {
      const order = await claimNotification(tx, dueOrder, 'dueReminderSentAt');
      if (!order) return;
      // After downtime the reminder can fall on the delivery day itself.
      const isDueToday = businessDay(order.deliveryAt) === businessDay(now);
      const kind = isDueToday ? 'order_due_today' : 'order_due_tomorrow';
      await notifyCustomerAndBaker(tx, order, kind);
      if (order.riderId) await notifyUser(tx, order.riderId, { kind, orderId: order.id });
    }),
  );
}

export async function sendOverdueAlerts(services: Services): Promise<void> {
  const overdueOrders = await services.db
    .selectFrom('orders')
    .select(['id', 'deliveryAt'])
    .where('closedAt', 'is', null)
    .where('status', '!=', 'pending_payment')
    .where('overdueAlertSentAt', 'is', null)
    .where('deliveryAt', '<=', later(services.clock.now(), -(WINDOW_LENGTH + DAY)))
    .execute();
  await eachInTurn(services, overdueOrders, (overdueOrder) =>
    services.transact(async (tx) => {
      const order = await claimNotification(tx, overdueOrder, 'overdueAlertSentAt');
      if (!order) return;
      await notifyCustomerAndBaker(tx, order, 'order_overdue');
      await enqueue(tx, overdueMailJob, { orderId: order.id });
    }),
  );
}
