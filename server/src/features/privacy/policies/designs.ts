import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../platform/database/connect';
import type { DB } from '../../../platform/database/tables';
import type { TablePolicies } from './policy';

/** Other users' designs can reference these, if they are portfolio images. */
function selectOwnImageIds(
  db: Database,
  userId: string,
): SelectQueryBuilder<DB, 'images', { id: string }> {
  return db.selectFrom('images').select('id').where('ownerId', '=', userId);
}

export const designPolicies = {
  designs: {
    buildExport: (db, userId) =>
      db
        .selectFrom('designs')
        .select(['id', 'cake', 'hidden', 'updatedAt'])
        .where('customerId', '=', userId),
    buildErasure: (db, userId) => [db.deleteFrom('designs').where('customerId', '=', userId)],
  },
  designRevisions: 'no_personal_data',
  designImages: {
    buildExport: (db, userId) =>
      db
        .selectFrom('designImages')
        .innerJoin('designs', 'designs.id', 'designImages.designId')
        .selectAll('designImages')
        .where('customerId', '=', userId),
    buildErasure: (db, userId) => [
      db.deleteFrom('designImages').where('imageId', 'in', selectOwnImageIds(db, userId)),
    ],
  },
  designCopies: {
    buildExport: (db, userId) =>
      db
        .selectFrom('designCopies')
        .innerJoin('designs', 'designs.id', 'designCopies.designId')
        .selectAll('designCopies')
        .where('customerId', '=', userId),
    buildErasure: () => [],
  },
  designCopyPhotos: {
    buildErasure: (db, userId) => [
      db.deleteFrom('designCopyPhotos').where('imageId', 'in', selectOwnImageIds(db, userId)),
    ],
  },
  previewGenerations: 'no_personal_data',
} satisfies TablePolicies;

/** Erasure must release these, because a design can be the last use of a baker's deleted photo. */
export async function listReferencedImageIds(db: Database, userId: string): Promise<string[]> {
  const designIds = db.selectFrom('designs').select('id').where('customerId', '=', userId);
  const copyPhotos = db
    .selectFrom('designCopyPhotos')
    .innerJoin('designCopies', 'designCopies.id', 'designCopyId')
    .select('imageId')
    .where('designId', 'in', designIds);
  const rows = await db
    .selectFrom('designImages')
    .select('imageId')
    .where('designId', 'in', designIds)
    .union(copyPhotos)
    .execute();
  return rows.map(({ imageId }) => imageId);
}
