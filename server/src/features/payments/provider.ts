import { Refusal } from '@cake-market/contract';
import { eachInTurn } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import type { PaymentProvider } from '../../providers';

/** With `PROVIDER_CONCURRENCY`, bounds how long a slow provider can delay the other sweeps. */
export const SWEEP_BATCH_SIZE = 400;
const PROVIDER_CONCURRENCY = 8;

export function getPaymentProvider({ providers }: Services): PaymentProvider {
  if (!providers.payments) throw new Refusal('payments_unavailable');
  return providers.payments;
}

/** Processes `items` with bounded concurrency. A failure is logged and affects no other item. */
export async function processConcurrently<Item>(
  services: Services,
  items: readonly Item[],
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const partitions = Array.from({ length: PROVIDER_CONCURRENCY }, (_, partitionIndex) =>
    items.filter((_item, index) => index % PROVIDER_CONCURRENCY === partitionIndex),
  );
  await Promise.all(partitions.map((partition) => eachInTurn(services, partition, processItem)));
}
