import { randomUUID } from 'node:crypto';
import { DAY, later } from '@cake-market/contract';
import { systemClock } from '../../../server/src/platform/services';
import { buildQuoteTerms, sampleAddress, sampleCake } from '../../support/journey';
import type { OrderRecord } from '../records';
import { sendMessage } from './chat';
import { allowRefusal, type PlacedOrder, type Scenario } from './order';

/** Shares a new design, and has the baker quote it for `deliveryAt`. */
export async function requestQuote(scenario: Scenario, deliveryAt: Date) {
  const { customer, baker, random } = scenario;
  const designId = randomUUID();
  await customer.api.saveDesign({ id: designId, revision: randomUUID(), ...sampleCake });
  const { id: conversationId } = await customer.api.openConversation({
    bakerId: baker.id,
    designId,
  });
  const message = await sendMessage(scenario, customer, conversationId, {
    type: 'design',
    designId,
  });
  const terms = {
    ...buildQuoteTerms({ clock: systemClock }, message.design),
    id: randomUUID(),
    conversationId,
    priceMinor: random.drawInteger(300_00, 9000_00),
    deliveryFeeMinor: random.drawInteger(0, 200_00),
    deliveryAt: deliveryAt.toISOString(),
  };
  await baker.api.sendQuote(terms);
  return { ...scenario, terms };
}

type QuotedScenario = Awaited<ReturnType<typeof requestQuote>>;

async function acceptQuoteForNextDay({ customer, baker, terms }: QuotedScenario) {
  const deliveryAt = later(terms.deliveryAt, DAY).toISOString();
  const { id } = await baker.api.sendQuote({ ...terms, id: randomUUID(), deliveryAt });
  return customer.api.acceptQuote({ id });
}

/** Accepts the quote or, if its day has filled up, a new quote for the next day. */
export async function placeOrder(scenario: QuotedScenario): Promise<PlacedOrder> {
  const { environment, customer, baker, terms } = scenario;
  const { id } =
    (await allowRefusal(customer.api.acceptQuote({ id: terms.id }), 'day_full')) ??
    (await acceptQuoteForNextDay(scenario));
  const record: OrderRecord = {
    id,
    bakerId: baker.id,
    priceMinor: terms.priceMinor,
    totalMinor: terms.priceMinor + terms.deliveryFeeMinor,
    acknowledgedStatuses: [],
    refundedMinor: 0,
    paymentIds: [],
    rating: null,
  };
  environment.records.orders.push(record);
  await customer.api.setOrderAddress({ id, ...sampleAddress });
  return { ...scenario, conversationId: terms.conversationId, record };
}
