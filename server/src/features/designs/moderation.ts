import type { Tx } from '../../platform/services';
import { listDesignImageIds } from './designImages';

async function removeImagesFromDesign(tx: Tx, designId: string, imageIds: string[]): Promise<void> {
  const { customerId, selectedPreview } = await tx.db
    .selectFrom('designs')
    .select(['customerId', 'selectedPreview'])
    .where('id', '=', designId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const previousIds = await listDesignImageIds(tx, designId, 'preview');
  await tx.db
    .deleteFrom('designImages')
    .where('designId', '=', designId)
    .where('imageId', 'in', imageIds)
    .execute();

  // `selectedPreview` is an index, so it shifts when an earlier preview is removed.
  const selectedId = previousIds.find((_id, index) => index === selectedPreview);
  const remainingIds = previousIds.filter((id) => !imageIds.includes(id));
  const selectedIndex = remainingIds.findIndex((id) => id === selectedId);
  await tx.db
    .updateTable('designs')
    .set({ selectedPreview: selectedIndex === -1 ? null : selectedIndex })
    .where('id', '=', designId)
    .execute();
  tx.hint([customerId], ['designs']);
}

/** Removes the images from every design and copy. Returns the ids of the copies that changed. */
export async function removeDesignImages(tx: Tx, imageIds: string[]): Promise<string[]> {
  const designs = await tx.db
    .selectFrom('designImages')
    .select('designId')
    .distinct()
    .where('imageId', 'in', imageIds)
    .orderBy('designId')
    .execute();
  for (const { designId } of designs) await removeImagesFromDesign(tx, designId, imageIds);

  const copiesWithPreview = await tx.db
    .updateTable('designCopies')
    .set({ previewImageId: null })
    .where('previewImageId', 'in', imageIds)
    .returning('id')
    .execute();
  const copiesWithPhoto = await tx.db
    .deleteFrom('designCopyPhotos')
    .where('imageId', 'in', imageIds)
    .returning('designCopyId as id')
    .execute();
  return [...copiesWithPreview, ...copiesWithPhoto].map(({ id }) => id);
}
