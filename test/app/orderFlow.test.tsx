import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { answerPayPage, openQuote, orderIn, sampleAddress, sharedDesign } from '../support/journey';
import { newBaker, newCustomer, newPerson, newRider, northOf } from '../support/people';
import { expectText, fill, market, openApp, openTab, press, simulateLayout } from './support/app';
import { setDeviceLocation } from './support/maps';

/** Both presets share one database, so each search needs an area with no other test's baker. */
function getIsolatedLocality(lat: number) {
  return { name: 'Sample Nagar, Sample City', lat, lon: Platform.select({ ios: 78, android: 79 }) };
}

async function selectWindow() {
  await press(/Choose a date and time/);
  await press('Next month');
  await press(/^15 /, 'radio');
  await press('4–6 pm', 'radio');
}

/** Simulates the payment browser: the user pays, and the session ends with `resultType`. */
function payInBrowser(resultType: 'success' | 'dismiss') {
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (url, redirectUrl) => {
    await answerPayPage(url, 'succeed');
    return { type: resultType, url: redirectUrl };
  });
}

describe('a customer', () => {
  test('designs a cake, previews it and asks a nearby baker for a quote', async () => {
    const locality = getIsolatedLocality(21);
    const baker = await newBaker(market, { locality });
    setDeviceLocation({ permission: 'granted', point: locality });
    await openApp({ as: await newCustomer(market) });

    await press('Birthday');
    await press('Flavour', 'tab');
    await press('Mango', 'radio');
    await press('Preview', 'tab');
    await press('Generate preview');
    await press('Preview 2', 'radio');
    await press('Find a baker');
    await press(/Sample Bakes/);
    await press('Chat about a design');
    await selectWindow();
    await press('Ask for a quote');
    await screen.findByLabelText('Sent');

    expect((await baker.listConversations({})).items).toMatchObject([
      { design: { cake: { flavor: 'Mango' }, preview: { id: expect.any(String) } } },
    ]);
  });

  test('selects a baker on the map', async () => {
    const locality = getIsolatedLocality(22);
    await newBaker(market, { businessName: 'Sample Near', locality });
    await newBaker(market, { businessName: 'Sample Far', locality: northOf(locality, 5) });
    setDeviceLocation({ permission: 'granted', point: locality });
    await openApp({ as: await newCustomer(market) });

    await openTab('Bakers');
    await press('Map');
    await screen.findByTestId('baker-map');
    simulateLayout();
    await press('Sample Far');

    await expectText('Baker 2 of 2');
  });

  test('asks two bakers at once', async () => {
    const locality = getIsolatedLocality(23);
    await newBaker(market, { businessName: 'Sample First', locality });
    await newBaker(market, { businessName: 'Sample Second', locality });
    setDeviceLocation({ permission: 'granted', point: locality });
    await openApp({ as: await newCustomer(market) });
    await press('Birthday');
    await press('Find a baker');

    await press(/Sample First/, 'checkbox');
    await press(/Sample Second/, 'checkbox');
    await press('Ask 2 bakers');
    await press('Send request');

    await expectText('Waiting for 2 bakers to answer');
  });

  test('chats with a baker live', async () => {
    const { customer, baker, conversationId } = await sharedDesign(market);
    await openApp({ as: customer });
    await openTab('Chats');
    await press(/Sample Bakes/);

    await baker.sendMessage({ conversationId, id: randomUUID(), type: 'text', body: 'Any photo?' });
    await expectText('Any photo?');
    await press('Send photos');
    await screen.findByLabelText('Open photo');
    await fill('Message', 'Like this one');
    await press('Send');

    await waitFor(async () => {
      const { items } = await baker.listMessages({ conversationId, after: 2 });
      expect(items).toMatchObject([{ body: 'Like this one' }, { type: 'image' }]);
    });
  });

  test('accepts a quote and pays in the browser', async () => {
    const { customer } = await openQuote(market);
    payInBrowser('success');
    await openApp({ as: customer });

    await openTab('Chats');
    await press(/Sample Bakes/);
    await press('Accept');
    await press('Add delivery address');
    await fill('Locality', 'Bandra West');
    await press(/^Bandra West, Mumbai/);
    await fill('Flat and building', 'Flat 9, Sample Court');
    await fill('Street', 'Sample Street');
    await press('Save address');
    await press('Pay ₹1,600');

    await expectText('Your order is confirmed');
  });

  test('sees a paid order confirmed after closing the browser herself', async () => {
    const { customer, order } = await orderIn(market, 'pending_payment');
    payInBrowser('dismiss');
    await openApp({ as: customer });

    await openTab('Orders');
    await press(new RegExp(order.number));
    await press('Pay now');
    await press('Pay ₹1,600');

    await expectText('Your order is confirmed');
  });

  test('tracks an order to delivery and reviews it', async () => {
    const { customer, baker, rider, order } = await orderIn(market, 'picked_up');
    await openApp({ as: customer });
    await openTab('Orders');
    await press(new RegExp(order.number));
    await expectText('Your cake is on its way');

    await rider.moveOrder({ id: order.id, status: 'delivered' });
    await press('5 stars', 'radio');
    await fill('Your review', 'Exactly as designed');
    await press('Submit review');

    await waitFor(async () => expect(await baker.getBakery()).toMatchObject({ ratingAvg: 5 }));
  });
});

