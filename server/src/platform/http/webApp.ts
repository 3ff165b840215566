import { API_PREFIX, notFound } from '@cake-market/contract';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the content in the name of each file in these folders. */
const HASHED_FILE = /^\/(?:_expo|assets)\//;

/** Serves the exported web app. Any page address opens it, so that links and Reload work. */
export async function serveWebApp(http: FastifyInstance, root: string): Promise<void> {
  await http.register(fastifyStatic, { root, serve: false, preCompressed: true });
  http.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) => {
    const path = `/${request.params['*']}`;
    if (path.startsWith(API_PREFIX)) throw notFound();
    if (HASHED_FILE.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    return reply.sendFile(path.includes('.') ? path : 'index.html');
  });
}
