import { DAY, notFound, SECOND } from '@cake-market/contract';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../../platform/services';
import { fileKey } from './images';
import { assertValidImageLink, IMAGE_PATH, NEVER, type SignedQuery } from './links';
import { isImageHidden } from './moderation';

interface ImageRequest {
  Params: { id: string; size: string };
  Querystring: SignedQuery;
}

export function serveImages(http: FastifyInstance, services: Services): void {
  const options = { schema: { hide: true }, config: { rateLimit: false } } as const;
  http.get<ImageRequest>(`${IMAGE_PATH}/:id/:size`, options, async ({ params, query }, reply) => {
    const { id, size } = params;
    assertValidImageLink(services, 'image', id, query);
    if (await isImageHidden(services, id)) throw notFound();
    const bytes =
      (size === 'full' || size === 'thumbnail') &&
      (await services.providers.files.read(fileKey(id, size)));
    if (!bytes) throw notFound();
    const audience = query.expires === NEVER ? 'public' : 'private';
    return reply
      .type('image/webp')
      .header('cache-control', `${audience}, max-age=${DAY / SECOND}, immutable`)
      .send(bytes);
  });
}
