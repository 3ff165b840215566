import { blankCake, Cake, isRefusal, Refusal } from '@cake-market/contract';
import { api } from '../../platform/api';
import { store } from '../../platform/currentUser';
import { newId } from '../../platform/ids';
import { defineOutboxKind, outboxAtom } from '../../platform/outbox';
import { conflictsAtom } from './conflicts';
import { evictDesign, getCachedDesign } from './designCache';
import {
  draftOutbox,
  getDraftEntries,
  removeDraftEntries,
  type DesignContent,
  type DraftEntry,
} from './draftOutbox';
import { selectedDesignIdAtom } from './selection';

export interface DesignChanges {
  cake?: Partial<Cake>;
  referencePhotos?: DesignContent['referencePhotos'];
}

const CakeFields = Cake.onUndeclaredKey('delete');

/** Returns the latest unsent draft, else the cached design, else a blank cake. */
export function getLatestContent(designId: string): DesignContent {
  const entry = getDraftEntries(designId).at(-1);
  if (entry) return entry.payload;
  const design = getCachedDesign(designId);
  if (!design) return { cake: blankCake, referencePhotos: [] };
  return { cake: CakeFields.assert(design), referencePhotos: design.referencePhotos };
}

/** An entry with a successor is kept, because the successor may be a message that shares it. */
function isReplaceable(entry: DraftEntry): boolean {
  return !entry.payload.isSubmitted && entry === store.get(outboxAtom).at(-1);
}

/** Applies `changes` to the design's latest content and queues the save. */
export function editDesign(designId: string, changes: DesignChanges): void {
  const savedDesign = getCachedDesign(designId);
  const previousEntry = getDraftEntries(designId).at(-1);
  const content = getLatestContent(designId);
  const supersededEntries = previousEntry && isReplaceable(previousEntry) ? [previousEntry] : [];
  void draftOutbox.add(newId(), {
    designId,
    baseRevision: previousEntry ? previousEntry.payload.baseRevision : savedDesign?.revision,
    cake: { ...content.cake, ...changes.cake },
    referencePhotos: changes.referencePhotos ?? content.referencePhotos,
  });
  removeDraftEntries(supersededEntries);
}

/** Returns the new design's id. */
export function createDraft(changes: DesignChanges): string {
  const designId = newId();
  editDesign(designId, changes);
  return designId;
}

/**
 * Returns the id under which the server holds the version that outbox entry `entryId` shares.
 * Throws if that version was rejected, so that an older version is never shared in its place.
 */
export function resolveSharedDesignId(designId: string, entryId: string): string {
  const problem = getDraftEntries(designId).find((entry) => entry.problem)?.problem;
  if (problem) throw new Refusal(problem.code, problem.params);
  const conflict = store
    .get(conflictsAtom)
    .find(
      (candidate) => candidate.designId === designId && candidate.queuedEntryIds.includes(entryId),
    );
  return conflict?.copyId ?? designId;
}

export function discardDraft(designId: string): void {
  removeDraftEntries(getDraftEntries(designId));
}

/** A deletion is queued behind the design's saves, so that none of them can recreate it. */
export const deletionOutbox = defineOutboxKind<null>('design_deletion', async (_, designId) => {
  await api.deleteDesign({ id: designId }).catch((error: unknown) => {
    if (!isRefusal(error, 'not_found')) throw error;
  });
  discardDraft(designId);
  await evictDesign(designId);
});

export function deleteDesign(designId: string): void {
  if (store.get(selectedDesignIdAtom) === designId) store.set(selectedDesignIdAtom, null);
  void deletionOutbox.add(designId, null);
}
