import type { Page } from '@playwright/test';
import { orderIn } from '../support/journey';
import { newBaker, newCustomer, newPerson, northOf } from '../support/people';
import { samplePhoto, uploadSamplePhoto } from '../support/pictures';
import { button, expect, field, locatedAt, shown, tab, test } from './support/fixtures';

// Tests share a database, so each search test uses a city of its own.
const indore = { name: 'Indore, Madhya Pradesh, India', lat: 22.72, lon: 75.83 };
const nagpur = { name: 'Nagpur, Maharashtra, India', lat: 21.15, lon: 79.08 };
const bhopal = { name: 'Bhopal, Madhya Pradesh, India', lat: 23.25, lon: 77.4 };
const patna = { name: 'Patna, Bihar, India', lat: 25.59, lon: 85.14 };
const surat = { name: 'Surat, Gujarat, India', lat: 21.2, lon: 72.83 };
const kanpur = { name: 'Kanpur, Uttar Pradesh, India', lat: 26.47, lon: 80.35 };

const getBakerCards = (page: Page) => button(page, / away/);

async function choosePhotos(page: Page, buttonName: string, photoCount: number) {
  const file = { name: 'cake.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() };
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await fileChooser).setFiles(Array(photoCount).fill(file));
}

test('acceptance 4: a baker 10 km away with radius 15 is listed, and one 30 km away is not', async ({
  openApp,
  market,
}) => {
  await newBaker(market, {
    businessName: 'Sample Near',
    locality: northOf(indore, 10),
    radiusKm: 15,
  });
  await newBaker(market, {
    businessName: 'Sample Far',
    locality: northOf(indore, 30),
    radiusKm: 50,
  });
  const page = await openApp({ as: await newCustomer(market), ...locatedAt(indore) });
  await tab(page, 'Bakers').click();
  await expect(getBakerCards(page)).toHaveText([/Sample Near.*10 km away/]);
});

test('acceptance 5: with location permission refused, an address field finds bakers', async ({
  openApp,
  market,
}) => {
  await newBaker(market, { businessName: 'Sample Nagpur', locality: nagpur });
  const page = await openApp({ as: await newCustomer(market) });
  await tab(page, 'Bakers').click();
  await expect(shown(page, 'Location is off')).toBeVisible();
  await field(page, 'Delivery address').fill('Nagpur');
  await button(page, nagpur.name).click();
  await expect(getBakerCards(page)).toHaveText([/Sample Nagpur/]);
});

test('acceptance 12: a 5-star review raises the baker’s rating count by 1', async ({
  openApp,
  market,
}) => {
  const { customer, baker, order } = await orderIn(market, 'delivered');
  const bakerPage = await openApp({ as: baker, path: '/profile' });
  await expect(button(bakerPage, /Sample Bakes/)).toContainText('New');

  const page = await openApp({ as: customer, path: `/orders/${order.id}` });
  await page.getByRole('radio', { name: '5 stars' }).click();
  await field(page, 'Your review').fill('Exactly as designed');
  await choosePhotos(page, 'Add a photo', 1);
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Submit review').click();

  await expect(button(page, 'Open the photo from Sample')).toBeVisible();
  await expect(button(bakerPage, /Sample Bakes/)).toContainText('5.0(1 review)');
});

test('a baker replies to a review', async ({ openApp, market }) => {
  const { customer, baker, order } = await orderIn(market, 'delivered');
  await customer.reviewOrder({ orderId: order.id, rating: 4 });
  const page = await openApp({ as: baker });
  await page.goto(`/bakers/${baker.id}/reviews`);
  await button(page, 'Reply').click();
  await field(page, 'Your reply').fill('Thank you');
  await button(page, 'Post reply').click();
  await expect(shown(page, 'Baker’s reply')).toBeVisible();
});

test('a new baker sets up her bakery, base prices and portfolio', async ({ openApp, market }) => {
  const baker = await newPerson(market, 'baker');
  const page = await openApp({ as: baker });
  await field(page, 'Business name').fill('Sample Oven');
  await field(page, 'Locality').fill('Kothrud, Pune');
  await button(page, /^Kothrud, Pune/).click();
  await field(page, 'Street address').fill('12 Sample Lane');
  await field(page, 'Delivery radius in km').fill('7.5 km');
  await field(page, 'Bio').fill('Eggless celebration cakes.');
  await page.getByRole('checkbox', { name: 'Eggless' }).click();
  await field(page, 'FSSAI number').fill('2152 1000 0001 23');
  await button(page, 'Open my bakery').click();

  await tab(page, 'Profile').click();
  await button(page, 'Set your base prices').click();
  await field(page, '8 inch, in ₹').fill('Rs. 1,200/-');
  await button(page, 'Save').click();

  await button(page, 'Add 3 photos of your cakes').click();
  await choosePhotos(page, 'Add photos', 3);
  await expect(shown(page, '3 of 30 photos')).toBeVisible();
  await button(page, /Add a caption/)
    .first()
    .click();
  await field(page, 'Caption').fill('Mango cake');
  await button(page, 'Save').click();
  await expect(button(page, /Mango cake/)).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, /Sample Oven/)).toContainText('From ₹1,200');
  await button(page, 'Share your shop link').click();
  await button(page, 'Save QR code').click();
  await button(page, 'Back').click();
  await expect(tab(page, 'Profile')).toBeVisible();
  await expect(shown(page, 'Complete your profile')).toBeHidden();
  expect(await baker.getBakery()).toMatchObject({
    radiusKm: 7.5,
    dietarySupport: ['eggless'],
    fssaiNumber: '21521000000123',
  });
});

