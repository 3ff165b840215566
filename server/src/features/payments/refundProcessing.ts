import { randomUUID } from 'node:crypto';
import { DAY, HOUR, later, MINUTE } from '@cake-market/contract';
import { enqueue, type Job } from '../../platform/jobs';
import type { Services, Tx } from '../../platform/services';
import type { RefundResult } from '../../providers';
import { publishOrderChange } from '../orders/lifecycle';
import { getPaymentProvider, processConcurrently, SWEEP_BATCH_SIZE } from './provider';
import { refundAlertJob } from './refundAlert';
import {
  completeRefund,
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

/** Leases a due refund and commits its idempotency key. An unresolved attempt keeps its key. */
function leaseRefund(
  { db, clock }: Services,
  refundId: string,
): Promise<(RefundRow & { attemptId: string }) | undefined> {
  const now = clock.now();
  return db
    .updateTable('refunds')
    .set((builder) => ({
      attemptId: builder.fn.coalesce('attemptId', builder.val(randomUUID())),
      unresolvedCallCount: builder('unresolvedCallCount', '+', 1),
      nextCheckAt: later(now, LEASE_DURATION),
    }))
    .where('id', '=', refundId)
    .where('completedAt', 'is', null)
    .where('nextCheckAt', '<=', now)
    .returningAll()
    .$narrowType<{ attemptId: string }>()
    .executeTakeFirst();
}

async function scheduleRetry(tx: Tx, { order, refund }: LockedRefund): Promise<void> {
  const delay = FIRST_RETRY_DELAY * RETRY_BACKOFF_FACTOR ** refund.failureCount;
  const failureCount = refund.failureCount + 1;
  await updateRefund(tx, refund.id, {
    attemptId: null,
    providerRef: null,
    failureCount,
    unresolvedCallCount: 0,
    nextCheckAt: later(tx.clock.now(), Math.min(delay, MAX_RETRY_DELAY)),
  });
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
  if (state === 'failed') return scheduleRetry(tx, locked);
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

async function processRefund(services: Services, refundId: string): Promise<void> {
  const provider = getPaymentProvider(services);
  const refund = await leaseRefund(services, refundId);
  if (!refund) return;
  if (refund.unresolvedCallCount === ALERT_UNRESOLVED_CALL_COUNT) {
    await services.transact((tx) => enqueue(tx, refundAlertJob, { refundId, cause: 'unresolved' }));
  }
  if (refund.providerRef) return verifyRefund(services, refund, refund.providerRef);

  const { captureRef } = await services.db
    .selectFrom('paymentCaptures')
    .select('providerRef as captureRef')
    .where('id', '=', refund.captureId)
    .executeTakeFirstOrThrow();
  const { attemptId, amountMinor } = refund;
  const result = await provider.createRefund({ attemptId, captureRef, amountMinor });
  await services.transact((tx) => recordAttemptResult(tx, refund, result));
}

/** Submits a new refund without delay. `processDueRefunds` does all retries. */
export const processRefundJob: Job<{ refundId: string }> = {
  name: 'process-refund',
  maxAttempts: 1,
  run: (services, { refundId }) => processRefund(services, refundId),
};

export async function processDueRefunds(services: Services): Promise<void> {
  const dueRefunds = await services.db
    .selectFrom('refunds')
    .select('id')
    .where('completedAt', 'is', null)
    .where('nextCheckAt', '<=', services.clock.now())
    .orderBy('nextCheckAt')
    .limit(SWEEP_BATCH_SIZE)
    .execute();
  await processConcurrently(services, dueRefunds, ({ id }) => processRefund(services, id));
}
