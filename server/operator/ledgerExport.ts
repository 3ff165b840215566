import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { businessDay } from '@cake-market/contract';
import { stringify } from 'csv-stringify';
import { csvOptions, formatCreditAndDebit } from '../src/platform/csv';
import { readFromSnapshot } from '../src/platform/database/snapshot';
import type { Reader } from '../src/platform/services';
import { recordAction } from './audit';
import { CommandError, type OperatorContext } from './context';

const EXPORT_BATCH_SIZE = 5000;

async function* iterateLedgerRows({ db }: Reader): AsyncGenerator<unknown[]> {
  yield ['id', 'date', 'kind', 'source_id', 'account', 'baker_id', 'order', 'credit', 'debit'];
  let lastId = 0;
  let hasMore = true;
  while (hasMore) {
    const entries = await db
      .selectFrom('ledgerEntries')
      .leftJoin('orders', 'orders.id', 'ledgerEntries.orderId')
      .selectAll('ledgerEntries')
      .select('orders.number as orderNumber')
      .where('ledgerEntries.id', '>', lastId)
      .orderBy('ledgerEntries.id')
      .limit(EXPORT_BATCH_SIZE)
      .execute();
    for (const entry of entries) {
      const { id, createdAt, kind, sourceId, account, bakerId, orderNumber, amountMinor } = entry;
      const amounts = formatCreditAndDebit(amountMinor);
      yield [id, businessDay(createdAt), kind, sourceId, account, bakerId, orderNumber, ...amounts];
      lastId = id;
    }
    hasMore = entries.length === EXPORT_BATCH_SIZE;
  }
}

/** Reads from one snapshot, so the file balances even while the server posts new entries. */
export async function exportLedger(
  { services, output }: OperatorContext,
  filePath: string,
): Promise<void> {
  await recordAction(services, 'ledger export');
  const file = await open(filePath, 'w').catch(({ code }: NodeJS.ErrnoException) => {
    throw new CommandError(`Cannot write ${filePath}: ${code}.`);
  });
  await readFromSnapshot(services, (reader) =>
    pipeline(iterateLedgerRows(reader), stringify(csvOptions), file.createWriteStream()),
  );
  output.log(`Wrote ${filePath}.`);
}
