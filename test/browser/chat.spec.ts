import { randomUUID } from 'node:crypto';
import {
  DELETION_GRACE_PERIOD,
  describeProblem,
  PING_INTERVAL,
  SECOND,
} from '@cake-market/contract';
import { sql } from 'kysely';
import { sampleCake, sharedDesign } from '../support/journey';
import { samplePhoto } from '../support/pictures';
import { button, expect, field, shown, tab, test } from './support/fixtures';
import { readDeviceStorage } from './support/storage';

const POLLING_BANNER = /Live updates are interrupted/;
const SEND_URL = '**/conversations/*/messages/*';

const getBubble = (page, text) => page.getByRole('article').filter({ hasText: text });

const sendAsBaker = ({ baker, conversationId }, body) =>
  baker.sendMessage({ conversationId, id: randomUUID(), type: 'text', body });

async function sendFromComposer(page, body) {
  await field(page, 'Message').fill(body);
  await button(page, 'Send').click();
}

/** Returns the body, or else the type, of each message after the design, oldest first. */
async function listStoredMessages({ baker, conversationId }) {
  const { items } = await baker.listMessages({ conversationId, after: 1 });
  return items.map(({ type, body }) => body || type).reverse();
}

const waitUntilPersisted = (page, text) =>
  expect.poll(() => readDeviceStorage(page)).toContain(text);

async function openCustomerChat(market, openApp) {
  const chat = await sharedDesign(market);
  const page = await openApp({ as: chat.customer, path: `/chats/${chat.conversationId}` });
  await expect(button(page, 'See the full design')).toBeVisible();
  return { chat, page };
}

test('acceptance 11: an offline message shows "Sending" and goes out on reconnect', async ({
  market,
  openApp,
}) => {
  const { chat, page } = await openCustomerChat(market, openApp);
  await page.context().setOffline(true);
  await sendFromComposer(page, 'Is Saturday free?');
  await expect(getBubble(page, 'Is Saturday free?')).toContainText('Sending');
  expect(await listStoredMessages(chat)).toEqual([]);

  await page.context().setOffline(false);
  await expect(field(getBubble(page, 'Is Saturday free?'), 'Sent')).toBeVisible();
  expect(await listStoredMessages(chat)).toEqual(['Is Saturday free?']);
});

test('a photo queued offline survives a reload and keeps its order', async ({
  market,
  openApp,
}) => {
  const { chat, page } = await openCustomerChat(market, openApp);
  await waitUntilPersisted(page, chat.copy.id);
  // Blocks only the API, so that the reload can still fetch the app.
  await page.route('**/api/**', (route) => route.abort());
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, 'Send photos').click();
  const file = { name: 'cake.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() };
  await (await fileChooser).setFiles(file);
  await expect(button(page, 'Open photo')).toBeVisible();
  await sendFromComposer(page, 'Like this one');
  await expect(shown(page, 'Sending')).toHaveCount(2);

  await waitUntilPersisted(page, 'Like this one');
  await page.reload();
  await expect(shown(page, 'Sending')).toHaveCount(2);
  await page.unroute('**/api/**');
  await expect(shown(page, 'Sending')).toHaveCount(0);
  expect(await listStoredMessages(chat)).toEqual(['image', 'Like this one']);
});

