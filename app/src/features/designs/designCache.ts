import type { Design, Page } from '@cake-market/contract';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from '../../platform/queries';

type DesignPages = InfiniteData<Page<Design>>;

export const designListKey: QueryKey = ['designs', 'list'];
export const getDesignKey = (designId: string): QueryKey => ['designs', designId];

export function getCachedDesign(designId: string): Design | undefined {
  return (
    queryClient.getQueryData<Design>(getDesignKey(designId)) ??
    queryClient
      .getQueryData<DesignPages>(designListKey)
      ?.pages.flatMap((page) => page.items)
      .find((design) => design.id === designId)
  );
}

/** Removes `designId` from the cached list, and prepends `replacements`. */
function replaceInCachedList(designId: string, replacements: Design[]): void {
  queryClient.setQueryData<DesignPages>(designListKey, (list) => {
    if (!list) return undefined;
    const pages = list.pages.map((page, pageIndex) => {
      const otherDesigns = page.items.filter((design) => design.id !== designId);
      return {
        ...page,
        items: pageIndex === 0 ? [...replacements, ...otherDesigns] : otherDesigns,
      };
    });
    return { ...list, pages };
  });
  void queryClient.invalidateQueries({ queryKey: ['designs'] });
}

/** Must complete before the draft leaves the outbox, or the next edit gets a stale base revision. */
export async function cacheDesign(design: Design): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ['designs'] });
  queryClient.setQueryData(getDesignKey(design.id), design);
  replaceInCachedList(design.id, [design]);
}

export async function evictDesign(designId: string): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ['designs'] });
  queryClient.removeQueries({ queryKey: getDesignKey(designId) });
  replaceInCachedList(designId, []);
}
