import { atBusinessHour, businessDay, DAY, formatRupees, later } from '@cake-market/contract';
import type { Command } from 'commander';
import { selectAmountSum } from '../src/features/ledger/entries';
import { parseDay } from './arguments';
import { recordAction } from './audit';
import { CommandError, type OperatorContext } from './context';
import { exportLedger } from './ledgerExport';
import { findDiscrepancies } from './reconciliation';

const DEFAULT_RECONCILIATION_PERIOD = 30 * DAY;

async function printBalances({ services, output }: OperatorContext): Promise<void> {
  await recordAction(services, 'ledger balances');
  const balances = await services.db
    .selectFrom('ledgerEntries')
    .select(['account', selectAmountSum().as('balanceMinor')])
    .groupBy('account')
    .orderBy('account')
    .execute();
  output.table(
    balances.map(({ account, balanceMinor }) => ({
      account,
      balance: formatRupees(balanceMinor),
    })),
  );
}

async function reconcileLedger(
  { services, output }: OperatorContext,
  sinceDay?: string,
): Promise<void> {
  if (!services.providers.payments) throw new CommandError('RAZORPAY_KEY_ID is not set.');
  await recordAction(services, 'ledger reconcile');
  const since = sinceDay
    ? atBusinessHour(sinceDay, 0)
    : later(services.clock.now(), -DEFAULT_RECONCILIATION_PERIOD);
  const discrepancies = await findDiscrepancies(services, since);
  if (discrepancies.length > 0) throw new CommandError(discrepancies.join('\n'));
  output.log(`The ledger matches the payment provider since ${businessDay(since)}.`);
}

export function addLedgerCommands(program: Command, context: OperatorContext): void {
  const ledger = program.command('ledger').description('inspect the ledger');
  ledger
    .command('balances')
    .description('show the balance of each account; credits are positive')
    .action(() => printBalances(context));
  ledger
    .command('export')
    .description('write every entry to a CSV file')
    .argument('<file>', 'output path')
    .action((filePath: string) => exportLedger(context, filePath));
  ledger
    .command('reconcile')
    .description('compare captures, fees and refunds with the payment provider')
    .argument('[since]', 'YYYY-MM-DD; the default is 30 days ago', parseDay)
    .action((sinceDay?: string) => reconcileLedger(context, sinceDay));
}
