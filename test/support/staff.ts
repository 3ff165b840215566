import type { OrderStatus } from '@cake-market/contract';
import { orderIn, type Given } from './journey';
import type { Market } from './market';
import { newBaker, newRider, type Person } from './people';

/** Creates an order in `status` that is assigned to a new rider. */
export async function createJob(market: Market, status: OrderStatus, given: Given = {}) {
  const baker = await newBaker(market);
  const job = await orderIn(market, status, {
    ...given,
    baker,
    rider: await newRider(market, baker),
  });
  return { ...job, orderId: job.order.id };
}

export const getRiderId = async (baker: Person, id: string) =>
  (await baker.getOrder({ id })).rider?.id ?? null;
