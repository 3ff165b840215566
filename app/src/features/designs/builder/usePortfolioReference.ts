import { useEffect } from 'react';
import type { ScreenProps } from '../../../platform/routes';
import { getCachedPortfolio } from '../../bakers/queries';
import { createDraft } from '../drafts';

/**
 * Replaces the route's `portfolioImageId` with a draft that has that reference photo. The baker's
 * page does not create the draft, so that a visitor's first download omits the drafts' code.
 */
export function usePortfolioReference({ route, navigation }: ScreenProps<'Builder'>): void {
  const { bakerId, portfolioImageId } = route.params;
  useEffect(() => {
    if (!bakerId) return;
    const item = getCachedPortfolio(bakerId).find(({ image }) => image.id === portfolioImageId);
    if (!item) return;
    const designId = createDraft({ referencePhotos: [item.image] });
    navigation.setParams({ designId, portfolioImageId: undefined });
  }, [bakerId, portfolioImageId, navigation]);
}
