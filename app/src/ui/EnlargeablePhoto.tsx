import { useState, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { PhotoViewer, type ViewerPhoto } from './PhotoViewer';
import { Picture } from './Picture';
import { Touchable } from './Touchable';

interface EnlargeablePhotoProps<Item> extends Pick<ViewProps, 'style'> {
  /** Every photo that the viewer can swipe to. */
  photos: readonly Item[];
  /** This photo's index in `photos`. */
  index?: number;
  /** The button's accessible name. */
  label: string;
  /** Renders a button under the viewer's current photo. */
  renderAction?: (photo: Item, closeViewer: () => void) => ReactNode;
  /** Replaces the default thumbnail, which fills the size that `style` sets. */
  children?: ReactNode;
}

/** A thumbnail that opens `PhotoViewer`. */
export function EnlargeablePhoto<Item extends ViewerPhoto>({
  photos,
  index = 0,
  label,
  renderAction,
  style,
  children,
}: EnlargeablePhotoProps<Item>): ReactNode {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const closeViewer = (): void => setIsViewerOpen(false);
  const image = photos[index]?.image;
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsViewerOpen(true)} style={style}>
        {children ??
          (image && <Picture image={image} description="" style={StyleSheet.absoluteFill} />)}
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          photos={photos}
          initialIndex={index}
          onClose={closeViewer}
          renderAction={(photo) => renderAction?.(photo, closeViewer)}
        />
      )}
    </>
  );
}
