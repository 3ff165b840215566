import { randomUUID } from 'node:crypto';
import { DAY, later, notFound, Refusal } from '@cake-market/contract';
import { violates } from '../../platform/database/sql';
import { eachInTurn } from '../../platform/jobs';
import type { Reader, Services, Tx } from '../../platform/services';
import { resize, type ImageSize } from './resize';

const TIME_TO_USE_AN_UPLOAD = DAY;
const sizes: ImageSize[] = ['full', 'thumbnail'];

export const fileKey = (imageId: string, size: ImageSize): string => `${imageId}-${size}.webp`;

async function removeFiles({ providers }: Services, imageId: string): Promise<void> {
  await Promise.all(sizes.map((size) => providers.files.remove(fileKey(imageId, size))));
}

/** Returns the new image's id. It is deleted unless a row refers to it within a day. */
export async function storeImage(
  services: Services,
  ownerId: string,
  bytes: Uint8Array,
): Promise<string> {
  const { db, clock, providers } = services;
  const resized = await resize(bytes);
  const id = randomUUID();
  const byteCount = resized.full.length + resized.thumbnail.length;
  const createdAt = clock.now();
  const collectAt = later(createdAt, TIME_TO_USE_AN_UPLOAD);
  // The row comes first, so that a crash leaves no file that nothing knows about.
  await services.transact((tx) =>
    tx.db.insertInto('images').values({ id, ownerId, byteCount, createdAt, collectAt }).execute(),
  );
  await Promise.all(sizes.map((size) => providers.files.write(fileKey(id, size), resized[size])));

  const row = await db.selectFrom('images').select('id').where('id', '=', id).executeTakeFirst();
  if (row) return id;
  // The owner was erased meanwhile, and the sweep may have run before the files existed.
  await removeFiles(services, id);
  throw new Refusal('signed_out');
}

/** An image that the operator hid counts as missing, so it can't be published again. */
export async function requireOwnImage(
  { db }: Reader,
  ownerId: string,
  imageId: string,
): Promise<void> {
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
  const { db, clock } = services;
  const due = await db
    .selectFrom('images')
    .select(['id', 'collectAt'])
    .where('collectAt', '<=', clock.now())
    .execute();
  await eachInTurn(services, due, (image) => deleteUnlessUsed(services, image));

  const deleted = await db.selectFrom('deletedImages').select('id').execute();
  await eachInTurn(services, deleted, async ({ id }) => {
    await removeFiles(services, id);
    await db.deleteFrom('deletedImages').where('id', '=', id).execute();
  });
}
