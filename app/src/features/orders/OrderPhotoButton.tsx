import type { Order } from '@cake-market/contract';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { useAction } from '../../platform/mutations';
import { pickPhotos, takePhoto, uploadPhoto, useCanPickPhotos } from '../../platform/photos';
import { toast } from '../../platform/toast';
import { Button, ButtonRow } from '../../ui/Button';
import { setOrderPhoto } from './queries';
import { t } from './words';

type PhotoSource = 'camera' | 'library';

const sourceIcons = { camera: Camera, library: ImagePlus };

async function addOrderPhoto(orderId: string, source: PhotoSource): Promise<void> {
  const photo = source === 'camera' ? await takePhoto() : (await pickPhotos(1))[0];
  if (!photo) return;
  const image = await uploadPhoto(photo);
  await setOrderPhoto({ id: orderId, imageId: image.id });
  toast.success(t('photo.saved'));
}

/** Renders nothing unless the viewer has the `add_photo` action. */
export function OrderPhotoButton({ order }: { order: Order }): ReactNode {
  const { role } = useUser();
  const sources: PhotoSource[] = useCanPickPhotos() ? ['camera', 'library'] : ['camera'];
  const upload = useAction((source: PhotoSource) => addOrderPhoto(order.id, source));
  if (!order.actions.includes('add_photo')) return null;

  const currentPhoto = role === 'baker' ? order.readyPhoto : order.deliveryPhoto;
  return (
    <ButtonRow>
      {sources.map((source) => (
        <Button
          key={source}
          kind="secondary"
          icon={sourceIcons[source]}
          label={t(currentPhoto ? `photo.replace.${source}` : `photo.add.${source}`)}
          small
          needsConnection
          disabled={upload.isPending}
          busy={upload.isPending && upload.variables === source}
          onPress={() => upload.mutate(source)}
        />
      ))}
    </ButtonRow>
  );
}
