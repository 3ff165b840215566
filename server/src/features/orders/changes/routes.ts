import { orderChangeEndpoints } from '@cake-market/contract';
import { implement } from '../../../platform/http/route';
import type { Tx } from '../../../platform/services';
import { lockBaker } from '../../bakers/profiles';
import { lockOrder, requireOwnOrder, type OrderRow } from '../orderRows';
import { getOrder } from '../queries';
import type { OrderViewer } from '../visibility';
import { proposeChange } from './proposeChange';
import { resolveChange } from './resolveChange';

/** The capacity check locks the baker, who precedes the order in the lock order. */
async function lockBakerAndOwnOrder(
  tx: Tx,
  viewer: OrderViewer,
  orderId: string,
): Promise<OrderRow> {
  const { bakerId } = await requireOwnOrder(tx, viewer, orderId);
  await lockBaker(tx, bakerId);
  return lockOrder(tx, orderId);
}

export const orderChangeRoutes = implement(orderChangeEndpoints, {
  proposeOrderChange: ({ services, viewer, input: { orderId, ...proposal } }) =>
    services.transact(async (tx) => {
      await proposeChange(tx, viewer, await lockBakerAndOwnOrder(tx, viewer, orderId), proposal);
      return getOrder(tx, viewer, orderId);
    }),
  resolveOrderChange: ({ services, viewer, input: { orderId, ...resolution } }) =>
    services.transact(async (tx) => {
      await resolveChange(tx, viewer, await lockBakerAndOwnOrder(tx, viewer, orderId), resolution);
      return getOrder(tx, viewer, orderId);
    }),
});
