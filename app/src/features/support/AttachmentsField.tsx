import { supportLimits, type Image } from '@cake-market/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../platform/mutations';
import { pickPhotos, uploadPhoto, useCanPickPhotos } from '../../platform/photos';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { ComplaintPhotos } from './ComplaintPhotos';
import { t } from './words';

interface Attachments {
  images: Image[];
  imageIds: string[];
  isUploading: boolean;
  addPhotos: () => void;
  removePhoto: (imageId: string) => void;
}

/** Uploads each photo when it is picked, so that resubmitting the form does not upload it again. */
export function useAttachments(): Attachments {
  const [images, setImages] = useState<Image[]>([]);
  const upload = useAction(async () => {
    for (const photo of await pickPhotos(supportLimits.photosPerEntry - images.length)) {
      const image = await uploadPhoto(photo);
      setImages((current) => [...current, image]);
    }
  });
  return {
    images,
    imageIds: images.map(({ id }) => id),
    isUploading: upload.isPending,
    addPhotos: () => upload.mutate(),
    removePhoto: (imageId) => setImages((current) => current.filter(({ id }) => id !== imageId)),
  };
}

export function AttachmentsField({ attachments }: { attachments: Attachments }): ReactNode {
  const { images, isUploading, addPhotos, removePhoto } = attachments;
  const canAdd = useCanPickPhotos() && images.length < supportLimits.photosPerEntry;
  return (
    <Stack gap="sm" align="flex-start">
      <ComplaintPhotos photos={images} onRemove={removePhoto} />
      {canAdd && (
        <Button
          small
          needsConnection
          kind="secondary"
          icon={ImagePlus}
          label={t('photos.add')}
          busy={isUploading}
          onPress={addPhotos}
        />
      )}
    </Stack>
  );
}
