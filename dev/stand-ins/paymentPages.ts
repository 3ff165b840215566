import { formatRupees } from '@cake-market/contract';
import escapeHtml from 'escape-html';
import type { FastifyPluginAsync } from 'fastify';
import { acceptBytes } from '../../server/src/platform/http/rawBodies';
import { sendPage } from './page';
import { PAY_PAGE_PATH, type PaymentStandIn, type StoredPayment } from './payments';

interface PayPageRequest {
  Params: { ref: string };
  Body: Buffer | undefined;
}

export const PAY_FORM_HTML = `<form method="post">
  <button name="outcome" value="succeed">Succeed</button>
  <button name="outcome" value="fail">Fail</button>
</form>`;

function renderPayment({ orderNumber, amountMinor, isOpen, returnUrl }: StoredPayment): string {
  const controls = isOpen
    ? PAY_FORM_HTML
    : `<p>This payment link is closed. <a href="${escapeHtml(returnUrl)}">Back to Cake Market</a></p>`;
  return `<article>
    <h2>Pay ${formatRupees(amountMinor)}</h2>
    <small>Order ${escapeHtml(orderNumber)}. No real money moves.</small>
    ${controls}
  </article>`;
}

export function createPaymentPages(standIn: PaymentStandIn): FastifyPluginAsync {
  const path = `${PAY_PAGE_PATH}/:ref`;
  const options = { schema: { hide: true } };

  return async (http) => {
    acceptBytes(http);
    http.get<PayPageRequest>(path, options, ({ params }, reply) =>
      sendPage(reply, 'Stand-in payment', renderPayment(standIn.getPayment(params.ref))),
    );
    http.post<PayPageRequest>(path, options, ({ params, body }, reply) => {
      const payment = standIn.getPayment(params.ref);
      const outcome = new URLSearchParams(body?.toString()).get('outcome');
      if (outcome === 'succeed' && payment.isOpen) standIn.capturePayment(payment.ref);
      return reply.redirect(payment.returnUrl, 303);
    });
  };
}
