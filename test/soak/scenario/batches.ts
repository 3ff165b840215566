import { atBusinessHour, businessDay, DAY, later } from '@cake-market/contract';
import { chunk, range } from 'es-toolkit';
import pMap from 'p-map';
import type { Environment } from '../environment';
import { createRandom } from '../random';
import { DAILY_CAPACITY, type Users } from '../users';
import { exchangeMessages } from './chat';
import { runFulfilment } from './fulfilment';
import type { PlacedOrder, Scenario } from './order';
import { runPayment } from './payment';
import { placeOrder, requestQuote } from './quoting';

/** The orders of a batch compete for one day of one baker, and one of them doesn't fit. */
const BATCH_SIZE = DAILY_CAPACITY + 1;
/** The contested day, and the next day for the order that doesn't fit. */
const DAYS_PER_BATCH = 2;
const FAULT_FREE_BATCH_COUNT = 2;
const MAX_CONCURRENT_BATCHES = 16;

export interface Batch {
  deliveryAt: Date;
  scenarios: Scenario[];
}

export function createBatches(environment: Environment, { customers, bakeries }: Users) {
  const batchCount = Math.ceil(environment.orderCount / BATCH_SIZE) + FAULT_FREE_BATCH_COUNT;
  const firstDeliveryAt = atBusinessHour(businessDay(later(new Date(), 3 * DAY)), 16);
  const orderIndexesByBatch = chunk(range(batchCount * BATCH_SIZE), BATCH_SIZE);
  const batches = orderIndexesByBatch.map((orderIndexes, batchIndex): Batch => {
    const dayOffset = Math.floor(batchIndex / bakeries.length) * DAYS_PER_BATCH;
    return {
      deliveryAt: later(firstDeliveryAt, dayOffset * DAY),
      scenarios: orderIndexes.map((orderIndex) => ({
        environment,
        random: createRandom(environment.seed, `order ${orderIndex}`),
        customer: customers[orderIndex % customers.length],
        ...bakeries[batchIndex % bakeries.length],
      })),
    };
  });
  return {
    withFaults: batches.slice(0, -FAULT_FREE_BATCH_COUNT),
    withoutFaults: batches.slice(-FAULT_FREE_BATCH_COUNT),
  };
}

async function completeOrder(order: PlacedOrder) {
  const [status] = await Promise.all([runPayment(order), exchangeMessages(order)]);
  order.record.acknowledgedStatuses.push(status);
  if (status === 'confirmed') await runFulfilment(order);
  order.environment.records.completedOrderCount++;
}

async function runBatch({ scenarios, deliveryAt }: Batch) {
  const quoted = await Promise.all(scenarios.map((scenario) => requestQuote(scenario, deliveryAt)));
  const orders = await Promise.all(quoted.map(placeOrder));
  await Promise.all(orders.map(completeOrder));
}

export async function runBatches(batches: Batch[]) {
  await pMap(batches, runBatch, { concurrency: MAX_CONCURRENT_BATCHES });
}
