import { formatRupees } from '@cake-market/contract';
import type { Command } from 'commander';
import { transitionOrder } from '../src/features/orders/lifecycle';
import { recordChargeback, type NewChargeback } from '../src/features/payments/chargebacks';
import { refundOrder } from '../src/features/payments/refunds';
import { parseAmount, parseDisputeId, parseEmail, parsePositiveInteger } from './arguments';
import { recordAction } from './audit';
import type { OperatorContext } from './context';
import { lockOrderByNumber } from './lookups';
import { printOrder, printOrdersOfAccount } from './orderReports';

async function refundOrderByNumber(
  { services, output }: OperatorContext,
  orderNumber: number,
  amountMinor?: number,
): Promise<void> {
  const refund = await services.transact(async (tx) => {
    const order = await lockOrderByNumber(tx, orderNumber);
    const newRefund = await refundOrder(tx, order, { reason: 'operator', amountMinor });
    await recordAction(tx, 'orders refund', { id: order.id, amountMinor: newRefund.amountMinor });
    return newRefund;
  });
  output.log(`Refund ${refund.id} of ${formatRupees(refund.amountMinor)} is queued.`);
}

async function recordOrderChargeback(
  { services, output }: OperatorContext,
  orderNumber: number,
  chargeback: NewChargeback,
): Promise<void> {
  const { amountMinor } = chargeback;
  await services.transact(async (tx) => {
    const order = await lockOrderByNumber(tx, orderNumber);
    await recordChargeback(tx, order, chargeback);
    await recordAction(tx, 'orders chargeback', { id: order.id, amountMinor });
  });
  output.log(`Recorded a chargeback of ${formatRupees(amountMinor)} on order ${orderNumber}.`);
}

async function completeDelivery(
  { services, output }: OperatorContext,
  orderNumber: number,
): Promise<void> {
  await services.transact(async (tx) => {
    const order = await lockOrderByNumber(tx, orderNumber);
    await transitionOrder(tx, order, { status: 'delivered', actor: 'operator' });
    await recordAction(tx, 'orders deliver', order);
  });
  output.log(`Order ${orderNumber} is delivered.`);
}

export function addOrderCommands(program: Command, context: OperatorContext): void {
  const orders = program.command('orders').description('find and correct orders');
  orders
    .command('find')
    .description('list the latest orders of a customer, baker or rider')
    .argument('<email>', 'account e-mail address', parseEmail)
    .action((email: string) => printOrdersOfAccount(context, email));
  orders
    .command('show')
    .description('show an order with its participants, history and ledger entries')
    .argument('<number>', 'order number', parsePositiveInteger)
    .action((number: number) => printOrder(context, number));
  orders
    .command('refund')
    .description('refund part or all of an order')
    .argument('<number>', 'order number', parsePositiveInteger)
    .argument('[amount]', 'rupees; the default is all that remains', parseAmount)
    .action((number: number, amountMinor?: number) =>
      refundOrderByNumber(context, number, amountMinor),
    );
  orders
    .command('chargeback')
    .description('record that the customer’s bank reversed a payment')
    .argument('<number>', 'order number', parsePositiveInteger)
    .argument('<amount>', 'rupees', parseAmount)
    .argument('<dispute>', 'the payment provider’s dispute id', parseDisputeId)
    .option('--payment <id>', 'the provider’s id of the disputed payment, if the order has several')
    .action(
      (number: number, amountMinor: number, disputeRef: string, options: { payment?: string }) =>
        recordOrderChargeback(context, number, {
          amountMinor,
          disputeRef,
          captureRef: options.payment,
        }),
    );
  orders
    .command('deliver')
    .description('complete a delivery that is stuck in ready or picked_up')
    .argument('<number>', 'order number', parsePositiveInteger)
    .action((number: number) => completeDelivery(context, number));
}
