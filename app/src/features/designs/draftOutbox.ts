import { Cake, parse, Refusal, SECOND } from '@cake-market/contract';
import { api } from '../../platform/api';
import { store } from '../../platform/currentUser';
import { defineOutboxKind, removeFromOutbox, type OutboxEntry } from '../../platform/outbox';
import { sleep } from '../../platform/sleep';
import { recordConflict } from './conflicts';
import { cacheDesign } from './designCache';
import { deleteLocalPhotosExcept, uploadReferencePhoto, type ReferencePhoto } from './localPhotos';

export interface DesignContent {
  cake: Cake;
  referencePhotos: ReferencePhoto[];
}

interface Draft extends DesignContent {
  designId: string;
  /** Undefined until the server has the design. */
  baseRevision?: string;
  /** The server may have applied this draft, so a later edit must not supersede it. */
  isSubmitted?: boolean;
}

/** An unsent version of a design. The entry's id is the revision that it creates. */
export type DraftEntry = OutboxEntry<Draft>;

const AUTOSAVE_DEBOUNCE = SECOND;

export const draftOutbox = defineOutboxKind<Draft>('design', sendDraft);

/** Returns the entries oldest first. */
export function getDraftEntries(designId: string): DraftEntry[] {
  return store.get(draftOutbox.entriesAtom).filter(({ payload }) => payload.designId === designId);
}

export function removeDraftEntries(entries: DraftEntry[]): void {
  for (const entry of entries) void removeFromOutbox(entry.id);
  const remainingEntries = store.get(draftOutbox.entriesAtom);
  deleteLocalPhotosExcept(remainingEntries.flatMap(({ payload }) => payload.referencePhotos));
}

function updateDraftEntry(entry: DraftEntry, changes: Partial<Draft>): Promise<void> {
  return draftOutbox.update(entry.id, (draft) => ({ ...draft, ...changes }));
}

/** Resolves to undefined if a newer edit superseded the entry during the debounce interval. */
async function debounceEntry(revision: string): Promise<DraftEntry | undefined> {
  const findEntry = (): DraftEntry | undefined =>
    store.get(draftOutbox.entriesAtom).find((entry) => entry.id === revision);
  const ageMs = Math.max(Date.now() - (findEntry()?.queuedAt ?? 0), 0);
  if (ageMs < AUTOSAVE_DEBOUNCE) await sleep(AUTOSAVE_DEBOUNCE - ageMs);
  return findEntry();
}

/** Rebases the design's later entries onto `sentEntry`, and removes it and any earlier ones. */
function settleDraftEntries(sentEntry: DraftEntry, savedDesignId: string): void {
  const entries = getDraftEntries(sentEntry.payload.designId);
  const isLater = (entry: DraftEntry): boolean => entry.queuedAt > sentEntry.queuedAt;
  for (const entry of entries.filter(isLater)) {
    void updateDraftEntry(entry, { designId: savedDesignId, baseRevision: sentEntry.id });
  }
  removeDraftEntries(entries.filter((entry) => !isLater(entry)));
}

async function sendDraft(draft: Draft, revision: string): Promise<void> {
  const entry = await debounceEntry(revision);
  if (!entry) return;
  const { designId, baseRevision } = draft;
  const cake = parse(Cake, draft.cake);
  if (cake instanceof Refusal) throw cake;

  await updateDraftEntry(entry, { isSubmitted: true });
  const referencePhotoIds = await Promise.all(draft.referencePhotos.map(uploadReferencePhoto));
  const design = await api.saveDesign({
    ...cake,
    id: designId,
    revision,
    baseRevision,
    referencePhotoIds,
  });
  await cacheDesign(design);
  settleDraftEntries(entry, design.id);
  if (design.id !== designId) recordConflict(designId, design.id);
}
