import { Refusal } from '@cake-market/contract';
import type { Tx } from '../../platform/services';
import { assertNewBusinessAllowed } from '../accounts/newBusiness';
import { appendMessage } from '../chat/appendMessage';
import { lockDesign } from '../designs/designs';
import { createOrder } from '../orders/createOrder';
import { notifyQuoteParty } from './notices';
import { closeQuote, lockQuote, requireQuote } from './quotes';

function findQuoteOrder({ db }: Tx, quoteId: string): Promise<{ id: string } | undefined> {
  return db.selectFrom('orders').select('id').where('quoteId', '=', quoteId).executeTakeFirst();
}

/** Returns the order's id, which is the same on every repeat. */
export async function acceptQuote(
  tx: Tx,
  customerId: string,
  { id, dropUnpaidOrder }: { id: string; dropUnpaidOrder: boolean },
): Promise<string> {
  const { bakerId, designId, designCopyId } = await requireQuote(tx, customerId, id);
  // A retry succeeds even if either party has stopped taking new business since.
  const previousOrder = await findQuoteOrder(tx, id);
  if (previousOrder) return previousOrder.id;

  await assertNewBusinessAllowed(tx, customerId, bakerId);
  if (!designId || !designCopyId) throw new Refusal('quote_needs_design');
  await lockDesign(tx, customerId, designId);
  const quote = await lockQuote(tx, customerId, id);
  const concurrentOrder = await findQuoteOrder(tx, id);
  if (concurrentOrder) return concurrentOrder.id;

  await closeQuote(tx, quote, 'accepted');
  await notifyQuoteParty(tx, quote, 'baker', 'quote_accepted');
  return createOrder(tx, {
    ...quote,
    quoteId: id,
    designId,
    designCopyId,
    quotedLocality: quote.locality,
    dropUnpaidOrder,
  });
}

/** A `reason` says what to change, so it reopens the request. */
export async function declineQuote(
  tx: Tx,
  customerId: string,
  { id, reason = '' }: { id: string; reason?: string },
): Promise<void> {
  const quote = await lockQuote(tx, customerId, id);
  if (quote.status === 'declined') return;
  await closeQuote(tx, quote, 'declined');
  await appendMessage(
    tx,
    {
      conversationId: quote.conversationId,
      senderId: customerId,
      type: 'quote_declined',
      body: reason,
      requestStatus: reason ? 'pending' : null,
    },
    { kind: 'quote_declined', amountMinor: quote.totalMinor },
  );
}

export async function withdrawQuote(tx: Tx, bakerId: string, id: string): Promise<void> {
  const quote = await lockQuote(tx, bakerId, id);
  if (quote.status === 'withdrawn') return;
  await closeQuote(tx, quote, 'withdrawn');
  await notifyQuoteParty(tx, quote, 'customer', 'quote_withdrawn');
}
