import { API_PREFIX, Refusal } from '@cake-market/contract';
import type { FastifyInstance } from 'fastify';
import { acceptBytes } from '../../platform/http/rawBodies';
import { enqueue, type Job } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import type { WebhookEvent } from '../../providers';
import { getPaymentProvider } from './provider';
import { verifyRefund } from './refundProcessing';
import { verifyAttempt } from './verification';

export const PAYMENT_WEBHOOK_PATH = `${API_PREFIX}/payments/webhook`;

/** Ignores unknown refs: the provider account may also serve other applications. */
export const webhookJob: Job<WebhookEvent> = {
  name: 'payment-webhook',
  maxAttempts: 3,
  async run(services, { paymentRef, refundRef }) {
    if (paymentRef) {
      const attempt = await services.db
        .selectFrom('paymentAttempts')
        .selectAll()
        .where('providerRef', '=', paymentRef)
        .executeTakeFirst();
      if (attempt) await verifyAttempt(services, attempt);
    }
    if (refundRef) {
      const refund = await services.db
        .selectFrom('refunds')
        .selectAll()
        .where('providerRef', '=', refundRef)
        .executeTakeFirst();
      if (refund) await verifyRefund(services, refund, refundRef);
    }
  },
};

/** Verification runs as a job, because the provider expects a response within 5 seconds. */
export function serveWebhook(http: FastifyInstance, services: Services): void {
  // The signature covers the raw body.
  acceptBytes(http);
  http.post<{ Body: Buffer | undefined }>(
    PAYMENT_WEBHOOK_PATH,
    { schema: { hide: true } },
    async ({ body = Buffer.alloc(0), headers }, reply) => {
      const event = getPaymentProvider(services).parseWebhook(body, headers);
      if (!event) throw new Refusal('webhook_signature_invalid');
      await services.transact((tx) => enqueue(tx, webhookJob, event));
      return reply.code(204).send();
    },
  );
}
