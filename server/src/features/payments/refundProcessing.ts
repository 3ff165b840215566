import { DAY, HOUR, later, MINUTE } from '@cake-market/contract';
import { claimRows } from '../../platform/database/claims';
import { enqueue, processConcurrently, type Job } from '../../platform/jobs';
import type { Services, Tx } from '../../platform/services';
import type { BatchResult } from '../../platform/sweeps';
import type { RefundResult } from '../../providers';
import { publishOrderChange } from '../orders/orderRows';
import { getPaymentProvider, PROVIDER_BATCH_SIZE } from './provider';
import { refundAlertJob } from './refundAlert';
import {
  completeRefund,
  deductChargebacks,
  lockRefund,
  updateRefund,
  type LockedRefund,
  type RefundRow,
} from './refundSettlement';

/** Longer than the provider's timeouts, so only one process submits an attempt at a time. */
const LEASE_DURATION = MINUTE;
const PENDING_POLL_INTERVAL = HOUR;
const FIRST_RETRY_DELAY = 5 * MINUTE;
const RETRY_BACKOFF_FACTOR = 6;
const MAX_RETRY_DELAY = DAY;
const ALERT_FAILURE_COUNT = 3;
const ALERT_UNRESOLVED_CALL_COUNT = 15;

type LeasedRefund = RefundRow & { attemptId: string };

/**
 * Leases a batch of due refunds, or only `refundId`, and commits their idempotency keys.
 * An unresolved attempt keeps its key.
 */
function leaseDueRefunds({ db, clock }: Services, refundId?: string): Promise<LeasedRefund[]> {
  const now = clock.now();
  let dueIds = db
    .selectFrom('refunds')
    .select('id')
    .where('completedAt', 'is', null)
    .where('nextCheckAt', '<=', now)
    .orderBy('nextCheckAt')
    .limit(PROVIDER_BATCH_SIZE);
  if (refundId) dueIds = dueIds.where('id', '=', refundId);
  return db
    .updateTable('refunds')
    .set((eb) => ({
      attemptId: eb.fn.coalesce('attemptId', eb.fn<string>('gen_random_uuid')),
      unresolvedCallCount: eb('unresolvedCallCount', '+', 1),
      nextCheckAt: later(now, LEASE_DURATION),
    }))
    .where(claimRows(dueIds))
    .returningAll()
    .$narrowType<{ attemptId: string }>()
    .execute();
}

async function recordFailure(tx: Tx, locked: LockedRefund): Promise<void> {
  const { order, refund } = locked;
  const delay = FIRST_RETRY_DELAY * RETRY_BACKOFF_FACTOR ** refund.failureCount;
  const failureCount = refund.failureCount + 1;
  await updateRefund(tx, refund.id, {
    attemptId: null,
    providerRef: null,
    failureCount,
    unresolvedCallCount: 0,
    nextCheckAt: later(tx.clock.now(), Math.min(delay, MAX_RETRY_DELAY)),
  });
  if (await deductChargebacks(tx, locked)) return;
  if (failureCount >= ALERT_FAILURE_COUNT) {
    await enqueue(tx, refundAlertJob, { refundId: refund.id, cause: 'failed' });
  }
  publishOrderChange(tx, order);
}

async function recordAttemptResult(
  tx: Tx,
  { id, attemptId }: RefundRow,
  { ref, state }: RefundResult,
): Promise<void> {
  const locked = await lockRefund(tx, id);
  const isStale = locked.refund.completedAt !== null || locked.refund.attemptId !== attemptId;
  if (isStale) return;
  if (state === 'failed') return recordFailure(tx, locked);
  const nextCheckAt = later(tx.clock.now(), PENDING_POLL_INTERVAL);
  await updateRefund(tx, id, { providerRef: ref, unresolvedCallCount: 0, nextCheckAt });
  if (state === 'completed') await completeRefund(tx, locked, 'gateway');
}

export async function verifyRefund(
  services: Services,
  refund: RefundRow,
  providerRef: string,
): Promise<void> {
  const state = await getPaymentProvider(services).verifyRefund(providerRef);
  await services.transact((tx) => recordAttemptResult(tx, refund, { ref: providerRef, state }));
}

async function processRefund(services: Services, refund: LeasedRefund): Promise<void> {
  if (refund.unresolvedCallCount === ALERT_UNRESOLVED_CALL_COUNT) {
    await enqueue(services, refundAlertJob, { refundId: refund.id, cause: 'unresolved' });
  }
  if (refund.providerRef) return verifyRefund(services, refund, refund.providerRef);

  const { captureRef } = await services.db
    .selectFrom('paymentCaptures')
    .select('providerRef as captureRef')
    .where('id', '=', refund.captureId)
    .executeTakeFirstOrThrow();
  const result = await getPaymentProvider(services).createRefund({
    attemptId: refund.attemptId,
    captureRef,
    amountMinor: refund.dueMinor,
  });
  await services.transact((tx) => recordAttemptResult(tx, refund, result));
}

/** As a sweep, it does all retries. With `refundId`, it processes only that refund. */
export async function processDueRefunds(
  services: Services,
  refundId?: string,
): Promise<BatchResult> {
  // Without a provider a lease would never resolve, and would block a manual refund.
  if (!services.providers.payments) return { hasMore: false };
  const refunds = await leaseDueRefunds(services, refundId);
  await processConcurrently(services, refunds, (refund) => processRefund(services, refund));
  return { hasMore: refunds.length === PROVIDER_BATCH_SIZE };
}

/** Submits a new refund without waiting for the sweep. */
export const processRefundJob: Job<{ refundId: string }> = {
  name: 'process-refund',
  maxAttempts: 1,
  async run(services, { refundId }) {
    await processDueRefunds(services, refundId);
  },
};
