import { randomUUID } from 'node:crypto';
import { DAY, later, notFound } from '@cake-market/contract';
import { violates } from '../../platform/database/sql';
import { eachInTurn } from '../../platform/jobs';
import type { Services, Tx } from '../../platform/services';
import { resize, type ImageSize } from './resize';

const TIME_TO_USE_AN_UPLOAD = DAY;
const sizes: ImageSize[] = ['full', 'thumbnail'];

export const fileKey = (imageId: string, size: ImageSize): string => `${imageId}-${size}.webp`;

/** Gives the new image's id. It is deleted unless a row refers to it within a day. */
export async function storeImage(
  { db, clock, providers }: Services,
  ownerId: string,
  bytes: Uint8Array,
): Promise<string> {
  const resized = await resize(bytes);
  const id = randomUUID();
  const createdAt = clock.now();
  // The row comes first, so that a crash leaves no file that nothing knows about.
  await db
    .insertInto('images')
    .values({ id, ownerId, createdAt, collectAt: later(createdAt, TIME_TO_USE_AN_UPLOAD) })
    .execute();
  await Promise.all(sizes.map((size) => providers.files.write(fileKey(id, size), resized[size])));
  return id;
}

/** An image that the operator hid counts as missing, so it can't be published again. */
export async function requireOwnImage({ db }: Tx, ownerId: string, imageId: string): Promise<void> {
  await db
    .selectFrom('images')
    .select('id')
    .where('id', '=', imageId)
    .where('ownerId', '=', ownerId)
    .where('isHidden', '=', false)
    .forKeyShare()
    .executeTakeFirstOrThrow(notFound);
}

/** Call after deleting rows that referred to images. Those that nothing else uses are deleted. */
export async function releaseImages({ db, clock }: Tx, imageIds: string[]): Promise<void> {
  await db
    .updateTable('images')
    .set({ collectAt: clock.now() })
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(imageIds))))
    .execute();
}

/** The foreign keys decide whether it is in use, so this needs no list of who refers to images. */
async function deleteUnlessUsed(
  services: Services,
  image: { id: string; collectAt: Date | null },
): Promise<void> {
  const { id, collectAt } = image;
  try {
    await services.transact(async ({ db }) => {
      const deleted = await db
        .deleteFrom('images')
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirst();
      if (deleted) await db.insertInto('deletedImages').values(deleted).execute();
    });
  } catch (error) {
    if (!violates(error, 'foreignKey')) throw error;
    await services.db
      .updateTable('images')
      .set({ collectAt: null })
      .where('id', '=', id)
      .where('collectAt', '=', collectAt)
      .execute();
  }
}

export async function deleteUnusedImages(services: Services): Promise<void> {
  const { db, clock, providers } = services;
  const due = await db
    .selectFrom('images')
    .select(['id', 'collectAt'])
    .where('collectAt', '<=', clock.now())
    .execute();
  await eachInTurn(services, due, (image) => deleteUnlessUsed(services, image));

  const deleted = await db.selectFrom('deletedImages').select('id').execute();
  await eachInTurn(services, deleted, async ({ id }) => {
    await Promise.all(sizes.map((size) => providers.files.remove(fileKey(id, size))));
    await db.deleteFrom('deletedImages').where('id', '=', id).execute();
  });
}
