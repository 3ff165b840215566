import { randomUUID } from 'node:crypto';
import { buildQuoteTerms } from '../journey';
import type { Market } from '../market';
import { markedLocality } from './chat';
import { marks } from './marks';

/** Declines one quote and accepts the next. Returns the unpaid order. */
export async function acceptMarkedQuote(market: Market, { customer, baker }, chat) {
  const sendQuote = () =>
    baker.sendQuote({
      ...buildQuoteTerms(market, chat.copy),
      conversationId: chat.conversationId,
      id: randomUUID(),
      description: `${marks.baker.text} for ${marks.customer.text}`,
      locality: markedLocality,
    });
  await customer.declineQuote({ id: (await sendQuote()).id, reason: marks.customer.text });
  return customer.acceptQuote({ id: (await sendQuote()).id });
}
