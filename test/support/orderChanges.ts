import { randomUUID } from 'node:crypto';
import type { ChangeValues, OrderStatus } from '@cake-market/contract';
import type { Market } from './market';
import type { Person } from './people';
import { createJob } from './staff';

/** Returns the proposal's path parameters, for `resolveOrderChange`. */
export async function proposeChange(proposer: Person, orderId: string, values: ChangeValues) {
  const change = { orderId, id: randomUUID() };
  await proposer.proposeOrderChange({ ...change, ...values });
  return change;
}

/** An order with a rider, and the customer's open proposal of `values`. */
export async function createOrderWithProposal(
  market: Market,
  values: ChangeValues,
  status: OrderStatus = 'confirmed',
) {
  const context = await createJob(market, status);
  return { ...context, change: await proposeChange(context.customer, context.order.id, values) };
}
