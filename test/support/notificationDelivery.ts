import { MINUTE } from '@cake-market/contract';
import { expect } from 'vitest';
import { selectPendingIds } from '../../server/src/features/notifications/pending';
import { countJobs } from './jobs';
import type { Market } from './market';

async function sweepAndWaitForJobs(market: Market) {
  await market.sweep();
  // The sweep skips rows that a concurrent dispatch job has locked.
  const undispatched = selectPendingIds(market.services, 'push');
  await expect.poll(() => undispatched.execute()).toEqual([]);
  await expect.poll(() => countJobs(market, 'push-notifications', 'email-notification')).toBe(0);
}

/** Runs the push stage and then the e-mail stage to completion. */
export async function runDeliveryStages(market: Market) {
  await sweepAndWaitForJobs(market);
  market.clock.advance(5 * MINUTE);
  await sweepAndWaitForJobs(market);
}
