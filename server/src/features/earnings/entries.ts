import {
  earningsEntryKinds,
  type EarningsEntry,
  type Page,
  type PageQuery,
} from '@cake-market/contract';
import { fetchPageByTime } from '../../platform/database/paging';
import type { Served } from '../../platform/http/route';
import type { Reader } from '../../platform/services';
import { selectAmountSum } from '../ledger/entries';

/** Lists one item per capture, refund, chargeback or payout, with its commission netted in. */
export async function listEarningsEntries(
  { db }: Reader,
  bakerId: string,
  page: PageQuery,
): Promise<Page<Served<EarningsEntry>>> {
  const query = db
    .selectFrom('ledgerEntries as entry')
    .leftJoin('orders', 'orders.id', 'entry.orderId')
    .leftJoin('payouts', 'payouts.id', 'entry.sourceId')
    .select((eb) => [
      'entry.sourceId as id',
      'entry.kind',
      'entry.orderId',
      'entry.createdAt',
      'orders.number as orderNumber',
      'payouts.bankReference',
      eb
        .selectFrom('ledgerEntries as related')
        .select((related) =>
          selectAmountSum(related('related.account', '=', 'baker')).as('netMinor'),
        )
        .whereRef('related.sourceId', '=', 'entry.sourceId')
        .as('amountMinor'),
    ])
    .where('entry.bakerId', '=', bakerId)
    .where('entry.kind', 'in', earningsEntryKinds)
    .$narrowType<Pick<EarningsEntry, 'kind' | 'amountMinor'>>();
  return fetchPageByTime(query, page, {
    timeColumn: 'entry.createdAt',
    idColumn: 'entry.sourceId',
    direction: 'desc',
  });
}
