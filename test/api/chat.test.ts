import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { expectFieldRefusal, expectRefusal, listenAs, marketForFile } from '../support/api';
import { openQuote, sampleCake, sharedDesign, windowIn } from '../support/journey';
import { bandra, newBaker, newCustomer } from '../support/people';
import { uploadSamplePhoto } from '../support/pictures';

const market = await marketForFile();
const customer = await newCustomer(market);
const baker = await newBaker(market);
const outsider = await newCustomer(market);

const createChat = async (parties = {}) =>
  (await sharedDesign(market, { customer, baker, ...parties })).conversationId;
const createDesign = (owner = customer) => owner.saveDesign({ id: randomUUID(), ...sampleCake });
const sendText = (sender, conversationId, body = 'Hello', id = randomUUID()) =>
  sender.sendMessage({ conversationId, id, type: 'text', body });
const sendDesign = (sender, conversationId, fields) =>
  sender.sendMessage({ conversationId, id: randomUUID(), type: 'design', ...fields });
const listNumbers = async (conversationId, query = {}) =>
  (await baker.listMessages({ conversationId, ...query })).items.map(({ number }) => number);
const listChatIds = async (user, query = {}) =>
  (await user.listConversations(query)).items.map(({ id }) => id);

describe('conversations', () => {
  test('concurrent opens for one design return one conversation', async () => {
    const input = { bakerId: baker.id, designId: (await createDesign()).id };
    const [first, second] = await Promise.all([1, 2].map(() => customer.openConversation(input)));
    expect(first.id).toBe(second.id);
  });

  test('concurrent opens without a design return one conversation', async () => {
    const input = { bakerId: baker.id };
    const [first, second] = await Promise.all([1, 2].map(() => outsider.openConversation(input)));
    expect(first.id).toBe(second.id);
  });

  test('an empty conversation is not listed', async () => {
    const { id } = await customer.openConversation({ bakerId: baker.id });
    expect(await listChatIds(baker)).not.toContain(id);
  });

  test('a general conversation adopts the first design shared in it', async () => {
    const { id } = await customer.openConversation({ bakerId: baker.id });
    const { id: designId } = await createDesign();
    await sendDesign(customer, id, { designId });
    expect(await customer.openConversation({ bakerId: baker.id, designId })).toMatchObject({ id });
  });

  test('a design shared in a general conversation goes to its existing one', async () => {
    const { design, conversationId } = await sharedDesign(market, { customer, baker });
    const general = await customer.openConversation({ bakerId: baker.id });
    const message = await sendDesign(customer, general.id, { designId: design.id });
    expect(message.conversationId).toBe(conversationId);
  });

  test('a second design gets its own conversation', async () => {
    const chatId = await createChat();
    const message = await sendDesign(customer, chatId, { designId: (await createDesign()).id });
    expect(message.conversationId).not.toBe(chatId);
  });

  test('rejects a bakerId that is not a baker', () =>
    expectRefusal(customer.openConversation({ bakerId: outsider.id }), 'not_found'));
});

