import { defineWords, type Image } from '@cake-market/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Photo } from '../platform/photos';
import { IconButton } from './Button';
import { Row, Stack } from './layout';
import { Picture } from './Picture';
import { ScreenModal } from './ScreenModal';
import { Text } from './Text';
import { pageWidth, space, themedStyles } from './theme';

const t = defineWords('photoViewer', {
  title: 'Photo',
  position: 'Photo {{position}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  close: 'Close',
});

export interface ViewerPhoto {
  image: Image | Photo;
  caption?: string;
}

interface PhotoViewerProps<Item> {
  photos: readonly Item[];
  initialIndex: number;
  onClose: () => void;
  /** Renders a button under the current photo. */
  renderAction?: (photo: Item) => ReactNode;
}

function PhotoPager<Item extends ViewerPhoto>({
  photos,
  initialIndex,
  onClose,
  renderAction,
}: PhotoViewerProps<Item>): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [scrollIndex, setScrollIndex] = useState(initialIndex);
  const currentIndex = Math.max(0, Math.min(scrollIndex, photos.length - 1));
  const currentPhoto = photos[currentIndex];

  const formatPosition = (index: number): string =>
    t('position', { position: index + 1, total: photos.length });
  const scrollToIndex = (index: number): void =>
    scrollRef.current?.scrollTo({ x: index * width, animated: false });

  return (
    <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
      <Row style={styles.header}>
        <Text variant="label" color="muted" aria-live="polite" grow>
          {photos.length > 1 ? formatPosition(currentIndex) : ''}
        </Text>
        <IconButton icon={X} label={t('close')} onPress={onClose} />
      </Row>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setScrollIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        // Fires on the first layout and on rotation.
        onContentSizeChange={() => scrollToIndex(currentIndex)}
      >
        {photos.map(({ image, caption }, index) => (
          <View key={typeof image === 'string' ? index : image.id} style={[styles.page, { width }]}>
            {/* Only adjacent pages load, to limit downloads and decoded images in memory. */}
            {Math.abs(index - currentIndex) <= 1 && (
              <Picture
                full
                image={image}
                description={caption || formatPosition(index)}
                contentFit="contain"
                style={styles.picture}
              />
            )}
          </View>
        ))}
      </ScrollView>
      <Stack style={styles.footer}>
        <Row>
          {photos.length > 1 && (
            <IconButton
              kind="secondary"
              icon={ChevronLeft}
              label={t('previous')}
              disabled={currentIndex === 0}
              onPress={() => scrollToIndex(currentIndex - 1)}
            />
          )}
          <Text center grow>
            {currentPhoto?.caption}
          </Text>
          {photos.length > 1 && (
            <IconButton
              kind="secondary"
              icon={ChevronRight}
              label={t('next')}
              disabled={currentIndex === photos.length - 1}
              onPress={() => scrollToIndex(currentIndex + 1)}
            />
          )}
        </Row>
        {currentPhoto && renderAction?.(currentPhoto)}
      </Stack>
    </View>
  );
}

/** A full-screen, swipeable photo viewer. Android Back and Escape call `onClose`. */
export function PhotoViewer<Item extends ViewerPhoto>(props: PhotoViewerProps<Item>): ReactNode {
  return (
    <ScreenModal label={t('title')} onClose={props.onClose}>
      <PhotoPager {...props} />
    </ScreenModal>
  );
}

const useStyles = themedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  header: { padding: space.sm, paddingLeft: space.lg },
  page: { height: '100%' },
  picture: { flex: 1, backgroundColor: colors.background },
  footer: { width: '100%', maxWidth: pageWidth.narrow, alignSelf: 'center', padding: space.lg },
}));
