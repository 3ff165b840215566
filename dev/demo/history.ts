import { DAY, later } from '@cake-market/contract';
import { createOperatorProgram } from '../../server/operator/program';
import { DEMO_PASSWORD, demoEmails, type DemoBaker } from './accounts';
import { getDeliveryWindow, saveSampleDesign } from './chats';
import type { DemoContext } from './context';
import { advanceOrder, createPaidOrder, type OrderRequest } from './orders';

const ORDER_LEAD_TIME = 2 * DAY;

const sampleReviews = [
  { rating: 5, text: 'Sample review: it looked just like the design.' },
  { rating: 5, text: 'Sample review: soft, fresh and not too sweet.' },
  { rating: 4, text: 'Sample review: tasty, though the colour was a shade darker.' },
  { rating: 5, text: 'Sample review: quick replies, and it came on time.' },
  { rating: 4, text: 'Sample review: a good cake, carefully packed.' },
];

interface PastOrder extends Pick<OrderRequest, 'customer' | 'baker' | 'rider'> {
  /** Also selects the cake and the review. */
  daysAgo: number;
}

/** Creates a delivered, reviewed order, and leaves the clock at its delivery. */
export async function createPastOrder(
  context: DemoContext,
  { daysAgo, ...parties }: PastOrder,
): Promise<void> {
  const { customer, baker } = parties;
  const deliveryAt = getDeliveryWindow(-daysAgo);
  context.clock.set(later(deliveryAt, -ORDER_LEAD_TIME));
  const design = await saveSampleDesign(customer, daysAgo);
  const order = await createPaidOrder(context, {
    ...parties,
    design,
    deliveryAt,
    locality: baker.locality,
  });

  context.clock.set(deliveryAt);
  await advanceOrder(context, order, 'delivered');
  const review = await customer.reviewOrder({
    orderId: order.id,
    rating: 5,
    ...sampleReviews[daysAgo % sampleReviews.length],
  });
  if (review.rating < 5)
    await baker.replyToReview({ id: review.id, reply: 'Sample reply: thank you for telling us.' });
}

async function runOperator({ services }: DemoContext, ...args: string[]): Promise<void> {
  const output = { log: (): void => {}, table: (): void => {} };
  await createOperatorProgram({ services, output }).parseAsync(args, { from: 'user' });
}

export async function saveDemoPayoutDestination(
  context: DemoContext,
  baker: DemoBaker,
): Promise<void> {
  await runOperator(context, 'accounts', 'confirm', demoEmails.baker);
  await baker.savePayoutDestination({
    method: 'upi',
    holderName: baker.name,
    upiId: 'sample@samplebank',
    currentPassword: DEMO_PASSWORD,
  });
}

/** Records the database's first payout, to the demo baker. */
export async function recordDemoPayout(context: DemoContext): Promise<void> {
  await runOperator(context, 'payouts', 'reserve', demoEmails.baker);
  await runOperator(context, 'payouts', 'record', '1', 'SAMPLE0000000001');
}
