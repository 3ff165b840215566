import { endAllSessions } from '../src/features/accounts/sessions';
import { updateAccount, type Account } from '../src/features/accounts/users';
import { clearAwaitsBaker } from '../src/features/chat/closedConversations';
import { transitionOrder } from '../src/features/orders/lifecycle';
import { refundOrder } from '../src/features/payments/refunds';
import { expireQuotesOfUser } from '../src/features/quotes/expiry';
import { unlinkUser } from '../src/features/staff/links';
import type { Tx } from '../src/platform/services';

/** Cancels the baker's unpaid orders and refunds her other open ones. */
async function closeOpenOrders(tx: Tx, bakerId: string): Promise<void> {
  const openOrders = await tx.db
    .selectFrom('orders')
    .selectAll()
    .where('bakerId', '=', bakerId)
    .where('closedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const order of openOrders) {
    if (order.status === 'pending_payment') {
      await transitionOrder(tx, order, { status: 'cancelled', actor: 'system' });
    } else {
      await refundOrder(tx, order, { reason: 'operator' });
    }
  }
}

/** Suspends a locked account. A suspended rider is unlinked, so that her jobs can be reassigned. */
export async function suspendAccount(tx: Tx, { id, role, suspendedAt }: Account): Promise<void> {
  if (suspendedAt) return;
  await updateAccount(tx, id, { suspendedAt: tx.clock.now() });
  await endAllSessions(tx, id);
  if (role === 'customer') await clearAwaitsBaker(tx, { customerId: id });
  await expireQuotesOfUser(tx, id);
  if (role === 'baker') await closeOpenOrders(tx, id);
  if (role === 'delivery') await unlinkUser(tx, id);
}
