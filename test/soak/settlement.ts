import { waitUntil } from '../../dev/waitUntil';
import type { Environment } from './environment';
import { agePaymentAttemptsByOneDay } from './time';

/** The server polls an attempt for 5 days. */
const MAX_DAY_COUNT = 5;

async function isBackgroundWorkDone({ pool }: Environment) {
  const { rowCount } = await pool.query(
    `select from payment_attempts where next_check_at <= now()
     union all select from refunds where completed_at is null
     union all select from orders where is_paid and not refunded and status <> 'delivered'`,
  );
  return rowCount === 0;
}

async function isProviderReconciled({ pool, provider }: Environment) {
  const { rowCount: captureCount } = await pool.query('select from payment_captures');
  const hasOpenLink = [...provider.state.links.values()].some((link) => link.status === 'created');
  return captureCount === provider.state.payments.size && !hasOpenLink;
}

/** Advances day by day until the sweeps have found every payment and completed every refund. */
export async function settlePayments(environment: Environment) {
  const waitForBackgroundWork = () =>
    waitUntil('no payment check or refund is outstanding', () => isBackgroundWorkDone(environment));

  for (let dayCount = 0; dayCount < MAX_DAY_COUNT; dayCount++) {
    await agePaymentAttemptsByOneDay(environment);
    await waitForBackgroundWork();
    if (await isProviderReconciled(environment)) break;
  }
  // A poll that was still in flight may have created a refund.
  await waitForBackgroundWork();
}
