import { businessDay } from '@cake-market/contract';
import sharp from 'sharp';
import { newBaker, newCustomer, newEmail, newPerson, PASSWORD } from '../support/people';
import { uploadSamplePhoto } from '../support/pictures';
import { button, expect, shown, signIn, tab, test } from './support/fixtures';
import * as steps from './support/steps';

async function createShop(market, businessName) {
  const baker = await newBaker(market, { businessName });
  const { id: imageId } = await uploadSamplePhoto(baker);
  await baker.savePortfolioItem({ imageId, caption: 'Sample cake' });
  return { baker, ...(await baker.getShopLink()) };
}

test('a visitor goes from the shop link to a paid order on the bake sheet @busy-week', async ({
  market,
  openApp,
}) => {
  test.slow();
  const { baker, url } = await createShop(market, 'Sample Festival Bakes');
  const customerPage = await openApp({ path: url });
  const bakerPage = await openApp({ as: baker });

  await test.step('sign up from the shop link', async () => {
    await button(customerPage, 'Start an order').click();
    await steps.createAccount(customerPage, 'customer', 'Sample Visitor');
    await expect(customerPage).toHaveURL(`/bakers/${baker.id}/share`);
  });

  await test.step('design a cake and request a quote', async () => {
    await steps.startDesign(customerPage);
    await button(customerPage, 'Use this design').click();
    await steps.selectWindow(customerPage);
    await button(customerPage, 'Ask for a quote').click();
  });

  await test.step('agree a price and pay', async () => {
    await steps.openChat(bakerPage, 'Sample Visitor');
    await steps.sendQuote(bakerPage, { price: '1500', fee: '100' });
    await steps.acceptQuote(customerPage, '₹1,600');
    await steps.addDeliveryAddress(customerPage, 'Bandra West');
    await steps.payOrder(customerPage, '₹1,600');
  });

  await test.step('print the bake sheet of the delivery day', async () => {
    const [order] = (await baker.listOrders({ status: 'confirmed' })).items;
    await bakerPage.goto(`/calendar/${businessDay(order.deliveryAt)}`);
    await button(bakerPage, 'Print bake sheet').click();
    const sheetEntry = bakerPage.frameLocator('#print-frame').locator('article');
    await expect(sheetEntry).toContainText(`#${order.number}`);
    await expect(sheetEntry).toContainText('Chocolate');
  });
});

test('a returning customer signs in from a shop link and lands on its request form', async ({
  market,
  openApp,
}) => {
  const { baker, url } = await createShop(market, 'नमूना बेकरी');
  const page = await openApp({ path: url });
  await button(page, 'Start an order').click();
  await signIn(page, (await newCustomer(market)).email);
  await expect(page).toHaveURL(`/bakers/${baker.id}/share`);
});

test('the destination survives a reload during profile set-up', async ({ market, openApp }) => {
  const { baker, url } = await createShop(market, 'Sample Reloaded');
  const email = newEmail();
  await market.visitor.register({ email, password: PASSWORD, role: 'customer' });
  const page = await openApp({ path: url });
  await button(page, 'Start an order').click();
  await signIn(page, email);
  await page.reload();
  await steps.setUpProfile(page, 'Sample Visitor');
  await expect(page).toHaveURL(`/bakers/${baker.id}/share`);
});

for (const role of ['baker', 'delivery'] as const) {
  test(`a ${role} account sees a shop without an order button`, async ({ market, openApp }) => {
    const { url } = await createShop(market, 'Sample Neighbour');
    const viewer = role === 'baker' ? await newBaker(market) : await newPerson(market, role);
    const page = await openApp({ as: viewer });
    await page.goto(url);
    await expect(button(page, 'Sample cake')).toBeVisible();
    await expect(button(page, /Start an order|Chat about a design/)).toHaveCount(0);
  });
}

test('an unknown shop link explains itself and leads to the start', async ({ openApp }) => {
  const page = await openApp({ path: '/s/no-such-shop' });
  await expect(shown(page, 'We couldn’t find this shop')).toBeVisible();
  await button(page, 'Go to Cake Market').click();
  await expect(button(page, 'Get started')).toBeVisible();
});

test('a baker copies her link from the Profile tab', async ({ market, openApp }) => {
  const { baker, url } = await createShop(market, 'Sample Copied');
  const page = await openApp({ as: baker, permissions: ['clipboard-read', 'clipboard-write'] });
  await tab(page, 'Profile').click();
  await button(page, /^Shop link and QR code/).click();
  await button(page, 'Copy link').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(url);
});

test('a baker saves her QR code as a PNG', async ({ market, openApp }) => {
  const { baker } = await createShop(market, 'Sample Printed');
  const page = await openApp({ as: baker, path: '/profile/shop-link' });
  const download = page.waitForEvent('download');
  await button(page, 'Save QR code').click();
  const image = sharp(await (await download).path());
  expect(await image.metadata()).toMatchObject({ format: 'png' });
});
