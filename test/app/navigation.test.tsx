import { readFileSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, passthrough } from 'msw';
import { Keyboard, Modal } from 'react-native';
import { orderIn, sharedDesign } from '../support/journey';
import { newBaker, newCustomer } from '../support/people';
import {
  expectText,
  fill,
  market,
  network,
  openApp,
  openLink,
  press,
  waitForModalCount,
} from './support/app';
import { getLocationPromptCount } from './support/maps';

const expectTitle = (name: string | RegExp) => screen.findByRole('heading', { name });

/** Holds every POST request until the returned function is called. */
function holdPostRequests() {
  let releaseRequests: () => void;
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  network.use(http.post(`${market.url}/*`, () => released.then(passthrough)));
  return releaseRequests;
}

/** Returns the function that lets the report's request through. */
async function submitHeldReport() {
  const baker = await newBaker(market);
  await openApp({ as: await newCustomer(market), path: '/about' });
  openLink(`/report/profile/${baker.id}`);
  fireEvent.press((await screen.findAllByRole('radio'))[0]);
  const releaseRequest = holdPostRequests();
  await press('Send report');
  return releaseRequest;
}

async function openPhotoInSheet() {
  const customer = await newCustomer(market);
  const photo = await customer.uploadImage({ bytes: readFileSync('app/assets/favicon.png') });
  const { conversationId } = await sharedDesign(market, {
    customer,
    cake: { referencePhotoIds: [photo.id] },
  });
  await openApp({ as: customer, path: `/chats/${conversationId}` });
  await press('See the full design');
  await press('Reference photo 1');
  await screen.findByLabelText('Photo 1 of 1');
}

describe('a link that launches the app', () => {
  test('has its ancestors below it', async () => {
    const { customer, order } = await orderIn(market, 'confirmed');
    await openApp({ as: customer, path: `/orders/${order.id}/receipt` });

    await press('Back');
    await expectTitle(new RegExp(order.number));
    await press('Back');

    await expectTitle('Orders');
  });

  test('asks for the location only once the Bakers tab is visible', async () => {
    const baker = await newBaker(market);
    await openApp({ as: await newCustomer(market), path: `/bakers/${baker.id}` });
    await expectText('Celebration cakes, baked to order.');
    expect(getLocationPromptCount()).toBe(0);

    await press('Back');

    await waitFor(() => expect(getLocationPromptCount()).toBe(1));
  });
});

describe('a link in a running app', () => {
  test('opens above the current screen', async () => {
    const { customer, order } = await orderIn(market, 'confirmed');
    await openApp({ as: customer, path: '/notifications' });
    openLink(`/orders/${order.id}/receipt`);
    await expectTitle('Receipt');

    await press('Back');

    await expectTitle('Notifications');
  });

  test('does not carry the cancel sheet over to another order', async () => {
    const { customer, order } = await orderIn(market, 'confirmed');
    const { order: otherOrder } = await orderIn(market, 'confirmed', { customer });
    await openApp({ as: customer, path: `/orders/${otherOrder.id}` });
    await expectTitle(new RegExp(otherOrder.number));
    openLink(`/orders/${order.id}`);
    await expectTitle(new RegExp(order.number));
    await press('Cancel order');
    await waitForModalCount(1);

    openLink(`/orders/${otherOrder.id}`);

    await waitForModalCount(0);
    await expectTitle(new RegExp(otherOrder.number));
  });

  test('cancels an open confirmation', async () => {
    await openApp({ as: await newCustomer(market), path: '/account' });
    await press('Sign out everywhere');
    await waitForModalCount(1);

    openLink('/notifications');

    await waitForModalCount(0);
  });
});

describe('a slow form submission', () => {
  test('closes no second screen after Back', async () => {
    const releaseRequest = await submitHeldReport();
    await press('Back');

    releaseRequest();

    await expectText(/look into report/);
    await expectTitle(/^About/);
  });

  test('leaves open the screen that a link opened meanwhile', async () => {
    const releaseRequest = await submitHeldReport();
    openLink('/notifications');

    releaseRequest();

    await expectText(/look into report/);
    await expectTitle('Notifications');
  });
});

describe('a photo opened from a sheet', () => {
  test('shares the sheet’s native modal', async () => {
    await openPhotoInSheet();

    await waitForModalCount(1);
  });

  test('closes on Back, and leaves the sheet open', async () => {
    await openPhotoInSheet();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(await screen.findByLabelText('Reference photo 1')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Photo 1 of 1')).not.toBeOnTheScreen();
  });
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openApp({ as: await newCustomer(market), path: '/account/details' });
  await fill('Your name', 'Sample Renamed');

  await press('Back');

  await expectText('Discard your changes?');
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a confirmation above a sheet shares its native modal', async () => {
  await openApp({ as: await newBaker(market), path: '/outside-orders/new' });
  await fill('Customer’s name', 'Sample Customer');
  await press(/Choose a date and time/);

  openLink('/account');

  await expectText('Discard your changes?');
  await waitForModalCount(1);
});
