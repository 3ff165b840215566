import { Refusal } from '@cake-market/contract';
import type { Tx } from '../../platform/services';
import { releaseImages, requireOwnImage } from '../media/images';
import { updateOrder, type OrderRow } from './orderRows';
import { getOrder } from './queries';
import type { OrderViewer } from './visibility';

/** Sets or replaces the baker's ready photo or the rider's delivery photo of a locked order. */
export async function setOrderPhoto(
  tx: Tx,
  viewer: OrderViewer,
  order: OrderRow,
  imageId: string,
): Promise<void> {
  const { actions } = await getOrder(tx, viewer, order.id);
  if (!actions.includes('add_photo')) throw new Refusal('order_status_conflict');
  await requireOwnImage(tx, viewer.id, imageId);

  const column = viewer.role === 'baker' ? 'readyPhotoId' : 'deliveryPhotoId';
  const previousImageId = order[column];
  await updateOrder(tx, order, { [column]: imageId });
  if (previousImageId) await releaseImages(tx, [previousImageId]);
}
