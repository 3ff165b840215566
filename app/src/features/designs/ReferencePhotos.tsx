import type { Image } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { Picture } from '../../ui/Picture';
import { radius } from '../../ui/theme';
import { t } from './words';

export function ReferencePhotos({ photos }: { photos: Image[] }): ReactNode {
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Picture
          key={photo.id}
          image={photo}
          description={t('photos.item', { number: index + 1 })}
          style={styles.thumbnail}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 64, height: 64, borderRadius: radius.sm } });
