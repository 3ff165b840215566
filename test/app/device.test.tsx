import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { getNotificationPath } from '@cake-market/contract';
import { orderIn, sampleAddress, sharedDesign } from '../support/journey';
import { newBaker, newCustomer, type Person } from '../support/people';
import { expectText, fill, market, openApp, openTab, press } from './support/app';
import { setDeviceLocation, setHasMapsKey } from './support/maps';
import { pushDevice, tapPushNotification } from './support/notifications';
import { denyPhotoAccess } from './support/photos';

async function tapLatestPush(customer: Person) {
  const [notification] = (await customer.listNotifications({})).items;
  tapPushNotification({
    notificationId: notification.id,
    path: getNotificationPath(notification, 'customer'),
  });
}

test('with location refused, a typed address finds bakers', async () => {
  const locality = { name: 'Kothrud, Pune, Maharashtra, India', lat: 18.51, lon: 73.81 };
  await newBaker(market, { businessName: 'Sample Kothrud', locality });
  setDeviceLocation({ permission: 'denied' });
  await openApp({ as: await newCustomer(market) });

  await openTab('Bakers');
  await expectText(/^Location is off/);
  await fill('Delivery address', 'Kothrud');
  await press(/^Kothrud, Pune/);

  await expectText('Sample Kothrud');
});

describe('with photo access refused', () => {
  test('the portfolio upload is replaced by an explanation', async () => {
    denyPhotoAccess();
    await openApp({ as: await newBaker(market) });

    await openTab('Profile');

    await expectText(/allow photo access/);
    expect(screen.queryByRole('button', { name: 'Add photos' })).not.toBeOnTheScreen();
  });

  test('the chat has no photo button', async () => {
    denyPhotoAccess();
    const { baker } = await sharedDesign(market);
    await openApp({ as: baker });

    await press(/Sample Customer/);

    await screen.findByLabelText('Message');
    await waitFor(() => expect(screen.queryByLabelText('Send photos')).not.toBeOnTheScreen());
  });
});

describe('with notifications refused', () => {
  beforeEach(() => {
    pushDevice.promptResponse = 'denied';
  });

  test('opening the app shows what was missed', async () => {
    const baker = await newBaker(market);
    await openApp({ as: baker });
    await waitFor(() => expect(pushDevice.permission).toBe('denied'));
    screen.unmount();

    await sharedDesign(market, { baker });
    await openApp();

    expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });

  test('the settings screen links to the phone’s settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings');
    await openApp({ as: await newBaker(market) });

    await openTab('Account');
    await press('Notification settings');
    await press('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('a tapped push', () => {
  test('opens its order in a running app', async () => {
    const { customer } = await orderIn(market, 'baking');
    await openApp({ as: customer });
    await screen.findByLabelText(/^Notifications, \d+ unread/);

    await tapLatestPush(customer);

    await expectText('Your cake is in the oven');
  });

  test('opens its order on a cold start', async () => {
    const { customer } = await orderIn(market, 'baking');
    await openApp({ as: customer });
    screen.unmount();

    await tapLatestPush(customer);
    await openApp();

    await expectText('Your cake is in the oven');
  });
});

test('without a Maps key, a job has a map on iOS and a notice on Android', async () => {
  setHasMapsKey(false);
  const { rider, order } = await orderIn(market, 'picked_up');
  await openApp({ as: rider });

  await press(new RegExp(order.number));

  await expectText(new RegExp(sampleAddress.building));
  expect({
    hasMap: screen.queryByTestId('map') !== null,
    hasNotice: screen.queryByText('The map isn’t available right now.') !== null,
  }).toEqual({ hasMap: Platform.OS === 'ios', hasNotice: Platform.OS === 'android' });
});
