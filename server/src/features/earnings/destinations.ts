import { isDeepStrictEqual } from 'node:util';
import {
  defineWords,
  DESTINATION_HOLD_DURATION,
  HOUR,
  later,
  Refusal,
  type PayoutDestination,
} from '@cake-market/contract';
import { enqueue, type Job } from '../../platform/jobs';
import type { Reader, Services } from '../../platform/services';
import { withPassword } from '../accounts/passwords';
import { readAccount } from '../accounts/users';

const t = defineWords('payoutDestinationMail', {
  subject: 'Your Cake Market payout details changed',
  text: 'Your payouts now go to {{destination}}. For your safety we hold them for {{hours}} hours.\n\nIf this wasn’t you, reset your password now and enter your own details again.',
});

export interface StoredDestination {
  destination: PayoutDestination;
  /** Null once the hold after the last change has ended. */
  heldUntil: Date | null;
}

export function formatMaskedDestination(destination: PayoutDestination): string {
  if (destination.method === 'upi') return destination.upiId;
  return `${destination.ifsc} ••••${destination.accountNumber.slice(-4)}`;
}

export async function findDestination(
  { db, clock }: Reader,
  bakerId: string,
): Promise<StoredDestination | undefined> {
  const row = await db
    .selectFrom('payoutDestinations')
    .select(['destination', 'changedAt'])
    .where('bakerId', '=', bakerId)
    .executeTakeFirst();
  if (!row) return undefined;
  const holdEnd = later(row.changedAt, DESTINATION_HOLD_DURATION);
  return { destination: row.destination, heldUntil: holdEnd > clock.now() ? holdEnd : null };
}

export const destinationChangedJob: Job<{ bakerId: string }> = {
  name: 'payout-destination-changed',
  maxAttempts: 10,
  async run(services, { bakerId }) {
    const stored = await findDestination(services, bakerId);
    if (!stored) return;
    const { email, language } = await readAccount(services, bakerId);
    const params = {
      destination: formatMaskedDestination(stored.destination),
      hours: DESTINATION_HOLD_DURATION / HOUR,
    };
    await services.providers.mailer?.send({
      to: email,
      subject: t('subject', params, language),
      text: t('text', params, language),
    });
  },
};

export function saveDestination(
  services: Services,
  bakerId: string,
  { currentPassword, ...destination }: PayoutDestination & { currentPassword: string },
): Promise<void> {
  return withPassword(services, bakerId, currentPassword, async (tx, account) => {
    if (!account.emailConfirmedAt) throw new Refusal('email_unconfirmed');
    const stored = await findDestination(tx, bakerId);
    if (isDeepStrictEqual(stored?.destination, destination)) return;

    const changes = { destination, changedAt: tx.clock.now() };
    await tx.db
      .insertInto('payoutDestinations')
      .values({ bakerId, ...changes })
      .onConflict((conflict) => conflict.column('bakerId').doUpdateSet(changes))
      .execute();
    await enqueue(tx, destinationChangedJob, { bakerId });
    tx.hint([bakerId], ['earnings']);
  });
}
