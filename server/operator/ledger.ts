import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { atBusinessHour, businessDay, DAY, formatRupees, later } from '@cake-market/contract';
import type { Command } from 'commander';
import { stringify } from 'csv-stringify';
import { selectAmountSum } from '../src/features/ledger/entries';
import { csvOptions, formatCreditAndDebit } from '../src/platform/csv';
import { readFromSnapshot } from '../src/platform/database/snapshot';
import type { Reader } from '../src/platform/services';
import { parseDay } from './arguments';
import { recordAction } from './audit';
import { CommandError, type OperatorContext } from './context';
import { findDiscrepancies } from './reconciliation';

const EXPORT_BATCH_SIZE = 5000;
const DEFAULT_RECONCILIATION_PERIOD = 30 * DAY;

async function* iterateLedgerRows({ db }: Reader): AsyncGenerator<unknown[]> {
  yield ['id', 'date', 'kind', 'source_id', 'account', 'baker_id', 'order', 'credit', 'debit'];
  let lastId: number | undefined = 0;
  while (lastId !== undefined) {
    const afterId: number = lastId;
    const entries = await db
      .selectFrom('ledgerEntries')
      .leftJoin('orders', 'orders.id', 'ledgerEntries.orderId')
      .selectAll('ledgerEntries')
      .select('orders.number as orderNumber')
      .where('ledgerEntries.id', '>', afterId)
      .orderBy('ledgerEntries.id')
      .limit(EXPORT_BATCH_SIZE)
      .execute();
    for (const {
      id,
      createdAt,
      kind,
      sourceId,
      account,
      bakerId,
      orderNumber,
      amountMinor,
    } of entries) {
      const amounts = formatCreditAndDebit(amountMinor);
      yield [id, businessDay(createdAt), kind, sourceId, account, bakerId, orderNumber, ...amounts];
    }
    lastId = entries.at(-1)?.id;
  }
}

/** Reads from one snapshot, so the file balances even while the server posts new entries. */
async function exportLedger(
  { services, output }: OperatorContext,
  filePath: string,
): Promise<void> {
  await recordAction(services, 'ledger export');
  await readFromSnapshot(services, (reader) =>
    pipeline(iterateLedgerRows(reader), stringify(csvOptions), createWriteStream(filePath)),
  );
  output.log(`Wrote ${filePath}.`);
}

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
