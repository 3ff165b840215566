import {
  getPaymentDeadline,
  notFound,
  type Address,
  type Order,
  type Role,
} from '@cake-market/contract';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { prepared } from '../../platform/database/prepared';
import type { Served } from '../../platform/http/route';
import type { Reader } from '../../platform/services';
import { privateImage } from '../media/links';
import { listChanges } from './changes/listChanges';
import { listHistory } from './history';
import { selectSummaries, toOrderSummary } from './summaries';
import { getVisibility, participantColumns, type OrderViewer } from './visibility';

/** A rider must not call the recipient of a surprise, and receives the buyer's phone instead. */
function toVisibleAddress(
  { address, customerPhone }: { address: Address | null; customerPhone: string | null },
  role: Role,
): Address | null {
  if (role !== 'delivery' || !address?.isSurprise) return address;
  return { ...address, recipientPhone: customerPhone ?? '' };
}

const queryOrder = prepared<{ orderId: string }>()((db, bind) =>
  selectSummaries(db)
    .innerJoin('users as customer', 'customer.id', 'orders.customerId')
    .innerJoin('users as baker', 'baker.id', 'orders.bakerId')
    .select((eb) => [
      'orders.quoteId',
      'orders.conversationId',
      'orders.priceMinor',
      'orders.deliveryFeeMinor',
      'orders.commissionMinor',
      'orders.quotedLocality',
      'orders.address',
      'orders.cancelReason',
      'orders.readyPhotoId',
      'orders.deliveryPhotoId',
      'customer.phone as customerPhone',
      'baker.phone as bakerPhone',
      jsonObjectFrom(
        eb
          .selectFrom('bakers')
          .select(['bakers.address', 'pickupLat as lat', 'pickupLon as lon'])
          .whereRef('bakers.userId', '=', 'orders.bakerId'),
      ).as('pickup'),
    ])
    .where('orders.id', '=', bind('orderId')),
);

/** Returns the order as `viewer` may see it. Throws `not_found` for a non-participant. */
export async function getOrder(
  reader: Reader,
  viewer: OrderViewer,
  orderId: string,
): Promise<Served<Order>> {
  const [row] = await queryOrder(reader, { orderId });
  if (!row || row[participantColumns[viewer.role]] !== viewer.id) throw notFound();

  const visibility = getVisibility(row, viewer.role, reader.clock.now());
  const deliveryPhotoId = visibility.deliveryAddress ? row.deliveryPhotoId : null;
  return {
    ...toOrderSummary(reader, row, viewer.role),
    quoteId: visibility.terms ? row.quoteId : null,
    conversationId: visibility.terms ? row.conversationId : null,
    priceMinor: visibility.terms ? row.priceMinor : null,
    deliveryFeeMinor: visibility.terms ? row.deliveryFeeMinor : null,
    quotedLocality: visibility.terms ? row.quotedLocality : null,
    cancelReason: visibility.terms ? row.cancelReason : null,
    commissionMinor: visibility.commission ? row.commissionMinor : null,
    address: visibility.deliveryAddress ? toVisibleAddress(row, viewer.role) : null,
    pickup: visibility.pickupAddress ? row.pickup : null,
    bakerPhone: visibility.bakerPhone ? row.bakerPhone : null,
    customerPhone: visibility.customerPhone ? row.customerPhone : null,
    paymentDeadline: row.status === 'pending_payment' ? getPaymentDeadline(row.createdAt) : null,
    readyPhoto: row.readyPhotoId ? privateImage(reader, row.readyPhotoId) : null,
    deliveryPhoto: deliveryPhotoId ? privateImage(reader, deliveryPhotoId) : null,
    history: await listHistory(reader, orderId),
    changes: await listChanges(reader, orderId, visibility),
  };
}
