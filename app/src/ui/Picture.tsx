import type { Image } from '@cake-market/contract';
import { Image as ExpoImage, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { serverUrl } from '../platform/server';
import { useColors } from './theme';

export interface PictureProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** From the server, or a data URI, such as a photo that is picked and not yet sent. */
  image: Image | `data:${string}`;
  /** Empty when the text beside it says it all. */
  description: string;
  full?: boolean;
}

export function Picture({ image, description, full, style, contentFit }: PictureProps): ReactNode {
  const { sunken } = useColors();
  const source =
    typeof image === 'string'
      ? { uri: image }
      : {
          uri: serverUrl + (full ? image.url : image.thumbnailUrl),
          cacheKey: full ? image.id : `${image.id}-thumbnail`,
        };
  return (
    <ExpoImage
      source={source}
      recyclingKey={source.cacheKey}
      accessible={description !== ''}
      accessibilityLabel={description}
      contentFit={contentFit}
      style={[{ backgroundColor: sunken }, style]}
    />
  );
}
