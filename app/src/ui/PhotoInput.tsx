import type { Image } from '@cake-market/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { pickPhotos, useCanPickPhotos, type Photo } from '../platform/photos';
import { Button } from './Button';
import { Row } from './layout';
import { Picture } from './Picture';
import { radius } from './theme';

interface PhotoInputProps {
  value: Image | Photo | null;
  labels: { photo: string; add: string; remove: string };
  onPick: (photo: Photo) => void;
  onRemove: () => void;
}

/** An input for one optional photo from the library. */
export function PhotoInput({ value, labels, onPick, onRemove }: PhotoInputProps): ReactNode {
  const canPickPhotos = useCanPickPhotos();

  async function pickPhoto(): Promise<void> {
    const [photo] = await pickPhotos(1);
    if (photo) onPick(photo);
  }

  if (value) {
    return (
      <Row>
        <Picture image={value} description={labels.photo} style={styles.photo} />
        <Button small kind="quiet" label={labels.remove} onPress={onRemove} />
      </Row>
    );
  }
  if (!canPickPhotos) return null;
  return <Button small kind="secondary" icon={ImagePlus} label={labels.add} onPress={pickPhoto} />;
}

const styles = StyleSheet.create({ photo: { width: 96, height: 96, borderRadius: radius.md } });
