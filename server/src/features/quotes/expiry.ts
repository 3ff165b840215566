import { HOUR, later } from '@cake-market/contract';
import { eachInTurn } from '../../platform/jobs';
import type { Services, Tx } from '../../platform/services';
import { notifyQuoteParty } from './notices';
import { publishQuoteChange, selectOpenQuotes, type QuoteQuery, type QuoteRow } from './quotes';

const REMINDER_LEAD_TIME = 3 * HOUR;

/** Returns false if the quote was no longer open. */
export async function expireQuote(tx: Tx, quote: QuoteRow): Promise<boolean> {
  const { numUpdatedRows } = await tx.db
    .updateTable('quotes')
    .set({ status: 'expired' })
    .where((eb) => eb.and({ id: quote.id, status: 'open' }))
    .executeTakeFirstOrThrow();
  publishQuoteChange(tx, quote);
  return numUpdatedRows > 0;
}

/** Sorts by id, to lock the rows in the lock order. */
async function expireSelectedQuotes(tx: Tx, query: QuoteQuery): Promise<void> {
  for (const quote of await query.orderBy('quotes.id').execute()) await expireQuote(tx, quote);
}

/** Expires every open quote that `userId` sent or received. For suspension and erasure. */
export function expireQuotesOfUser(tx: Tx, userId: string): Promise<void> {
  const query = selectOpenQuotes(tx).where((eb) => eb.or({ customerId: userId, bakerId: userId }));
  return expireSelectedQuotes(tx, query);
}

/** Expires the open quotes between two users, which a block makes impossible to accept. */
export function expireQuotesBetween(
  tx: Tx,
  pair: { customerId: string; bakerId: string },
): Promise<void> {
  const query = selectOpenQuotes(tx).where((eb) => eb.and(pair));
  return expireSelectedQuotes(tx, query);
}

export async function expireOverdueQuotes(services: Services): Promise<void> {
  const overdueQuotes = await selectOpenQuotes(services)
    .where('expiresAt', '<=', services.clock.now())
    .execute();
  await eachInTurn(services, overdueQuotes, (quote) =>
    services.transact(async (tx) => {
      if (!(await expireQuote(tx, quote))) return;
      await notifyQuoteParty(tx, quote, 'customer', 'quote_expired');
      await notifyQuoteParty(tx, quote, 'baker', 'quote_expired');
    }),
  );
}

export async function sendExpiryReminders(services: Services): Promise<void> {
  const now = services.clock.now();
  const expiringQuotes = await selectOpenQuotes(services)
    .where('expiresAt', '>', now)
    .where('expiresAt', '<=', later(now, REMINDER_LEAD_TIME))
    .where('remindedAt', 'is', null)
    .execute();
  await eachInTurn(services, expiringQuotes, (quote) =>
    services.transact(async (tx) => {
      const { numUpdatedRows } = await tx.db
        .updateTable('quotes')
        .set({ remindedAt: now })
        .where((eb) => eb.and({ id: quote.id, status: 'open', remindedAt: null }))
        .executeTakeFirstOrThrow();
      if (numUpdatedRows) await notifyQuoteParty(tx, quote, 'customer', 'quote_expiring');
    }),
  );
}
