import { getPaymentDeadline, Refusal } from '@cake-market/contract';
import type { Selectable, Updateable } from 'kysely';
import type { PaymentAttempts } from '../../platform/database/tables';
import type { Viewer } from '../../platform/http/viewer';
import type { Reader, Services, Tx } from '../../platform/services';
import { lockOwnOrder, type OrderRow } from '../orders/orderRows';
import { getPaymentProvider } from './provider';

export type AttemptRow = Selectable<PaymentAttempts>;

export function listAttempts({ db }: Reader, orderId: string): Promise<AttemptRow[]> {
  return db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('createdAt')
    .execute();
}

export async function updateAttempt(
  { db }: Reader,
  attemptId: string,
  changes: Updateable<PaymentAttempts>,
): Promise<void> {
  await db.updateTable('paymentAttempts').set(changes).where('id', '=', attemptId).execute();
}

function assertPayable(order: OrderRow, now: Date): void {
  if (order.status !== 'pending_payment') throw new Refusal('order_status_conflict');
  if (now >= getPaymentDeadline(order.createdAt)) throw new Refusal('payment_deadline_passed');
  if (!order.isCollection && !order.address) throw new Refusal('address_required');
}

/** A link accepts retries but only one payment, so reusing it prevents a double charge. */
async function findOrCreateAttempt(
  tx: Tx,
  orderId: string,
  returnUrl: string,
): Promise<AttemptRow> {
  const attempts = await listAttempts(tx, orderId);
  const reusable = attempts.find((attempt) => attempt.isOpen && attempt.returnUrl === returnUrl);
  if (reusable) return reusable;
  const now = tx.clock.now();
  return tx.db
    .insertInto('paymentAttempts')
    .values({ orderId, returnUrl, createdAt: now, nextCheckAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns the payment page URL. The attempt is committed first, so a crash loses no link. */
export async function startPayment(
  services: Services,
  viewer: Viewer,
  orderId: string,
  returnUrl: string,
): Promise<string> {
  const provider = getPaymentProvider(services);
  const [order, attempt] = await services.transact(async (tx) => {
    const lockedOrder = await lockOwnOrder(tx, viewer, orderId);
    assertPayable(lockedOrder, tx.clock.now());
    return [lockedOrder, await findOrCreateAttempt(tx, orderId, returnUrl)] as const;
  });
  if (attempt.url) return attempt.url;

  const link = await provider
    .createPayment({
      attemptId: attempt.id,
      orderNumber: order.number,
      amountMinor: order.totalMinor,
      expiresAt: getPaymentDeadline(order.createdAt),
      returnUrl,
    })
    .catch((err: unknown) => {
      services.log.error({ err, attemptId: attempt.id }, 'createPayment failed');
      throw new Refusal('payment_provider_failed');
    });
  await updateAttempt(services, attempt.id, { providerRef: link.ref, url: link.url });
  return link.url;
}
