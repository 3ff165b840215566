import { Refusal } from '@cake-market/contract';
import type { Services } from '../../platform/services';
import type { PaymentProvider } from '../../providers';

/** The number of rows that a sweep claims at once, and so of its concurrent provider calls. */
export const PROVIDER_BATCH_SIZE = 25;

export function getPaymentProvider({ providers }: Services): PaymentProvider {
  if (!providers.payments) throw new Refusal('payments_unavailable');
  return providers.payments;
}
