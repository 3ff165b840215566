import { SECOND } from '@cake-market/contract';
import { fastify, type FastifyInstance } from 'fastify';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

/** Serves Prometheus metrics for `http` on a separate listener, so that they are never public. */
export async function startMetricsServer(
  http: FastifyInstance,
  pool: pg.Pool,
  address: { host: string; port: number },
): Promise<void> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests, by route.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  const queuedQueryCount = new Gauge({
    name: 'database_pool_queued_queries',
    help: 'Queries that are waiting for a database connection.',
    registers: [registry],
  });

  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: statusCode };
    requestDuration.observe(labels, elapsedTime / SECOND);
    done();
  });

  const metricsServer = fastify();
  metricsServer.get('/metrics', async (_request, reply) => {
    queuedQueryCount.set(pool.waitingCount);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  http.addHook('onClose', () => metricsServer.close());
  await metricsServer.listen(address);
}
