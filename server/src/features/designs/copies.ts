import { getMissingFields, Refusal, type Cake, type DesignCopy } from '@cake-market/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Reader, Tx } from '../../platform/services';
import { privateImage } from '../media/links';
import { listDesignImageIds } from './designImages';
import { lockDesign } from './designs';

export interface DesignCopyRow {
  id: string;
  designId: string;
  cake: Cake;
  previewImageId: string | null;
  referencePhotoIds: string[];
}

/** Snapshots the design and returns the copy's id. Throws `design_incomplete` or `not_found`. */
export async function createDesignCopy(
  tx: Tx,
  customerId: string,
  designId: string,
): Promise<string> {
  const { cake, selectedPreview } = await lockDesign(tx, customerId, designId);
  if (getMissingFields(cake).length) throw new Refusal('design_incomplete');

  const previewIds = await listDesignImageIds(tx, designId, 'preview');
  const previewImageId = selectedPreview === null ? null : previewIds[selectedPreview];
  const { id: designCopyId } = await tx.db
    .insertInto('designCopies')
    .values({ designId, cake, previewImageId, createdAt: tx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();

  const photoIds = await listDesignImageIds(tx, designId, 'reference');
  if (photoIds.length) {
    const rows = photoIds.map((imageId, position) => ({ designCopyId, position, imageId }));
    await tx.db.insertInto('designCopyPhotos').values(rows).execute();
  }
  tx.hint([customerId], ['designs']);
  return designCopyId;
}

/** JSON subquery for the copy with id `copyId`, or null. Convert its value with `toDesignCopy`. */
export function selectDesignCopy(copyId: Expression<unknown>): RawBuilder<DesignCopyRow | null> {
  return sql`(
    select json_build_object(
      'id', selected_copy.id,
      'designId', selected_copy.design_id,
      'cake', selected_copy.cake,
      'previewImageId', selected_copy.preview_image_id,
      'referencePhotoIds', array(
        select image_id from design_copy_photos
        where design_copy_id = selected_copy.id order by position
      )
    )
    from design_copies as selected_copy
    where selected_copy.id = ${copyId}
  )`;
}

export function toDesignCopy(reader: Reader, row: DesignCopyRow | null): DesignCopy | null {
  if (!row) return null;
  const { previewImageId, referencePhotoIds, ...fields } = row;
  return {
    ...fields,
    preview: previewImageId ? privateImage(reader, previewImageId) : null,
    referencePhotos: referencePhotoIds.map((imageId) => privateImage(reader, imageId)),
  };
}
