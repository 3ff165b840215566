import type { NearbyBaker, Place } from '@cake-market/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { PagedQuery } from '../../../platform/queries';
import { Button, IconButton } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import type { MapMarker } from '../../places/mapTypes';
import { PlaceMap } from '../../places/PlaceMap';
import { BakerCard } from '../BakerCard';
import { t } from '../words';
import { BakerCardActions } from './BakerSelection';

function toMarker({ id, businessName, locality }: NearbyBaker, isSelected: boolean): MapMarker {
  return {
    id,
    kind: 'baker',
    label: businessName,
    lat: locality.lat,
    lon: locality.lon,
    isSelected,
  };
}

interface BakerMapProps {
  deliverTo: Place;
  query: PagedQuery<NearbyBaker>;
  /** Selects no baker until a marker is pressed, because the list already has every card. */
  isBesideList?: boolean;
}

export function BakerMap({ deliverTo, query, isBesideList }: BakerMapProps): ReactNode {
  const [mapHeight, setMapHeight] = useState(0);
  const [selectedId, setSelectedId] = useState<string>();
  const bakers = query.data ?? [];
  const pressedIndex = bakers.findIndex((baker) => baker.id === selectedId);
  const selectedIndex = isBesideList ? pressedIndex : Math.max(pressedIndex, 0);
  const selectedBaker = bakers[selectedIndex];
  const bakerMarkers = bakers.map((baker) => toMarker(baker, baker === selectedBaker));
  const destination: MapMarker = {
    ...deliverTo,
    id: 'destination',
    kind: 'destination',
    label: t('deliverTo.label'),
  };

  function selectIndex(index: number): void {
    setSelectedId(bakers[index]?.id);
  }

  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      <Stack
        style={styles.map}
        testID="baker-map"
        onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}
      >
        {mapHeight > 0 && (
          <PlaceMap
            markers={[destination, ...bakerMarkers]}
            height={mapHeight}
            onMarkerPress={setSelectedId}
          />
        )}
      </Stack>
      {selectedBaker && (
        <BakerCard
          compact
          baker={selectedBaker}
          footer={<BakerCardActions baker={selectedBaker} />}
        />
      )}
      {/* Bakers in one locality share a point, so their markers alone can't select each of them. */}
      {selectedBaker && bakers.length > 1 && (
        <Row justify="space-between">
          <IconButton
            icon={ChevronLeft}
            label={t('map.previous')}
            disabled={selectedIndex === 0}
            onPress={() => selectIndex(selectedIndex - 1)}
          />
          <Text variant="small" color="muted">
            {t('map.position', { position: selectedIndex + 1, total: bakers.length })}
          </Text>
          {query.hasNextPage && (
            <Button
              small
              kind="quiet"
              label={t('map.showMore')}
              busy={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
          <IconButton
            icon={ChevronRight}
            label={t('map.next')}
            disabled={selectedIndex === bakers.length - 1}
            onPress={() => selectIndex(selectedIndex + 1)}
          />
        </Row>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // With large text the card fills the screen, so the map keeps this height and the pane scrolls.
  map: { flexGrow: 1, flexBasis: 200 },
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
