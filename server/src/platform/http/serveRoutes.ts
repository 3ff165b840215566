import { API_PREFIX } from '@cake-market/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type { Services } from '../services';
import { scopeToUser } from '../userScope';
import { createInputReader } from './input';
import { toJsonSchema } from './jsonSchema';
import { createLookupLimiter } from './rateLimits';
import { acceptBytes } from './rawBodies';
import type { Route } from './route';
import { authorizeRequest, type FindViewer, type Viewer } from './viewer';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | undefined;
  }
}

function toRouteSchema({ name, endpoint }: Route): FastifySchema {
  const { summary, method, access, input, output, upload } = endpoint;
  return {
    operationId: name,
    summary,
    ...(access !== 'public' && {
      description: `For: ${access.join(', ')}.`,
      security: [{ session: [] }],
    }),
    ...(input && { [method === 'GET' ? 'querystring' : 'body']: toJsonSchema(input) }),
    ...(upload && {
      consumes: ['application/octet-stream'],
      body: { type: 'string', format: 'binary' },
    }),
    response: output ? { 200: toJsonSchema(output) } : { 204: { type: 'null' } },
  };
}

export function serveRoutes(
  http: FastifyInstance,
  routes: Route[],
  services: Services,
  findViewer: FindViewer,
): void {
  const limitLookups = createLookupLimiter(http, services.settings);

  function serveRoute(scope: FastifyInstance, route: Route): void {
    const { method, path, access, output, upload } = route.endpoint;
    const readInput = createInputReader(route.endpoint);
    scope.route({
      method,
      url: API_PREFIX + path,
      bodyLimit: upload?.maxBytes,
      schema: toRouteSchema(route),
      // The contract's own schemas validate. Fastify's only describe and serialise.
      validatorCompiler: () => () => true,
      // Before the body is read, so that a stranger can't make the server take an upload.
      async onRequest(request, reply) {
        if (access === 'public') return;
        await limitLookups(request, reply);
        request.viewer = await authorizeRequest(request, access, services, findViewer);
      },
      async handler(request, reply) {
        const { viewer } = request;
        const writeScope = viewer &&
          method !== 'GET' && { userId: viewer.id, sessionId: viewer.sessionId };
        const result = await route.handle({
          services: writeScope ? scopeToUser(services, writeScope) : services,
          viewer,
          input: readInput(request),
          request,
          reply,
        });
        reply.header('cache-control', 'no-store');
        return output ? result : reply.code(204).send();
      },
    });
  }

  http.decorateRequest('viewer');
  for (const route of routes.filter(({ endpoint }) => !endpoint.upload)) serveRoute(http, route);
  void http.register(async (scope) => {
    acceptBytes(scope);
    for (const route of routes.filter(({ endpoint }) => endpoint.upload)) serveRoute(scope, route);
  });
}
