import { randomUUID } from 'node:crypto';
import { businessDay } from '@cake-market/contract';
import { createUser, DEMO_PASSWORD, demoEmails } from '../../../dev/demo/accounts';
import { getSampleCake } from '../../../dev/demo/cakes';
import { httpClient } from '../../../dev/httpClient';
import { renderCakeJpeg } from '../../../dev/stand-ins/imageGenerator';
import { buildQuoteTerms, openQuote, orderIn } from '../../support/journey';
import type { Market } from '../../support/market';
import { proposeChange } from '../../support/orderChanges';
import { newBaker, type Person } from '../../support/people';
import { saveSampleOutsideOrder } from '../../support/schedule';

export const extraEmails = {
  withoutDetails: 'without-details@example.com',
  withoutBakery: 'without-bakery@example.com',
  newCustomer: 'new-customer@example.com',
  returningCustomer: 'returning-customer@example.com',
  newRider: 'new-rider@example.com',
};

async function logIn({ url }: Market, email: string): Promise<Person> {
  const { token, user } = await httpClient(url).login({ email, password: DEMO_PASSWORD });
  return { ...httpClient(url, token), id: user.id, email, name: user.name, token };
}

async function createExtraAccounts(market: Market) {
  const context = { serverUrl: market.url };
  const email = extraEmails.withoutDetails;
  await market.visitor.register({ email, password: DEMO_PASSWORD, role: 'customer' });
  await createUser(context, 'baker', 'Sample Baker', extraEmails.withoutBakery);
  await createUser(context, 'customer', 'Sample Customer', extraEmails.newCustomer);
  await createUser(context, 'delivery', 'Sample Rider', extraEmails.newRider);
}

async function uploadCakePhoto(person: Person, cakeIndex: number) {
  const bytes = await renderCakeJpeg(getSampleCake(cakeIndex), cakeIndex);
  return (await person.uploadImage({ bytes })).id;
}

async function extendOrders(customer: Person, baker: Person) {
  const { items } = await customer.listOrders({});
  const orders = Object.fromEntries(items.map((order) => [order.status, order]));
  const { deliveryAt } = orders.confirmed;

  await baker.setOrderPhoto({ id: orders.ready.id, imageId: await uploadCakePhoto(baker, 2) });
  await proposeChange(customer, orders.baking.id, { message: '25 golden years' });
  await customer.createComplaint({
    id: randomUUID(),
    orderId: orders.delivered.id,
    category: 'damaged',
    body: 'Sample complaint: one side was smudged.',
    imageIds: [await uploadCakePhoto(customer, 7)],
  });
  const outsideOrder = await saveSampleOutsideOrder(baker, { deliveryAt, flavor: 'Pineapple' });

  return {
    unpaidOrderId: orders.pending_payment.id,
    confirmedOrderId: orders.confirmed.id,
    bakingOrderId: orders.baking.id,
    readyOrderId: orders.ready.id,
    pickedUpOrderId: orders.picked_up.id,
    deliveredOrderId: orders.delivered.id,
    // The status depends on whether the refund has completed.
    cancelledOrderId: (orders.cancelled ?? orders.refunded).id,
    outsideOrderId: outsideOrder.id,
    bookedDay: businessDay(deliveryAt),
  };
}

async function extendChats(customer: Person, baker: Person) {
  const { items } = await baker.listConversations({});
  const requestChat = items.find(({ requestStatus }) => requestStatus === 'pending');
  const quotedChat = items.find(({ requestStatus }) => requestStatus === 'quoted');
  const savedReplyId = randomUUID();

  await baker.setSavedReply({ id: savedReplyId, body: 'Thank you! Which date is it for?' });
  await customer.sendMessage({
    conversationId: requestChat.id,
    id: randomUUID(),
    type: 'image',
    imageId: await uploadCakePhoto(customer, 4),
  });

  return {
    requestChatId: requestChat.id,
    quotedChatId: quotedChat.id,
    designId: quotedChat.design.designId,
    savedReplyId,
  };
}

/** Returns a chat whose open quote is for a design with an unpaid order from another baker. */
async function createCompetingQuote(market: Market, customer: Person, bakers: Person[]) {
  const [orderBaker, quoteBaker] = bakers;
  const { design, conversationId: chatId } = await openQuote(market, {
    customer,
    baker: quoteBaker,
  });
  const designId = design.id;
  const { id: conversationId } = await customer.openConversation({
    bakerId: orderBaker.id,
    designId,
  });
  const request = await customer.sendMessage({
    conversationId,
    id: randomUUID(),
    type: 'design',
    designId,
  });
  const terms = buildQuoteTerms(market, request.design);
  const quote = await orderBaker.sendQuote({ conversationId, id: randomUUID(), ...terms });
  await customer.acceptQuote({ id: quote.id });
  return chatId;
}

/** One baker is paused and the other is in another city, so the demo search finds neither. */
async function createReturningCustomer(market: Market) {
  const locality = { name: 'Mysuru, Karnataka, India', lat: 12.3, lon: 76.65 };
  const email = extraEmails.returningCustomer;
  await createUser({ serverUrl: market.url }, 'customer', 'Sample Customer', email);
  const customer = await logIn(market, email);
  const pausedBaker = await newBaker(market);
  const otherBaker = await newBaker(market, { locality });

  const { order } = await orderIn(market, 'delivered', { customer, baker: pausedBaker });
  const imageId = await uploadCakePhoto(customer, 1);
  await customer.reviewOrder({ orderId: order.id, rating: 5, imageId });
  const competingChatId = await createCompetingQuote(market, customer, [pausedBaker, otherBaker]);
  await pausedBaker.setBakeryPaused({ isPaused: true });

  return { pausedBakerId: pausedBaker.id, competingChatId };
}

/** Adds the states that the demo data lacks, and returns the values for the catalog's paths. */
export async function createPathParams(market: Market): Promise<Record<string, string>> {
  const customer = await logIn(market, demoEmails.customer);
  const baker = await logIn(market, demoEmails.baker);
  await createExtraAccounts(market);
  const draft = await customer.saveDesign({
    id: randomUUID(),
    ...getSampleCake(6),
    referencePhotoIds: [await uploadCakePhoto(customer, 6)],
  });
  return {
    ...(await extendOrders(customer, baker)),
    ...(await extendChats(customer, baker)),
    ...(await createReturningCustomer(market)),
    draftId: draft.id,
    bakerId: baker.id,
    shopSlug: (await baker.getShopLink()).slug,
    codePurpose: 'reset',
    reportSubjectType: 'profile',
  };
}
