import { SECOND, type Design } from '@cake-market/contract';
import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { api } from '../../platform/api';
import { store } from '../../platform/currentUser';
import { withRefetch } from '../../platform/mutations';
import { useLiveQuery, usePagedQuery, type PagedQuery } from '../../platform/queries';
import { useIsOnScreen } from '../../platform/useIsOnScreen';
import { designListKey, getCachedDesign, getDesignKey } from './designCache';
import { toDesignView, type DesignView } from './designView';
import { draftOutbox, type DraftEntry } from './draftOutbox';
import { deletionOutbox } from './drafts';
import { NEW_DESIGN_ID } from './routes';

/** No live update announces the timeout of a lost job, so a running generation is polled. */
const GENERATION_POLL_INTERVAL = 3 * SECOND;
const IDLE_POLL_INTERVAL = 30 * SECOND;

/** Lists designs with an unsent draft first, most recent first. */
function mergeDrafts(savedDesigns: Design[], entries: DraftEntry[]): DesignView[] {
  const savedById = new Map(savedDesigns.map((design) => [design.id, design]));
  const draftsById = new Map(entries.map((entry) => [entry.payload.designId, entry]));
  const ids = new Set([...[...draftsById.keys()].reverse(), ...savedById.keys()]);
  return [...ids].map((id) => toDesignView(id, savedById.get(id), draftsById.get(id)));
}

/** Keeps its last value while the screen is covered, so a builder edit redraws no hidden list. */
function useVisibleDrafts(): DraftEntry[] {
  const isOnScreen = useIsOnScreen();
  const draftsAtom = useMemo(
    () => (isOnScreen ? draftOutbox.entriesAtom : atom(store.get(draftOutbox.entriesAtom))),
    [isOnScreen],
  );
  return useAtomValue(draftsAtom);
}

/** The customer's saved designs, merged with unsent drafts and deletions. */
export function useDesigns(): PagedQuery<DesignView> {
  const query = usePagedQuery(designListKey, api.listDesigns);
  const drafts = useVisibleDrafts();
  const deletions = useAtomValue(deletionOutbox.entriesAtom);
  const data = useMemo(() => {
    if (!query.data && !drafts.length) return undefined;
    const deletedIds = deletions.filter((entry) => !entry.problem).map((entry) => entry.id);
    return mergeDrafts(query.data ?? [], drafts).filter(({ id }) => !deletedIds.includes(id));
  }, [query.data, drafts, deletions]);
  return { ...query, data } as PagedQuery<DesignView>;
}

interface DesignQuery {
  data: DesignView | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export function useDesign(designId: string): DesignQuery {
  const draft = useAtomValue(draftOutbox.entriesAtom)
    .filter(({ payload }) => payload.designId === designId)
    .at(-1);
  const isOnServer = draft ? draft.payload.baseRevision !== undefined : designId !== NEW_DESIGN_ID;
  const {
    data: saved,
    error,
    refetch,
  } = useLiveQuery<Design>({
    queryKey: getDesignKey(designId),
    queryFn: () => api.getDesign({ id: designId }),
    enabled: isOnServer,
    initialData: () => getCachedDesign(designId),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.generation?.state === 'running' ? GENERATION_POLL_INTERVAL : IDLE_POLL_INTERVAL,
  });
  const hasContent = saved !== undefined || draft !== undefined || designId === NEW_DESIGN_ID;
  return {
    data: hasContent ? toDesignView(designId, saved, draft) : undefined,
    error: draft ? null : error,
    refetch,
  };
}

export function useRemainingGenerationCount(): number | undefined {
  return useLiveQuery({ queryKey: ['designs', 'quota'], queryFn: () => api.getPreviewQuota() }).data
    ?.remainingCount;
}

export const generatePreviews = withRefetch([['designs']], api.generatePreviews);
export const selectPreview = withRefetch([['designs']], api.selectPreview);
