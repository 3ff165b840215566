import { quoteEndpoints, Refusal } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';
import { getOrder } from '../orders/queries';
import { listComparedRequests } from './comparison';
import { expireOverdueQuotes, sendExpiryReminders } from './expiry';
import { getQuote } from './quotes';
import { rejectRequest, requestFreshQuote } from './requests';
import { sendQuote } from './sendQuote';
import { acceptQuote, declineQuote, withdrawQuote } from './transitions';

export const quotes: Feature = {
  routes: implement(quoteEndpoints, {
    async sendQuote({ services, viewer, input }) {
      await services.transact((tx) => sendQuote(tx, viewer.id, input));
      return getQuote(services, viewer.id, input.id);
    },
    getQuote: ({ services, viewer, input }) => getQuote(services, viewer.id, input.id),
    async listComparedRequests({ services, viewer, input }) {
      return { items: await listComparedRequests(services, viewer, input.designId) };
    },
    async acceptQuote({ services, viewer, input }) {
      if (!services.providers.payments) throw new Refusal('payments_unavailable');
      const orderId = await services.transact((tx) => acceptQuote(tx, viewer.id, input));
      return getOrder(services, viewer, orderId);
    },
    async declineQuote({ services, viewer, input }) {
      await services.transact((tx) => declineQuote(tx, viewer.id, input));
      return getQuote(services, viewer.id, input.id);
    },
    async withdrawQuote({ services, viewer, input }) {
      await services.transact((tx) => withdrawQuote(tx, viewer.id, input.id));
      return getQuote(services, viewer.id, input.id);
    },
    requestFreshQuote: ({ services, viewer, input }) =>
      services.transact((tx) => requestFreshQuote(tx, viewer.id, input.conversationId)),
    rejectRequest: ({ services, viewer, input }) =>
      services.transact((tx) => rejectRequest(tx, viewer.id, input)),
  }),
  sweeps: [expireOverdueQuotes, sendExpiryReminders],
};
