import {
  API_PREFIX,
  defineWords,
  getPaymentReturnDeepLink,
  getPaymentReturnPath,
  Id,
  Language,
  notFound,
} from '@cake-market/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { getRequestLanguage } from '../../platform/http/language';
import { getBrowserOrigin } from '../../platform/http/sessionCookie';
import type { Settings } from '../../settings';

const RETURN_PATH = `${API_PREFIX}/payments/return`;

const t = defineWords('paymentReturn', {
  title: 'Back to Cake Market',
  body: 'Open the app to see your order. If the button does nothing, close this page.',
  open: 'Open the app',
});

/** A browser returns to the origin that holds its session cookie, a phone to a deep link page. */
export function getReturnUrl(request: FastifyRequest, settings: Settings, orderId: string): string {
  const origin = getBrowserOrigin(request, settings);
  return origin
    ? `${origin}${RETURN_PATH}/browser/${orderId}`
    : `${settings.publicUrl}${RETURN_PATH}/app/${orderId}/${getRequestLanguage(request)}`;
}

/** Has a button too, because Android browsers may block a deep link without a user gesture. */
function renderDeepLinkPage(deepLink: string, language: Language): string {
  const title = t('title', {}, language);
  return `<!doctype html>
    <html lang="${language}">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="refresh" content="0; url=${deepLink}">
    <title>${title}</title>
    <style>
      body { padding: 20vh 1.5rem; background: #fbf4ea; color: #3a2119; text-align: center;
        font: 1rem/1.5 system-ui, sans-serif }
      a { display: inline-block; padding: .9rem 2rem; border-radius: 2rem; background: #b81d52;
        color: #fff; text-decoration: none }
    </style>
    <main>
      <h1>${title}</h1>
      <p>${t('body', {}, language)}</p>
      <a href="${deepLink}">${t('open', {}, language)}</a>
    </main>`;
}

/** Discards the provider's callback parameters: the app calls `checkPayment` on return. */
export function serveReturnPages(http: FastifyInstance): void {
  http.get<{ Params: { client: string; orderId: string; language?: string } }>(
    `${RETURN_PATH}/:client/:orderId/:language?`,
    { schema: { hide: true } },
    ({ params: { client, orderId, language = 'en' } }, reply) => {
      if (!Id.allows(orderId) || !Language.allows(language)) throw notFound();
      if (client === 'browser') return reply.redirect(`/${getPaymentReturnPath(orderId)}`, 303);
      const page = renderDeepLinkPage(getPaymentReturnDeepLink(orderId), language);
      return reply.type('text/html; charset=utf-8').send(page);
    },
  );
}
