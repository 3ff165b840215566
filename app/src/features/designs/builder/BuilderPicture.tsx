import type { Cake, Image } from '@cake-market/contract';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CakePicture } from '../../../ui/CakePicture';
import { PhotoViewer } from '../../../ui/PhotoViewer';
import { Tag } from '../../../ui/Tag';
import { radius, space } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { t } from '../words';

interface BuilderPictureProps {
  cake: Cake;
  preview: Image | null;
  size: number;
}

export function BuilderPicture({ cake, preview, size }: BuilderPictureProps): ReactNode {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  // Rendering the sketch must not delay the response to a tap or keystroke.
  const deferredCake = useDeferredValue(cake);
  const picture = <CakePicture design={{ cake: deferredCake, preview }} size={size} />;
  if (!preview) return picture;
  return (
    <>
      <Touchable
        aria-label={t('preview.enlarge')}
        onPress={() => setViewerIndex(0)}
        style={styles.frame}
      >
        {picture}
        <View style={styles.badge}>
          <Tag icon={Sparkles} label={t('preview.badge')} />
        </View>
      </Touchable>
      <PhotoViewer
        photos={[{ image: preview, caption: t('preview.disclaimer') }]}
        index={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.lg },
  badge: { position: 'absolute', top: space.sm, left: space.sm },
});
