import { readFileSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse, passthrough } from 'msw';
import { Keyboard, Modal, TextInput } from 'react-native';
import { describeProblem } from '@cake-market/contract';
import { PagedList } from '../../app/src/ui/PagedList';
import { orderIn, sharedDesign } from '../support/journey';
import { newBaker, newCustomer } from '../support/people';
import {
  expectText,
  fill,
  market,
  network,
  openApp,
  openLink,
  openTab,
  press,
  waitForModalCount,
} from './support/app';
import { getLocationPromptCount, setDeviceLocation } from './support/maps';

const expectTitle = (name: string | RegExp) => screen.findByRole('heading', { name });

const createServerError = () =>
  HttpResponse.json({ error: { code: 'server_fault' } }, { status: 500 });
const SERVER_ERROR_TEXT = describeProblem({ code: 'server_fault' });

/** Holds every POST and PUT request until the returned function is called. */
function holdWriteRequests(createResponse: () => Response = passthrough) {
  let releaseRequests: () => void;
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  const resolver = () => released.then(createResponse);
  network.use(http.post(`${market.url}/*`, resolver), http.put(`${market.url}/*`, resolver));
  return releaseRequests;
}

/** Returns the function that lets the report's request through. */
async function submitHeldReport(createResponse?: () => Response) {
  const baker = await newBaker(market);
  await openApp({ as: await newCustomer(market), path: '/about' });
  openLink(`/report/profile/${baker.id}`);
  fireEvent.press((await screen.findAllByRole('radio'))[0]);
  const releaseRequest = holdWriteRequests(createResponse);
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

  test('opens its next screen below the one that a link opened meanwhile', async () => {
    const { customer, order } = await orderIn(market, 'delivered');
    await openApp({ as: customer, path: `/orders/${order.id}/complaints/new` });
    fireEvent.press((await screen.findAllByRole('radio'))[0]);
    fireEvent.changeText(screen.UNSAFE_getByType(TextInput), 'The cake had melted');
    const releaseRequest = holdWriteRequests();
    await press('Send complaint');
    openLink('/notifications');

    releaseRequest();

    await waitFor(() => expect(screen.UNSAFE_queryAllByType(TextInput).length).toBe(0));
    await expectTitle('Notifications');
    await press('Back');
    await expectText('The cake had melted');
  });

  test('shows its error after Back', async () => {
    const releaseRequest = await submitHeldReport(createServerError);
    await press('Back');

    releaseRequest();

    await expectText(SERVER_ERROR_TEXT);
  });

  test('shows its error after its sheet is closed', async () => {
    const { rider, order } = await orderIn(market, 'picked_up');
    await openApp({ as: rider, path: `/jobs/${order.id}` });
    await press('Can’t deliver');
    await press('Nobody answers', 'radio');
    const releaseRequest = holdWriteRequests(createServerError);
    await press('Tell baker and customer');
    await press('Close');

    releaseRequest();

    await expectText(SERVER_ERROR_TEXT);
  });
});

test('a double tap runs a button’s action once', async () => {
  await openApp({ as: await newBaker(market), path: '/account/riders' });
  const button = await screen.findByRole('button', { name: 'Get a code' });
  const handleRequest = jest.fn(passthrough);
  network.use(http.post(`${market.url}/*code*`, handleRequest));

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByRole('button', { name: 'Replace this code', disabled: false });
  expect(handleRequest.mock.calls.length).toBe(1);
});

test('returning to the Bakers tab does not repeat a refused location prompt', async () => {
  setDeviceLocation({ permission: 'denied' });
  await openApp({ as: await newCustomer(market), path: '/bakers' });
  await expectText(/^Location is off/);

  await openTab('Orders');
  await openTab('Bakers');

  await expectText(/^Location is off/);
  expect(getLocationPromptCount()).toBe(1);
});

test('a builder edit and its autosave do not re-render the covered Design tab', async () => {
  await openApp({ as: await newCustomer(market) });
  await press('Birthday');
  await press('Flavour', 'tab');
  await expectText('Saved');
  const getListProps = () => screen.UNSAFE_getByType(PagedList).props;
  const initialProps = getListProps();

  await press('Mango', 'radio');
  await expectText('Saved');

  expect(getListProps() === initialProps).toBe(true);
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
