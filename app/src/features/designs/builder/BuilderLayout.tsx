import { formatCakeServings, type Cake, type Image } from '@cake-market/contract';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useDeferredValue, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CakePicture } from '../../../ui/CakePicture';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { space, useIsWide } from '../../../ui/theme';
import { t } from '../words';

/** Below this height, as on a small phone with the keyboard open, the controls get all the space. */
const MIN_HEIGHT_WITH_PICTURE = 300;
const NARROW_PICTURE_HEIGHT_RATIO = 0.34;
const WIDE_PICTURE_WIDTH_RATIO = 0.4;

interface BuilderLayoutProps {
  cake: Cake;
  preview: Image | null;
}

/** Keeps the picture in view: above `children` on a phone, and beside them on a wide screen. */
export function BuilderLayout({
  cake,
  preview,
  children,
}: PropsWithChildren<BuilderLayoutProps>): ReactNode {
  const isWide = useIsWide();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  // Rendering the sketch must not delay the response to a tap or keystroke.
  const deferredCake = useDeferredValue(cake);
  const pictureSize = isWide
    ? Math.min(width * WIDE_PICTURE_WIDTH_RATIO, height - 2 * space.xxl)
    : height * NARROW_PICTURE_HEIGHT_RATIO;
  return (
    <View
      style={[styles.fill, isWide && styles.columns]}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {height >= MIN_HEIGHT_WITH_PICTURE && (
        <View style={styles.picturePane}>
          <View>
            <CakePicture design={{ cake: deferredCake, preview }} size={pictureSize} />
            {preview && (
              <View style={styles.badge}>
                <Tag icon={Sparkles} label={t('preview.badge')} />
              </View>
            )}
          </View>
          {isWide && <Text color="muted">{formatCakeServings(cake)}</Text>}
        </View>
      )}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  picturePane: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  badge: { position: 'absolute', top: space.sm, left: space.sm },
});
