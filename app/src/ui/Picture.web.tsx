import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import { serverUrl } from '../platform/server';
import type { PictureProps } from './Picture';
import { useColors } from './theme';

const fillStyle: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

/** A browser caches and lazily loads an `<img>` itself, so expo-image would only add its size. */
export function Picture({
  image,
  description,
  full,
  style,
  contentFit = 'cover',
}: PictureProps): ReactNode {
  const { sunken } = useColors();
  const isDataUri = typeof image === 'string';
  return (
    <View style={[{ backgroundColor: sunken, overflow: 'hidden' }, style]}>
      <img
        // A recycled list cell must not show its previous image while the next one loads.
        key={isDataUri ? undefined : image.id}
        src={isDataUri ? image : serverUrl + (full ? image.url : image.thumbnailUrl)}
        alt={description}
        loading="lazy"
        style={{ ...fillStyle, objectFit: contentFit }}
      />
    </View>
  );
}
