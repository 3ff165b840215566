import { describeCake, type Cake, type Image } from '@cake-market/contract';
import CakeIcon from 'lucide-react-native/icons/cake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CakeSketch } from './CakeSketch';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { radius, themedStyles } from './theme';

/** The largest size, in points, that a 480 px thumbnail covers on a 3x display. */
const MAX_THUMBNAIL_SIZE = 160;

interface CakePictureProps {
  /** Null for an erased design. */
  design: { cake: Cake; preview: Image | null } | null;
  /** Side length in points. Without it the picture fills its parent's width. */
  size?: number;
}

const isThumbnail = (size?: number): boolean => size !== undefined && size <= MAX_THUMBNAIL_SIZE;

function Content({ design, size }: CakePictureProps): ReactNode {
  if (!design) return <Icon glyph={CakeIcon} size={isThumbnail(size) ? 24 : 48} color="outline" />;
  const { cake, preview } = design;
  if (!preview) return <CakeSketch cake={cake} size={size} />;
  return (
    <Picture
      image={preview}
      description={describeCake(cake)}
      full={!isThumbnail(size)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A design's AI preview, or its sketch when it has none. */
export function CakePicture({ design, size }: CakePictureProps): ReactNode {
  const styles = useStyles();
  const borderRadius = isThumbnail(size) ? radius.md : radius.lg;
  return (
    <View style={[styles.frame, { width: size ?? '100%', height: size, borderRadius }]}>
      <Content design={design} size={size} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
}));