describe('a baker', () => {
  test('quotes for a request', async () => {
    const { customer, baker, conversationId } = await sharedDesign(market, {
      cake: { dietary: [] },
    });
    await openApp({ as: baker });

    await press(/Sample Customer/);
    await press('Send quote');
    await fill('Cake price in ₹', '1,500');
    await fill('Delivery fee in ₹', '100');
    await selectWindow();
    await press('Veg', 'radio');
    await press('Send quote');
    await expectText('Open');

    const { latestQuoteId } = await customer.getConversation({ id: conversationId });
    expect(await customer.getQuote({ id: latestQuoteId })).toMatchObject({ totalMinor: 1600_00 });
  });

  test('assigns a rider and advances an order to ready', async () => {
    const { baker, order } = await orderIn(market, 'confirmed');
    const rider = await newRider(market, baker);
    await openApp({ as: baker });

    await openTab('Orders');
    await press(new RegExp(order.number));
    await press('Sample Rider', 'radio');
    await press('Start baking');
    await press('Mark ready');

    await waitFor(async () =>
      expect(await rider.getOrder({ id: order.id })).toMatchObject({ status: 'ready' }),
    );
  });

  test('adds a photo to her portfolio', async () => {
    await openApp({ as: await newBaker(market) });

    await openTab('Profile');
    await press(/^Portfolio/);
    await press('Add photos');

    await expectText('1 of 30 photos');
  });
});

describe('a rider', () => {
  test('joins a baker with her code', async () => {
    const baker = await newBaker(market);
    const { code } = await baker.createLinkCode();
    await openApp({ as: await newPerson(market, 'delivery') });

    await fill('Baker’s code', code);
    await press('Join');

    await expectText('No jobs right now');
  });

  test('picks up and delivers a job, which moves to History', async () => {
    const baker = await newBaker(market);
    const { rider, order } = await orderIn(market, 'ready', {
      baker,
      rider: await newRider(market, baker),
    });
    await openApp({ as: rider });

    await press('Picked up');
    await press('Delivered');
    await expectText('No jobs right now');
    await openTab('History');

    await expectText(new RegExp(order.number));
  });

  test('navigates to the drop-off', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL');
    const { rider, order } = await orderIn(market, 'picked_up');
    await openApp({ as: rider });
    await press(new RegExp(order.number));

    const [nextStopButton] = await screen.findAllByRole('button', { name: 'Navigate' });
    fireEvent.press(nextStopButton);

    const { lat, lon } = sampleAddress.locality;
    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(`destination=${lat}%2C${lon}`));
  });
});