describe('inbox', () => {
  test('pages through chats that await the baker before newer answered ones', async () => {
    const owner = await newBaker(market);
    const older = await createChat({ baker: owner });
    const newer = await createChat({ baker: owner });
    const answered = (await openQuote(market, { customer, baker: owner })).conversationId;
    const { items, nextCursor } = await owner.listConversations({ limit: 1 });
    const remainingIds = await listChatIds(owner, { cursor: nextCursor });
    expect([items[0].id, ...remainingIds]).toEqual([newer, older, answered]);
  });

  test('pages through a customer’s chats by latest message', async () => {
    const owner = await newCustomer(market);
    const first = await createChat({ customer: owner });
    const second = await createChat({ customer: owner });
    await sendText(baker, first);
    const { items, nextCursor } = await owner.listConversations({ limit: 1 });
    const remainingIds = await listChatIds(owner, { cursor: nextCursor });
    expect([items[0].id, ...remainingIds]).toEqual([first, second]);
  });

  test('a quoted chat stops awaiting the baker once she reads it', async () => {
    const owner = await newBaker(market);
    const { conversationId } = await openQuote(market, { customer, baker: owner });
    const { number } = await sendText(customer, conversationId, 'Thanks');
    const newer = await openQuote(market, { customer, baker: owner });
    await owner.markMessagesRead({ conversationId, throughNumber: number });
    expect(await listChatIds(owner)).toEqual([newer.conversationId, conversationId]);
  });

  test('searches by name, ignoring case', async () => {
    const chatId = await createChat({ customer: await newCustomer(market, 'Sample Searchable') });
    expect(await listChatIds(baker, { q: ' SEARCHA ' })).toEqual([chatId]);
  });

  test('searches by a customer’s current name', async () => {
    const renamedCustomer = await newCustomer(market, 'Sample Former');
    const chatId = await createChat({ customer: renamedCustomer });
    await renamedCustomer.updateMe({ name: 'Sample Current' });
    expect(await listChatIds(baker, { q: 'current' })).toEqual([chatId]);
    expect(await listChatIds(baker, { q: 'former' })).toEqual([]);
  });

  test('a customer searches by business name', async () => {
    const searcher = await newCustomer(market);
    const chatId = await createChat({ customer: searcher });
    const { businessName } = await baker.getBakery();
    expect(await listChatIds(searcher, { q: businessName.toUpperCase() })).toEqual([chatId]);
    expect(await listChatIds(searcher, { q: 'unknown' })).toEqual([]);
  });

  test('treats a wildcard in the search as text', async () => {
    expect(await listChatIds(baker, { q: '%' })).toEqual([]);
  });
});

describe('messages', () => {
  test('stores no message if its notification cannot be stored', async () => {
    const chatId = await createChat();
    await market.services.pool.query(
      `alter table notifications add check (conversation_id <> '${chatId}' or user_id <> '${customer.id}')`,
    );
    await expectRefusal(sendText(baker, chatId), 'server_fault');
    expect(await listNumbers(chatId)).toEqual([1]);
  });

  test('a retry publishes the hints again', async () => {
    const chatId = await createChat();
    const { id } = await sendText(customer, chatId);
    // A restart flushes the hints of the first attempt.
    await market.whileDown(() => {});
    const { hints } = await listenAs(market, baker);
    await sendText(customer, chatId, 'Hello', id);
    await expect.poll(() => hints).toContainEqual(['messages', chatId]);
  });

  test('numbers concurrent messages without gaps', async () => {
    const chatId = await createChat();
    await Promise.all([customer, baker, customer, baker].map((user) => sendText(user, chatId)));
    expect(await listNumbers(chatId)).toEqual([5, 4, 3, 2, 1]);
  });

  test.each(['text', 'image', 'design'])('stores a retried %s message once', async (type) => {
    const { conversationId, design } = await sharedDesign(market, { customer, baker });
    const image = await uploadSamplePhoto(customer);
    const content = { body: 'Hello', imageId: image.id, designId: design.id };
    const input = { conversationId, id: randomUUID(), type, ...content };
    const replies = await Promise.all([1, 2, 3].map(() => customer.sendMessage(input)));
    replies.push(await customer.sendMessage(input), await sendText(baker, conversationId));
    expect(replies.map(({ number }) => number)).toEqual([2, 2, 2, 2, 3]);
  });

  test('another sender’s message id returns not_found', async () => {
    const { id } = await sendText(customer, await createChat(), 'Private');
    const chatId = await createChat({ customer: outsider });
    await expectRefusal(sendText(outsider, chatId, 'Hello', id), 'not_found');
  });

  test('lists only the messages after a number', async () => {
    const chatId = await createChat();
    await Promise.all([sendText(baker, chatId), sendText(baker, chatId)]);
    expect(await listNumbers(chatId, { after: 2 })).toEqual([3]);
  });

  test('continues from a cursor', async () => {
    const conversationId = await createChat();
    await Promise.all([sendText(baker, conversationId), sendText(baker, conversationId)]);
    const { nextCursor } = await baker.listMessages({ conversationId, limit: 1 });
    expect(await listNumbers(conversationId, { cursor: nextCursor })).toEqual([2, 1]);
  });

  test('accepts 2,000 multi-code-point characters', async () => {
    const body = 'कि'.repeat(2000);
    expect(await sendText(customer, await createChat(), body)).toMatchObject({ body });
  });

  test.each([
    ['too_long', 'a'.repeat(2001)],
    ['required', ' \n '],
  ])('rejects a body with %s', async (code, body) => {
    await expectFieldRefusal(sendText(customer, await createChat(), body), 'body', code);
  });

  test('the baker sees the latest request, with approximate coordinates', async () => {
    const { conversationId, design } = await sharedDesign(market, { customer, baker });
    const request = { requestedDeliveryAt: windowIn(market, 4), budgetMinor: 2000_00 };
    const fields = { ...request, designId: design.id, requestedLocality: bandra };
    await sendDesign(customer, conversationId, fields);
    expect(await baker.getConversation({ id: conversationId })).toMatchObject({
      ...request,
      requestedLocality: { name: bandra.name, lat: 19.06, lon: 72.83 },
    });
  });

  test('rejects an incomplete design', async () => {
    const { id: designId } = await customer.saveDesign({ id: randomUUID() });
    const reply = sendDesign(customer, await createChat(), { designId });
    await expectRefusal(reply, 'design_incomplete');
  });

  test('hints the recipient’s socket', async () => {
    const chatId = await createChat();
    const { hints } = await listenAs(market, customer);
    await sendText(baker, chatId);
    await expect.poll(() => hints).toContainEqual(['messages', chatId]);
  });
});

