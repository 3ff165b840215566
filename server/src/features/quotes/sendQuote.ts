import {
  assertFoodSafety,
  calculateQuoteDeadline,
  isQuotableWindow,
  notFound,
  Refusal,
  type NewQuote,
} from '@cake-market/contract';
import type { Tx } from '../../platform/services';
import { assertNewBusinessAllowed } from '../accounts/newBusiness';
import { lockBaker } from '../bakers/profiles';
import { appendMessage } from '../chat/appendMessage';
import { lockConversation, requireConversation, type ConversationRow } from '../chat/conversations';
import { isPaidToOtherBaker } from '../designs/paidOrder';
import { assertDayAvailable } from '../schedule/assertions';
import { expireQuote } from './expiry';
import { selectOpenQuotes } from './quotes';

type QuoteInput = NewQuote & { id: string; conversationId: string };

async function replaceOpenQuote(tx: Tx, input: QuoteInput): Promise<{ totalMinor: number }> {
  const { conversationId, designCopyId, isCollection } = input;
  const deliveryAt = new Date(input.deliveryAt);
  const sentAt = tx.clock.now();
  if (!isQuotableWindow(deliveryAt, sentAt)) {
    throw Refusal.ofField('deliveryAt', 'delivery_too_soon');
  }
  if (isCollection && input.deliveryFeeMinor > 0) {
    throw Refusal.ofField('deliveryFeeMinor', 'collection_has_fee');
  }
  const { requestedLocality, cake } = await tx.db
    .selectFrom('messages')
    .innerJoin('designCopies', 'designCopies.id', 'messages.designCopyId')
    .select(['requestedLocality', 'cake'])
    .where((eb) => eb.and({ conversationId, designCopyId }))
    .executeTakeFirstOrThrow(() => new Refusal('quote_needs_design'));
  assertFoodSafety(cake, input.foodSafety);
  const { locality = requestedLocality } = input;

  const previous = await selectOpenQuotes(tx)
    .where('conversationId', '=', conversationId)
    .executeTakeFirst();
  if (previous) await expireQuote(tx, previous);

  return tx.db
    .insertInto('quotes')
    .values({
      ...input,
      locality: isCollection ? null : locality,
      deliveryAt,
      sentAt,
      expiresAt: calculateQuoteDeadline(sentAt, deliveryAt),
    })
    .returning('totalMinor')
    .executeTakeFirstOrThrow();
}

/** A quote holds no capacity. The chat's unpaid order is not counted: accepting would drop it. */
async function assertQuotedDayAvailable(tx: Tx, bakerId: string, input: QuoteInput): Promise<void> {
  const unpaidOrder = await tx.db
    .selectFrom('orders')
    .select('id')
    .where('conversationId', '=', input.conversationId)
    .where('status', '=', 'pending_payment')
    .executeTakeFirst();
  const deliveryAt = new Date(input.deliveryAt);
  await assertDayAvailable(tx, { bakerId, deliveryAt, excludedOrderId: unpaidOrder?.id });
}

/** A payment locks all the design's conversations, so the result holds while one is locked. */
async function assertRequestOpen(tx: Tx, conversation: ConversationRow): Promise<void> {
  const { requestStatus, designId, bakerId } = conversation;
  if (requestStatus === 'closed' || (await isPaidToOtherBaker(tx, designId, bakerId))) {
    throw new Refusal('request_closed');
  }
}

/** Throws `not_found` if `id` belongs to a quote of another conversation. */
async function isQuoteStored({ db }: Tx, { id, conversationId }: QuoteInput): Promise<boolean> {
  const stored = await db
    .selectFrom('quotes')
    .select('conversationId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (stored && stored.conversationId !== conversationId) throw notFound();
  return stored !== undefined;
}

/** Idempotent by `input.id`. */
export async function sendQuote(tx: Tx, bakerId: string, input: QuoteInput): Promise<void> {
  const { id, conversationId } = input;
  const { customerId } = await requireConversation(tx, bakerId, conversationId);
  // A retry succeeds even if either party has stopped taking new business since.
  if (await isQuoteStored(tx, input)) return;

  await assertNewBusinessAllowed(tx, bakerId, customerId);
  const conversation = await lockConversation(tx, bakerId, conversationId);
  // A concurrent retry may have committed while this one waited for the lock.
  if (await isQuoteStored(tx, input)) return;
  await assertRequestOpen(tx, conversation);

  const { totalMinor } = await replaceOpenQuote(tx, input);
  // The lock order puts the baker after the replaced quote.
  await lockBaker(tx, bakerId);
  await assertQuotedDayAvailable(tx, bakerId, input);
  await appendMessage(
    tx,
    { conversationId, senderId: bakerId, type: 'quote', quoteId: id, requestStatus: 'quoted' },
    { kind: 'quote_received', amountMinor: totalMinor },
  );
}
