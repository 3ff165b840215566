import { networkInterfaces } from 'node:os';
import { renderUnicodeCompact } from 'uqr';
import { systemClock } from '../server/src/platform/services';
import { createServer } from '../server/src/server';
import { defaultSettings } from '../server/src/settings';
import { databaseUrl, seedEmptyDatabase } from './databases';
import { formatDemoInstructions } from './demo/instructions';
import { seedDemoData } from './demo/seed';
import { forwardToExpo, startExpo } from './expo';
import { requireDatabase, requireFreePort } from './preflight';
import { startStandIns } from './stand-ins';
import { MAILBOX_PATH } from './stand-ins/mailbox';

const ALL_INTERFACES = '0.0.0.0';

/** The address at which a phone on the same Wi-Fi finds this machine. */
function getLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

const { env } = process;
const host = env.HOST ?? ALL_INTERFACES;
const port = Number(env.PORT ?? 4000);
const expoPort = Number(env.EXPO_PORT ?? port + 1);

await requireFreePort(host, port, 'PORT');
await requireFreePort(host, expoPort, 'EXPO_PORT');
await requireDatabase(databaseUrl);

const publicUrl = new URL(
  env.PUBLIC_URL ?? `http://${host === ALL_INTERFACES ? getLocalNetworkAddress() : host}:${port}`,
);
const localUrl = `http://${host === ALL_INTERFACES ? 'localhost' : host}:${port}`;

const standIns = await startStandIns(env.MEDIA_DIR ?? '.data/media');
await seedEmptyDatabase(databaseUrl, (stagingUrl) => {
  console.log('Adding sample data…');
  return seedDemoData(stagingUrl, standIns);
});
const server = await createServer({
  settings: {
    ...defaultSettings,
    databaseUrl,
    publicUrl: publicUrl.origin,
    secretKey: env.SECRET_KEY ?? 'a key for development only',
    logLevel: 'warn',
    operatorEmail: 'operator@example.com',
  },
  providers: standIns.providers,
  clock: systemClock,
});
await server.http.register(standIns.pages);
await forwardToExpo(server.http, expoPort);

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
// Expo starts first, because the server cannot serve a page without it.
await startExpo(expoPort, publicUrl.origin);
await server.http.listen({ host, port });
server.startSweeps();

const phoneUrl = `exp://${publicUrl.hostname}:${expoPort}`;
console.log(`
${renderUnicodeCompact(phoneUrl)}

Cake Market is running. Ctrl-C stops it.

  In a browser   ${localUrl}
  On a phone     ${phoneUrl}
                 On the same Wi-Fi, scan the code with Expo Go for SDK 57,
                 or enter the address in a development build.
  Mail it sends  ${localUrl}${MAILBOX_PATH}
${await formatDemoInstructions(server.services)}`);
