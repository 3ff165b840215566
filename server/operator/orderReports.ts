import { formatMoment, formatRupees, formatWindow } from '@cake-market/contract';
import type { OrderRow } from '../src/features/orders/orderRows';
import { participantColumns } from '../src/features/orders/visibility';
import { recordAction } from './audit';
import type { OperatorContext } from './context';
import { getAccountByEmail, lockOrderByNumber } from './lookups';
import { escapeUserText } from './terminal';

const MAX_LISTED_ORDERS = 50;

function summarizeOrder({ number, status, refunded, totalMinor, deliveryAt }: OrderRow): object {
  return {
    number,
    status,
    refunded,
    total: formatRupees(totalMinor),
    window: formatWindow(deliveryAt),
  };
}

export async function printOrdersOfAccount(
  { services, output }: OperatorContext,
  email: string,
): Promise<void> {
  const account = await getAccountByEmail(services, email);
  await recordAction(services, 'orders find', account);
  const orders = await services.db
    .selectFrom('orders')
    .selectAll()
    .where(participantColumns[account.role], '=', account.id)
    .orderBy('sortKey')
    .limit(MAX_LISTED_ORDERS)
    .execute();
  output.table(orders.map(summarizeOrder));
}

/** Reads under the order's lock, so the tables are consistent with each other. */
export function printOrder(
  { services, output }: OperatorContext,
  orderNumber: number,
): Promise<void> {
  return services.transact(async (tx) => {
    const order = await lockOrderByNumber(tx, orderNumber);
    await recordAction(tx, 'orders show', order);
    const participants = await tx.db
      .selectFrom('users')
      .select(['role', 'name', 'email', 'phone'])
      .where('id', 'in', [order.customerId, order.bakerId, order.riderId])
      .orderBy('role')
      .execute();
    const history = await tx.db
      .selectFrom('orderHistory')
      .selectAll()
      .where('orderId', '=', order.id)
      .orderBy('status')
      .execute();
    const ledgerEntries = await tx.db
      .selectFrom('ledgerEntries')
      .selectAll()
      .where('orderId', '=', order.id)
      .orderBy('id')
      .execute();

    output.table([summarizeOrder(order)]);
    output.table(
      participants.map((user) => ({ ...user, name: user.name && escapeUserText(user.name) })),
    );
    output.table(
      history.map(({ createdAt, status, actor }) => ({
        time: formatMoment(createdAt),
        status,
        actor,
      })),
    );
    output.table(
      ledgerEntries.map(({ kind, account, amountMinor }) => ({
        kind,
        account,
        amount: formatRupees(amountMinor),
      })),
    );
  });
}
