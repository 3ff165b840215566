import type { Image } from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import type { Photo } from '../platform/photos';
import { PhotoViewer } from './PhotoViewer';
import { Touchable } from './Touchable';

interface EnlargeablePhotoProps extends Pick<ViewProps, 'style'> {
  image: Image | Photo;
  caption?: string;
  /** The button's accessible name. */
  label: string;
  /** The thumbnail. */
  children: ReactNode;
}

/** A button that opens one photo in `PhotoViewer`. */
export function EnlargeablePhoto({
  image,
  caption,
  label,
  style,
  children,
}: EnlargeablePhotoProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)} style={style}>
        {children}
      </Touchable>
      {isOpen && (
        <PhotoViewer photos={[{ image, caption }]} index={0} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
