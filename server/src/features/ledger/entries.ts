import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { LedgerAccount, LedgerEntryKind } from '../../platform/database/tables';
import type { Reader, Tx } from '../../platform/services';

interface Posting {
  kind: LedgerEntryKind;
  /** The id of the capture, refund, chargeback or payout. With `kind`, the idempotency key. */
  sourceId: string;
  orderId?: string;
  /** Required if `amounts` includes the `baker` account. */
  bakerId?: string;
  /** Paise by account: credits positive, debits negative. The database rejects a nonzero sum. */
  amounts: Partial<Record<LedgerAccount, number>>;
}

export async function insertPosting(
  { db, clock }: Tx,
  { kind, sourceId, orderId, bakerId, amounts }: Posting,
): Promise<void> {
  const createdAt = clock.now();
  const entries = Object.entries(amounts)
    .filter(([, amountMinor]) => amountMinor !== 0)
    .map(([account, amountMinor]) => ({
      kind,
      sourceId,
      orderId,
      account: account as LedgerAccount,
      bakerId: account === 'baker' ? bakerId : null,
      amountMinor,
      createdAt,
    }));
  if (entries.length === 0) return;
  await db
    .insertInto('ledgerEntries')
    .values(entries)
    .onConflict((conflict) => conflict.columns(['sourceId', 'kind', 'account']).doNothing())
    .execute();
}

/** Sums `amount_minor` as a JavaScript number. A plain sum of bigint would arrive as a string. */
export function selectAmountSum(
  condition: Expression<SqlBool> = sql.lit(true),
): RawBuilder<number> {
  return sql`coalesce(sum(amount_minor) filter (where ${condition}), 0)::bigint`;
}

/** Paise owed to the baker, in total or for `orderId` alone. Payouts affect only the total. */
export async function getBakerBalance(
  { db }: Reader,
  bakerId: string,
  orderId?: string,
): Promise<number> {
  let query = db
    .selectFrom('ledgerEntries')
    .select(selectAmountSum().as('balanceMinor'))
    .where('bakerId', '=', bakerId);
  if (orderId) query = query.where('orderId', '=', orderId);
  const { balanceMinor } = await query.executeTakeFirstOrThrow();
  return balanceMinor;
}

/** Paise that the order's chargebacks returned on top of its refunds. */
export async function getChargebackLoss({ db }: Reader, orderId: string): Promise<number> {
  const { balanceMinor } = await db
    .selectFrom('ledgerEntries')
    .select(selectAmountSum().as('balanceMinor'))
    .where('orderId', '=', orderId)
    .where('account', '=', 'chargeback_losses')
    .executeTakeFirstOrThrow();
  return -balanceMinor;
}

export async function hasPostings({ db }: Reader, sourceId: string): Promise<boolean> {
  const entry = await db
    .selectFrom('ledgerEntries')
    .select('id')
    .where('sourceId', '=', sourceId)
    .executeTakeFirst();
  return entry !== undefined;
}
