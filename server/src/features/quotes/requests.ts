import { Refusal } from '@cake-market/contract';
import type { Tx } from '../../platform/services';
import { assertNewBusinessAllowed } from '../accounts/newBusiness';
import { appendMessage } from '../chat/appendMessage';
import { lockConversation, requireConversation } from '../chat/conversations';
import { findPaidBakerId } from '../designs/paidOrder';
import { assertRequestAllowed } from '../schedule/assertions';
import { closeQuote, selectOpenQuotes, type QuoteRow } from './quotes';

function lockAcceptableQuote(tx: Tx, conversationId: string): Promise<QuoteRow | undefined> {
  return selectOpenQuotes(tx)
    .where('conversationId', '=', conversationId)
    .where('expiresAt', '>', tx.clock.now())
    .forNoKeyUpdate('quotes')
    .executeTakeFirst();
}

export async function requestFreshQuote(
  tx: Tx,
  customerId: string,
  conversationId: string,
): Promise<void> {
  const { bakerId } = await requireConversation(tx, customerId, conversationId);
  await assertNewBusinessAllowed(tx, customerId, bakerId);
  const { requestStatus, designId } = await lockConversation(tx, customerId, conversationId);
  if (requestStatus === 'none') throw new Refusal('quote_needs_design');
  if (requestStatus === 'pending' || (await lockAcceptableQuote(tx, conversationId))) return;

  if (await findPaidBakerId(tx, designId)) throw new Refusal('design_already_ordered');
  await assertRequestAllowed(tx, bakerId);

  await appendMessage(
    tx,
    { conversationId, senderId: customerId, type: 'quote_requested', requestStatus: 'pending' },
    { kind: 'quote_requested' },
  );
}

/** Also withdraws a quote that is still open for an earlier copy of the design. */
export async function rejectRequest(
  tx: Tx,
  bakerId: string,
  { conversationId, reason = '' }: { conversationId: string; reason?: string },
): Promise<void> {
  const { requestStatus } = await lockConversation(tx, bakerId, conversationId);
  if (requestStatus === 'rejected') return;
  if (requestStatus === 'none') throw new Refusal('quote_needs_design');
  if (requestStatus === 'closed') throw new Refusal('request_closed');
  if (requestStatus === 'quoted') throw new Refusal('request_already_quoted');

  const openQuote = await lockAcceptableQuote(tx, conversationId);
  if (openQuote) await closeQuote(tx, openQuote, 'withdrawn');
  await appendMessage(
    tx,
    {
      conversationId,
      senderId: bakerId,
      type: 'request_rejected',
      body: reason,
      requestStatus: 'rejected',
    },
    { kind: 'request_rejected' },
  );
}
