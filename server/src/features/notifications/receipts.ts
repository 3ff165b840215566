import { DAY, later, MINUTE, type PushData } from '@cake-market/contract';
import type { Services, Tx } from '../../platform/services';
import { deletePushTokens } from './pushTokens';

/** Expo recommends fetching a receipt after 15 minutes, and deletes it after 24 hours. */
const RECEIPT_DELAY = 15 * MINUTE;
const RECEIPT_TTL = DAY;
const MAX_RECEIPTS_PER_SWEEP = 5000;

/** Skips a ticket whose token was deleted, by a sign-out, while its message was being sent. */
export async function saveTickets(
  { db, clock }: Tx,
  tickets: { token: string; receiptId?: string; data: PushData }[],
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
  const rows = tickets.flatMap(({ token, receiptId, data: { notificationId } }) =>
    receiptId && existingTokens.has(token)
      ? { token, receiptId, notificationId, createdAt: clock.now() }
      : [],
  );
  if (rows.length) await db.insertInto('pushTickets').values(rows).execute();
}

/** Falls back to e-mail for notifications pushed to `deadTokens`, if their user has no other token. */
async function restoreEmailFallbacks({ db }: Tx, deadTokens: string[]): Promise<void> {
  if (!deadTokens.length) return;
  const undeliveredIds = db
    .selectFrom('pushTickets')
    .select('notificationId')
    .where('token', 'in', deadTokens);
  await db
    .updateTable('notifications')
    .set({ pendingChannel: 'email' })
    .where('id', 'in', undeliveredIds)
    .where('pendingChannel', 'is', null)
    .where((eb) => {
      const otherTokens = eb
        .selectFrom('pushTokens')
        .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
        .whereRef('sessions.userId', '=', 'notifications.userId')
        .where('pushTokens.token', 'not in', deadTokens);
      return eb.not(eb.exists(otherTokens));
    })
    .execute();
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
    await restoreEmailFallbacks(tx, deadTokens);
    await deletePushTokens(tx, deadTokens);
    await tx.db.deleteFrom('pushTickets').where('receiptId', 'in', receiptIds).execute();
  });
}
