import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EnlargeablePhoto } from '../../ui/EnlargeablePhoto';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { radius, space, themedStyles, TOUCH_SIZE } from '../../ui/theme';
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
  const styles = useStyles();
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
            <Touchable
              aria-label={t('photos.remove', { number: index + 1 })}
              onPress={() => onRemove(id)}
              style={styles.removeButton}
            >
              <View style={styles.removeBadge}>
                <Icon glyph={X} size={16} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  thumbnail: { width: 68, height: 68, borderRadius: radius.sm },
  removable: { width: 104, height: 104, borderRadius: radius.lg },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  removeBadge: { padding: space.xs, borderRadius: radius.round, backgroundColor: colors.surface },
}));
