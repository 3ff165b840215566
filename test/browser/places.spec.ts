import { orderIn, sampleAddress } from '../support/journey';
import { newBaker, newCustomer } from '../support/people';
import { button, expect, field, locatedAt, shown, tab, test } from './support/fixtures';

const LOCALITY_LABEL = 'Locality';
const MAP_UNAVAILABLE = 'The map isn’t available right now.';

/** Opens the checkout's address form, which has a place field and a pin picker. */
async function openAddressForm({ market, openApp }, blockedUrl?: RegExp) {
  const { customer, order } = await orderIn(market, 'pending_payment');
  await customer.setOrderAddress({ id: order.id, ...sampleAddress });
  const page = await openApp({ as: customer });
  if (blockedUrl) await page.route(blockedUrl, (route) => route.abort());
  await page.goto(`/checkout/${order.id}/address`);
  await expect(field(page, LOCALITY_LABEL)).toHaveValue('Bandra West, Mumbai');
  const getSavedLocality = async () => (await customer.getOrder({ id: order.id })).address.locality;
  return { page, getSavedLocality };
}

test('selecting a match sets the locality', async ({ market, openApp }) => {
  const { page, getSavedLocality } = await openAddressForm({ market, openApp });
  const name = 'Bandra East, Mumbai, Maharashtra, India';
  await field(page, LOCALITY_LABEL).fill('bandra e');
  await button(page, name).click();
  await button(page, 'Save address').click();
  await expect.poll(getSavedLocality).toMatchObject({ name });
});

test('text without a selected match clears the previous locality', async ({ market, openApp }) => {
  const { page } = await openAddressForm({ market, openApp });
  await field(page, LOCALITY_LABEL).fill('Xyzzy');
  await expect(shown(page, /Try a nearby locality/)).toBeVisible();
  await button(page, 'Save address').click();
  await expect(shown(page, 'This is needed.')).toBeVisible();
});

test('a search without a connection shows an offline message', async ({ market, openApp }) => {
  const { page } = await openAddressForm({ market, openApp });
  await page.context().setOffline(true);
  await field(page, LOCALITY_LABEL).fill('bandra w');
  await expect(shown(page, /Matches will appear/)).toBeVisible();
});

const pinGestures = {
  'a tap': (page) => page.getByRole('group', { name: 'Map' }).click({ position: { x: 80, y: 40 } }),
  'a drag': (page) =>
    button(page, 'Pin').dragTo(page.getByRole('group', { name: 'Map' }), {
      targetPosition: { x: 100, y: 60 },
      steps: 5,
    }),
  'an arrow key': (page) => button(page, 'Pin').press('ArrowUp'),
};

for (const [gesture, movePinNorth] of Object.entries(pinGestures))
  test(`${gesture} moves the pin`, async ({ market, openApp }) => {
    const { page, getSavedLocality } = await openAddressForm({ market, openApp });
    await expect(button(page, 'Pin')).toBeInViewport();
    await movePinNorth(page);
    await button(page, 'Save address').click();
    await expect
      .poll(async () => (await getSavedLocality()).lat)
      .toBeGreaterThan(sampleAddress.locality.lat);
  });

for (const [resource, url] of Object.entries({
  tiles: /tiles\.example/,
  scripts: /LeafletMap.*\.js/,
}))
  test(`a note appears when the map's ${resource} fail to load`, async ({ market, openApp }) => {
    const { page } = await openAddressForm({ market, openApp }, url);
    await expect(shown(page, MAP_UNAVAILABLE)).toBeVisible();
  });

test('a marker label is rendered as text', async ({ market, openApp }) => {
  const businessName = '<b>Sample</b> Bakes';
  const locality = { name: 'Adyar, Chennai, Tamil Nadu, India', lat: 13, lon: 80.26 };
  await newBaker(market, { businessName, locality });
  const page = await openApp({
    as: await newCustomer(market),
    viewport: { width: 1280, height: 800 },
    ...locatedAt(locality),
  });
  await tab(page, 'Bakers').click();
  await button(page.getByRole('group', { name: 'Map' }), businessName).hover();
  await expect(page.getByRole('tooltip')).toHaveText(businessName);
});
