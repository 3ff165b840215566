import { businessDay, defineWords, displayName } from '@cake-market/contract';
import { formatCreditAndDebit, formatCsv } from '../../platform/csv';
import type { LedgerEntryKind } from '../../platform/database/tables';
import type { Reader } from '../../platform/services';
import { readAccount } from '../accounts/users';

const t = defineWords('statement', {
  date: 'Date',
  order: 'Order',
  description: 'Description',
  credit: 'Credit (₹)',
  debit: 'Debit (₹)',
  capture: 'Payment from {{name}}',
  commission: 'Commission',
  commission_reversal: 'Commission returned',
  refund: 'Refund to {{name}}',
  chargeback: 'Chargeback by the bank of {{name}}',
  payout: 'Payout, bank reference {{reference}}',
});

const COLUMNS = ['date', 'order', 'description', 'credit', 'debit'] as const;

/** The kinds that can post to a baker's account. */
type BakerEntryKind = Exclude<LedgerEntryKind, 'gateway_fee' | 'refund_settlement'>;

export async function renderStatementCsv(reader: Reader, bakerId: string): Promise<string> {
  const { language } = await readAccount(reader, bakerId);
  const entries = await reader.db
    .selectFrom('ledgerEntries as entry')
    .leftJoin('orders', 'orders.id', 'entry.orderId')
    .leftJoin('users as customer', 'customer.id', 'orders.customerId')
    .leftJoin('payouts', 'payouts.id', 'entry.sourceId')
    .select([
      'entry.kind',
      'entry.amountMinor',
      'entry.createdAt',
      'orders.number as orderNumber',
      'customer.name as customerName',
      'payouts.bankReference',
    ])
    .where('entry.bakerId', '=', bakerId)
    .orderBy('entry.id')
    .$narrowType<{ kind: BakerEntryKind }>()
    .execute();
  const header = COLUMNS.map((column) => t(column, {}, language));
  const rows = entries.map((entry) => [
    businessDay(entry.createdAt),
    entry.orderNumber,
    t(
      entry.kind,
      { name: displayName(entry.customerName, language), reference: entry.bankReference ?? '' },
      language,
    ),
    ...formatCreditAndDebit(entry.amountMinor),
  ]);
  return formatCsv([header, ...rows]);
}
