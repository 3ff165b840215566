import { randomUUID } from 'node:crypto';
import { GENERATION_TIMEOUT, GENERATIONS_PER_DAY } from '@cake-market/contract';
import type { Page } from '@playwright/test';
import { orderIn, sampleCake, sharedDesign } from '../support/journey';
import { newBaker, newCustomer, newEmail, PASSWORD } from '../support/people';
import { samplePhoto } from '../support/pictures';
import { runGeneration } from '../support/previews';
import { test, waitUntilSaved } from './support/builderFixtures';
import { button, expect, field, locatedAt, shown, tab } from './support/fixtures';

const API_URL = '**/api/**';
const SAVE_URL = /\/api\/v1\/designs\/[\w-]+$/;

const getRadio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

/** Leaves static files reachable, because a phone starts the app without a network. */
async function blockApi(page: Page) {
  await page.route(API_URL, (route) => route.abort());
  await page.routeWebSocket(API_URL, (socket) => socket.close());
  await page.reload();
  await expect(shown(page, 'You’re offline. Showing what was saved.')).toBeVisible();
}

/** Intercepts the next save only. */
async function interceptSave(page: Page, handleRoute) {
  let isIntercepted = false;
  await page.route(SAVE_URL, (route) => {
    if (isIntercepted || route.request().method() !== 'PUT') return route.fallback();
    isIntercepted = true;
    return handleRoute(route);
  });
}

function recordSaveResponses(page: Page) {
  const saves = [];
  page.on('response', (response) => {
    if (response.request().method() === 'PUT' && SAVE_URL.test(response.url()))
      saves.push(response);
  });
  return saves;
}

test('acceptance 1: a new customer sees the empty Design tab', async ({ openApp }) => {
  const page = await openApp();
  await button(page, 'Get started').click();
  await getRadio(page, 'Customer').click();
  await field(page, 'E-mail').fill(newEmail());
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await field(page, 'Your name').fill('Sample Customer');
  await field(page, 'Phone').fill('98765 43210');
  await button(page, 'Continue').click();
  await expect(shown(page, 'No designs yet — start one')).toBeVisible();
});

test('acceptance 2: generated previews appear and are saved to the design', async ({
  openApp,
  market,
}) => {
  const customer = await newCustomer(market);
  const page = await openApp({ as: customer });
  await button(page, 'Start a design').click();
  await field(page, 'How many guests?').fill('20');
  await button(page, 'Next').click();
  await getRadio(page, 'Heart').click();
  await button(page, 'Next').click();
  await getRadio(page, 'Mango').click();
  await tab(page, 'Preview').click();
  await button(page, 'Generate preview').click();

  await expect(getRadio(page, /^Preview \d$/)).toHaveCount(4);
  await expect(shown(page, 'AI illustration. The real cake may differ.')).toBeVisible();
  await expect(shown(page, '9 of 10 left today')).toBeVisible();
  const { items } = await customer.listDesigns({});
  expect(items).toMatchObject([{ size: '12', shape: 'heart', flavor: 'Mango' }]);
  expect(items[0].previews).toHaveLength(4);
});

test('acceptance 3: after ten generations a limit message appears and no call is made', async ({
  openBuilder,
  imageGenerator,
}) => {
  const { customer, id, page } = await openBuilder('preview');
  for (let count = 0; count < GENERATIONS_PER_DAY; count++) await runGeneration(customer, id);
  await button(page, 'Generate preview').click();
  await expect(shown(page, 'You’ve used today’s 10 previews.')).toBeVisible();
  expect(imageGenerator.callCount).toBe(GENERATIONS_PER_DAY);
});

test('a failed generation can be retried', async ({ openBuilder, imageGenerator }) => {
  const { page } = await openBuilder('preview');
  imageGenerator.result = [];
  await button(page, 'Generate preview').click();
  await expect(shown(page, 'You can still share your design as text.')).toBeVisible();
  imageGenerator.result = [await samplePhoto()];
  await button(page, 'Try again').click();
  await expect(getRadio(page, 'Preview 1')).toBeChecked();
});

