import { staffEndpoints } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { getClientAddress } from '../../platform/http/rateLimits';
import { implement } from '../../platform/http/route';
import { getOrder } from '../orders/queries';
import { assignRider } from './assignments';
import {
  deleteClosedHandlingNotes,
  getDeliveryDetails,
  reportDeliveryFailure,
  setHandlingNotes,
} from './deliveryDetails';
import { createLinkCode, getLinkCode, joinBaker } from './linkCodes';
import { deleteLink, listLinks, setRiderAway } from './links';

export const staff: Feature = {
  routes: implement(staffEndpoints, {
    getLinkCode: async ({ services, viewer }) => ({
      linkCode: await getLinkCode(services, viewer.id),
    }),
    createLinkCode: ({ services, viewer }) => createLinkCode(services, viewer.id),
    joinBaker: ({ services, viewer, input, request }) =>
      joinBaker(services, viewer.id, input.code, getClientAddress(request)),
    listLinks: ({ services, viewer, input }) => listLinks(services, viewer, input),
    setRiderAway: ({ services, viewer, input: { userId, away } }) =>
      services.transact((tx) => setRiderAway(tx, { bakerId: viewer.id, riderId: userId }, away)),
    deleteLink: ({ services, viewer, input }) =>
      services.transact((tx) => deleteLink(tx, viewer, input.userId)),
    assignRider: ({ services, viewer, input: { orderId, riderId } }) =>
      services.transact(async (tx) => {
        await assignRider(tx, viewer, orderId, riderId);
        return getOrder(tx, viewer, orderId);
      }),
    getDeliveryDetails: ({ services, viewer, input }) =>
      getDeliveryDetails(services, viewer, input.orderId),
    setHandlingNotes: ({ services, viewer, input: { orderId, ...notes } }) =>
      services.transact((tx) => setHandlingNotes(tx, viewer, orderId, notes)),
    reportDeliveryFailure: ({ services, viewer, input: { orderId, reason } }) =>
      services.transact((tx) => reportDeliveryFailure(tx, viewer, orderId, reason)),
  }),
  sweeps: [deleteClosedHandlingNotes],
};
