import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { EnlargeablePhoto } from '../../ui/EnlargeablePhoto';
import { Row } from '../../ui/layout';
import { radius } from '../../ui/theme';
import { getPhotoSource, type ReferencePhoto } from './localPhotos';
import { t } from './words';

interface ReferencePhotosProps {
  photos: ReferencePhoto[];
  onRemove?: (photoId: string) => void;
  /** Returns the accessible name of the photo with this 1-based number. */
  formatLabel?: (number: number) => string;
}

const formatDefaultLabel = (number: number): string => t('photos.item', { number });

export function ReferencePhotos({
  photos,
  onRemove,
  formatLabel = formatDefaultLabel,
}: ReferencePhotosProps): ReactNode {
  const items = photos.map((photo) => ({ id: photo.id, image: getPhotoSource(photo) }));
  return (
    <Row wrap>
      {items.map(({ id }, index) => (
        // Not keyed by id: saving a draft changes the id, which would close an open viewer.
        <View key={index}>
          <EnlargeablePhoto
            photos={items}
            index={index}
            label={formatLabel(index + 1)}
            style={onRemove ? styles.removable : styles.thumbnail}
          />
          {onRemove && (
            <View style={styles.removeButton}>
              <IconButton
                icon={X}
                kind="secondary"
                label={t('photos.remove', { number: index + 1 })}
                onPress={() => onRemove(id)}
              />
            </View>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 68, height: 68, borderRadius: radius.sm },
  removable: { width: 104, height: 104, borderRadius: radius.lg },
  removeButton: { position: 'absolute', top: 0, right: 0 },
});
