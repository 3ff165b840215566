import { basename } from 'node:path';
import { MINUTE, type OrderStatus } from '@cake-market/contract';
import { SAMPLE_PHONE, type DemoUser } from './accounts';
import { createOpenQuote, sendText, type QuoteRequest } from './chats';
import type { DemoContext } from './context';

const STEP_INTERVAL = 20 * MINUTE;
/** About 700 m, so that the pickup and drop-off markers don't overlap. */
const DROP_OFF_LATITUDE_OFFSET = 0.006;

const fulfilmentStatuses: OrderStatus[] = ['baking', 'ready', 'picked_up', 'delivered'];

export interface OrderRequest extends QuoteRequest {
  /** Without a rider, the baker delivers. */
  rider?: DemoUser;
}

type DemoOrder = OrderRequest & { id: string };

export async function createUnpaidOrder(request: OrderRequest): Promise<DemoOrder> {
  const { customer, baker, locality } = request;
  const { id: quoteId, conversationId } = await createOpenQuote(request);
  const { id } = await customer.acceptQuote({ id: quoteId });
  const reply = await sendText(customer, conversationId, 'Lovely, thank you!');
  await baker.markMessagesRead({ conversationId, throughNumber: reply.number });
  await customer.setOrderAddress({
    id,
    building: 'Flat 4, Sample House',
    street: 'Sample Road',
    landmark: 'Opposite the park',
    locality: { ...locality, lat: locality.lat + DROP_OFF_LATITUDE_OFFSET },
    recipientName: customer.name,
    recipientPhone: SAMPLE_PHONE,
  });
  return { ...request, id };
}

export async function createPaidOrder(
  { payments }: DemoContext,
  request: OrderRequest,
): Promise<DemoOrder> {
  const order = await createUnpaidOrder(request);
  const { id: orderId, customer, baker, rider } = order;
  const { url } = await customer.startPayment({ orderId });
  payments.capturePayment(basename(url));
  await customer.checkPayment({ orderId });
  if (rider) await baker.assignRider({ orderId, riderId: rider.id });
  return order;
}

/** Transitions a confirmed order to `targetStatus`, advancing the clock before each transition. */
export async function advanceOrder(
  { clock }: DemoContext,
  { id, baker, rider }: DemoOrder,
  targetStatus: OrderStatus,
): Promise<void> {
  for (const status of fulfilmentStatuses.slice(0, fulfilmentStatuses.indexOf(targetStatus) + 1)) {
    if (status === 'picked_up' && !rider) continue;
    const actor = status === 'baking' || status === 'ready' ? baker : (rider ?? baker);
    clock.advance(STEP_INTERVAL);
    await actor.moveOrder({ id, status });
  }
}
