import type { FastifyInstance } from 'fastify';
import type { Route } from './http/route';
import type { Job } from './jobs';
import type { Services } from './services';
import type { Sweep } from './sweeps';

/** What a feature hands to the server. */
export interface Feature {
  routes: Route[];
  /** For what isn't JSON, and so isn't in the contract: files, webhooks and pages. */
  rawRoutes?: (http: FastifyInstance, services: Services) => void;
  jobs?: Job<never>[];
  sweeps?: Sweep[];
}
