import type { Image } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { ReferencePhotos } from '../designs/ReferencePhotos';
import { t } from './words';

export function ComplaintPhotos(props: {
  photos: Image[];
  onRemove?: (imageId: string) => void;
}): ReactNode {
  if (!props.photos.length) return null;
  return <ReferencePhotos {...props} formatLabel={(number) => t('photos.item', { number })} />;
}
