import {
  addMonths,
  atBusinessHour,
  businessDay,
  getFirstDayOfMonth,
  toMonth,
  type Earnings,
} from '@cake-market/contract';
import { sql } from 'kysely';
import { selectBusinessDay } from '../../platform/database/businessDay';
import type { Served } from '../../platform/http/route';
import type { Reader } from '../../platform/services';
import { selectAmountSum } from '../ledger/entries';
import { getBalances } from './balances';
import { findDestination, formatMaskedDestination } from './destinations';

const CHART_MONTH_COUNT = 6;

async function listMonthlyEarnings(
  { db, clock }: Reader,
  bakerId: string,
): Promise<Earnings['months']> {
  const currentMonth = toMonth(businessDay(clock.now()));
  const firstMonth = addMonths(currentMonth, 1 - CHART_MONTH_COUNT);
  const totals = await db
    .selectFrom('ledgerEntries')
    .select((eb) => [
      sql<string>`left(${selectBusinessDay('createdAt')}::text, 7)`.as('month'),
      selectAmountSum(eb('kind', '!=', 'payout')).as('amountMinor'),
    ])
    .where('bakerId', '=', bakerId)
    .where('createdAt', '>=', atBusinessHour(getFirstDayOfMonth(firstMonth), 0))
    .groupBy('month')
    .execute();
  const months = Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
    addMonths(firstMonth, index),
  );
  return months.map(
    (month) => totals.find((total) => total.month === month) ?? { month, amountMinor: 0 },
  );
}

export async function getEarnings(reader: Reader, bakerId: string): Promise<Served<Earnings>> {
  const [balances, months, stored] = await Promise.all([
    getBalances(reader, bakerId),
    listMonthlyEarnings(reader, bakerId),
    findDestination(reader, bakerId),
  ]);
  return {
    ...balances,
    months,
    destinationLabel: stored ? formatMaskedDestination(stored.destination) : null,
    payoutsHeldUntil: stored?.heldUntil ?? null,
  };
}
