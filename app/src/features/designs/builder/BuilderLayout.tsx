import { formatCakeServings, formatCakeSize, type Cake, type Image } from '@cake-market/contract';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { space, useIsWide } from '../../../ui/theme';
import { BuilderPicture } from './BuilderPicture';

/** Below this height, as on a small phone with the keyboard open, the controls get all the space. */
const MIN_HEIGHT_WITH_PICTURE = 300;
const NARROW_PICTURE_HEIGHT_RATIO = 0.34;
const WIDE_PICTURE_WIDTH_RATIO = 0.42;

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
  const pictureSize = isWide
    ? Math.min(width * WIDE_PICTURE_WIDTH_RATIO, height - 2 * space.xxl)
    : Math.min(height * NARROW_PICTURE_HEIGHT_RATIO, width - 2 * space.lg);
  return (
    <View
      style={[styles.fill, isWide && styles.columns]}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {height >= MIN_HEIGHT_WITH_PICTURE && (
        <View style={styles.picturePane}>
          <BuilderPicture cake={cake} preview={preview} size={pictureSize} />
          <Text variant="caption" color="muted">
            {cake.size ? formatCakeServings(cake) : formatCakeSize(cake)}
          </Text>
        </View>
      )}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  picturePane: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.lg },
});
