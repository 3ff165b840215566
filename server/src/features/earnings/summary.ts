import { atBusinessHour, businessDay, type Earnings } from '@cake-market/contract';
import { sql } from 'kysely';
import { selectBusinessDay } from '../../platform/database/businessDay';
import type { Served } from '../../platform/http/route';
import type { Reader } from '../../platform/services';
import { selectAmountSum } from '../ledger/entries';
import { getBalances } from './balances';
import { findDestination, formatMaskedDestination } from './destinations';

const CHART_MONTH_COUNT = 6;

/** The month `monthsAgo` before the current month in India, as "2027-01". */
function getPastMonth(now: Date, monthsAgo: number): string {
  const date = new Date(businessDay(now));
  date.setUTCMonth(date.getUTCMonth() - monthsAgo, 1);
  return date.toISOString().slice(0, 7);
}

async function listMonthlyEarnings(
  { db, clock }: Reader,
  bakerId: string,
): Promise<Earnings['months']> {
  const now = clock.now();
  const firstMonth = getPastMonth(now, CHART_MONTH_COUNT - 1);
  const totals = await db
    .selectFrom('ledgerEntries')
    .select((eb) => [
      sql<string>`left(${selectBusinessDay('createdAt')}::text, 7)`.as('month'),
      selectAmountSum(eb('kind', '!=', 'payout')).as('amountMinor'),
    ])
    .where('bakerId', '=', bakerId)
    .where('createdAt', '>=', atBusinessHour(`${firstMonth}-01`, 0))
    .groupBy('month')
    .execute();
  return Array.from({ length: CHART_MONTH_COUNT }, (_, monthsAgo) => getPastMonth(now, monthsAgo))
    .toReversed()
    .map((month) => totals.find((total) => total.month === month) ?? { month, amountMinor: 0 });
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