test('retrying an upload after a lost response adds each photo once', async ({
  openApp,
  market,
}) => {
  const baker = await newBaker(market);
  const page = await openApp({ as: baker, path: '/profile/portfolio' });
  await page.route(
    '**/bakery/portfolio/*',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await choosePhotos(page, 'Add photos', 2);
  await button(page, 'Try again').click();
  await expect(button(page, 'Add photos')).toBeVisible();
  expect((await baker.listPortfolio({ bakerId: baker.id })).items).toHaveLength(2);
});

test('a paused baker’s page opens a chat instead of the request form', async ({
  openApp,
  market,
}) => {
  const baker = await newBaker(market);
  await baker.setBakeryPaused({ isPaused: true });
  const page = await openApp({ as: await newCustomer(market) });
  await page.goto(`/bakers/${baker.id}`);

  await button(page, 'Ask a question').click();

  await expect(field(page, 'Message')).toBeVisible();
});

test('the list works when map tiles fail to load', async ({ openApp, market }) => {
  await newBaker(market, { locality: bhopal });
  const page = await openApp({
    as: await newCustomer(market),
    path: '/bakers',
    ...locatedAt(bhopal),
  });
  await page.route('https://tiles.example/**', (route) => route.abort());
  const failedTile = page.waitForEvent('requestfailed', (request) =>
    request.url().includes('tiles.example'),
  );
  await button(page, 'Map').click();
  await failedTile;
  await button(page, 'List').click();
  await getBakerCards(page).click();
  await expect(button(page, 'Chat about a design')).toBeVisible();
});

test('changing "Deliver to" replaces the device location, also after a reload', async ({
  openApp,
  market,
}) => {
  await newBaker(market, { locality: patna });
  const page = await openApp({
    as: await newCustomer(market),
    path: '/bakers',
    ...locatedAt(patna),
  });
  await expect(getBakerCards(page)).toHaveCount(1);
  await button(page, /^Deliver to/).click();
  await field(page, 'Delivery address').fill('Shimla');
  await button(page, /^Shimla, /)
    .first()
    .click();
  await page.reload();
  await expect(shown(page, 'No bakers near you')).toBeVisible();
});

test('the sort and the name search update the list', async ({ openApp, market }) => {
  await newBaker(market, { businessName: 'Sample Near', locality: surat });
  const cheapBaker = await newBaker(market, {
    businessName: 'Sample Cheap',
    locality: northOf(surat, 5),
  });
  await cheapBaker.saveBasePrices({ basePrices: [{ size: '6', priceMinor: 500_00 }] });
  const page = await openApp({
    as: await newCustomer(market),
    path: '/bakers',
    ...locatedAt(surat),
  });
  await button(page, 'Nearest first').click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await expect(getBakerCards(page)).toHaveText([/Sample Cheap/, /Sample Near/]);
  await button(page, 'Search by name').click();
  await field(page, 'Bakery name').fill('near');
  await expect(getBakerCards(page)).toHaveText([/Sample Near/]);
});

test('"Find a baker" starts from the design’s dietary flags', async ({ openApp, market }) => {
  await newBaker(market, { businessName: 'Sample Eggless', locality: kanpur });
  await newBaker(market, { businessName: 'Sample Classic', locality: kanpur, dietarySupport: [] });
  const page = await openApp({ as: await newCustomer(market), ...locatedAt(kanpur) });
  await button(page, 'Birthday').click();
  await tab(page, 'Dietary').click();
  await page.getByRole('checkbox', { name: 'Eggless' }).click();
  await tab(page, 'Preview').click();
  await button(page, 'Find a baker').click();
  await expect(shown(page, 'Finding a baker for')).toBeVisible();
  await expect(getBakerCards(page)).toHaveText([/Sample Eggless/]);
});

test('"Make one like this" starts a design from the photo in the viewer', async ({
  openApp,
  market,
}) => {
  const [customer, baker] = [await newCustomer(market), await newBaker(market)];
  const imageIds = [];
  for (const caption of ['Older cake', 'Newer cake']) {
    const { id } = await uploadSamplePhoto(baker);
    await baker.savePortfolioItem({ imageId: id, caption });
    imageIds.push(id);
  }
  const page = await openApp({ as: customer });
  await page.goto(`/bakers/${baker.id}`);
  await button(page, 'Newer cake').click();
  await button(page, 'Next photo').click();
  await expect(shown(page, 'Older cake')).toBeVisible();
  await button(page, 'Make one like this').click();
  await expect
    .poll(async () => (await customer.listDesigns({})).items)
    .toMatchObject([{ referencePhotos: [{ id: imageIds[0] }] }]);
});
