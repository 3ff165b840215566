import type { Tx } from '../../platform/services';
import { closeRequest } from '../chat/closeRequest';
import type { ConversationRow } from '../chat/conversations';
import { lockDesignIfExists } from '../designs/designs';
import { closeQuote, selectOpenQuotes, type QuoteRow } from './quotes';

interface CompetingRequests {
  /** The other bakers' conversations that have a pending or quoted request. */
  conversations: ConversationRow[];
  /** Includes a later quote from the order's own baker. */
  openQuotes: QuoteRow[];
}

/**
 * Locks what a payment for `orderId` would close. The lock order puts the design, its
 * conversations and their quotes before the order, so call this before `lockOrder`.
 */
export async function lockCompetingRequests(tx: Tx, orderId: string): Promise<CompetingRequests> {
  const order = await tx.db
    .selectFrom('orders')
    .select(['designId', 'conversationId'])
    .where((eb) => eb.and({ id: orderId, status: 'pending_payment' }))
    .executeTakeFirst();
  if (!order?.designId) return { conversations: [], openQuotes: [] };

  await lockDesignIfExists(tx, order.designId);
  const designConversations = await tx.db
    .selectFrom('conversations')
    .selectAll()
    .where('designId', '=', order.designId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const openQuotes = await selectOpenQuotes(tx)
    .where('designId', '=', order.designId)
    .orderBy('quotes.id')
    .forNoKeyUpdate('quotes')
    .execute();
  const conversations = designConversations.filter(
    ({ id, requestStatus }) =>
      id !== order.conversationId && ['pending', 'quoted'].includes(requestStatus),
  );
  return { conversations, openQuotes };
}

export async function closeCompetingRequests(
  tx: Tx,
  { conversations, openQuotes }: CompetingRequests,
): Promise<void> {
  for (const quote of openQuotes) await closeQuote(tx, quote, 'closed');
  for (const conversation of conversations) await closeRequest(tx, conversation);
}
