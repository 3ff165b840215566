import type { quoteNotices } from '@cake-market/contract';
import type { Tx } from '../../platform/services';
import { notifyUser } from '../notifications/notifyUser';
import type { QuoteRow } from './quotes';

/** Notifies one party of a quote, naming the other party as the actor. */
export function notifyQuoteParty(
  tx: Tx,
  { customerId, bakerId, conversationId, totalMinor }: QuoteRow,
  recipient: 'customer' | 'baker',
  kind: keyof typeof quoteNotices,
): Promise<void> {
  const [userId, actorId] = recipient === 'baker' ? [bakerId, customerId] : [customerId, bakerId];
  return notifyUser(tx, userId, { kind, actorId, conversationId, amountMinor: totalMinor });
}
