import type { NearbyBaker } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/layout';
import { Picture } from '../../ui/Picture';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DietaryTags } from '../designs/DietaryTags';
import { RatingSummary } from '../reviews/Stars';
import { formatFromPrice, formatLocality } from './format';
import { PhotoCollage } from './PhotoCollage';

interface BakerCardProps {
  baker: Omit<NearbyBaker, 'distanceKm'> & { distanceKm?: number };
  /** Renders one thumbnail and no dietary tags, to leave room for a map. */
  compact?: boolean;
  /** A control below the pressable area. */
  footer?: ReactNode;
}

export function BakerCard({ baker, compact, footer }: BakerCardProps): ReactNode {
  const navigation = useNavigation();
  const [mainPhoto] = baker.photos;
  return (
    <Card flush style={!compact && styles.stretched}>
      <Touchable
        onPress={() => navigation.navigate('Baker', { bakerId: baker.id })}
        style={styles.stretched}
      >
        {!compact && (
          <PhotoCollage>
            {baker.photos.map((photo) => (
              <Picture key={photo.id} image={photo} description="" style={styles.photo} />
            ))}
          </PhotoCollage>
        )}
        <Row gap="md" align="flex-start" style={styles.details}>
          {!mainPhoto && <Avatar name={baker.businessName} />}
          {compact && mainPhoto && (
            <Picture image={mainPhoto} description="" style={styles.thumbnail} />
          )}
          <Stack gap="sm" grow>
            <Stack gap="none">
              <Text variant="heading" numberOfLines={compact ? 1 : 2}>
                {baker.businessName}
              </Text>
              <Text variant="small" color="muted">
                {formatLocality(baker.locality, baker.distanceKm)}
              </Text>
            </Stack>
            <Row wrap justify="space-between">
              <RatingSummary baker={baker} />
              {baker.fromPriceMinor !== null && (
                <Text variant="strong">{formatFromPrice(baker.fromPriceMinor)}</Text>
              )}
            </Row>
            {!compact && <DietaryTags cake={{ dietary: baker.dietarySupport, allergens: [] }} />}
          </Stack>
        </Row>
      </Touchable>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  photo: { flex: 1 },
  thumbnail: { width: 64, height: 64, borderRadius: radius.md },
  details: { padding: space.lg },
});