test('a lost response results in one message', async ({ market, openApp }) => {
  const { chat, page } = await openCustomerChat(market, openApp);
  await page.route(SEND_URL, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const retryResponse = page.waitForResponse(SEND_URL);
  await sendFromComposer(page, 'Only once');
  await retryResponse;
  await expect(field(getBubble(page, 'Only once'), 'Sent')).toBeVisible();
  await expect(getBubble(page, 'Only once')).toHaveCount(1);
  expect(await listStoredMessages(chat)).toEqual(['Only once']);
});

test('a refused message shows the reason and can be sent again', async ({ market, openApp }) => {
  const { chat, page } = await openCustomerChat(market, openApp);
  const setBakerDeletion = (deletionRequestedAt) =>
    market.services.db
      .updateTable('users')
      .set({ deletionRequestedAt })
      .where('id', '=', chat.baker.id)
      .execute();
  await button(page, 'Share a design').click();
  await setBakerDeletion(new Date());
  await button(page, 'Ask for a quote').click();
  await expect(page.getByRole('alert')).toContainText(describeProblem({ code: 'no_new_business' }));

  await setBakerDeletion(null);
  await button(page, 'Send again').click();
  await expect.poll(() => listStoredMessages(chat)).toEqual(['design']);
});

test('a dropped socket shows the retry banner and falls back to polling', async ({
  market,
  openApp,
}) => {
  const { chat, page } = await openCustomerChat(market, openApp);
  await page.routeWebSocket('**/live', (socket) => socket.close());
  await page.reload();
  await expect(shown(page, POLLING_BANNER)).toBeVisible();
  await sendAsBaker(chat, 'Fetched by polling');
  await expect(getBubble(page, 'Fetched by polling')).toBeVisible();
});

test('a stalled socket shows the retry banner and falls back to polling', async ({
  market,
  openApp,
}) => {
  const { chat, page } = await openCustomerChat(market, openApp);
  // Forwards the first handshake response and no later event.
  let isStalled = false;
  await page.routeWebSocket('**/live', (socket) => {
    socket.connectToServer().onMessage((event) => {
      if (!isStalled) socket.send(event);
      isStalled = true;
    });
  });
  await page.clock.install();
  await page.reload();
  await expect.poll(() => isStalled).toBe(true);
  await expect(async () => {
    await page.clock.fastForward(PING_INTERVAL);
    await expect(shown(page, POLLING_BANNER)).toBeVisible({ timeout: SECOND });
  }).toPass();
  await sendAsBaker(chat, 'Fetched by polling');
  await expect(getBubble(page, 'Fetched by polling')).toBeVisible();
});

test('opening a chat clears the unread badge and shows the sender a read mark', async ({
  market,
  openApp,
}) => {
  const { chat, page } = await openCustomerChat(market, openApp);
  const bakerPage = await openApp({ as: chat.baker });
  await expect(tab(bakerPage, 'Inbox')).toContainText('1');
  await expect(tab(bakerPage, 'Inbox')).toHaveAccessibleName('Inbox, 1 unread');
  await button(bakerPage, /Sample Customer/).click();
  await expect(field(page, 'Read')).toBeVisible();
  await button(bakerPage, 'Back').click();
  await expect(tab(bakerPage, 'Inbox')).not.toContainText('1');
});

test('the composer keeps its draft across a reload', async ({ market, openApp }) => {
  const { page } = await openCustomerChat(market, openApp);
  await field(page, 'Message').fill('Unfinished');
  await waitUntilPersisted(page, 'Unfinished');
  await page.reload();
  await expect(field(page, 'Message')).toHaveValue('Unfinished');
});

test('sharing another design switches to its own chat', async ({ market, openApp }) => {
  const { chat, page } = await openCustomerChat(market, openApp);
  await chat.customer.saveDesign({ id: randomUUID(), ...sampleCake, flavor: 'Mango' });
  await button(page, 'Share a design').click();
  await page.getByRole('radio', { name: 'Mango cake' }).click();
  await button(page, 'Ask for a quote').click();
  await expect(field(getBubble(page, 'Mango cake'), 'Sent')).toBeVisible();
  await expect(getBubble(page, 'Chocolate cake')).toHaveCount(0);
});

test('a chat of 5,000 messages loads one page, then older ones on scroll', async ({
  market,
  openApp,
}) => {
  const { customer, baker, conversationId } = await sharedDesign(market);
  await sql`
    insert into messages (id, conversation_id, number, sender_id, recipient_id, type, body, sent_at)
    select gen_random_uuid(), ${conversationId}, number, ${baker.id}, ${customer.id}, 'text',
      'Message ' || number, now()
    from generate_series(2, 5000) as number
  `.execute(market.services.db);
  const page = await openApp({ as: customer, path: `/chats/${conversationId}` });
  await expect(getBubble(page, 'Message 5000')).toBeInViewport();
  await expect(getBubble(page, 'Message 4930')).toHaveCount(0);

  await expect(async () => {
    await page.getByRole('article').last().scrollIntoViewIfNeeded();
    expect(await getBubble(page, 'Message 4930').count()).toBe(1);
  }).toPass();
});

test('erasing a user removes her messages from the other party’s device', async ({
  market,
  openApp,
}) => {
  const { chat, page } = await openCustomerChat(market, openApp);
  await sendAsBaker(chat, 'Personal detail');
  await waitUntilPersisted(page, 'Personal detail');

  await chat.baker.requestDeletion();
  market.clock.advance(DELETION_GRACE_PERIOD);
  await market.sweep();
  await expect(page.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(getBubble(page, 'Personal detail')).toHaveCount(0);
  await expect.poll(() => readDeviceStorage(page)).not.toContain('Personal detail');
});
