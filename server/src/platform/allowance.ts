import { MINUTE, Refusal, SECOND, type ProblemCode } from '@cake-market/contract';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Services } from './services';
import { sign } from './signing';

/** How often something may be tried, counted across all processes. */
export interface Allowance {
  name: string;
  tries: number;
  per: number;
  refusal?: ProblemCode;
}

/** Takes one try or refuses. A right guess calls what this returns, to get its try back. */
export async function spendTry(
  { pool, settings }: Services,
  { name, tries, per, refusal = 'too_many_tries' }: Allowance,
  subject: string,
): Promise<() => Promise<unknown>> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: tries,
    duration: per / SECOND,
  });
  // Hashed, because the subject may be an e-mail or network address.
  const key = sign(settings, 'allowance', subject);
  try {
    await limiter.consume(key);
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    throw new Refusal(refusal, { minutes: Math.ceil(outcome.msBeforeNext / MINUTE) });
  }
  return () => limiter.reward(key);
}

/** The limiter keeps real time, whatever the server's clock. */
export async function forgetOldTries({ db }: Services): Promise<void> {
  await db.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
}
