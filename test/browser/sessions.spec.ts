import { orderIn, sharedDesign } from '../support/journey';
import { newBaker, newCustomer } from '../support/people';
import { button, expect, field, locatedAt, shown, signIn, tab, test } from './support/fixtures';
import { readDeviceStorage } from './support/storage';

const API_URL = '**/api/**';
const SEND_URL = '**/conversations/*/messages/*';
const MESSAGE_TEXT = 'Is Saturday free?';
const REFUSED_RESPONSE = {
  status: 429,
  json: { error: { code: 'too_many_tries', params: { minutes: 1 } } },
};

const getMessageBubble = (page) => page.getByRole('article').filter({ hasText: MESSAGE_TEXT });

/** The send is refused, so the message stays in the outbox. */
async function openChatWithUnsentMessage(market, openApp) {
  const chat = await sharedDesign(market);
  const page = await openApp({ as: chat.customer, path: `/chats/${chat.conversationId}` });
  await page.context().route(SEND_URL, (route) => route.fulfill(REFUSED_RESPONSE));
  await field(page, 'Message').fill(MESSAGE_TEXT);
  await button(page, 'Send').click();
  await expect(button(page, 'Send again')).toBeVisible();
  return { ...chat, page };
}

/** Ends the session while a message is queued. The message is eligible to be sent afterwards. */
async function expireSessionWithQueuedMessage(market, openApp) {
  const { customer, conversationId } = await sharedDesign(market);
  const page = await openApp({ as: customer, path: `/chats/${conversationId}` });
  await page.route(
    SEND_URL,
    async (route) => {
      await customer.logout({ everywhere: true });
      await route.continue();
    },
    { times: 1 },
  );
  await field(page, 'Message').fill(MESSAGE_TEXT);
  await button(page, 'Send').click();
  await expect(button(page, 'Get started')).toBeVisible();
  return { customer, conversationId, page };
}

async function openSecondTab(page) {
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  return secondTab;
}

test('an order link opens after sign-in, also after a reload midway', async ({
  market,
  openApp,
}) => {
  const { customer, order } = await orderIn(market, 'confirmed');
  const page = await openApp({ path: `/orders/${order.id}` });
  await button(page, 'Get started').click();
  await expect(page).toHaveURL('/sign-up');
  await page.reload();
  await signIn(page, customer.email);
  await expect(shown(page, 'Your order is confirmed')).toBeVisible();
});

test('after an expired session the same account resumes its chat and sends its message', async ({
  market,
  openApp,
}) => {
  const { customer, page } = await expireSessionWithQueuedMessage(market, openApp);
  await signIn(page, customer.email);
  await expect(field(getMessageBubble(page), 'Sent')).toBeVisible();
});

test('another account neither sees nor sends an expired session’s work', async ({
  market,
  openApp,
}) => {
  const { conversationId, page } = await expireSessionWithQueuedMessage(market, openApp);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await signIn(page, (await newCustomer(market)).email);
  await tab(page, 'Chats').click();
  await expect(shown(page, 'No chats yet')).toBeVisible();
  expect(requestedUrls.filter((url) => url.includes(conversationId))).toEqual([]);
});

test('an order stays readable after a reload with the server unreachable', async ({
  market,
  openApp,
}) => {
  const { customer, order } = await orderIn(market, 'confirmed');
  const page = await openApp({ as: customer, path: `/orders/${order.id}` });
  await expect.poll(() => readDeviceStorage(page)).toContain('Sample House');
  await page.route(API_URL, (route) => route.abort());
  await page.routeWebSocket('**/live', (socket) => socket.close());
  await page.reload();
  await expect(shown(page, 'Your order is confirmed')).toBeVisible();
  await expect(button(page, 'Cancel order')).toBeDisabled();
});

test('signing out with an unsent message warns, then deletes it', async ({ market, openApp }) => {
  const { customer, page } = await openChatWithUnsentMessage(market, openApp);
  await page.goto('/account');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('Something is still unsent');
  await button(page, 'Sign out anyway').click();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(customer.id);
});

test('signing out warns about text that was typed in a chat', async ({ market, openApp }) => {
  const { customer, conversationId } = await sharedDesign(market);
  const page = await openApp({ as: customer, path: `/chats/${conversationId}` });
  await field(page, 'Message').fill(MESSAGE_TEXT);
  await button(page, 'Back').click();
  await tab(page, 'Account').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('Something is still unsent');
});

test('the device stores the current baker search and no earlier one', async ({
  market,
  openApp,
}) => {
  const locality = { name: 'Shimla, Himachal Pradesh, India', lat: 31.1, lon: 77.17 };
  await newBaker(market, { locality, businessName: 'Sample Hill Bakes' });
  const page = await openApp({
    as: await newCustomer(market),
    path: '/bakers',
    ...locatedAt(locality),
  });
  await expect.poll(() => readDeviceStorage(page)).toContain('Sample Hill Bakes');

  await button(page, /^Deliver to/).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Kothrud, Pune');
  await button(page, /^Kothrud/)
    .first()
    .click();

  await expect.poll(() => readDeviceStorage(page)).not.toContain('Sample Hill Bakes');
});

test('a message removed in one tab is removed in the other', async ({ market, openApp }) => {
  const { page } = await openChatWithUnsentMessage(market, openApp);
  await button(await openSecondTab(page), 'Remove').click();
  await expect(getMessageBubble(page)).toHaveCount(0);
});

test('only one of two tabs sends a queued message', async ({ market, openApp }) => {
  const { page } = await openChatWithUnsentMessage(market, openApp);
  const secondTab = await openSecondTab(page);
  await expect(button(secondTab, 'Send again')).toBeVisible();
  let requestCount = 0;
  await page.context().route(SEND_URL, (route) => {
    requestCount++;
    return route.continue();
  });
  await button(page, 'Send again').click();
  await expect(field(getMessageBubble(secondTab), 'Sent')).toBeVisible();
  expect(requestCount).toBe(1);
});

test('signing in in one tab signs in the other', async ({ market, openApp }) => {
  const page = await openApp();
  await signIn(await openSecondTab(page), (await newCustomer(market)).email);
  await expect(tab(page, 'Account')).toBeVisible();
});

test('a late refusal does not restore a message that has left the outbox', async ({
  market,
  openApp,
}) => {
  const { page } = await openChatWithUnsentMessage(market, openApp);
  await page.context().unroute(SEND_URL);
  const heldRoutes = [];
  await page.route(SEND_URL, (route) =>
    heldRoutes.length ? route.continue() : heldRoutes.push(route),
  );
  await button(page, 'Send again').click();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await expect(field(getMessageBubble(await openSecondTab(page)), 'Sent')).toBeVisible();

  await heldRoutes[0].fulfill(REFUSED_RESPONSE);

  // Signing out asks for confirmation unless the outbox is empty.
  await button(page, 'Back').click();
  await tab(page, 'Account').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Get started')).toBeVisible();
});
