import { businessDay, GENERATIONS_PER_DAY, Refusal } from '@cake-market/contract';
import { sql } from 'kysely';
import type { Reader, Tx } from '../../platform/services';
import { selectGenerationState } from './generationState';

/** Serializes quota changes across the site until commit. Acquire it after the design's lock. */
export async function lockQuota({ db }: Tx): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('preview_quota'))`.execute(db);
}

/** Failed, timed-out and refused generations do not count against the customer. */
export async function countRemainingGenerations(
  reader: Reader,
  customerId: string,
): Promise<number> {
  const { usedCount } = await reader.db
    .selectFrom('previewGenerations')
    .select((eb) => eb.fn.countAll<number>().as('usedCount'))
    .where('customerId', '=', customerId)
    .where('businessDay', '=', businessDay(reader.clock.now()))
    .where(selectGenerationState(reader), 'in', ['running', 'done'])
    .executeTakeFirstOrThrow();
  return GENERATIONS_PER_DAY - usedCount;
}

/** Counts generations in every state, because the provider may bill a failed call. */
async function isSiteCapReached({ db, settings }: Tx, day: string): Promise<boolean> {
  const { callCount } = await db
    .selectFrom('previewGenerations')
    .select((eb) => eb.fn.countAll<number>().as('callCount'))
    .where('businessDay', '=', day)
    .executeTakeFirstOrThrow();
  return callCount >= settings.previewCallsPerDay;
}

/** Inserts a running generation within both daily limits, and returns its id. */
export async function reserveGeneration(
  tx: Tx,
  customerId: string,
  designId: string,
): Promise<number> {
  await lockQuota(tx);
  if ((await countRemainingGenerations(tx, customerId)) <= 0) {
    throw new Refusal('generation_limit_reached', { limit: GENERATIONS_PER_DAY });
  }
  const startedAt = tx.clock.now();
  const day = businessDay(startedAt);
  if (await isSiteCapReached(tx, day)) throw new Refusal('previews_unavailable');
  const { id } = await tx.db
    .insertInto('previewGenerations')
    .values({ customerId, designId, businessDay: day, startedAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
