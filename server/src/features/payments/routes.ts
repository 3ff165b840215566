import { paymentEndpoints } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';
import { lockOwnOrder } from '../orders/orderRows';
import { getOrder } from '../orders/queries';
import { startPayment } from './attempts';
import { orderCancelledJob, refundUndeliveredOrders } from './automaticRefunds';
import { expireUnpaidOrders } from './orderExpiry';
import { pollClosedAttempts, pollOpenAttempts } from './polling';
import { getOrderPayment } from './queries';
import { refundAlertJob } from './refundAlert';
import { processDueRefunds, processRefundJob } from './refundProcessing';
import { refundOrder } from './refunds';
import { getReturnUrl, serveReturnPages } from './returnPages';
import { verifyOrderAttempts } from './verification';
import { serveWebhook, webhookJob } from './webhook';

export const payments: Feature = {
  routes: implement(paymentEndpoints, {
    async startPayment({ services, viewer, input: { orderId }, request }) {
      const returnUrl = getReturnUrl(request, services.settings, orderId);
      return { url: await startPayment(services, viewer, orderId, returnUrl) };
    },
    async checkPayment({ services, viewer, input: { orderId } }) {
      const { id } = await getOrder(services, viewer, orderId);
      await verifyOrderAttempts(services, id);
      return getOrder(services, viewer, id);
    },
    getOrderPayment: ({ services, viewer, input }) =>
      getOrderPayment(services, viewer, input.orderId),
    async refundOrder({ services, viewer, input: { orderId, id, amountMinor } }) {
      await services.transact(async (tx) => {
        const order = await lockOwnOrder(tx, viewer, orderId);
        await refundOrder(tx, order, { id, amountMinor, reason: 'baker' });
      });
      return getOrderPayment(services, viewer, orderId);
    },
  }),
  rawRoutes(http, services) {
    serveReturnPages(http);
    serveWebhook(http, services);
  },
  jobs: [orderCancelledJob, processRefundJob, refundAlertJob, webhookJob],
  sweeps: [
    pollOpenAttempts,
    pollClosedAttempts,
    expireUnpaidOrders,
    refundUndeliveredOrders,
    processDueRefunds,
  ],
};