test('a generation shows its progress, then a timeout, and a refusal of its retry', async ({
  market,
  openBuilder,
  imageGenerator,
}) => {
  const { page } = await openBuilder('preview');
  let finishGeneration;
  imageGenerator.result = new Promise((resolve) => (finishGeneration = resolve));
  await button(page, 'Generate preview').click();
  await expect(shown(page, 'Making your previews…')).toBeVisible();

  market.clock.advance(GENERATION_TIMEOUT);
  finishGeneration([]);
  await expect(shown(page, 'The preview took too long.')).toBeVisible();

  imageGenerator.result = 'refused';
  await button(page, 'Try again').click();
  await expect(shown(page, 'Try a different theme.')).toBeVisible();
  await expect(shown(page, '10 of 10 left today')).toBeVisible();
});

test('an offline draft with a photo survives a reload and syncs once', async ({
  openApp,
  market,
}) => {
  const customer = await newCustomer(market);
  const page = await openApp({ as: customer });
  const saves = recordSaveResponses(page);
  await blockApi(page);
  await button(page, 'Birthday').click();
  await tab(page, 'Extras').click();
  await field(page, 'Notes for the baker').pressSequentially('Less sugar');
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (
    await fileChooser
  ).setFiles({ name: 'cake.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
  await expect(button(page, 'Reference photo 1')).toBeVisible();
  await expect(shown(page, 'Saved on this device').first()).toBeVisible();

  await page.reload();
  await expect(field(page, 'Notes for the baker')).toHaveValue('Less sugar');
  await page.unroute(API_URL);
  await waitUntilSaved(page);
  expect((await customer.listDesigns({})).items).toMatchObject([
    { notes: 'Less sugar', referencePhotos: [expect.anything()] },
  ]);
  expect(saves).toHaveLength(1);
});

test('a starter reaches the Bakers tab in two taps', async ({ openApp, market }) => {
  const page = await openApp({ as: await newCustomer(market), ...locatedAt() });
  await button(page, 'Anniversary').click();
  await button(page, 'Find a baker').click();
  await expect(page).toHaveURL('/bakers');
  await expect(shown(page, 'Red velvet heart cake').last()).toBeVisible();
});

test('a link to a late step scrolls its tab into view', async ({ openBuilder }) => {
  const { page } = await openBuilder('notes');

  await expect(tab(page, 'Extras')).toBeInViewport({ ratio: 0.9 });
});

test('autosave keeps a trailing space in the field', async ({ openBuilder }) => {
  const { customer, id, page } = await openBuilder('theme');
  await field(page, 'Theme').fill('Jungle ');
  await expect.poll(async () => (await customer.getDesign({ id })).theme).toBe('Jungle');
  await waitUntilSaved(page);
  await expect(field(page, 'Theme')).toHaveValue('Jungle ');
});

test('over-long text is kept and shows its limit beside the field', async ({ openBuilder }) => {
  const { page } = await openBuilder('theme');
  const message = 'a'.repeat(41);
  await field(page, 'Message on the cake').fill(message);
  await expect(shown(page, /^Not saved$/)).toBeVisible();
  await page.reload();
  await expect(field(page, 'Message on the cake')).toHaveValue(message);
  await expect(shown(page, 'Use at most 40 characters.')).toBeVisible();
});

test('an edit after a lost response creates no copy', async ({ openBuilder }) => {
  const { customer, id, page } = await openBuilder('flavor');
  await interceptSave(page, async (route) => {
    await route.fetch();
    await getRadio(page, 'Coffee').click();
    await route.abort();
  });
  await getRadio(page, 'Mango').click();
  await expect(getRadio(page, 'Coffee')).toBeChecked();
  await waitUntilSaved(page);
  expect((await customer.listDesigns({})).items).toMatchObject([{ id, flavor: 'Coffee' }]);
});

test('after a conflict the builder continues in the copy', async ({ openBuilder }) => {
  const { customer, id, page } = await openBuilder('flavor');
  await interceptSave(page, async (route) => {
    await customer.saveDesign({ id, ...sampleCake, flavor: 'Vanilla' });
    await route.continue();
  });
  await getRadio(page, 'Mango').click();
  await expect(shown(page, 'Yours is saved as a copy.')).toBeVisible();
  await getRadio(page, 'Coffee').click();
  await waitUntilSaved(page);
  expect((await customer.listDesigns({})).items).toMatchObject([
    { flavor: 'Coffee' },
    { id, flavor: 'Vanilla' },
  ]);
});

test('a design shared offline after a conflicting edit is shared as the copy', async ({
  market,
  openApp,
}) => {
  const { customer, baker, design, conversationId } = await sharedDesign(market);
  const page = await openApp({ as: customer, path: '/chats' });
  await expect(button(page, /Sample Bakes/)).toBeVisible();
  await tab(page, 'Design').click();
  await shown(page, 'Chocolate cake').first().click();
  await tab(page, 'Flavour').click();
  await page.route(API_URL, (route) => route.abort());
  await getRadio(page, 'Mango').click();
  await button(page, 'Back').click();
  await tab(page, 'Chats').click();
  await button(page, /Sample Bakes/).click();
  await button(page, 'Share a design').click();
  await button(page, 'Ask for a quote').click();
  await customer.saveDesign({ id: design.id, ...sampleCake, flavor: 'Vanilla' });

  await page.unroute(API_URL);

  await expect(page).toHaveURL(new RegExp(`/chats/(?!${conversationId})`));
  const [request] = (await baker.listConversations({})).items;
  expect(request.design!.cake.flavor).toBe('Mango');
  expect(request.design!.designId).not.toBe(design.id);
});

test('a paid design is not offered for a request to another baker', async ({ market, openApp }) => {
  const { customer } = await orderIn(market, 'confirmed');
  await customer.saveDesign({ id: randomUUID(), ...sampleCake, flavor: 'Mango' });
  const page = await openApp({
    as: customer,
    path: `/bakers/${(await newBaker(market)).id}/share`,
  });
  await expect(shown(page, 'Mango cake')).toBeVisible();
  await expect(shown(page, 'Chocolate cake')).toBeHidden();
});

test('"Find a baker" copies an ordered design', async ({ market, openApp }) => {
  const { customer, design } = await orderIn(market, 'confirmed');
  const page = await openApp({ as: customer, path: `/designs/${design.id}?step=preview` });
  await button(page, 'Find a baker').click();
  await expect
    .poll(async () => (await customer.listDesigns({})).items)
    .toMatchObject([
      { status: 'draft', flavor: 'Chocolate' },
      { status: 'ordered', id: design.id },
    ]);
});

test('a rejected draft shows the reason and can be retried', async ({ openBuilder }) => {
  const { customer, id, page } = await openBuilder('flavor');
  const error = { code: 'too_many_tries', params: { minutes: 1 } };
  await interceptSave(page, (route) => route.fulfill({ status: 429, json: { error } }));
  await getRadio(page, 'Mango').click();
  await expect(shown(page, 'Too many tries.')).toBeVisible();
  await button(page, 'Try again').click();
  await waitUntilSaved(page);
  expect((await customer.getDesign({ id })).flavor).toBe('Mango');
});

test('a deleted design leaves the list and the server', async ({ openBuilder }) => {
  const { customer, page } = await openBuilder('size');
  await button(page, 'Back').click();
  await button(page, 'Delete Chocolate cake').click();
  await button(page, 'Delete design').click();
  await expect(shown(page, 'No designs yet — start one')).toBeVisible();
  await expect.poll(async () => (await customer.listDesigns({})).items).toEqual([]);
});
