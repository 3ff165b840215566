import { randomUUID } from 'node:crypto';
import {
  imageLimits,
  MAX_CONVERSATIONS_PER_CUSTOMER,
  MAX_MESSAGES_PER_CONVERSATION,
} from '@cake-market/contract';
import { describe, expect, test } from 'vitest';
import { expectRefusal, marketForFile } from '../support/api';
import { buildQuoteTerms, openQuote, sampleCake, sharedDesign } from '../support/journey';
import { newBaker, newCustomer, type Person } from '../support/people';
import { smallPhoto, uploadSmallPhoto } from '../support/pictures';

const market = await marketForFile();
const { db } = market.services;

function sendText(sender: Person, conversationId: string, id = randomUUID()) {
  return sender.sendMessage({ conversationId, id, type: 'text', body: 'Sample' });
}

describe('messages in a chat', () => {
  function setMessageCount(id: string, lastMessageNumber: number) {
    return db
      .updateTable('conversations')
      .set({ lastMessageNumber })
      .where('id', '=', id)
      .execute();
  }

  async function createFullChat() {
    const chat = await openQuote(market);
    await setMessageCount(chat.conversationId, MAX_MESSAGES_PER_CONVERSATION - 1);
    return { ...chat, lastMessage: await sendText(chat.customer, chat.conversationId) };
  }

  test('a message above the limit is refused', async () => {
    const { customer, conversationId } = await createFullChat();
    await expect(sendText(customer, conversationId)).rejects.toMatchObject({
      code: 'chat_full',
      params: { max: MAX_MESSAGES_PER_CONVERSATION },
    });
  });

  test('a retry of the last message succeeds', async () => {
    const { customer, conversationId, lastMessage } = await createFullChat();
    expect(await sendText(customer, conversationId, lastMessage.id)).toEqual(lastMessage);
  });

  test('a quote above the limit is refused', async () => {
    const { baker, conversationId, copy } = await createFullChat();
    const quote = { conversationId, id: randomUUID(), ...buildQuoteTerms(market, copy) };
    await expectRefusal(baker.sendQuote(quote), 'chat_full');
  });

  test('the open quote of a full chat can be declined', async () => {
    const { customer, quote } = await createFullChat();
    expect(await customer.declineQuote({ id: quote.id })).toMatchObject({ status: 'declined' });
  });

  test('a design that is shared in a full general chat starts a new chat', async () => {
    const [customer, baker] = [await newCustomer(market), await newBaker(market)];
    const { id: conversationId } = await customer.openConversation({ bakerId: baker.id });
    await setMessageCount(conversationId, MAX_MESSAGES_PER_CONVERSATION);
    const { id: designId } = await customer.saveDesign({ id: randomUUID(), ...sampleCake });
    const message = { conversationId, id: randomUUID(), type: 'design', designId } as const;
    expect(await customer.sendMessage(message)).toMatchObject({ number: 1 });
  });
});

describe('chats of a customer', () => {
  async function createCustomerAtLimit() {
    const chat = await sharedDesign(market);
    const row = {
      customerId: chat.customer.id,
      bakerId: chat.baker.id,
      isGeneral: false,
      lastMessageAt: market.clock.now(),
    };
    const rows = Array.from({ length: MAX_CONVERSATIONS_PER_CUSTOMER - 1 }, () => row);
    await db.insertInto('conversations').values(rows).execute();
    return chat;
  }

  test('a new chat above the limit is refused', async () => {
    const { customer, baker } = await createCustomerAtLimit();
    await expectRefusal(customer.openConversation({ bakerId: baker.id }), 'chat_limit_reached');
  });

  test('an existing chat opens at the limit', async () => {
    const { customer, baker, design, conversationId } = await createCustomerAtLimit();
    const { id } = await customer.openConversation({ bakerId: baker.id, designId: design.id });
    expect(id).toBe(conversationId);
  });
});

describe('images of an account', () => {
  /** Returns a baker who has one byte of storage left. */
  async function createBakerNearLimit() {
    const baker = await newBaker(market);
    const rows = Array.from({ length: imageLimits.gigabytesPerAccount }, (_, index) => ({
      id: randomUUID(),
      ownerId: baker.id,
      byteCount: index === 0 ? 1e9 - 1 : 1e9,
      createdAt: market.clock.now(),
    }));
    await db.insertInto('images').values(rows).execute();
    return baker;
  }

  test('an upload above the limit is refused', async () => {
    const baker = await createBakerNearLimit();
    await uploadSmallPhoto(baker);
    await expectRefusal(uploadSmallPhoto(baker), 'image_storage_full');
  });

  test('a deleted image frees its storage', async () => {
    const baker = await createBakerNearLimit();
    const imageId = await uploadSmallPhoto(baker);
    await baker.savePortfolioItem({ imageId });
    await baker.deletePortfolioItem({ imageId });
    await market.sweep();
    expect(await baker.uploadImage({ bytes: smallPhoto })).toHaveProperty('url');
  });
});
