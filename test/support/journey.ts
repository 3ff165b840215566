import { randomUUID } from 'node:crypto';
import {
  atBusinessHour,
  businessDay,
  DAY,
  later,
  listExcludedIngredients,
  listRestrictions,
  type Address,
  type Cake,
  type DesignCopy,
  type NewQuote,
  type OrderStatus,
} from '@cake-market/contract';
import type { Market } from './market';
import { bandra, newBaker, newCustomer, newRider, northOf, type Person } from './people';

/** Each step makes whatever it needs and isn't given, through the API. */
export interface Given {
  customer?: Person;
  baker?: Person;
  rider?: Person;
  cake?: Partial<Cake>;
  terms?: Partial<Parameters<Person['sendQuote']>[0]>;
}

export const sampleCake: Partial<Cake> = {
  size: '8',
  tiers: 2,
  shape: 'round',
  flavor: 'Chocolate',
  colors: ['#f4a6b8', '#fff4e0'],
  theme: 'Spring garden',
  dietary: ['eggless'],
  message: 'Happy Birthday',
};

export const sampleAddress: Address = {
  building: 'Flat 4, Sample House',
  street: 'Sample Road',
  landmark: '',
  locality: northOf(bandra, 1),
  recipientName: 'Sample Recipient',
  recipientPhone: '+919876501234',
};

/** 4–6 pm, some days from now. */
export function windowIn(market: Market, days: number) {
  return atBusinessHour(businessDay(later(market.clock.now(), days * DAY)), 16).toISOString();
}

export async function sharedDesign(market: Market, given: Given = {}) {
  const customer = given.customer ?? (await newCustomer(market));
  const baker = given.baker ?? (await newBaker(market));
  const design = await customer.saveDesign({ id: randomUUID(), ...sampleCake, ...given.cake });
  const { id: conversationId } = await customer.openConversation({
    bakerId: baker.id,
    designId: design.id,
  });
  const message = await customer.sendMessage({
    conversationId,
    id: randomUUID(),
    type: 'design',
    designId: design.id,
  });
  return { customer, baker, design, conversationId, copy: message.design! };
}

/** Valid terms for `copy`: a veg cake for ₹1,500 and a fee of ₹100, three days from now. */
export function buildQuoteTerms(market: Market, copy: DesignCopy): NewQuote {
  return {
    designCopyId: copy.id,
    priceMinor: 1500_00,
    deliveryFeeMinor: 100_00,
    deliveryAt: windowIn(market, 3),
    foodSafety: {
      confirmedRestrictions: listRestrictions(copy.cake),
      kitchenAnswers: listExcludedIngredients(copy.cake).map((ingredient) => ({
        ingredient,
        isHandled: true,
      })),
      vegMark: 'veg',
    },
  };
}

export async function openQuote(market: Market, given: Given = {}) {
  const shared = await sharedDesign(market, given);
  const quote = await shared.baker.sendQuote({
    conversationId: shared.conversationId,
    id: randomUUID(),
    ...buildQuoteTerms(market, shared.copy),
    ...given.terms,
  });
  return { ...shared, quote };
}

/** Presses a button on the stand-in's Pay page. */
export async function answerPayPage(url: string, outcome: 'succeed' | 'fail') {
  await fetch(url, { method: 'POST', body: new URLSearchParams({ outcome }), redirect: 'manual' });
}

export async function payOrder(customer: Person, orderId: string) {
  await answerPayPage((await customer.startPayment({ orderId })).url, 'succeed');
  return customer.checkPayment({ orderId });
}

const fulfilmentStatuses: OrderStatus[] = ['baking', 'ready', 'picked_up', 'delivered'];

/** The order has a rider if one is given, or from `picked_up` on. A cancelled one was paid first. */
export async function orderIn(market: Market, status: OrderStatus, given: Given = {}) {
  const quoted = await openQuote(market, given);
  const { customer, baker } = quoted;
  const steps = fulfilmentStatuses.slice(0, fulfilmentStatuses.indexOf(status) + 1);
  const needsRider = steps.includes('picked_up');
  const rider = given.rider ?? (needsRider ? await newRider(market, baker) : undefined);

  const { id } = await customer.acceptQuote({ id: quoted.quote.id });
  await customer.setOrderAddress({ id, ...sampleAddress });
  if (status !== 'pending_payment') {
    await payOrder(customer, id);
    if (rider) await baker.assignRider({ orderId: id, riderId: rider.id });
  }
  if (status === 'cancelled') await customer.moveOrder({ id, status });
  for (const step of steps) {
    const actor = step === 'baking' || step === 'ready' ? baker : rider!;
    await actor.moveOrder({ id, status: step });
  }
  return { ...quoted, rider: rider!, order: await customer.getOrder({ id }) };
}
