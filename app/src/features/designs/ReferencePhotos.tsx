import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { PhotoViewer } from '../../ui/PhotoViewer';
import { Picture } from '../../ui/Picture';
import { radius } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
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
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const items = photos.map((photo) => ({ id: photo.id, image: getPhotoSource(photo) }));
  return (
    <Row wrap>
      {items.map(({ id, image }, index) => (
        <View key={id}>
          <Touchable aria-label={formatLabel(index + 1)} onPress={() => setViewerIndex(index)}>
            <Picture
              image={image}
              description=""
              style={[styles.thumbnail, onRemove && styles.removable]}
            />
          </Touchable>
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
      <PhotoViewer photos={items} index={viewerIndex} onClose={() => setViewerIndex(null)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 68, height: 68, borderRadius: radius.sm },
  removable: { width: 104, height: 104, borderRadius: radius.lg },
  removeButton: { position: 'absolute', top: 0, right: 0 },
});
