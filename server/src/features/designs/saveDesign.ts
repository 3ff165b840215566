import { randomUUID } from 'node:crypto';
import { getMaxTiers, notFound, Refusal, type Cake } from '@cake-market/contract';
import type { Tx } from '../../platform/services';
import { lockAccount } from '../accounts/users';
import { replaceDesignImages, requireReferencePhotoAccess } from './designImages';
import { lockDesignIfExists, type LockedDesign } from './designs';
import { assertBelowDesignLimit, deleteOldRevisions } from './limits';
import { hasSameAppearance } from './prompt';

interface SaveRequest {
  id: string;
  customerId: string;
  revision: string;
  baseRevision?: string;
  cake: Cake;
  referencePhotoIds: string[];
}

function requireBakeableStack({ size, tiers }: Cake): void {
  if (size && tiers > getMaxTiers(size)) {
    throw Refusal.ofField('tiers', 'stack_too_tall', { size, max: getMaxTiers(size) });
  }
}

function findAppliedSave(
  { db }: Tx,
  { customerId, revision }: SaveRequest,
): Promise<{ designId: string } | undefined> {
  return db
    .selectFrom('designRevisions')
    .innerJoin('designs', 'designs.id', 'designRevisions.designId')
    .select('designId')
    .where('designRevisions.revision', '=', revision)
    .where('customerId', '=', customerId)
    .executeTakeFirst();
}

async function insertDesign(
  tx: Tx,
  { id, customerId, revision, cake }: SaveRequest,
): Promise<string> {
  await assertBelowDesignLimit(tx, customerId);
  await tx.db
    .insertInto('designs')
    .values({ id, customerId, revision, cake, updatedAt: tx.clock.now() })
    // A conflict means that another customer inserted the same id concurrently.
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  return id;
}

async function updateDesign(
  { db, clock }: Tx,
  design: LockedDesign,
  { revision, cake }: SaveRequest,
): Promise<string> {
  const selectedPreview = hasSameAppearance(design.cake, cake) ? design.selectedPreview : null;
  await db
    .updateTable('designs')
    .set({ revision, cake, selectedPreview, updatedAt: clock.now() })
    .where('id', '=', design.id)
    .execute();
  return design.id;
}

async function writeDesign(tx: Tx, request: SaveRequest): Promise<string> {
  const { id, customerId, baseRevision } = request;
  const design = await lockDesignIfExists(tx, id);
  if (!design) return insertDesign(tx, request);
  if (design.customerId !== customerId) throw notFound();
  const isStale = baseRevision !== undefined && baseRevision !== design.revision;
  if (isStale || design.hidden) return insertDesign(tx, { ...request, id: randomUUID() });
  return updateDesign(tx, design, request);
}

/** Returns the saved design's id, which differs from `request.id` when a conflict created a copy. */
export async function saveDesign(tx: Tx, request: SaveRequest): Promise<string> {
  const { customerId, revision, cake } = request;
  requireBakeableStack(cake);
  // Serializes concurrent retries of a first save, which has no design row to lock.
  await lockAccount(tx, customerId);
  const appliedSave = await findAppliedSave(tx, request);
  if (appliedSave) return appliedSave.designId;

  const photoIds = [...new Set(request.referencePhotoIds)];
  await requireReferencePhotoAccess(tx, customerId, photoIds);
  const designId = await writeDesign(tx, request);
  await replaceDesignImages(tx, designId, 'reference', photoIds);
  await tx.db.insertInto('designRevisions').values({ revision, designId }).execute();
  await deleteOldRevisions(tx, designId);
  tx.hint([customerId], ['designs']);
  return designId;
}
