import { orderIn } from '../support/journey';
import { newBaker, newCustomer } from '../support/people';
import { button, expect, field, locatedAt, shown, tab, test } from './support/fixtures';
import { activateControl, containsFocus, typeText } from './support/keyboard';
import { getTrackingHeadline } from './support/steps';

// Tests share a database, so this search uses a city of its own.
const udaipur = { name: 'Udaipur, Rajasthan, India', lat: 24.58, lon: 73.71 };

const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });

async function openCancelDialog(market, openApp) {
  const { customer, order } = await orderIn(market, 'confirmed');
  const page = await openApp({ as: customer, path: `/orders/${order.id}` });
  await activateControl(button(page, 'Cancel order'));
  await expect(button(page.getByRole('dialog'), 'Close')).toBeFocused();
  return page;
}

test('@a11y an order is completed by keyboard only', async ({ market, openApp }) => {
  test.slow();
  const baker = await openApp({ as: await newBaker(market, { locality: udaipur }) });
  const customer = await openApp({ as: await newCustomer(market), ...locatedAt(udaipur) });

  await test.step('request a quote', async () => {
    await activateControl(button(customer, 'Birthday'));
    await activateControl(button(customer, 'Find a baker'));
    await activateControl(button(customer, /Sample Bakes/));
    await activateControl(button(customer, 'Chat about a design'));
    await activateControl(button(customer, /Choose a date and time/));
    await activateControl(button(customer.getByRole('dialog'), 'Next month'));
    await activateControl(getRadio(customer, /^5 /), 'Space');
    await activateControl(getRadio(customer, '9–11 am'), 'Space');
    await activateControl(button(customer, 'Ask for a quote'));
  });

  await test.step('send a quote', async () => {
    await activateControl(button(baker, /Sample Customer/));
    await activateControl(button(baker, 'Send quote'));
    await activateControl(getRadio(baker, 'Customer collects'), 'Space');
    await typeText(field(baker, 'Cake price in ₹'), '1500');
    await activateControl(getRadio(baker, 'Veg'), 'Space');
    await activateControl(button(baker, 'Send quote'));
  });

  await test.step('accept and pay', async () => {
    await activateControl(button(customer, 'Accept'));
    await activateControl(button(customer, 'Pay ₹1,500'));
    await activateControl(button(customer, 'Succeed'));
    await expect(getTrackingHeadline(customer, 'confirmed')).toBeVisible();
  });

  await test.step('bake and hand over', async () => {
    await activateControl(button(baker, 'Back'));
    await activateControl(tab(baker, 'Orders'));
    await activateControl(button(baker, /#\d+ · Sample Customer/));
    await expect(button(baker, 'Back')).toBeVisible();
    await activateControl(button(baker, 'Start baking'));
    await activateControl(button(baker, 'Mark ready'));
    await activateControl(button(baker, 'Mark handed over'));
  });

  await test.step('review', async () => {
    await activateControl(getRadio(customer, '5 stars'), 'Space');
    await activateControl(button(customer, 'Submit review'));
    await expect(shown(customer, 'Thank you for your review')).toBeVisible();
  });
});

test('@a11y a dialog traps focus in both directions', async ({ market, openApp }) => {
  const page = await openCancelDialog(market, openApp);

  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Keep the order')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Close')).toBeFocused();
});

test('@a11y Escape returns focus from a dialog to its trigger', async ({ market, openApp }) => {
  const page = await openCancelDialog(market, openApp);

  await page.keyboard.press('Escape');

  await expect(button(page, 'Cancel order')).toBeFocused();
});

test('@a11y Tab skips the controls of an inactive tab', async ({ market, openApp }) => {
  const page = await openApp({ as: await newCustomer(market) });
  const designScreen = page.locator('main', { hasText: 'What’s the occasion?' });
  await designScreen.waitFor();
  await activateControl(tab(page, 'Orders'));
  await expect(shown(page, 'No orders yet')).toBeVisible();

  // More presses than the Orders tab and the tab bar have controls.
  for (let tabCount = 0; tabCount < 12; tabCount += 1) {
    await page.keyboard.press('Shift+Tab');
    expect(await containsFocus(designScreen)).toBe(false);
  }
});
