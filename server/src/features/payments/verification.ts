import { getPaymentDeadline } from '@cake-market/contract';
import { processConcurrently } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import type { PaymentState } from '../../providers';
import { listAttempts, updateAttempt, type AttemptRow } from './attempts';
import { isCaptureRecorded, recordCapture } from './captures';
import { getPaymentProvider } from './provider';

/** Returns the attempt's link ref, recovering it if the `createPayment` response was lost. */
async function resolveProviderRef(services: Services, attempt: AttemptRow): Promise<string | null> {
  if (attempt.providerRef) return attempt.providerRef;
  const link = await getPaymentProvider(services).findPayment(attempt.id);
  if (!link) return null;
  await updateAttempt(services, attempt.id, { providerRef: link.ref, url: link.url });
  return link.ref;
}

async function isOrderPayable({ db, clock }: Services, orderId: string): Promise<boolean> {
  const { status, createdAt } = await db
    .selectFrom('orders')
    .select(['status', 'createdAt'])
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow();
  return status === 'pending_payment' && clock.now() < getPaymentDeadline(createdAt);
}

/** Reads the link's state from the provider, and records its new captures. */
async function syncLink(
  services: Services,
  attempt: AttemptRow,
  ref: string,
): Promise<PaymentState> {
  const state = await getPaymentProvider(services).verifyPayment(ref);
  for (const capture of state.captures) {
    // Most polls find nothing new, and so need no transaction and no lock.
    if (await isCaptureRecorded(services, capture)) continue;
    await services.transact((tx) => recordCapture(tx, attempt, capture));
  }
  return state;
}

async function closeAttempt(services: Services, attempt: AttemptRow): Promise<void> {
  if (attempt.isOpen) await updateAttempt(services, attempt.id, { isOpen: false });
}

/**
 * Records the attempt's captures, and cancels its link if the order is no longer payable.
 * The app's return, webhooks and sweeps all call this, in any order and concurrently.
 */
export async function verifyAttempt(services: Services, attempt: AttemptRow): Promise<void> {
  const ref = await resolveProviderRef(services, attempt);
  if (!ref) {
    if (!(await isOrderPayable(services, attempt.orderId))) await closeAttempt(services, attempt);
    return;
  }

  const { isOpen } = await syncLink(services, attempt, ref);
  if (isOpen) {
    if (await isOrderPayable(services, attempt.orderId)) return;
    await getPaymentProvider(services).cancelPayment(ref);
    // The link may have been paid between the first read and its cancellation.
    await syncLink(services, attempt, ref);
  }
  await closeAttempt(services, attempt);
}

/** Logs provider errors instead of throwing them, since the polling sweeps retry. */
export async function verifyOrderAttempts(services: Services, orderId: string): Promise<void> {
  const attempts = await listAttempts(services, orderId);
  await processConcurrently(services, attempts, (attempt) => verifyAttempt(services, attempt));
}
