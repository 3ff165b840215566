import { DAY, later, MINUTE } from '@cake-market/contract';
import type { Services, Tx } from '../../platform/services';
import { deletePushTokens } from './pushTokens';

/** Expo recommends fetching a receipt after 15 minutes, and deletes it after 24 hours. */
const RECEIPT_DELAY = 15 * MINUTE;
const RECEIPT_TTL = DAY;
const MAX_RECEIPTS_PER_SWEEP = 5000;

/** Skips a ticket whose token was deleted, by a sign-out, while its message was being sent. */
export async function saveTickets(
  { db, clock }: Tx,
  tickets: { token: string; receiptId?: string }[],
): Promise<void> {
  if (!tickets.length) return;
  const tokens = tickets.map((ticket) => ticket.token);
  const existingRows = await db
    .selectFrom('pushTokens')
    .select('token')
    .where('token', 'in', tokens)
    .forKeyShare()
    .skipLocked()
    .execute();
  const existingTokens = new Set(existingRows.map((row) => row.token));
  const rows = tickets.flatMap(({ token, receiptId }) =>
    receiptId && existingTokens.has(token) ? { token, receiptId, createdAt: clock.now() } : [],
  );
  if (rows.length) await db.insertInto('pushTickets').values(rows).execute();
}

/** Deletes the tokens that Apple or Google reports as unregistered. */
export async function processPushReceipts(services: Services): Promise<void> {
  const { db, clock, providers, log } = services;
  if (!providers.push) return;
  await db
    .deleteFrom('pushTickets')
    .where('createdAt', '<=', later(clock.now(), -RECEIPT_TTL))
    .execute();
  const tickets = await db
    .selectFrom('pushTickets')
    .select(['receiptId', 'token'])
    .where('createdAt', '<=', later(clock.now(), -RECEIPT_DELAY))
    // Newest first, so that tickets that never get a receipt cannot starve the others.
    .orderBy('createdAt', 'desc')
    .limit(MAX_RECEIPTS_PER_SWEEP)
    .execute();
  if (!tickets.length) return;

  const outcomes = await providers.push.readReceipts(tickets.map((ticket) => ticket.receiptId));
  const receiptIds = Object.keys(outcomes);
  if (!receiptIds.length) return;
  const failureCount = receiptIds.filter((id) => outcomes[id] === 'failed').length;
  if (failureCount)
    log.warn({ failureCount }, 'Push receipts report errors. Check the FCM and APNs credentials');
  const deadTokens = tickets
    .filter((ticket) => outcomes[ticket.receiptId] === 'dead_token')
    .map((ticket) => ticket.token);
  await services.transact(async (tx) => {
    await deletePushTokens(tx, deadTokens);
    await tx.db.deleteFrom('pushTickets').where('receiptId', 'in', receiptIds).execute();
  });
}
