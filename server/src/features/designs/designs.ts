import { notFound } from '@cake-market/contract';
import type { Selectable } from 'kysely';
import type { Designs } from '../../platform/database/tables';
import type { Tx } from '../../platform/services';
import { replaceDesignImages } from './designImages';

export type LockedDesign = Selectable<Designs>;

export function lockDesignIfExists(
  { db }: Tx,
  designId: string,
): Promise<LockedDesign | undefined> {
  return db
    .selectFrom('designs')
    .selectAll()
    .where('id', '=', designId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Throws `not_found` unless `customerId` owns the design. A hidden design can still be ordered. */
export async function lockDesign(
  tx: Tx,
  customerId: string,
  designId: string,
): Promise<LockedDesign> {
  const design = await lockDesignIfExists(tx, designId);
  if (design?.customerId !== customerId) throw notFound();
  return design;
}

async function isDesignReferenced({ db }: Tx, designId: string): Promise<boolean> {
  const reference = await db
    .selectFrom('designCopies')
    .select('id')
    .where('designId', '=', designId)
    .unionAll(db.selectFrom('conversations').select('id').where('designId', '=', designId))
    .limit(1)
    .executeTakeFirst();
  return reference !== undefined;
}

export async function deleteDesign(tx: Tx, customerId: string, designId: string): Promise<void> {
  await lockDesign(tx, customerId, designId);
  if (await isDesignReferenced(tx, designId)) {
    await tx.db.updateTable('designs').set({ hidden: true }).where('id', '=', designId).execute();
  } else {
    await replaceDesignImages(tx, designId, 'reference', []);
    await replaceDesignImages(tx, designId, 'preview', []);
    await tx.db.deleteFrom('designs').where('id', '=', designId).execute();
  }
  tx.hint([customerId], ['designs']);
}
