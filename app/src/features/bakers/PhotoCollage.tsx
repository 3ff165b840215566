import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const COLLAGE_PHOTO_COUNT = 3;
const PHOTO_GAP = 2;

/** Lays out the first child large, and the others in a column beside it. Each needs `flex: 1`. */
export function PhotoCollage({ children }: PropsWithChildren): ReactNode {
  const [mainPhoto, ...sidePhotos] = Children.toArray(children);
  if (!mainPhoto) return null;
  return (
    <View style={styles.collage}>
      <View style={{ flex: Math.max(1, sidePhotos.length) }}>{mainPhoto}</View>
      {sidePhotos.length > 0 && <View style={styles.sideColumn}>{sidePhotos}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  // At this ratio, three photos are all square.
  collage: { flexDirection: 'row', gap: PHOTO_GAP, width: '100%', aspectRatio: 1.5 },
  sideColumn: { flex: 1, gap: PHOTO_GAP },
});
