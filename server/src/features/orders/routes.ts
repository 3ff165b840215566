import { dayOrderEndpoints, orderEndpoints, type Order } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { implement, type Served } from '../../platform/http/route';
import type { Services, Tx } from '../../platform/services';
import { listRecentAddresses, setOrderAddress } from './addresses';
import { orderChangeRoutes } from './changes/routes';
import { listDayOrders } from './dayOrders';
import { transitionOrder } from './lifecycle';
import { countOrders, listOrders } from './listOrders';
import { lockOwnOrder, type OrderRow } from './orderRows';
import { overdueMailJob } from './overdueMail';
import { setOrderPhoto } from './photos';
import { getOrder } from './queries';
import { sendDueReminders, sendOverdueAlerts } from './sweeps';
import type { OrderViewer } from './visibility';

/** Runs `mutate` on the viewer's locked order, and returns the resulting order. */
function mutateOwnOrder(
  services: Services,
  viewer: OrderViewer,
  orderId: string,
  mutate: (tx: Tx, order: OrderRow) => Promise<unknown>,
): Promise<Served<Order>> {
  return services.transact(async (tx) => {
    await mutate(tx, await lockOwnOrder(tx, viewer, orderId));
    return getOrder(tx, viewer, orderId);
  });
}

const dayOrderRoutes = implement(dayOrderEndpoints, {
  listDayOrders: ({ services, viewer, input }) => listDayOrders(services, viewer.id, input.day),
});

export const orders: Feature = {
  routes: implement(orderEndpoints, {
    listOrders: ({ services, viewer, input }) => listOrders(services, viewer, input),
    countOrders: async ({ services, viewer }) => ({
      items: await countOrders(services, viewer.id),
    }),
    getOrder: ({ services, viewer, input }) => getOrder(services, viewer, input.id),
    listAddresses: async ({ services, viewer }) => ({
      items: await listRecentAddresses(services, viewer.id),
    }),
    setOrderAddress: ({ services, viewer, input: { id, ...address } }) =>
      mutateOwnOrder(services, viewer, id, (tx, order) => setOrderAddress(tx, order, address)),
    moveOrder: ({ services, viewer, input: { id, status, reason } }) =>
      mutateOwnOrder(services, viewer, id, (tx, order) =>
        transitionOrder(tx, order, { status, reason, actor: viewer.role, actorId: viewer.id }),
      ),
    setOrderPhoto: ({ services, viewer, input: { id, imageId } }) =>
      mutateOwnOrder(services, viewer, id, (tx, order) =>
        setOrderPhoto(tx, viewer, order, imageId),
      ),
  }).concat(dayOrderRoutes, orderChangeRoutes),
  jobs: [overdueMailJob],
  sweeps: [sendDueReminders, sendOverdueAlerts],
};
