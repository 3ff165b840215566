import { randomUUID } from 'node:crypto';
import type { Client, OrderStatus, ProblemCode } from '@cake-market/contract';
import { openQuote, orderIn, sampleCake, sharedDesign } from '../journey';
import type { Market } from '../market';
import { newBaker, newCustomer, newRider } from '../people';

/** Fills the free-text fields that only the fixture's own users may read. */
export const PRIVATE_TEXT = 'privatemark';
export const PRIVATE_PHONE = '+919811100011';

/** A customer, her baker and the baker's riders, with factories for the data that they share. */
export async function createFixture(market: Market) {
  const customer = await newCustomer(market);
  const baker = await newBaker(market, { address: PRIVATE_TEXT });
  const rider = await newRider(market, baker);
  const formerRider = await newRider(market, baker);
  for (const person of [customer, baker, rider]) {
    await person.updateMe({ name: `Sample ${PRIVATE_TEXT}`, phone: PRIVATE_PHONE });
  }
  const cake = { ...sampleCake, notes: PRIVATE_TEXT };
  const given = { customer, baker, cake };

  /** A paid order is assigned to `formerRider` first, and then to `rider`. */
  async function createOrder(status: OrderStatus) {
    const initialStatus = status === 'delivered' ? 'picked_up' : status;
    const { order } = await orderIn(market, initialStatus, { ...given, rider: formerRider });
    if (status === 'pending_payment') return order.id;
    await baker.assignRider({ orderId: order.id, riderId: rider.id });
    if (status === 'delivered') await rider.moveOrder({ id: order.id, status });
    return order.id;
  }

  return {
    market,
    customer,
    baker,
    rider,
    formerRider,
    createOrder,
    createDesign: async () => (await customer.saveDesign({ id: randomUUID(), ...cake })).id,
    createChat: () => sharedDesign(market, given),
    createQuote: async () => (await openQuote(market, given)).quote,
  };
}

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

export interface EndpointCase {
  /** Creates new data, and returns a request for it that succeeds. */
  build(fixture: Fixture): Promise<[caller: Client & { token?: string }, input?: object]>;
  /** For an endpoint that ignores another user's id: reads the data that must not change. */
  readOwnerState?: (fixture: Fixture, input) => Promise<unknown>;
  /** The error for another user's id in a field, if not `not_found`. Null if any id is valid. */
  foreignIdErrors?: Record<string, ProblemCode | null>;
  /** Every signed-in caller gets the same response. */
  isSharedRead?: boolean;
}

export type EndpointCases = Partial<Record<keyof Client, EndpointCase | EndpointCase[]>>;
