import { languages, loadLanguage } from '@cake-market/contract';
import type { FastifyInstance } from 'fastify';
import { features } from './features';
import { createViewerFinder } from './features/accounts/sessionLookup';
import { forgetOldTries } from './platform/allowance';
import { migrate } from './platform/database/migrate';
import { createHttp } from './platform/http/createHttp';
import { serveRoutes } from './platform/http/serveRoutes';
import { deleteExhaustedJobs, unlockAbandonedJobs } from './platform/jobRecovery';
import { startJobs } from './platform/jobRunners';
import { serveLiveUpdates } from './platform/live/sockets';
import { createServices, type Installation, type Services } from './platform/services';
import { runSweeps, startSweeps } from './platform/sweeps';

interface Server {
  /** Not yet listening, so that the entry point can add to it. */
  http: FastifyInstance;
  services: Services;
  /** Does whatever is overdue, now. */
  sweep(): Promise<void>;
  /** Repeats the sweeps until `close`. */
  startSweeps(): void;
  /** Lets requests and jobs finish first. */
  close(): Promise<void>;
}

const routes = features.flatMap((feature) => feature.routes);
const jobs = features.flatMap((feature) => feature.jobs ?? []);
const sweeps = [
  unlockAbandonedJobs,
  ...features.flatMap((feature) => feature.sweeps ?? []),
  forgetOldTries,
  deleteExhaustedJobs,
];

/** Migrates the database and puts the server together. */
export async function createServer(installation: Installation): Promise<Server> {
  const services = createServices(installation);
  await migrate(services.db);
  await Promise.all(languages.map(loadLanguage));
  const runners = [await startJobs(services, jobs)];

  const http = await createHttp(services);
  const findViewer = createViewerFinder(services);
  serveRoutes(http, routes, services, findViewer);
  await serveLiveUpdates(http, services, findViewer);
  for (const { rawRoutes } of features) {
    if (rawRoutes) await http.register(async (scope) => rawRoutes(scope, services));
  }

  return {
    http,
    services,
    sweep: () => runSweeps(services, sweeps),
    startSweeps() {
      runners.push(startSweeps(services, sweeps));
    },
    async close() {
      await Promise.all([http.close(), ...runners.map((runner) => runner.stop())]);
      await services.close();
    },
  };
}
