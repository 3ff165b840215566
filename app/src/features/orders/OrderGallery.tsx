import type { Order } from '@cake-market/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CakePicture } from '../../ui/CakePicture';
import { EnlargeablePhoto } from '../../ui/EnlargeablePhoto';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { t } from './words';

function Figure({ caption, children }: PropsWithChildren<{ caption?: string }>): ReactNode {
  return (
    <Stack gap="xs" grow style={styles.figure}>
      {children}
      {caption && (
        <Text variant="caption" color="muted" center>
          {caption}
        </Text>
      )}
    </Stack>
  );
}

/** The design, followed by the baker's and the rider's photos. */
export function OrderGallery({ order }: { order: Order }): ReactNode {
  const { design, readyPhoto, deliveryPhoto } = order;
  const photos = [
    readyPhoto && { image: readyPhoto, caption: t('photo.ready') },
    deliveryPhoto && { image: deliveryPhoto, caption: t('photo.delivery') },
  ].filter((photo) => photo !== null);
  const sketchCaption = photos.length ? t('photo.design') : undefined;

  return (
    <Row align="flex-start" justify="center">
      <Figure caption={design?.preview ? t('photo.preview') : sketchCaption}>
        <CakePicture design={design} />
      </Figure>
      {photos.map(({ image, caption }, index) => (
        <Figure key={image.id} caption={caption}>
          <EnlargeablePhoto
            photos={photos}
            index={index}
            label={t('photo.open', { caption })}
            style={styles.photo}
          />
        </Figure>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: 200 },
  photo: { width: '100%', aspectRatio: 1, borderRadius: radius.lg },
});
