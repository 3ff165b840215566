import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@cake-market/contract';
import { fastify } from 'fastify';
import { PAYMENT_WEBHOOK_PATH } from '../../../server/src/features/payments/webhook';
import { acceptBytes } from '../../../server/src/platform/http/rawBodies';
import type { Environment } from '../environment';
import { createRandom } from '../random';

const MAX_DELAY = 2 * SECOND;

/** Forwards each of the provider's webhooks 0 to 2 times. Random delays reorder them. */
export async function startWebhookRelay(environment: Environment) {
  const { provider, servers, records, seed } = environment;
  const random = createRandom(seed, 'webhooks');

  async function forwardWebhook(body: Buffer, signature: string) {
    await sleep(random.drawInteger(0, MAX_DELAY));
    await fetch(random.drawItem(servers.listUrls()) + PAYMENT_WEBHOOK_PATH, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-razorpay-signature': signature },
      body,
    }).catch(() => records.countFault('lost webhooks'));
  }

  const http = fastify({ forceCloseConnections: true });
  acceptBytes(http);
  http.post('/', ({ body, headers }, reply) => {
    const copyCount = environment.areFaultsEnabled ? random.drawInteger(0, 2) : 1;
    if (copyCount === 0) records.countFault('lost webhooks');
    if (copyCount === 2) records.countFault('duplicated webhooks');
    for (let index = 0; index < copyCount; index++) {
      void forwardWebhook(body, headers['x-razorpay-signature']);
    }
    return reply.code(204).send();
  });
  provider.state.webhookUrl = await http.listen({ host: '127.0.0.1', port: 0 });
  return () => http.close();
}
