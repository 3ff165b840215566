import type { Place } from '@cake-market/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../platform/api';
import { useOnline } from '../../platform/connection';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { TitleWithDetail } from '../../ui/TitleWithDetail';
import { Touchable } from '../../ui/Touchable';
import { usePlaceSearch } from './usePlaceSearch';
import { t } from './words';

function MatchRow({ place, onPress }: { place: Place; onPress: () => void }): ReactNode {
  const [locality = '', ...regions] = place.name.split(', ');
  return (
    <Touchable aria-label={place.name} onPress={onPress} style={styles.row}>
      <Icon glyph={MapPin} color="muted" />
      <TitleWithDetail title={locality} titleVariant="strong" detail={regions.join(', ')} grow />
    </Touchable>
  );
}

interface PlaceMatchesProps {
  query: string;
  onSelect: (place: Place) => void;
}

export function PlaceMatches({ query, onSelect }: PlaceMatchesProps): ReactNode {
  const { matches, isLoading, error, retrySearch } = usePlaceSearch(query);
  const isOnline = useOnline();

  if (isLoading && !isOnline) return <Notice tone="warning" text={t('search.offline')} />;
  if (error)
    return (
      <Notice tone="danger" text={describeError(error)}>
        <Button small kind="secondary" label={t('search.retry')} onPress={retrySearch} />
      </Notice>
    );
  if (matches.length === 0)
    return (
      <Text variant="small" color="muted" role="status" aria-live="polite">
        {t(isLoading ? 'search.loading' : 'search.empty')}
      </Text>
    );
  return (
    <Card flush style={styles.list}>
      {matches.map((place) => (
        <MatchRow key={place.name} place={place} onPress={() => onSelect(place)} />
      ))}
      <Text variant="caption" color="muted" style={styles.credit}>
        {t('search.credit')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: radius.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  credit: { fontWeight: '400', paddingHorizontal: space.lg, paddingVertical: space.sm },
});
