import { randomUUID } from 'node:crypto';
import {
  atBusinessHour,
  businessDay,
  DAY,
  later,
  listExcludedIngredients,
  listRestrictions,
  type Design,
  type Message,
  type Place,
  type Quote,
} from '@cake-market/contract';
import type { DemoBaker, DemoUser } from './accounts';
import { getSampleCake } from './cakes';

const DELIVERY_HOUR = 16;
const DELIVERY_FEE_MINOR = 100_00;

export interface QuoteRequest {
  customer: DemoUser;
  baker: DemoBaker;
  design: Design;
  locality: Place;
  deliveryAt: Date;
}

/** `dayOffset` is relative to the system clock's date, and negative for the past. */
export function getDeliveryWindow(dayOffset: number): Date {
  return atBusinessHour(businessDay(later(Date.now(), dayOffset * DAY)), DELIVERY_HOUR);
}

export function saveSampleDesign(customer: DemoUser, cakeIndex: number): Promise<Design> {
  return customer.saveDesign({ id: randomUUID(), ...getSampleCake(cakeIndex) });
}

/** Also marks the earlier messages as read by `sender`. */
export async function sendText(
  sender: DemoUser,
  conversationId: string,
  body: string,
): Promise<Message> {
  const message = await sender.sendMessage({
    conversationId,
    id: randomUUID(),
    type: 'text',
    body,
  });
  await sender.markMessagesRead({ conversationId, throughNumber: message.number });
  return message;
}

export async function requestQuote({
  customer,
  baker,
  design,
  locality,
  deliveryAt,
}: QuoteRequest): Promise<{ conversationId: string; designCopyId: string }> {
  const { id: conversationId } = await customer.openConversation({
    bakerId: baker.id,
    designId: design.id,
  });
  const message = await customer.sendMessage({
    conversationId,
    id: randomUUID(),
    type: 'design',
    designId: design.id,
    requestedDeliveryAt: deliveryAt.toISOString(),
    requestedLocality: locality,
  });
  if (!message.design) throw new Error(`Message ${message.id} has no design copy`);
  await sendText(customer, conversationId, 'Hello! Could you make this? Not too sweet, please.');
  return { conversationId, designCopyId: message.design.id };
}

export async function createOpenQuote(request: QuoteRequest): Promise<Quote> {
  const { baker, design, deliveryAt } = request;
  const { conversationId, designCopyId } = await requestQuote(request);
  await sendText(baker, conversationId, 'Yes, that day is free. Here is my quote.');
  return baker.sendQuote({
    conversationId,
    id: randomUUID(),
    designCopyId,
    priceMinor: baker.pricePerInchMinor * Number(design.size) * design.tiers,
    deliveryFeeMinor: DELIVERY_FEE_MINOR,
    deliveryAt: deliveryAt.toISOString(),
    description: 'As designed, with less sugar. Box and knife included.',
    foodSafety: {
      confirmedRestrictions: listRestrictions(design),
      kitchenAnswers: listExcludedIngredients(design).map((ingredient) => ({
        ingredient,
        isHandled: true,
      })),
      vegMark: design.dietary.includes('eggless') ? 'veg' : 'non_veg_egg',
    },
  });
}
