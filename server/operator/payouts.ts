import {
  describeProblem,
  formatMoment,
  formatRupees,
  Refusal,
  type PayoutDestination,
} from '@cake-market/contract';
import type { Command } from 'commander';
import { readAccount, type Account } from '../src/features/accounts/users';
import { getBalances } from '../src/features/earnings/balances';
import {
  getNextPayout,
  recordPayout,
  releasePayout,
  reservePayout,
  type PayoutRow,
} from '../src/features/earnings/payouts';
import type { Reader, Tx } from '../src/platform/services';
import { parseBankReference, parseEmail, parsePositiveInteger } from './arguments';
import { recordAction } from './audit';
import type { OperatorContext } from './context';
import { assertPayoutExists, getAccountByEmail } from './lookups';
import { escapeUserText } from './terminal';

interface DuePayout {
  baker: Account;
  payableMinor: number;
  holdReason: string | null;
}

async function listDuePayouts(reader: Reader): Promise<DuePayout[]> {
  const creditors = await reader.db
    .selectFrom('ledgerEntries')
    .innerJoin('users', 'users.id', 'ledgerEntries.bakerId')
    .select('users.id')
    .where('users.erasedAt', 'is', null)
    .groupBy('users.id')
    .having((eb) => eb.fn.sum('amountMinor'), '>', 0)
    .execute();
  const duePayouts: DuePayout[] = [];
  for (const { id } of creditors) {
    const { payableMinor } = await getBalances(reader, id);
    if (payableMinor <= 0) continue;
    const baker = await readAccount(reader, id);
    const nextPayout = await getNextPayout(reader, baker);
    const holdReason = nextPayout instanceof Refusal ? describeProblem(nextPayout) : null;
    duePayouts.push({ baker, payableMinor, holdReason });
  }
  return duePayouts;
}

function formatDestination(destination: PayoutDestination | null): string {
  if (!destination) return 'an erased destination';
  const holderName = escapeUserText(destination.holderName);
  if (destination.method === 'upi') return `${holderName}, UPI ${destination.upiId}`;
  return `${holderName}, account ${destination.accountNumber}, IFSC ${destination.ifsc}`;
}

function formatPayout({ number, status, amountMinor, destination }: PayoutRow): string {
  return `Payout ${number} is ${status}: ${formatRupees(amountMinor)} to ${formatDestination(destination)}`;
}

async function changePayout(
  { services, output }: OperatorContext,
  command: string,
  applyChange: (tx: Tx) => Promise<PayoutRow>,
): Promise<void> {
  const payout = await services.transact(async (tx) => {
    const changedPayout = await applyChange(tx);
    await recordAction(tx, command, changedPayout);
    return changedPayout;
  });
  output.log(formatPayout(payout));
}

async function printDuePayouts({ services, output }: OperatorContext): Promise<void> {
  await recordAction(services, 'payouts due');
  const duePayouts = await listDuePayouts(services);
  output.table(
    duePayouts.map(({ baker, payableMinor, holdReason }) => ({
      email: baker.email,
      payable: formatRupees(payableMinor),
      holdReason,
    })),
  );
}

async function listBakerIdsToReserve(reader: Reader, email?: string): Promise<string[]> {
  if (email) return [(await getAccountByEmail(reader, email)).id];
  const duePayouts = await listDuePayouts(reader);
  return duePayouts.filter(({ holdReason }) => !holdReason).map(({ baker }) => baker.id);
}

async function reservePayouts(context: OperatorContext, email?: string): Promise<void> {
  const bakerIds = await listBakerIdsToReserve(context.services, email);
  if (bakerIds.length === 0) context.output.log('No payout can be reserved.');
  for (const bakerId of bakerIds) {
    await changePayout(context, 'payouts reserve', (tx) => reservePayout(tx, bakerId));
  }
}

async function printReservedPayouts({ services, output }: OperatorContext): Promise<void> {
  await recordAction(services, 'payouts list');
  const payouts = await services.db
    .selectFrom('payouts')
    .innerJoin('users', 'users.id', 'payouts.bakerId')
    .select(['number', 'amountMinor', 'destination', 'reservedAt', 'email', 'suspendedAt'])
    .where('status', '=', 'reserved')
    .orderBy('number')
    .execute();
  output.table(
    payouts.map(({ number, email, amountMinor, destination, reservedAt, suspendedAt }) => ({
      number,
      email,
      amount: formatRupees(amountMinor),
      destination: suspendedAt ? 'HELD: the account is suspended' : formatDestination(destination),
      reservedAt: formatMoment(reservedAt),
    })),
  );
}

export function addPayoutCommands(program: Command, context: OperatorContext): void {
  const payouts = program.command('payouts').description('pay bakers');
  payouts
    .command('due')
    .description('list bakers with payable earnings, and any hold')
    .action(() => printDuePayouts(context));
  payouts
    .command('reserve')
    .description('freeze the amount and destination of a payout')
    .argument('[email]', 'one baker; the default is every baker with no hold', parseEmail)
    .action((email?: string) => reservePayouts(context, email));
  payouts
    .command('list')
    .description('list reserved payouts')
    .action(() => printReservedPayouts(context));
  payouts
    .command('record')
    .description('mark a reserved payout as paid')
    .argument('<number>', 'payout number', parsePositiveInteger)
    .argument('<reference>', 'unique bank reference (UTR)', parseBankReference)
    .action(async (number: number, reference: string) => {
      await assertPayoutExists(context.services, number);
      await changePayout(context, 'payouts record', (tx) => recordPayout(tx, number, reference));
    });
  payouts
    .command('release')
    .description('cancel a reserved payout')
    .argument('<number>', 'payout number', parsePositiveInteger)
    .action(async (number: number) => {
      await assertPayoutExists(context.services, number);
      await changePayout(context, 'payouts release', (tx) => releasePayout(tx, number));
    });
}
