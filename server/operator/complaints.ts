import {
  ComplaintText,
  formatMoment,
  formatRupees,
  parse,
  Refusal,
  supportLimits,
} from '@cake-market/contract';
import { InvalidArgumentError, type Command } from 'commander';
import { refundOrder } from '../src/features/payments/refunds';
import { getComplaint } from '../src/features/support/complaintQueries';
import {
  lockComplaint,
  settleComplaint,
  type LockedComplaint,
} from '../src/features/support/complaints';
import type { Tx } from '../src/platform/services';
import { parseAmount, parsePositiveInteger } from './arguments';
import { recordAction } from './audit';
import { CommandError, type OperatorContext } from './context';
import { printChatRecord, printImageUrls, printUser } from './records';
import { formatAge, quoteUserText } from './terminal';

function parseDecision(argument: string): string {
  const decision = parse(ComplaintText, argument);
  if (decision instanceof Refusal) {
    throw new InvalidArgumentError(`Expected 1 to ${supportLimits.textLength} characters.`);
  }
  return decision;
}

async function lockComplaintByNumber(tx: Tx, number: number): Promise<LockedComplaint> {
  const { id } = await tx.db
    .selectFrom('complaints')
    .select('id')
    .where('number', '=', number)
    .executeTakeFirstOrThrow(() => new CommandError(`No complaint has the number ${number}.`));
  return lockComplaint(tx, id);
}

async function printOpenComplaints({ services, output }: OperatorContext): Promise<void> {
  await recordAction(services, 'complaints list');
  const complaints = await services.db
    .selectFrom('complaints')
    .innerJoin('orders', 'orders.id', 'complaints.orderId')
    .select(['complaints.number', 'orders.number as order', 'category', 'complaints.createdAt'])
    .where('complaints.closedAt', 'is', null)
    .orderBy('complaints.createdAt')
    .execute();
  const now = services.clock.now();
  output.table(
    complaints.map(({ createdAt, ...row }) => ({ ...row, age: formatAge(createdAt, now) })),
  );
}

async function printComplaint(context: OperatorContext, number: number): Promise<void> {
  const { services, output } = context;
  const { id, order } = await services.transact((tx) => lockComplaintByNumber(tx, number));
  await recordAction(services, 'complaints show', { id });
  const { category, status, refundedMinor, entries } = await getComplaint(services, id);

  output.log(`Complaint ${number}: ${category}, ${status}`);
  output.log(`Order ${order.number}: ${order.status}, ${formatRupees(order.totalMinor)}`);
  output.log(`Refunded during this complaint: ${formatRupees(refundedMinor)}`);
  await printUser(context, 'Customer', order.customerId);
  await printUser(context, 'Baker', order.bakerId);
  output.log('\nEntries');
  for (const { createdAt, author, body, photos } of entries) {
    output.log(`${formatMoment(createdAt)}  ${author}: ${quoteUserText(body)}`);
    const imageIds = photos.map((photo) => photo.id);
    printImageUrls(context, imageIds);
  }
  await printChatRecord(context, order.conversationId);
}

async function settleComplaintByNumber(
  { services, output }: OperatorContext,
  number: number,
  decision: string,
  amountMinor?: number,
): Promise<void> {
  await services.transact(async (tx) => {
    const complaint = await lockComplaintByNumber(tx, number);
    if (amountMinor) await refundOrder(tx, complaint.order, { reason: 'operator', amountMinor });
    await settleComplaint(tx, complaint, decision);
    await recordAction(tx, 'complaints settle', { id: complaint.id, amountMinor });
  });
  output.log(`Complaint ${number} is settled.`);
  if (amountMinor) output.log(`A refund of ${formatRupees(amountMinor)} is queued.`);
}

export function addComplaintCommands(program: Command, context: OperatorContext): void {
  const complaints = program.command('complaints').description('read and settle complaints');
  complaints
    .command('list')
    .description('list open complaints, oldest first')
    .action(() => printOpenComplaints(context));
  complaints
    .command('show')
    .description('show a complaint with its photos and chat record')
    .argument('<number>', 'complaint number', parsePositiveInteger)
    .action((number: number) => printComplaint(context, number));
  complaints
    .command('settle')
    .description('close a complaint with a decision')
    .argument('<number>', 'complaint number', parsePositiveInteger)
    .argument('<decision>', 'text that the customer and the baker will read', parseDecision)
    .option('--refund <amount>', 'rupees to refund to the customer', parseAmount)
    .action((number: number, decision: string, { refund }: { refund?: number }) =>
      settleComplaintByNumber(context, number, decision, refund),
    );
}
