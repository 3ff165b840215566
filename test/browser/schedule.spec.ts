import { randomUUID } from 'node:crypto';
import { formatDate, formatDay, formatWindow } from '@cake-market/contract';
import { orderIn, sampleCake, windowIn } from '../support/journey';
import { newBaker, newCustomer, newRider } from '../support/people';
import { samplePhoto } from '../support/pictures';
import { saveSampleOutsideOrder } from '../support/schedule';
import { button, expect, field, locatedAt, shown, tab, test } from './support/fixtures';

/** Returns a day's cell, after paging to the next month if the calendar shows an earlier one. */
async function findDayCell(page, role, moment) {
  await button(page, 'Next month').waitFor();
  const cell = page.getByRole(role, { name: new RegExp(`^${formatDate(moment)}`) });
  if (!(await cell.isVisible())) await button(page, 'Next month').click();
  return cell;
}

test('a bake sheet lists an outside order and a paid order by due time', async ({
  market,
  openApp,
}) => {
  const baker = await newBaker(market);
  const rider = await newRider(market, baker);
  const cake = { message: 'hapPy <b>5th</b> & जन्मदिन', allergens: ['peanuts' as const] };
  const { order } = await orderIn(market, 'confirmed', { baker, rider, cake });
  const page = await openApp({ as: baker });
  await tab(page, 'Orders').click();
  await button(page, 'Calendar').click();
  await button(page, /^Availability/).click();
  await field(page, 'Cakes per day').fill('1');
  await button(page, 'Save').click();

  await (await findDayCell(page, 'button', order.deliveryAt)).click();
  await button(page, 'Add outside order').click();
  await expect(shown(page, 'This cake goes over your limit.')).toBeVisible();
  await field(page, 'Customer’s name').fill('Sample <i>Neighbour</i>');
  await button(page, /^Due: /).click();
  await (await findDayCell(page, 'radio', order.deliveryAt)).click();
  await page.getByRole('radio', { name: '9–11 am' }).click();
  await page.getByRole('radio', { name: 'Non-veg, has egg' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Over your limit: 2 of 1 booked')).toBeVisible();
  await expect(button(page, /Neighbour/)).toContainText('Non-veg, has egg');
  await button(page, 'Print bake sheet').click();

  const sheet = page.frameLocator('#print-frame');
  await expect(sheet.locator('.due')).toContainText([
    'Sample <i>Neighbour</i>',
    'Rider: Sample Rider',
  ]);
  await expect(sheet.locator('.message')).toHaveText(cake.message);
  await expect(sheet.locator('strong')).toHaveText([
    'Non-veg, has egg',
    'Veg · No peanuts · Eggless',
  ]);
});

test('a date filter hides a full baker and prefills the request', async ({ market, openApp }) => {
  const locality = { name: 'Shillong, Meghalaya, India', lat: 25.57, lon: 91.88 };
  const deliveryAt = windowIn(market, 5);
  await newBaker(market, { locality, businessName: 'Sample Free Bakes' });
  const fullBaker = await newBaker(market, { locality, businessName: 'Sample Full Bakes' });
  await fullBaker.saveScheduleSettings({ dailyCapacity: 1 });
  await saveSampleOutsideOrder(fullBaker, { deliveryAt });
  const customer = await newCustomer(market);
  await customer.saveDesign({ id: randomUUID(), ...sampleCake });
  const page = await openApp({ as: customer, ...locatedAt(locality) });
  await tab(page, 'Bakers').click();
  await expect(shown(page, 'Sample Full Bakes')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Free on my date' }).click();
  await (await findDayCell(page, 'radio', deliveryAt)).click();

  await expect(shown(page, `Free on ${formatDay(deliveryAt)}`)).toBeVisible();
  await expect(shown(page, 'Sample Free Bakes')).toBeVisible();
  await expect(shown(page, 'Sample Full Bakes')).toBeHidden();
  await shown(page, 'Sample Free Bakes').click();
  await button(page, 'Chat about a design').click();
  await expect(shown(page, formatWindow(deliveryAt))).toBeVisible();
});

test('saving an outside order waits for its photo to upload', async ({ market, openApp }) => {
  const baker = await newBaker(market);
  const { id } = await saveSampleOutsideOrder(baker, { deliveryAt: windowIn(market, 5) });
  const page = await openApp({ as: baker, path: `/outside-orders/${id}` });
  const file = { name: 'cake.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() };
  const pendingUploads = [];
  await page.route('**/api/v1/images', (route) => pendingUploads.push(route));
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await fileChooser).setFiles(file);
  await expect(button(page, 'Remove photo')).toBeVisible();

  await button(page, 'Save').click();
  await expect.poll(() => pendingUploads.length).toBe(1);
  await pendingUploads[0].continue();

  await expect.poll(async () => (await baker.getOutsideOrder({ id })).image).not.toBeNull();
});
