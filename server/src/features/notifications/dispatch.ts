import { SECOND } from '@cake-market/contract';
import { enqueue, type Job } from '../../platform/jobs';
import type { Services, Writer } from '../../platform/services';
import { selectPendingIds, setPendingChannel } from './pending';
import { pushJob } from './push';

/** Lets notifications accumulate into batches, and lets an open app mark them as read first. */
const DISPATCH_DELAY = 3 * SECOND;
const BATCH_SIZE = 100;

/**
 * Reschedules itself until a run finds nothing pending. Under load, therefore, no request enqueues
 * a job, whose NOTIFY would serialise commits.
 */
export const dispatchJob: Job<object> = {
  name: 'dispatch-notifications',
  maxAttempts: 3,
  run: dispatchNotifications,
};

/** Uses no job key: its row lock would last until the caller's commit, and could deadlock. */
export function scheduleDispatch(writer: Writer): Promise<void> {
  return enqueue(writer, dispatchJob, {}, { delay: DISPATCH_DELAY });
}

/** Enqueues a push job for one batch, with e-mail as its fallback. Returns the batch's size. */
function dispatchBatch(services: Services): Promise<number> {
  return services.transact(async (tx) => {
    const batch = selectPendingIds(tx, 'push').orderBy('createdAt').limit(BATCH_SIZE);
    const notificationIds = await setPendingChannel(tx, batch, 'email');
    if (services.providers.push && notificationIds.length) {
      await enqueue(tx, pushJob, { notificationIds });
    }
    return notificationIds.length;
  });
}

/** Also runs as a sweep, which recovers from a lost `dispatchJob`. */
export async function dispatchNotifications(services: Services): Promise<void> {
  const pending = await selectPendingIds(services, 'push').limit(1).executeTakeFirst();
  if (!pending) return;
  let batchSize;
  do {
    batchSize = await dispatchBatch(services);
  } while (batchSize === BATCH_SIZE);
  await services.transact((tx) =>
    enqueue(tx, dispatchJob, {}, { delay: DISPATCH_DELAY, key: dispatchJob.name }),
  );
}
