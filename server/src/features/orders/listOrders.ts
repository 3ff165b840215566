import {
  orderStatuses,
  type OrderCount,
  type OrderFilter,
  type OrderStatus,
  type OrderSummary,
  type Page,
  type PageQuery,
  type Role,
} from '@cake-market/contract';
import { sql } from 'kysely';
import { MIN_UUID, readCursor, toPage } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import type { Served } from '../../platform/http/route';
import type { Reader, Services } from '../../platform/services';
import { selectSummaries, toOrderSummary, type SummaryRow } from './summaries';
import { participantColumns, type OrderViewer } from './visibility';

/** `orders.sort_key` is below this value for an open order, and above it for a closed one. */
const SORT_KEY_BOUNDARY = 1e14;

interface ListParams {
  viewerId: string;
  status: OrderStatus | undefined;
  afterSortKey: number;
  afterId: string;
  beforeSortKey: number;
  rowLimit: number;
}

type ListStatement = (services: Services, params: ListParams) => Promise<SummaryRow[]>;

function prepareStatement(role: Role, filtersByStatus: boolean): ListStatement {
  return prepared<ListParams>()((db, bind) =>
    selectSummaries(db)
      .where(`orders.${participantColumns[role]}`, '=', bind('viewerId'))
      .$if(filtersByStatus, (query) => query.where(sql`list_status`, '=', bind('status')))
      .where(sql`(sort_key, orders.id)`, '>', sql`(${bind('afterSortKey')}, ${bind('afterId')})`)
      .where('sortKey', '<', bind('beforeSortKey'))
      .orderBy('sortKey')
      .orderBy('orders.id')
      .limit(bind('rowLimit')),
  );
}

function prepareStatements(filtersByStatus: boolean): Record<Role, ListStatement> {
  return {
    customer: prepareStatement('customer', filtersByStatus),
    baker: prepareStatement('baker', filtersByStatus),
    delivery: prepareStatement('delivery', filtersByStatus),
  };
}

// Separate statements let PostgreSQL cache a plan with the matching index for each.
const statusStatements = prepareStatements(true);
const unfilteredStatements = prepareStatements(false);

export async function listOrders(
  services: Services,
  viewer: OrderViewer,
  { open, status, cursor, limit }: PageQuery & OrderFilter,
): Promise<Page<Served<OrderSummary>>> {
  const minSortKey = open === false ? SORT_KEY_BOUNDARY : 0;
  const after = cursor ? readCursor(cursor) : { sortKey: minSortKey, id: MIN_UUID };
  const statements = status ? statusStatements : unfilteredStatements;
  const rows = await statements[viewer.role](services, {
    viewerId: viewer.id,
    status,
    afterSortKey: Math.max(after.sortKey, minSortKey),
    afterId: after.id,
    beforeSortKey: open ? SORT_KEY_BOUNDARY : Infinity,
    rowLimit: limit + 1,
  });
  return toPage(
    rows,
    limit,
    (row) => [row.sortKey, row.id],
    (row) => toOrderSummary(services, row, viewer.role),
  );
}

export async function countOrders({ db }: Reader, bakerId: string): Promise<OrderCount[]> {
  const rows = await db
    .selectFrom('orders')
    .select((eb) => ['listStatus', eb.fn.countAll<number>().as('count')])
    .where('bakerId', '=', bakerId)
    .groupBy('listStatus')
    .execute();
  return orderStatuses.map((status) => ({
    status,
    count: rows.find((row) => row.listStatus === status)?.count ?? 0,
  }));
}
