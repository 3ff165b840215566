import { formatShortPlaceName, type BakerSearch, type Place } from '@cake-market/contract';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { PagedList } from '../../../ui/PagedList';
import { BakerCard } from '../BakerCard';
import { useNearbyBakers } from '../queries';
import { t } from '../words';
import { BakerMap } from './BakerMap';
import { BakerCardActions } from './BakerSelection';

const SPLIT_COLUMN_WIDTH = 360;
/** From this window width, the list beside the map has two columns. */
const MIN_TWO_COLUMN_WIDTH = 1280;

interface BakerResultsProps {
  deliverTo: Place;
  filters: Required<Pick<BakerSearch, 'businessName' | 'dietary' | 'sort'>> &
    Pick<BakerSearch, 'availableOn'>;
  layout: 'list' | 'map' | 'split';
  listHeader?: ReactElement;
  onClearFilters: () => void;
}

export function BakerResults({
  deliverTo,
  filters,
  layout,
  listHeader,
  onClearFilters,
}: BakerResultsProps): ReactNode {
  const search = { lat: deliverTo.lat, lon: deliverTo.lon, ...filters };
  const query = useNearbyBakers(search);
  const columnCount = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
  // Without results the list renders instead, since it has the loading, error and empty states.
  if (layout === 'map' && query.data?.length)
    return <BakerMap deliverTo={deliverTo} query={query} />;

  const isFiltered =
    filters.businessName !== '' || filters.dietary.length > 0 || filters.availableOn !== undefined;
  const place = formatShortPlaceName(deliverTo.name);
  return (
    <View style={styles.panes}>
      <View
        style={layout === 'split' ? { width: columnCount * SPLIT_COLUMN_WIDTH } : styles.fullPane}
      >
        <PagedList
          // Resets the scroll offset for each search.
          key={JSON.stringify(search)}
          query={query}
          columnCount={columnCount}
          header={listHeader}
          renderItem={(baker) => (
            <BakerCard baker={baker} footer={<BakerCardActions baker={baker} />} />
          )}
          empty={
            <EmptyState
              icon={Store}
              title={t('empty.title')}
              body={t(isFiltered ? 'empty.filteredBody' : 'empty.body', { place })}
            >
              {isFiltered && (
                <Button
                  kind="secondary"
                  label={t('search.clearFilters')}
                  onPress={onClearFilters}
                />
              )}
            </EmptyState>
          }
        />
      </View>
      {layout === 'split' && <BakerMap isBesideList deliverTo={deliverTo} query={query} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fullPane: { flex: 1 },
});
