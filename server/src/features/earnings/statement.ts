import { defineWords, displayName } from '@cake-market/contract';
import { formatCreditAndDebit, formatCsv } from '../../platform/csv';
import { prepared } from '../../platform/database/prepared';
import { selectBusinessDay } from '../../platform/database/businessDay';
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

// Prepared statements also skip Kysely's row mapping, which blocks for thousands of rows.

const listEntries = prepared<{ bakerId: string }>()((db, bind) =>
  db
    .selectFrom('ledgerEntries')
    .select(['kind', 'orderId', 'amountMinor', selectBusinessDay('createdAt').as('day')])
    .select((eb) => {
      const bankReference = eb
        .selectFrom('payouts')
        .select('bankReference')
        .whereRef('payouts.id', '=', 'sourceId');
      return eb.case().when('kind', '=', 'payout').then(bankReference).end().as('bankReference');
    })
    .where('bakerId', '=', bind('bakerId'))
    .orderBy('id')
    .$narrowType<{ kind: BakerEntryKind }>(),
);

const listOrders = prepared<{ bakerId: string }>()((db, bind) =>
  db
    .selectFrom('orders')
    .innerJoin('users', 'users.id', 'orders.customerId')
    .select(['orders.id', 'orders.number', 'users.name as customerName'])
    .where('bakerId', '=', bind('bakerId')),
);

export async function renderStatementCsv(reader: Reader, bakerId: string): Promise<string> {
  const { language } = await readAccount(reader, bakerId);
  const entries = await listEntries(reader, { bakerId });
  // Read after the entries, so that each entry's order is included.
  const orders = await listOrders(reader, { bakerId });
  const ordersById = new Map(orders.map((order) => [order.id, order]));

  const header = COLUMNS.map((column) => t(column, {}, language));
  // Half of all entries have this description, and translating is the costliest step of a row.
  const commissionDescription = t('commission', {}, language);
  return formatCsv(header, entries, ({ kind, orderId, amountMinor, day, bankReference }) => {
    const order = orderId ? ordersById.get(orderId) : undefined;
    const params = {
      name: order ? displayName(order.customerName, language) : '',
      reference: bankReference ?? '',
    };
    const description = kind === 'commission' ? commissionDescription : t(kind, params, language);
    return [day, order?.number ?? null, description, ...formatCreditAndDebit(amountMinor)];
  });
}
