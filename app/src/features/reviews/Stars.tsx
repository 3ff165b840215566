import type { Baker } from '@cake-market/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { t } from './words';

const RATINGS = [1, 2, 3, 4, 5];

function StarIcon({ filled, size }: { filled: boolean; size: number }): ReactNode {
  return <Icon glyph={Star} size={size} filled={filled} color={filled ? 'accent' : 'outline'} />;
}

export function Stars({ rating }: { rating: number }): ReactNode {
  return (
    <Row accessible role="img" aria-label={t('stars', { count: rating })} gap="none">
      {RATINGS.map((value) => (
        <StarIcon key={value} size={16} filled={value <= rating} />
      ))}
    </Row>
  );
}

interface StarInputProps {
  rating: number;
  onChange: (rating: number) => void;
}

export function StarInput({ rating, onChange }: StarInputProps): ReactNode {
  return (
    <Row role="radiogroup" aria-label={t('form.rating')} gap="none" justify="center">
      {RATINGS.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={t('stars', { count: value })}
          aria-checked={value === rating}
          onPress={() => onChange(value)}
          style={styles.starButton}
        >
          <StarIcon size={36} filled={value <= rating} />
        </Touchable>
      ))}
    </Row>
  );
}

export function RatingSummary({
  baker,
}: {
  baker: Pick<Baker, 'ratingAvg' | 'ratingCount'>;
}): ReactNode {
  if (baker.ratingAvg === null) return <Tag label={t('unrated')} tone="accent" />;
  const rating = baker.ratingAvg.toFixed(1);
  return (
    <Row gap="xs">
      <Row accessible role="img" aria-label={t('averageRating', { rating })} gap="xs">
        <StarIcon size={16} filled />
        <Text variant="label">{rating}</Text>
      </Row>
      <Text variant="small" color="muted">
        ({t('reviewCount', { count: baker.ratingCount })})
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ starButton: { padding: space.sm, borderRadius: radius.round } });
