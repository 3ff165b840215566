import type { Cake, Image } from '@cake-market/contract';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CakePicture } from '../../../ui/CakePicture';
import { EnlargeablePhoto } from '../../../ui/EnlargeablePhoto';
import { Tag } from '../../../ui/Tag';
import { radius, space } from '../../../ui/theme';
import { t } from '../words';
import { textFields } from './steps';

interface BuilderPictureProps {
  cake: Cake;
  preview: Image | null;
  size: number;
}

export function BuilderPicture({ cake, preview, size }: BuilderPictureProps): ReactNode {
  // A keystroke must not wait for the sketch. A tap redraws it at once, which saves a frame.
  const deferredCake = useDeferredValue(cake);
  const isTyping = textFields.some((field) => cake[field] !== deferredCake[field]);
  const drawnCake = isTyping ? deferredCake : cake;
  const picture = <CakePicture design={{ cake: drawnCake, preview }} size={size} />;
  if (!preview) return picture;
  return (
    <EnlargeablePhoto
      photos={[{ image: preview, caption: t('preview.disclaimer') }]}
      label={t('preview.enlarge')}
      style={styles.frame}
    >
      {picture}
      <View style={styles.badge}>
        <Tag icon={Sparkles} label={t('preview.badge')} />
      </View>
    </EnlargeablePhoto>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.lg },
  badge: { position: 'absolute', top: space.sm, left: space.sm },
});
