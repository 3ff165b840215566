import type { Order } from '@cake-market/contract';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { pickPhotos, uploadPhoto, useCanPickPhotos } from '../../platform/photos';
import { useAction } from '../../platform/queries';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/Button';
import { setOrderPhoto } from './queries';
import { t } from './words';

async function pickOrderPhoto(orderId: string): Promise<void> {
  const [photo] = await pickPhotos(1);
  if (!photo) return;
  const image = await uploadPhoto(photo);
  await setOrderPhoto({ id: orderId, imageId: image.id });
  toast.success(t('photo.saved'));
}

/** Renders nothing unless the viewer has the `add_photo` action and photo access. */
export function OrderPhotoButton({ order }: { order: Order }): ReactNode {
  const { role } = useUser();
  const canPickPhotos = useCanPickPhotos();
  const upload = useAction(pickOrderPhoto);
  if (!canPickPhotos || !order.actions.includes('add_photo')) return null;

  const currentPhoto = role === 'baker' ? order.readyPhoto : order.deliveryPhoto;
  return (
    <Button
      kind="secondary"
      icon={Camera}
      label={t(currentPhoto ? 'photo.replace' : 'photo.add')}
      needsConnection
      busy={upload.isPending}
      onPress={() => upload.mutate(order.id)}
    />
  );
}
