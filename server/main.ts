import { GENERATION_TIMEOUT, SECOND } from '@cake-market/contract';
import closeWithGrace from 'close-with-grace';
import { exitUnlessDatabaseUsable } from './config/databaseCheck';
import { loadEnvironment } from './config/environment';
import { createProviders, listDisabledFeatureWarnings } from './config/providers';
import { createSettings } from './config/settings';
import { serveAppLinks } from './src/platform/http/appLinks';
import { startMetricsServer } from './src/platform/http/metrics';
import { systemClock } from './src/platform/services';
import { createServer } from './src/server';

/** A preview generation is the longest job that shutdown waits for. */
const SHUTDOWN_TIMEOUT = GENERATION_TIMEOUT + 10 * SECOND;

const env = loadEnvironment();
await exitUnlessDatabaseUsable(env.DATABASE_URL);
const providers = createProviders(env);
const server = await createServer({ settings: createSettings(env), providers, clock: systemClock });
const { log, pool } = server.services;

for (const warning of listDisabledFeatureWarnings(providers)) log.warn(warning);

serveAppLinks(server.http, {
  appId: env.APP_ID,
  appleTeamId: env.APPLE_TEAM_ID,
  androidCertFingerprints: env.ANDROID_CERT_SHA256,
});
if (env.METRICS_PORT) {
  await startMetricsServer(server.http, pool, { host: env.METRICS_HOST, port: env.METRICS_PORT });
}

// graphile-worker doesn't await the query that records a job's result, so a lost database
// connection causes an unhandled rejection. `unlockAbandonedJobs` recovers the job.
process.on('unhandledRejection', (err) => log.error({ err }, 'Unhandled rejection'));

closeWithGrace(
  { delay: SHUTDOWN_TIMEOUT, logger: log, skip: ['unhandledRejection'] },
  async ({ err, signal }) => {
    if (err) log.error({ err }, 'Uncaught error');
    log.info({ signal }, 'Shutting down');
    await server.close();
  },
);

server.startSweeps();
await server.http.listen({ host: env.HOST, port: env.PORT });
