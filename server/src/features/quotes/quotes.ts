import { notFound, Refusal, type Quote } from '@cake-market/contract';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { DB, Quotes, QuoteStatus } from '../../platform/database/tables';
import type { Served } from '../../platform/http/route';
import type { Reader, Tx } from '../../platform/services';
import { lockConversation, type ConversationRow } from '../chat/conversations';
import { selectDesignCopy, toDesignCopy } from '../designs/copies';

export type QuoteRow = Selectable<Quotes> &
  Pick<ConversationRow, 'customerId' | 'bakerId' | 'designId'>;

export type QuoteQuery = SelectQueryBuilder<DB, 'quotes' | 'conversations', QuoteRow>;

function selectQuotes({ db }: Reader): QuoteQuery {
  return db
    .selectFrom('quotes')
    .innerJoin('conversations', 'conversations.id', 'quotes.conversationId')
    .selectAll('quotes')
    .select(['customerId', 'bakerId', 'designId']);
}

/** Filters by stored status, so it includes overdue quotes that no sweep has expired yet. */
export function selectOpenQuotes(reader: Reader): QuoteQuery {
  return selectQuotes(reader).where('status', '=', 'open');
}

function selectOwnQuotes(reader: Reader, userId: string): QuoteQuery {
  return selectQuotes(reader).where((eb) => eb.or({ customerId: userId, bakerId: userId }));
}

function selectOwnQuote(reader: Reader, userId: string, id: string): QuoteQuery {
  return selectOwnQuotes(reader, userId).where('quotes.id', '=', id);
}

/** Applies the deadline, which the stored status reflects only after the next sweep. */
function getCurrentStatus({ clock }: Reader, { status, expiresAt }: QuoteRow): QuoteStatus {
  return status === 'open' && expiresAt <= clock.now() ? 'expired' : status;
}

/** Omits any of `ids` that is not in one of `userId`'s conversations. */
export async function listQuotes(
  reader: Reader,
  userId: string,
  ids: string[],
): Promise<Served<Quote>[]> {
  const rows = await selectOwnQuotes(reader, userId)
    .where('quotes.id', '=', sql<string>`any(${ids})`)
    .select((eb) => [
      selectDesignCopy(eb.ref('quotes.designCopyId')).as('design'),
      eb
        .selectFrom('orders')
        .select('orders.id')
        .whereRef('quoteId', '=', 'quotes.id')
        .as('orderId'),
    ])
    .execute();
  return rows.map((row) => ({
    ...row,
    design: toDesignCopy(reader, row.design),
    status: getCurrentStatus(reader, row),
    currency: 'INR',
  }));
}

export async function getQuote(reader: Reader, userId: string, id: string): Promise<Served<Quote>> {
  const [quote] = await listQuotes(reader, userId, [id]);
  if (!quote) throw notFound();
  return quote;
}

export function requireQuote(reader: Reader, userId: string, id: string): Promise<QuoteRow> {
  return selectOwnQuote(reader, userId, id).executeTakeFirstOrThrow(notFound);
}

/** Locks the conversation, then the quote. The returned status has the deadline applied. */
export async function lockQuote(tx: Tx, userId: string, id: string): Promise<QuoteRow> {
  const { conversationId } = await requireQuote(tx, userId, id);
  await lockConversation(tx, userId, conversationId);
  const quote = await selectOwnQuote(tx, userId, id)
    .forNoKeyUpdate('quotes')
    .executeTakeFirstOrThrow();
  return { ...quote, status: getCurrentStatus(tx, quote) };
}

export function publishQuoteChange(tx: Tx, { id, customerId, bakerId }: QuoteRow): void {
  tx.hint([customerId, bakerId], ['quotes', id]);
  tx.hint([customerId], ['conversations', 'comparison']);
}

const closedQuoteProblems = {
  accepted: 'quote_is_accepted',
  closed: 'quote_is_closed',
  declined: 'quote_is_declined',
  expired: 'quote_expired',
  withdrawn: 'quote_is_withdrawn',
} as const;

/** Moves a quote returned by `lockQuote` to a final status. Throws unless it is open. */
export async function closeQuote(tx: Tx, quote: QuoteRow, status: QuoteStatus): Promise<void> {
  if (quote.status !== 'open') throw new Refusal(closedQuoteProblems[quote.status]);
  await tx.db.updateTable('quotes').set({ status }).where('id', '=', quote.id).execute();
  publishQuoteChange(tx, quote);
}
