import { notFound, type NewComplaintEntry } from '@cake-market/contract';
import type { ComplaintAuthor } from '../../platform/database/tables';
import type { Tx } from '../../platform/services';
import { requireOwnImage } from '../media/images';
import type { OrderRow } from '../orders/orderRows';

export interface EntryInput extends NewComplaintEntry {
  id: string;
  complaintId: string;
}

export async function listEntryIds(
  { db }: Tx,
  complaintId: string,
  author: ComplaintAuthor,
): Promise<string[]> {
  const rows = await db
    .selectFrom('complaintEntries')
    .select('id')
    .where((eb) => eb.and({ complaintId, author }))
    .execute();
  return rows.map(({ id }) => id);
}

/** Throws `not_found` if `id` is in use, or if an image belongs to another user. */
export async function insertEntry(
  tx: Tx,
  order: OrderRow,
  author: ComplaintAuthor,
  { id, complaintId, body, imageIds = [] }: EntryInput,
): Promise<void> {
  await tx.db
    .insertInto('complaintEntries')
    .values({ id, complaintId, author, body, createdAt: tx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(notFound);

  const ownerId = author === 'baker' ? order.bakerId : order.customerId;
  for (const [position, imageId] of [...new Set(imageIds)].entries()) {
    await requireOwnImage(tx, ownerId, imageId);
    await tx.db.insertInto('complaintPhotos').values({ entryId: id, position, imageId }).execute();
  }
}
