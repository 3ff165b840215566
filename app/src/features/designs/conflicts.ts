import { accountAtom } from '../../platform/accountStorage';
import { store } from '../../platform/currentUser';
import { outboxAtom } from '../../platform/outbox';
import { toast } from '../../platform/toast';
import { selectedDesignIdAtom } from './selection';
import { t } from './words';

/** A save of `designId` that the server stored as the new design `copyId`. */
interface Conflict {
  designId: string;
  copyId: string;
  /** Outbox entries that were queued at the time. Where they name `designId` they mean the copy. */
  queuedEntryIds: string[];
}

/** Oldest first. */
export const conflictsAtom = accountAtom<Conflict[]>('designConflicts', []);

export function recordConflict(designId: string, copyId: string): void {
  const queuedEntryIds = store.get(outboxAtom).map((entry) => entry.id);
  const activeConflicts = store
    .get(conflictsAtom)
    .filter((conflict) => conflict.queuedEntryIds.some((id) => queuedEntryIds.includes(id)));
  store.set(conflictsAtom, [...activeConflicts, { designId, copyId, queuedEntryIds }]);
  if (store.get(selectedDesignIdAtom) === designId) store.set(selectedDesignIdAtom, copyId);
  toast.info(t('sync.conflict'));
}
