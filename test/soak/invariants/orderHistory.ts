import type { Environment } from '../environment';
import type { OrderRecord } from '../records';
import { compareValues } from './compare';

/** Independent of the contract's table. Every baker here has a rider, and no operator acts. */
const LEGAL_TRANSITIONS = new Set([
  'none -> pending_payment by customer',
  'pending_payment -> confirmed by system',
  'pending_payment -> cancelled by customer',
  'pending_payment -> cancelled by system',
  'confirmed -> cancelled by customer',
  'confirmed -> cancelled by baker',
  'confirmed -> baking by baker',
  'baking -> ready by baker',
  'ready -> picked_up by delivery',
  'picked_up -> delivered by delivery',
]);

async function checkOrderHistory({ db }: Environment, { id, acknowledgedStatuses }: OrderRecord) {
  const order = await db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst();
  if (!order?.closedAt) return [`Order ${id} is ${order ? 'still open' : 'missing'}`];
  const history = await db
    .selectFrom('orderHistory')
    .selectAll()
    .where('orderId', '=', id)
    .orderBy('createdAt')
    .orderBy('status')
    .execute();

  const statuses = history.map((entry) => entry.status);
  const illegalTransitions = history
    .map(({ status, actor }, index) => `${statuses[index - 1] ?? 'none'} -> ${status} by ${actor}`)
    .filter((transition) => !LEGAL_TRANSITIONS.has(transition));
  const lateEntries = history
    .filter(({ status }) => status !== 'delivered' && status !== 'cancelled')
    .filter(({ createdAt }) => createdAt > order.closedAt);
  const lostStatuses = acknowledgedStatuses.filter((status) => !statuses.includes(status));
  return [
    ...illegalTransitions.map((transition) => `Order ${id} has the transition ${transition}`),
    ...lateEntries.map(({ status }) => `Order ${id} moved to ${status} after it closed`),
    ...lostStatuses.map((status) => `Order ${id} lacks the acknowledged status ${status}`),
    ...compareValues(`Status of order ${id}`, order.status, statuses.at(-1)),
  ];
}

export async function checkOrderHistories(environment: Environment) {
  const { pool, records } = environment;
  const { rowCount } = await pool.query('select from orders');
  const violations = compareValues('Order count', rowCount, records.orders.length);
  for (const record of records.orders) {
    violations.push(...(await checkOrderHistory(environment, record)));
  }
  return violations;
}
