import { SWEEP_INTERVAL, type Environment } from './environment';
import { startRepeatingTask } from './repeatingTask';

// The production entry uses the system clock, so deadlines are reached by aging rows.

export async function passPaymentDeadline({ pool }: Environment, orderId: string) {
  await pool.query(
    `update orders set created_at = created_at - interval '31 minutes' where id = $1`,
    [orderId],
  );
}

export async function passOverdueRefundDeadline({ pool }: Environment, orderId: string) {
  await pool.query(`update orders set delivery_at = now() - interval '8 days' where id = $1`, [
    orderId,
  ]);
}

export async function agePaymentAttemptsByOneDay({ pool }: Environment) {
  await pool.query(
    `update payment_attempts
     set created_at = created_at - interval '1 day', next_check_at = next_check_at - interval '1 day'`,
  );
}

/** Skips refund backoffs, and shortens the 60 s lease to 10 s, still above the provider timeout. */
async function advanceRefundTimers({ pool }: Environment) {
  await pool.query(
    `update refunds set next_check_at = now()
     where completed_at is null and next_check_at > now()
       and (unresolved_call_count = 0 or next_check_at < now() + interval '50 seconds')`,
  );
}

async function advanceOpenAttemptTimers({ pool }: Environment) {
  await pool.query('update payment_attempts set next_check_at = now() where is_open');
}

/** Makes waiting refunds and open attempts due for each sweep. Returns the stop function. */
export function startAdvancingTimers(environment: Environment) {
  return startRepeatingTask(SWEEP_INTERVAL, async () => {
    await advanceRefundTimers(environment);
    await advanceOpenAttemptTimers(environment);
  });
}
