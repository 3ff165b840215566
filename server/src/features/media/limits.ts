import { imageLimits, Refusal } from '@cake-market/contract';
import { sql } from 'kysely';
import type { Reader } from '../../platform/services';

const BYTES_PER_GIGABYTE = 1e9;

/** Takes no lock, so parallel uploads can overshoot, by at most the daily upload limit. */
export async function assertStorageAvailable({ db }: Reader, ownerId: string): Promise<void> {
  const { storedByteCount } = await db
    .selectFrom('images')
    .select(sql<number>`coalesce(sum(byte_count), 0)`.as('storedByteCount'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  const gigabytes = imageLimits.gigabytesPerAccount;
  if (storedByteCount >= gigabytes * BYTES_PER_GIGABYTE) {
    throw new Refusal('image_storage_full', { gigabytes });
  }
}
