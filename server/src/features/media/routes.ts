import { DAY, imageLimits, mediaEndpoints, notFound, SECOND } from '@cake-market/contract';
import type { FastifyInstance } from 'fastify';
import { spendTry, type Allowance } from '../../platform/allowance';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';
import type { Services } from '../../platform/services';
import { deleteUnusedImages, fileKey, storeImage } from './images';
import { assertStorageAvailable } from './limits';
import { assertValidImageLink, IMAGE_PATH, NEVER, privateImage, type SignedQuery } from './links';
import { isImageHidden } from './moderation';

const uploads: Allowance = { name: 'upload', tries: imageLimits.uploadsPerDay, per: DAY };

interface FileRequest {
  Params: { id: string; size: string };
  Querystring: SignedQuery;
}

function serveFiles(http: FastifyInstance, services: Services): void {
  const options = { schema: { hide: true }, config: { rateLimit: false } } as const;
  http.get<FileRequest>(`${IMAGE_PATH}/:id/:size`, options, async ({ params, query }, reply) => {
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

export const media: Feature = {
  routes: implement(mediaEndpoints, {
    async uploadImage({ services, viewer, input }) {
      await assertStorageAvailable(services, viewer.id);
      await spendTry(services, uploads, viewer.id);
      return privateImage(services, await storeImage(services, viewer.id, input.bytes));
    },
  }),
  rawRoutes: serveFiles,
  sweeps: [deleteUnusedImages],
};
