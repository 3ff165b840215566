import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { API_PREFIX, DAY, isRefusal, SECOND, type Language } from '@cake-market/contract';
import type { FastifyInstance } from 'fastify';
import { getRequestLanguage } from '../../../platform/http/language';
import type { Reader, Services } from '../../../platform/services';
import { fileKey } from '../../media/images';
import { listPortfolio } from '../portfolio';
import { getBaker } from '../profiles';
import { renderPreviewJpeg } from './images';
import { formatShopUrl, resolveShopLink, SHOP_PATH_PREFIX } from './links';
import { addOpenGraphTags } from './openGraph';

/** Lower than the site's limit, because each request encodes an image. */
const PREVIEW_REQUESTS_PER_MINUTE = 60;

const formatPreviewPath = (slug: string): string => `${API_PREFIX}/shops/${slug}/preview.jpg`;

async function findNewestImageId(reader: Reader, bakerId: string): Promise<string | undefined> {
  const { items } = await listPortfolio(reader, { bakerId, limit: 1 });
  return items[0]?.id;
}

async function renderShopHtml(
  reader: Reader,
  appHtml: string,
  requestedSlug: string,
  language: Language,
): Promise<string> {
  const { bakerId, slug } = await resolveShopLink(reader, requestedSlug);
  const imageUrl = new URL(reader.settings.publicUrl + formatPreviewPath(slug));
  // Crawlers cache an image by its URL, so a new photo needs a new one.
  imageUrl.searchParams.set('version', (await findNewestImageId(reader, bakerId)) ?? 'default');
  return addOpenGraphTags(appHtml, {
    baker: await getBaker(reader, bakerId),
    url: encodeURI(formatShopUrl(reader, slug)),
    imageUrl: imageUrl.href,
    language,
  });
}

function serveShopHtml(http: FastifyInstance, reader: Reader, webRoot: string): void {
  const options = { schema: { hide: true } };
  http.get<{ Params: { '*': string } }>(`${SHOP_PATH_PREFIX}*`, options, async (request, reply) => {
    const language = getRequestLanguage(request);
    const appHtml = await readFile(join(webRoot, 'index.html'), 'utf8');
    const shopHtml = await renderShopHtml(reader, appHtml, request.params['*'], language).catch(
      (error: unknown) => {
        if (!isRefusal(error, 'not_found')) throw error;
      },
    );
    // An unknown link still loads the app, which explains it.
    return reply
      .code(shopHtml ? 200 : 404)
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .header('vary', 'accept-language')
      .send(shopHtml ?? appHtml);
  });
}

function servePreviewImage(http: FastifyInstance, services: Services): void {
  const options = {
    schema: { hide: true },
    config: { rateLimit: { max: PREVIEW_REQUESTS_PER_MINUTE } },
  };
  http.get<{ Params: { slug: string } }>(
    formatPreviewPath(':slug'),
    options,
    async ({ params }, reply) => {
      const { bakerId } = await resolveShopLink(services, params.slug);
      const imageId = await findNewestImageId(services, bakerId);
      const photo = imageId ? await services.providers.files.read(fileKey(imageId, 'full')) : null;
      const jpeg = await renderPreviewJpeg(photo);
      return reply
        .type('image/jpeg')
        .header('cache-control', `public, max-age=${DAY / SECOND}`)
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(jpeg);
    },
  );
}

export function serveShopPages(http: FastifyInstance, services: Services): void {
  const { webRoot } = services.settings;
  if (webRoot) serveShopHtml(http, services, webRoot);
  servePreviewImage(http, services);
}
