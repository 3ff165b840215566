import { DAY, later, MINUTE, SECOND } from '@cake-market/contract';
import { sql, type RawBuilder } from 'kysely';
import { claimRows } from '../../platform/database/claims';
import { processConcurrently } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import type { BatchResult } from '../../platform/sweeps';
import { updateAttempt, type AttemptRow } from './attempts';
import { PROVIDER_BATCH_SIZE } from './provider';
import { verifyAttempt } from './verification';

const OPEN_POLL_INTERVAL = 30 * SECOND;
const MIN_CLOSED_POLL_INTERVAL = MINUTE;
/** A payment reported as failed can still be captured days later. */
const POLLING_PERIOD = 5 * DAY;

/** Claims by rescheduling, so an attempt that keeps failing can't starve the others. */
function claimDueAttempts(
  { db, clock }: Services,
  { isOpen, nextCheckAt }: { isOpen: boolean; nextCheckAt: Date | RawBuilder<Date> },
): Promise<AttemptRow[]> {
  const dueIds = db
    .selectFrom('paymentAttempts')
    .select('id')
    .where('isOpen', '=', isOpen)
    .where('nextCheckAt', '<=', clock.now())
    .orderBy('nextCheckAt')
    .limit(PROVIDER_BATCH_SIZE);
  return db
    .updateTable('paymentAttempts')
    .set({ nextCheckAt })
    .where(claimRows(dueIds))
    .returningAll()
    .execute();
}

/** Finds a payment that had no webhook and no return, and cancels links that are not payable. */
export async function pollOpenAttempts(services: Services): Promise<BatchResult> {
  const nextCheckAt = later(services.clock.now(), OPEN_POLL_INTERVAL);
  const attempts = await claimDueAttempts(services, { isOpen: true, nextCheckAt });
  await processConcurrently(services, attempts, (attempt) => verifyAttempt(services, attempt));
  return { hasMore: attempts.length === PROVIDER_BATCH_SIZE };
}

/** Finds late and second payments. The interval is half of the attempt's age. */
export async function pollClosedAttempts(services: Services): Promise<BatchResult> {
  const now = services.clock.now();
  const nextCheckAt = sql<Date>`greatest(
    ${now}::timestamptz + (${now}::timestamptz - created_at) / 2,
    ${later(now, MIN_CLOSED_POLL_INTERVAL)}
  )`;
  const attempts = await claimDueAttempts(services, { isOpen: false, nextCheckAt });
  await processConcurrently(services, attempts, async (attempt) => {
    await verifyAttempt(services, attempt);
    const isLastPoll = now >= later(attempt.createdAt, POLLING_PERIOD);
    if (isLastPoll) await updateAttempt(services, attempt.id, { nextCheckAt: null });
  });
  return { hasMore: attempts.length === PROVIDER_BATCH_SIZE };
}
