import { API_PREFIX, HOUR, notFound } from '@cake-market/contract';
import type { FastifyInstance } from 'fastify';
import type { Reader, Services } from '../../platform/services';
import { sign } from '../../platform/signing';
import { fileKey } from '../media/images';
import { assertValidImageLink, type SignedQuery } from '../media/links';

const PATH = `${API_PREFIX}/operator-images`;
const SIGNATURE_PURPOSE = 'operator-image';
const LINK_TTL = HOUR;

interface ImageRequest {
  Params: { id: string };
  Querystring: SignedQuery;
}

/** Unlike a user's link, this one also opens a hidden image. */
export function createOperatorImageUrl({ settings, clock }: Reader, id: string): string {
  const expires = String(clock.now().getTime() + LINK_TTL);
  const signature = sign(settings, SIGNATURE_PURPOSE, id, expires);
  return `${settings.publicUrl}${PATH}/${id}?expires=${expires}&signature=${signature}`;
}

export function serveOperatorImages(http: FastifyInstance, services: Services): void {
  const options = { schema: { hide: true } };
  http.get<ImageRequest>(`${PATH}/:id`, options, async ({ params, query }, reply) => {
    assertValidImageLink(services, SIGNATURE_PURPOSE, params.id, query);
    const bytes = await services.providers.files.read(fileKey(params.id, 'full'));
    if (!bytes) throw notFound();
    return reply.type('image/webp').header('cache-control', 'no-store').send(bytes);
  });
}
