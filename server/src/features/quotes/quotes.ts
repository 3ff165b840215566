import { notFound, Refusal, type Quote } from '@cake-market/contract';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { DB, Quotes, QuoteStatus } from '../../platform/database/tables';
import type { Served } from '../../platform/http/route';
import type { Reader, Tx } from '../../platform/services';
import { lockConversation, type ConversationRow } from '../chat/conversations';
import { selectDesignCopy, toDesignCopy } from '../designs/copies';

export type QuoteRow = Selectable<Quotes> &
  Pick<ConversationRow, 'customerId' | 'bakerId' | 'designId'>;

type QuoteQuery = SelectQueryBuilder<DB, 'quotes' | 'conversations', QuoteRow>;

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

function selectOwnQuote(reader: Reader, userId: string, id: string): QuoteQuery {
  return selectQuotes(reader)
    .where('quotes.id', '=', id)
    .where((eb) => eb.or({ customerId: userId, bakerId: userId }));
}

/** Applies the deadline, which the stored status reflects only after the next sweep. */
function getCurrentStatus({ clock }: Reader, { status, expiresAt }: QuoteRow): QuoteStatus {
  return status === 'open' && expiresAt <= clock.now() ? 'expired' : status;
}

export async function getQuote(reader: Reader, userId: string, id: string): Promise<Served<Quote>> {
  const row = await selectOwnQuote(reader, userId, id)
    .select((eb) => [
      selectDesignCopy(eb.ref('quotes.designCopyId')).as('design'),
      eb.selectFrom('orders').select('orders.id').where('quoteId', '=', id).as('orderId'),
    ])
    .executeTakeFirstOrThrow(notFound);
  return {
    ...row,
    design: toDesignCopy(reader, row.design),
    status: getCurrentStatus(reader, row),
    currency: 'INR',
  };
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
}

const closedQuoteProblems = {
  accepted: 'quote_is_accepted',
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
