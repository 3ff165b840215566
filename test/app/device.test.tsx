import { setImmediate, setTimeout } from 'node:timers/promises';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import Storage from 'expo-sqlite/kv-store';
import { Linking, Platform } from 'react-native';
import { getNotificationPath } from '@cake-market/contract';
import { storage } from '../../app/src/platform/storage';
import { orderIn, sampleAddress, sharedDesign } from '../support/journey';
import { newBaker, newCustomer, type Person } from '../support/people';
import {
  expectText,
  fill,
  market,
  openApp,
  openLink,
  openTab,
  press,
  pressAndroidBack,
  waitForModalCount,
} from './support/app';
import { setDeviceLanguage } from './support/device';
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

describe('a deep link', () => {
  test('opens a shop while signed out', async () => {
    const { slug } = await (await newBaker(market)).getShopLink();

    await openApp({ path: `/s/${slug}` });

    await expectText('Celebration cakes, baked to order.');
  });

  test('survives a slow cold start', async () => {
    jest
      .spyOn(Linking, 'getInitialURL')
      .mockImplementationOnce(() => setTimeout(500, 'cakemarket://about'));

    await openApp();

    await expectText(/GeoNames/);
  });

  test('closes the sheet of the screen that it covers', async () => {
    const { customer, order } = await orderIn(market, 'confirmed');
    await openApp({ as: customer, path: `/orders/${order.id}` });
    await press('Cancel order');
    await waitForModalCount(1);

    openLink('/notifications');

    await waitForModalCount(0);
  });
});

if (Platform.OS === 'android') {
  describe('Android’s Back', () => {
    test('returns to the previous step of the builder', async () => {
      await openApp({ as: await newCustomer(market), path: '/designs/new' });
      await press('Flavour', 'tab');

      pressAndroidBack();

      expect(await screen.findByRole('tab', { name: 'Size', selected: true })).toBeOnTheScreen();
    });

    test('leaves the builder from the step that it opened on', async () => {
      await openApp({ as: await newCustomer(market), path: '/designs/new?step=flavor' });
      await expectText('Mango');

      pressAndroidBack();

      await expectText('Birthday');
    });
  });
}

test('with the camera refused, a toast links to the phone’s settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  const { baker, order } = await orderIn(market, 'ready');
  await openApp({ as: baker, path: `/orders/${order.id}` });

  await press('Take a photo');
  fireEvent.press(await screen.findByText('Settings'));

  expect(openSettings).toHaveBeenCalled();
});

test('exported data goes to the share sheet as a file', async () => {
  const customer = await newCustomer(market);
  await openApp({ as: customer, path: '/account/data' });

  await press('Download my data');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(uri).text()).toContain(customer.email);
});

test('a receipt goes to the print dialog', async () => {
  const { customer, order } = await orderIn(market, 'confirmed');
  await openApp({ as: customer, path: `/orders/${order.id}/receipt` });

  await press('Print or save as PDF');

  expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining(order.number) });
});

test('a phone set to Hindi shows Hindi', async () => {
  setDeviceLanguage('hi');

  await openApp();

  await expectText(/केक/);
});

test('a removal does not overtake a slow write of the same key', async () => {
  jest.spyOn(Storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await setImmediate();
    await Storage.setItem(key, value);
  });

  await Promise.all([storage.setItem('photo', 'bytes'), storage.removeItem('photo')]);

  expect(await storage.getItem('photo')).toBeNull();
});
