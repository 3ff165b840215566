import { randomUUID } from 'node:crypto';
import type { ChangeValues, OrderStatus } from '@cake-market/contract';
import { orderIn } from './journey';
import type { Market } from './market';
import { newBaker, newRider, type Person } from './people';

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
  const baker = await newBaker(market);
  const context = await orderIn(market, status, { baker, rider: await newRider(market, baker) });
  return { ...context, change: await proposeChange(context.customer, context.order.id, values) };
}

export async function listErrorCodes(requests) {
  const results = await Promise.allSettled(requests);
  return results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.code);
}
