import { randomUUID } from 'node:crypto';
import { passOverdueRefundDeadline } from '../time';
import { allowRefusal, requestTransition, runRace, type PlacedOrder } from './order';

async function deliverAndReview(order: PlacedOrder) {
  const { customer, baker, rider, random, record } = order;
  const rating = random.drawInteger(1, 5);
  await requestTransition(order, baker, 'baking');
  await baker.api.assignRider({ orderId: record.id, riderId: rider.id });
  await requestTransition(order, baker, 'ready');
  await requestTransition(order, rider, 'picked_up');
  await requestTransition(order, rider, 'delivered');
  await customer.api.reviewOrder({ orderId: record.id, rating });
  record.rating = rating;
}

function attemptDelivery(order: PlacedOrder) {
  return allowRefusal(deliverAndReview(order), 'order_status_conflict');
}

async function attemptRefund({ baker, record }: PlacedOrder, fractionOfTotal: number) {
  const amountMinor = Math.round(record.totalMinor * fractionOfTotal);
  const request = baker.api.refundOrder({ orderId: record.id, id: randomUUID(), amountMinor });
  const payment = await allowRefusal(request, 'refund_too_large', 'nothing_to_refund');
  if (payment) record.refundedMinor += amountMinor;
}

function cancelAsBakingStarts(order: PlacedOrder) {
  return runRace(
    order,
    () => attemptDelivery(order),
    () =>
      allowRefusal(requestTransition(order, order.customer, 'cancelled'), 'order_status_conflict'),
  );
}

function refundDuringCancellation(order: PlacedOrder) {
  return runRace(
    order,
    () => attemptRefund(order, 0.3),
    () => requestTransition(order, order.baker, 'cancelled'),
  );
}

/** The three refunds exceed the total, so one must be refused. */
function refundPartsDuringDelivery(order: PlacedOrder) {
  const refundPart = () => attemptRefund(order, 0.4);
  return runRace(order, refundPart, refundPart, refundPart, () => deliverAndReview(order));
}

function refundAllDuringDelivery(order: PlacedOrder) {
  return runRace(
    order,
    () => attemptRefund(order, 1),
    () => attemptDelivery(order),
  );
}

async function abandonAfterBaking(order: PlacedOrder) {
  await requestTransition(order, order.baker, 'baking');
  await passOverdueRefundDeadline(order.environment, order.record.id);
}

const irregularFulfilments = [
  cancelAsBakingStarts,
  refundDuringCancellation,
  refundPartsDuringDelivery,
  refundAllDuringDelivery,
  abandonAfterBaking,
];

/** Runs a random flow for a confirmed order. Each flow leads to a closed order. */
export async function runFulfilment(order: PlacedOrder) {
  const { random } = order;
  const runFlow = random.drawBoolean(0.4)
    ? deliverAndReview
    : random.drawItem(irregularFulfilments);
  await runFlow(order);
}
