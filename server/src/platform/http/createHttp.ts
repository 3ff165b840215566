import { API_PREFIX, MINUTE, notFound, Refusal } from '@cake-market/contract';
import cookie from '@fastify/cookie';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../../settings';
import type { Services } from '../services';
import { sendError } from './errors';
import { registerRateLimits } from './rateLimits';
import { serveWebApp } from './webApp';

const JSON_BODY_BYTES = 128 * 1024;
const SOCKET_MESSAGE_BYTES = 1024;

/** Uses helmet directly, because @fastify/helmet rebuilds the middleware for every request. */
function addSecurityHeaders(http: FastifyInstance, { mapTiles }: Settings): void {
  const tileHosts = mapTiles ? [new URL(mapTiles.url.replace('{s}', '*')).origin] : [];
  const setHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', ...tileHosts],
        upgradeInsecureRequests: null,
      },
    },
    // OpenStreetMap's tile policy asks for a Referer.
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
  });
  http.addHook('onRequest', (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => done());
  });
}

/** Logs the route and not the URL, which can hold an address, a position or a signature. */
function logRequests(http: FastifyInstance): void {
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    http.log.info({
      method,
      route: routeOptions.url,
      status: statusCode,
      ms: Math.round(elapsedTime),
    });
    done();
  });
}

function serveHealth(http: FastifyInstance, { pool }: Services): void {
  const options = { schema: { hide: true }, config: { rateLimit: false } } as const;
  http.get('/healthz', options, () => ({ ok: true }));
  http.get('/readyz', options, async () => {
    await pool.query('select 1').catch(() => Promise.reject(new Refusal('unreachable')));
    return { ok: true };
  });
}

async function serveDescription(http: FastifyInstance): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cake Market', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  http.get(`${API_PREFIX}/openapi.json`, { schema: { hide: true } }, () => http.swagger());
}

/** Fastify with everything that isn't a feature. */
export async function createHttp(services: Services): Promise<FastifyInstance> {
  const { settings } = services;
  const http = fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: JSON_BODY_BYTES,
    requestTimeout: 5 * MINUTE,
    trustProxy: settings.trustedProxies,
    frameworkErrors: sendError,
  });
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  logRequests(http);
  addSecurityHeaders(http, settings);
  await http.register(cookie);
  await http.register(websocket, {
    options: { maxPayload: SOCKET_MESSAGE_BYTES },
    errorHandler(err, socket) {
      services.log.warn({ err }, 'WebSocket terminated');
      socket.terminate();
    },
  });
  await registerRateLimits(http, settings);
  await serveDescription(http);
  serveHealth(http, services);
  if (settings.webRoot) await serveWebApp(http, settings.webRoot);
  return http;
}
