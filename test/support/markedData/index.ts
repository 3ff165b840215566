import { DAY } from '@cake-market/contract';
import { payBaker } from '../earnings';
import type { Market } from '../market';
import { createMarkedChat } from './chat';
import type { MarkedOrder } from './marks';
import { addMarkedOrderChanges } from './orderChanges';
import { confirmMarkedOrder, deliverMarkedOrder } from './orders';
import { createMarkedPeople } from './profiles';
import { acceptMarkedQuote } from './quotes';
import { addMarkedSavedReply } from './savedReplies';
import { addMarkedScheduleData } from './schedule';
import { addMarkedSupportData } from './support';

/** Creates a delivered, settled order in which every free-text field and photo slot is filled. */
export async function createMarkedData(market: Market): Promise<MarkedOrder> {
  const people = await createMarkedPeople(market);
  const chat = await createMarkedChat(people.customer, people.baker);
  const { id: orderId } = await acceptMarkedQuote(market, people, chat);
  const order = { ...people, conversationId: chat.conversationId, orderId };
  await confirmMarkedOrder(order);
  await addMarkedOrderChanges(order);
  await addMarkedSavedReply(order);
  await addMarkedScheduleData(market, order);
  await addMarkedSupportData(market, order);
  await deliverMarkedOrder(order);
  market.clock.advance(10 * DAY);
  await payBaker(market, people.baker);
  return order;
}
