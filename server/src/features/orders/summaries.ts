import { getAllowedTransitions, type OrderSummary, type Role } from '@cake-market/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../platform/database/connect';
import type { DB } from '../../platform/database/tables';
import type { Served } from '../../platform/http/route';
import type { Reader } from '../../platform/services';
import { selectDesignCopy, toDesignCopy, type DesignCopyRow } from '../designs/copies';
import { getAllowedActions } from './actions';
import type { OrderRow } from './orderRows';
import { hasAvailableRider } from './riderAvailability';
import { getVisibility } from './visibility';

const summaryColumns = [
  'id',
  'number',
  'status',
  'refunded',
  'isCollection',
  'customerId',
  'bakerId',
  'riderId',
  'changeResponderId',
  'cakeMessage',
  'totalMinor',
  'deliveryAt',
  'createdAt',
  'closedAt',
  'sortKey',
] as const;

export interface SummaryRow extends Pick<OrderRow, (typeof summaryColumns)[number]> {
  design: DesignCopyRow | null;
  customerName: string | null;
  bakerName: string | null;
  riderName: string | null;
  localityName: string | null;
  riderDeliveredAt: Date | null;
  bakerHasRider: boolean;
  isReviewable: boolean;
}

/**
 * Each status condition skips its subquery for the rows where the result is irrelevant. The
 * subqueries are scalar, because PostgreSQL may plan an EXISTS as a hash of the whole table.
 */
export function selectSummaries(db: Database): SelectQueryBuilder<DB, 'orders', SummaryRow> {
  return db
    .selectFrom('orders')
    .select(summaryColumns.map((column) => `orders.${column}` as const))
    .select((eb) => [
      selectDesignCopy(eb.ref('orders.designCopyId')).as('design'),
      sql<string | null>`(select name from users where id = orders.customer_id)`.as('customerName'),
      sql<string | null>`(select name from parties where id = orders.baker_id)`.as('bakerName'),
      sql<string | null>`(select name from users where id = orders.rider_id)`.as('riderName'),
      sql<string | null>`coalesce(address -> 'locality', quoted_locality) ->> 'name'`.as(
        'localityName',
      ),
      sql<Date | null>`(
        select created_at from order_history
        where orders.status = 'delivered'
          and order_id = orders.id and status = 'delivered' and actor = 'delivery'
      )`.as('riderDeliveredAt'),
      sql<boolean>`orders.status = 'ready' and ${hasAvailableRider}`.as('bakerHasRider'),
      sql<boolean>`orders.status = 'delivered' and (
        select id from reviews where order_id = orders.id
      ) is null`.as('isReviewable'),
    ]);
}

function getCurrentDesign({ design, cakeMessage }: SummaryRow): DesignCopyRow | null {
  if (!design || cakeMessage === null) return design;
  return { ...design, cake: { ...design.cake, message: cakeMessage } };
}

function redactDesign(design: DesignCopyRow | null): DesignCopyRow | null {
  return design && { ...design, cake: { ...design.cake, notes: '' }, referencePhotoIds: [] };
}

export function toOrderSummary(reader: Reader, row: SummaryRow, role: Role): Served<OrderSummary> {
  const now = reader.clock.now();
  const visibility = getVisibility(row, role, now);
  const { status, isCollection, bakerHasRider } = row;
  const isOpen = !row.closedAt;
  const design = getCurrentDesign(row);
  return {
    id: row.id,
    number: row.number,
    status,
    isOpen,
    refunded: row.refunded,
    isCollection,
    design: toDesignCopy(reader, visibility.terms ? design : redactDesign(design)),
    deliveryAt: row.deliveryAt,
    customer: { id: row.customerId, name: row.customerName },
    baker: { id: row.bakerId, name: row.bakerName },
    rider: row.riderId ? { id: row.riderId, name: row.riderName } : null,
    localityName: row.localityName,
    totalMinor: visibility.terms ? row.totalMinor : null,
    transitions: getAllowedTransitions({ status, isOpen, isCollection, bakerHasRider }, role),
    actions: getAllowedActions(row, role, now),
    createdAt: row.createdAt,
    closedAt: row.closedAt,
  };
}
