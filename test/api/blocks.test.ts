import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { expectRefusal, marketForFile } from '../support/api';
import { eraseAccount } from '../support/erasure';
import { buildQuoteTerms, openQuote, orderIn, sharedDesign } from '../support/journey';
import { runOperator } from '../support/operator';
import { bandra, newBaker, newCustomer } from '../support/people';

const market = await marketForFile();

const sendText = (sender, conversationId) =>
  sender.sendMessage({ conversationId, id: randomUUID(), type: 'text', body: 'Hello' });

async function searchBakerIds(customer) {
  const { items } = await customer.searchBakers({ ...bandra, limit: 100 });
  return items.map(({ id }) => id);
}

describe.each([
  { blocker: 'customer', blocked: 'baker' },
  { blocker: 'baker', blocked: 'customer' },
])('a block by the $blocker', ({ blocker, blocked }) => {
  const getExpectedCode = (role) => (role === blocker ? 'user_blocked' : 'no_new_business');
  let chat;

  beforeAll(async () => {
    chat = await openQuote(market);
    await chat[blocker].blockUser({ userId: chat[blocked].id });
  });

  test.each(['customer', 'baker'])('stops messages from the %s', async (role) => {
    await expectRefusal(sendText(chat[role], chat.conversationId), 'chat_closed');
  });

  test('stops new chats', async () => {
    await expectRefusal(
      chat.customer.openConversation({ bakerId: chat.baker.id }),
      getExpectedCode('customer'),
    );
  });

  test('stops quotes', async () => {
    const request = chat.baker.sendQuote({
      conversationId: chat.conversationId,
      id: randomUUID(),
      ...buildQuoteTerms(market, chat.copy),
    });
    await expectRefusal(request, getExpectedCode('baker'));
  });

  test('stops accepts', async () => {
    await expectRefusal(
      chat.customer.acceptQuote({ id: chat.quote.id }),
      getExpectedCode('customer'),
    );
  });

  test('expires the open quote', async () => {
    expect((await chat.customer.getQuote({ id: chat.quote.id })).status).toBe('expired');
  });

  test('hides the baker from that customer’s search only', async () => {
    expect(await searchBakerIds(chat.customer)).not.toContain(chat.baker.id);
    expect(await searchBakerIds(await newCustomer(market))).toContain(chat.baker.id);
  });

  test('closes the chat for both, and gives only the blocker the cause', async () => {
    const id = chat.conversationId;
    expect(await chat[blocker].getConversation({ id })).toMatchObject({
      isClosed: true,
      isOtherBlocked: true,
    });
    expect(await chat[blocked].getConversation({ id })).toMatchObject({
      isClosed: true,
      isOtherBlocked: false,
    });
  });

  test('is listed only for the blocker', async () => {
    expect((await chat[blocker].listBlockedUsers({})).items).toMatchObject([
      { id: chat[blocked].id },
    ]);
    expect((await chat[blocked].listBlockedUsers({})).items).toEqual([]);
  });

  test('cannot be removed by the blocked user', async () => {
    await chat[blocked].unblockUser({ userId: chat[blocker].id });
    expect(await chat[blocker].getBlock({ userId: chat[blocked].id })).toEqual({ isBlocked: true });
  });
});

test('one unblock reverses a repeated block', async () => {
  const { customer, baker, conversationId } = await sharedDesign(market);
  await customer.blockUser({ userId: baker.id });
  await customer.blockUser({ userId: baker.id });
  await customer.unblockUser({ userId: baker.id });
  expect(await sendText(baker, conversationId)).toMatchObject({ body: 'Hello' });
});

test('the chat of an order stays usable until the order closes', async () => {
  const { customer, baker, order, conversationId } = await orderIn(market, 'ready');
  await customer.blockUser({ userId: baker.id });
  expect(await sendText(baker, conversationId)).toMatchObject({ body: 'Hello' });
  expect((await customer.getConversation({ id: conversationId })).isClosed).toBe(false);
  await baker.moveOrder({ id: order.id, status: 'delivered' });
  await expectRefusal(sendText(baker, conversationId), 'chat_closed');
});

test('an open order does not exempt the pair’s other chats', async () => {
  const { customer, baker } = await orderIn(market, 'confirmed');
  const otherChat = await sharedDesign(market, { customer, baker });
  await customer.blockUser({ userId: baker.id });
  await expectRefusal(sendText(baker, otherChat.conversationId), 'chat_closed');
});

test('a baker cannot block a customer who never wrote to her, or herself', async () => {
  const [baker, customer] = await Promise.all([newBaker(market), newCustomer(market)]);
  await expectRefusal(baker.blockUser({ userId: customer.id }), 'not_found');
  await expectRefusal(baker.blockUser({ userId: baker.id }), 'not_found');
});

test.each([
  ['blocked', ({ baker, customer }) => baker.blockUser({ userId: customer.id })],
  ['suspended', ({ customer }) => runOperator(market, 'accounts', 'suspend', customer.email)],
  ['erased', ({ customer }) => eraseAccount(market, customer)],
])('a request leaves the top of the inbox when its customer is %s', async (_state, closeChat) => {
  const closedChat = await sharedDesign(market);
  const { baker } = closedChat;
  const answeredChat = await openQuote(market, { baker });
  await closeChat(closedChat);
  expect((await baker.listConversations({})).items).toMatchObject([
    { id: answeredChat.conversationId },
    { id: closedChat.conversationId },
  ]);
});
