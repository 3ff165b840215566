import { randomUUID } from 'node:crypto';
import type { NewMessage } from '@cake-market/contract';
import type { SoakClient } from '../client';
import type { PlacedOrder, Scenario } from './order';

const MESSAGES_PER_SENDER = 2;

export async function sendMessage(
  { environment }: Scenario,
  sender: SoakClient,
  conversationId: string,
  content: NewMessage,
) {
  const id = randomUUID();
  const message = await sender.api.sendMessage({ id, conversationId, ...content });
  environment.records.messages.push({
    id,
    conversationId,
    senderId: sender.id,
    number: message.number,
    body: content.type === 'text' ? content.body : '',
  });
  return message;
}

/** Sends serially, as the app's outbox does. */
async function sendTextMessages(order: PlacedOrder, sender: SoakClient) {
  const { conversationId } = order;
  for (let index = 0; index < MESSAGES_PER_SENDER; index++) {
    const body = `Sample message ${index} from the ${sender.role}`;
    const { number } = await sendMessage(order, sender, conversationId, { type: 'text', body });
    await sender.api.markMessagesRead({ conversationId, throughNumber: number });
  }
}

export async function exchangeMessages(order: PlacedOrder) {
  await Promise.all([order.customer, order.baker].map((sender) => sendTextMessages(order, sender)));
}
