import { notFound, Refusal } from '@cake-market/contract';
import type { Selectable } from 'kysely';
import { violates } from '../../platform/database/sql';
import type { Payouts } from '../../platform/database/tables';
import type { Reader, Tx } from '../../platform/services';
import { lockAccount, type Account } from '../accounts/users';
import { postPayout } from '../ledger/postings';
import { notifyUser } from '../notifications/notifyUser';
import { getBalances, isReadyForPayout } from './balances';
import { findDestination } from './destinations';

export type PayoutRow = Selectable<Payouts>;

/** Returns the amount and destination of the baker's next payout, or why there can't be one. */
export async function getNextPayout(
  reader: Reader,
  baker: Account,
): Promise<Pick<PayoutRow, 'amountMinor' | 'destination'> | Refusal> {
  const { payableMinor, reservedMinor } = await getBalances(reader, baker.id);
  const stored = await findDestination(reader, baker.id);
  if (reservedMinor > 0) return new Refusal('payout_already_reserved');
  if (payableMinor <= 0) return new Refusal('nothing_payable');
  if (baker.suspendedAt) return new Refusal('payout_held_for_suspension');
  if (!stored) return new Refusal('payout_destination_missing');
  if (stored.heldUntil) return new Refusal('payout_held_for_destination_change');
  return { amountMinor: payableMinor, destination: stored.destination };
}

/** Freezes the baker's payable amount and her destination in a new payout. */
export async function reservePayout(tx: Tx, bakerId: string): Promise<PayoutRow> {
  const nextPayout = await getNextPayout(tx, await lockAccount(tx, bakerId));
  if (nextPayout instanceof Refusal) throw nextPayout;
  // Read after the balance, so `includedOrders` has each order whose hold had ended by then.
  const now = tx.clock.now();
  const payout = await tx.db
    .insertInto('payouts')
    .values({ ...nextPayout, bakerId, reservedAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  const includedOrders = tx.db
    .selectFrom('orders')
    .select((eb) => ['orders.id', eb.cast(eb.val(payout.id), 'uuid').as('payoutId')])
    .where('bakerId', '=', bakerId)
    .where(isReadyForPayout(now));
  await tx.db
    .insertInto('payoutOrders')
    .columns(['orderId', 'payoutId'])
    .expression(includedOrders)
    .onConflict((conflict) => conflict.column('orderId').doNothing())
    .execute();
  tx.hint([bakerId], ['earnings']);
  return payout;
}

async function closePayout(
  tx: Tx,
  payoutNumber: number,
  changes: Pick<PayoutRow, 'status' | 'bankReference'>,
): Promise<PayoutRow> {
  const payout = await tx.db
    .selectFrom('payouts')
    .selectAll()
    .where('number', '=', payoutNumber)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (payout.status !== 'reserved') throw new Refusal('payout_not_reserved');
  await tx.db
    .updateTable('payouts')
    .set(changes)
    .where('id', '=', payout.id)
    .execute()
    .catch((error: unknown) => {
      throw violates(error, 'unique') ? new Refusal('payment_reference_used') : error;
    });
  tx.hint([payout.bakerId], ['earnings']);
  return { ...payout, ...changes };
}

export async function recordPayout(
  tx: Tx,
  payoutNumber: number,
  bankReference: string,
): Promise<PayoutRow> {
  const payout = await closePayout(tx, payoutNumber, { status: 'paid', bankReference });
  await postPayout(tx, payout);
  await notifyUser(tx, payout.bakerId, { kind: 'payout_paid', amountMinor: payout.amountMinor });
  return payout;
}

/** Cancels a reserved payout, which makes its amount payable again. */
export async function releasePayout(tx: Tx, payoutNumber: number): Promise<PayoutRow> {
  const payout = await closePayout(tx, payoutNumber, { status: 'released', bankReference: null });
  await tx.db.deleteFrom('payoutOrders').where('payoutId', '=', payout.id).execute();
  return payout;
}
