import { formatMoment, formatRupees } from '@cake-market/contract';
import type { Command } from 'commander';
import { recordManualRefund } from '../src/features/payments/refundSettlement';
import { parseBankReference, parseId } from './arguments';
import { recordAction } from './audit';
import type { OperatorContext } from './context';

async function printPendingRefunds({ services, output }: OperatorContext): Promise<void> {
  await recordAction(services, 'refunds list');
  const refunds = await services.db
    .selectFrom('refunds')
    .innerJoin('orders', 'orders.id', 'refunds.orderId')
    .select(['refunds.id', 'orders.number as order', 'failureCount', 'dueMinor', 'nextCheckAt'])
    .where('completedAt', 'is', null)
    .orderBy('refunds.createdAt')
    .execute();
  output.table(
    refunds.map(({ dueMinor, nextCheckAt, ...refund }) => ({
      ...refund,
      amount: formatRupees(dueMinor),
      nextAttempt: formatMoment(nextCheckAt),
    })),
  );
}

async function recordRefund(
  { services, output }: OperatorContext,
  refundId: string,
  bankReference: string,
): Promise<void> {
  await services.transact(async (tx) => {
    await recordManualRefund(tx, refundId, bankReference);
    await recordAction(tx, 'refunds record', { id: refundId });
  });
  output.log(`Refund ${refundId} is recorded as paid.`);
}

export function addRefundCommands(program: Command, context: OperatorContext): void {
  const refunds = program.command('refunds').description('follow up on refunds');
  refunds
    .command('list')
    .description('list refunds that are not yet paid, oldest first')
    .action(() => printPendingRefunds(context));
  refunds
    .command('record')
    .description('record that a failed refund was paid by bank transfer')
    .argument('<id>', 'refund id', parseId)
    .argument('<reference>', 'unique bank reference (UTR)', parseBankReference)
    .action((id: string, reference: string) => recordRefund(context, id, reference));
}
