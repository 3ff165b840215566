import type { DayOrders, VegMark } from '@cake-market/contract';
import { sql } from 'kysely';
import type { Served } from '../../platform/http/route';
import type { Reader } from '../../platform/services';
import { holdsCapacity, isDueOn } from '../schedule/dayStatus';
import { listOutsideOrders } from '../schedule/outsideOrders';
import { selectSummaries, toOrderSummary } from './summaries';

export async function listDayOrders(
  reader: Reader,
  bakerId: string,
  day: string,
): Promise<Served<DayOrders>> {
  const rows = await selectSummaries(reader.db)
    .select([
      sql<number | null>`(select weight_kg from quotes where id = orders.quote_id)`.as('weightKg'),
      sql<string>`(select description from quotes where id = orders.quote_id)`.as('description'),
      sql<VegMark | null>`(
        select food_safety ->> 'vegMark' from quotes where id = orders.quote_id
      )`.as('vegMark'),
    ])
    .where('orders.bakerId', '=', bakerId)
    .where(holdsCapacity)
    .where(isDueOn(day))
    .orderBy('orders.deliveryAt')
    .orderBy('orders.createdAt')
    .execute();
  return {
    orders: rows.map((row) => ({
      ...toOrderSummary(reader, row, 'baker'),
      weightKg: row.weightKg,
      quoteDescription: row.description,
      vegMark: row.vegMark,
    })),
    outsideOrders: await listOutsideOrders(reader, bakerId, day),
  };
}