describe('access', () => {
  test.each([
    ['read a chat', (id) => outsider.getConversation({ id })],
    ['list messages', (conversationId) => outsider.listMessages({ conversationId })],
    ['send text', (id) => sendText(outsider, id)],
    ['mark read', (id) => outsider.markMessagesRead({ conversationId: id, throughNumber: 1 })],
  ])('a non-participant cannot %s', async (_name, callEndpoint) => {
    await expectRefusal(callEndpoint(await createChat()), 'not_found');
  });

  test('rejects another user’s design', async () => {
    const { id: designId } = await createDesign(outsider);
    await expectRefusal(sendDesign(customer, await createChat(), { designId }), 'not_found');
  });

  test('rejects another user’s image', async () => {
    const { id: imageId } = await uploadSamplePhoto(outsider);
    const input = { conversationId: await createChat(), id: randomUUID(), type: 'image', imageId };
    await expectRefusal(customer.sendMessage(input), 'not_found');
  });
});

describe('read receipts', () => {
  async function createPartlyReadChat() {
    const reader = await newCustomer(market);
    const id = await createChat({ customer: reader });
    await Promise.all([1, 2, 3].map(() => sendText(baker, id)));
    await reader.markMessagesRead({ conversationId: id, throughNumber: 2 });
    return { reader, id };
  }

  test('counts the received messages above the read number', async () => {
    const { reader, id } = await createPartlyReadChat();
    expect(await reader.getConversation({ id })).toMatchObject({ unreadCount: 2 });
    expect(await reader.countUnreadMessages()).toEqual({ count: 2 });
  });

  test('reports the read number to the sender', async () => {
    const { id } = await createPartlyReadChat();
    expect(await baker.getConversation({ id })).toMatchObject({ otherReadNumber: 2 });
  });
});

describe('an erased customer', () => {
  async function createChatWithErasedCustomer() {
    const erased = await newCustomer(market);
    await erased.openConversation({ bakerId: baker.id });
    const { conversationId } = await openQuote(market, { customer: erased, baker });
    const { db } = market.services;
    await db.deleteFrom('messages').where('senderId', '=', erased.id).execute();
    await db.deleteFrom('designs').where('customerId', '=', erased.id).execute();
    await db
      .updateTable('users')
      .set({ name: null, email: null, erasedAt: new Date() })
      .where('id', '=', erased.id)
      .execute();
    return conversationId;
  }

  test('leaves a readable conversation', async () => {
    const id = await createChatWithErasedCustomer();
    expect(await baker.getConversation({ id })).toMatchObject({
      other: { name: null },
      design: null,
      isClosed: true,
      lastMessage: { type: 'quote' },
    });
  });

  test('receives no messages', async () => {
    await expectRefusal(sendText(baker, await createChatWithErasedCustomer()), 'chat_closed');
  });
});
