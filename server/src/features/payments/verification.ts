import { DAY, getPaymentDeadline, later, MINUTE, PAYMENT_TIMEOUT } from '@cake-market/contract';
import type { Job } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { lockOrder, transitionOrder } from '../orders/lifecycle';
import {
  listAttempts,
  RECHECK_JOB,
  scheduleRecheck,
  updateAttempt,
  type AttemptRow,
} from './attempts';
import { recordCapture } from './captures';
import { getPaymentProvider, processConcurrently, SWEEP_BATCH_SIZE } from './provider';

/** A payment reported as failed can still be captured days later. */
const POLLING_PERIOD = 5 * DAY;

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

/**
 * Records the attempt's captures, and cancels its link if the order is no longer payable.
 * The app's return, webhooks and sweeps all call this, in any order and concurrently.
 */
export async function verifyAttempt(services: Services, attempt: AttemptRow): Promise<void> {
  const provider = getPaymentProvider(services);
  const ref = await resolveProviderRef(services, attempt);
  if (!ref) return;

  const { isOpen, captures } = await provider.verifyPayment(ref);
  for (const capture of captures) {
    await services.transact((tx) => recordCapture(tx, attempt, capture));
  }
  if (isOpen) {
    if (await isOrderPayable(services, attempt.orderId)) return;
    await provider.cancelPayment(ref);
  }
  await updateAttempt(services, attempt.id, { isOpen: false });
}

/** Logs provider errors instead of throwing them, since `pollAttempts` retries. */
export async function verifyOrderAttempts(services: Services, orderId: string): Promise<void> {
  const attempts = await listAttempts(services, orderId);
  await processConcurrently(services, attempts, (attempt) => verifyAttempt(services, attempt));
}

export const recheckJob: Job<{ orderId: string }> = {
  ...RECHECK_JOB,
  async run(services, { orderId }) {
    const openAttempts = (await listAttempts(services, orderId)).filter(({ isOpen }) => isOpen);
    await processConcurrently(services, openAttempts, (attempt) =>
      verifyAttempt(services, attempt),
    );
  },
};

async function pollAttempt(services: Services, attempt: AttemptRow): Promise<void> {
  const now = services.clock.now();
  const age = now.getTime() - attempt.createdAt.getTime();
  const isPaymentExpected = attempt.isOpen && age < PAYMENT_TIMEOUT;
  const delay = isPaymentExpected ? 0 : Math.max(age / 2, MINUTE);
  // Rescheduled before the call, so an attempt that keeps failing can't starve the batch.
  await updateAttempt(services, attempt.id, { nextCheckAt: later(now, delay) });
  if (isPaymentExpected) await services.transact((tx) => scheduleRecheck(tx, attempt.orderId));
  await verifyAttempt(services, attempt);
  if (age >= POLLING_PERIOD) await updateAttempt(services, attempt.id, { nextCheckAt: null });
}

export async function pollAttempts(services: Services): Promise<void> {
  const dueAttempts = await services.db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('nextCheckAt', '<=', services.clock.now())
    .orderBy('nextCheckAt')
    .limit(SWEEP_BATCH_SIZE)
    .execute();
  await processConcurrently(services, dueAttempts, (attempt) => pollAttempt(services, attempt));
}

/** A provider error propagates and leaves the order pending, because it may be paid. */
async function expireOrder(services: Services, orderId: string): Promise<void> {
  for (const attempt of await listAttempts(services, orderId)) {
    await verifyAttempt(services, attempt);
  }
  await services.transact(async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (order.status !== 'pending_payment') return;
    await transitionOrder(tx, order, { status: 'cancelled', actor: 'system' });
  });
}

export async function expireUnpaidOrders(services: Services): Promise<void> {
  const expiredOrders = await services.db
    .selectFrom('orders')
    .select('id')
    .where('closedAt', 'is', null)
    .where('status', '=', 'pending_payment')
    .where('createdAt', '<=', later(services.clock.now(), -PAYMENT_TIMEOUT))
    .orderBy('createdAt', 'desc')
    .limit(SWEEP_BATCH_SIZE)
    .execute();
  await processConcurrently(services, expiredOrders, ({ id }) => expireOrder(services, id));
}
