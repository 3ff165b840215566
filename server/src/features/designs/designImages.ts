import { Refusal } from '@cake-market/contract';
import { sql } from 'kysely';
import type { DesignImageKind } from '../../platform/database/tables';
import type { Tx } from '../../platform/services';
import { releaseImages } from '../media/images';

/** The lock keeps a concurrent erasure or moderation from missing a copy of these ids. */
export async function listDesignImageIds(
  { db }: Tx,
  designId: string,
  kind: DesignImageKind,
): Promise<string[]> {
  const rows = await db
    .selectFrom('designImages')
    .select('imageId')
    .where('designId', '=', designId)
    .where('kind', '=', kind)
    .orderBy('position')
    .forKeyShare()
    .execute();
  return rows.map((row) => row.imageId);
}

export async function replaceDesignImages(
  tx: Tx,
  designId: string,
  kind: DesignImageKind,
  imageIds: string[],
): Promise<void> {
  const previousRows = await tx.db
    .deleteFrom('designImages')
    .where('designId', '=', designId)
    .where('kind', '=', kind)
    .returning('imageId')
    .execute();
  if (imageIds.length) {
    const rows = imageIds.map((imageId, position) => ({ designId, kind, position, imageId }));
    await tx.db.insertInto('designImages').values(rows).execute();
  }
  const removedIds = previousRows.map((row) => row.imageId).filter((id) => !imageIds.includes(id));
  if (removedIds.length) await releaseImages(tx, removedIds);
}

/**
 * Allows the customer's own images, portfolio images, and images already attached to her designs
 * or their copies. The last case keeps a design editable after a baker deletes a portfolio item.
 */
export async function requireReferencePhotoAccess(
  { db }: Tx,
  customerId: string,
  imageIds: string[],
): Promise<void> {
  if (!imageIds.length) return;
  const isAccessible = sql<boolean>`(
    owner_id = ${customerId}
    or exists (select from portfolio_items where image_id = images.id)
    or exists (
      select from design_images join designs on designs.id = design_id
      where image_id = images.id and customer_id = ${customerId}
    )
    or exists (
      select from design_copy_photos
      join design_copies on design_copies.id = design_copy_id
      join designs on designs.id = design_id
      where image_id = images.id and customer_id = ${customerId}
    )
  )`;
  const accessibleImages = await db
    .selectFrom('images')
    .select('id')
    .where('id', 'in', imageIds)
    .where('isHidden', '=', false)
    .where(isAccessible)
    .forKeyShare()
    .execute();
  if (accessibleImages.length < imageIds.length) {
    throw Refusal.ofField('referencePhotoIds', 'reference_photo_unavailable');
  }
}
