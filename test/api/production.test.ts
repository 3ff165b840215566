import { execSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../dev/databases';
import { httpClient } from '../../dev/httpClient';
import { createPool } from '../../server/src/platform/database/connect';
import { listenAs } from '../support/api';
import { newCustomer, PASSWORD } from '../support/people';
import {
  findFreePort,
  OPERATOR_BUNDLE,
  SERVER_BUNDLE,
  startProductionServer,
} from '../support/productionServer';

execSync('npm run build:server');
const database = await createScratchDatabase();
const metricsPort = String(await findFreePort());
// Both processes migrate the empty database concurrently.
const [first, second] = await Promise.all([
  startProductionServer({ DATABASE_URL: database.url }),
  startProductionServer({
    DATABASE_URL: database.url,
    METRICS_PORT: metricsPort,
    APPLE_TEAM_ID: 'SAMPLETEAM',
    COMMISSION_PERCENT: ' 12.5 ',
    SMTP_URL: '',
    TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8, fd00::/64',
  }),
]);
afterAll(async () => {
  await Promise.all([first.stop(), second.stop()]);
  await database.drop();
});

function runServerUntilExit(env: Record<string, string>) {
  return spawnSync(process.execPath, [SERVER_BUNDLE], { env, encoding: 'utf8', timeout: 25_000 });
}

describe('settings', () => {
  test('every invalid setting is listed at once', () => {
    const { status, stderr } = runServerUntilExit({
      PUBLIC_URL: 'cakes.example',
      PORT: 'eighty',
      RAZORPAY_KEY_ID: 'rzp_test_sample',
    });
    expect(status).toBe(1);
    expect(stderr.match(/(?<=^ {2})\w+/gm).toSorted()).toEqual([
      'DATABASE_URL',
      'PORT',
      'PUBLIC_URL',
      'RAZORPAY_KEY_SECRET',
      'RAZORPAY_WEBHOOK_SECRET',
      'SECRET_KEY',
    ]);
  });

  test('an invalid value is not printed', () => {
    const { stderr } = runServerUntilExit({ SECRET_KEY: 'hunter2', DATABASE_URL: 'me:hunter2@db' });
    expect(stderr).toContain('SECRET_KEY must be at least 32 random characters');
    expect(stderr).not.toContain('hunter2');
  });

  test('a proxy range with an invalid prefix length is named', () => {
    const { stderr } = runServerUntilExit({ ...first.env, TRUSTED_PROXIES: '::1, 10.0.0.0/33' });
    expect(stderr).toContain('TRUSTED_PROXIES must be');
  });

  test('a missing database is reported in one line', () => {
    const { status, stderr } = runServerUntilExit({
      ...first.env,
      DATABASE_URL: `${database.url}_missing`,
    });
    expect(status).toBe(1);
    expect(stderr).toMatch(/^Cannot use the database at DATABASE_URL: .* does not exist\n$/);
  });

  test('a port in use ends the process', () => {
    const { status, stdout } = runServerUntilExit(first.env);
    expect(status).toBe(1);
    expect(stdout).toContain('EADDRINUSE');
  });

  test('surrounding whitespace is ignored', async () => {
    expect(await httpClient(second.url).getSite()).toMatchObject({ commissionPercent: 12.5 });
  });

  test('an unconfigured provider disables its feature and is logged at start-up', async () => {
    const { features } = await httpClient(first.url).getSite();
    expect(features).toEqual({ payments: false, previews: false, mail: false, push: false });
    expect(first.getOutput()).toContain('Payments are off');
  });
});

test('the bundle contains no module from dev/ or test/', async () => {
  const bundle = await readFile(SERVER_BUNDLE, 'utf8');
  const sourceDirectories = new Set(bundle.match(/(?<=^\/\/ )\w+(?=\/)/gm));
  expect(sourceDirectories).toEqual(new Set(['contract', 'server', 'sketch', 'node_modules']));
});

test('a write on one process reaches a socket on another', async () => {
  const customer = await newCustomer(first);
  const { hints } = await listenAs(second, customer);
  await customer.updateMe({ name: 'Sample Renamed' });
  await expect.poll(() => hints).toContainEqual(['me']);
});

test('responses have security headers', async () => {
  const { headers } = await fetch(`${first.url}/healthz`);
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('metrics are served only on the metrics port', async () => {
  const privateResponse = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);
  const publicResponse = await fetch(`${second.url}/metrics`);
  expect(await privateResponse.text()).toContain('route="/readyz"');
  expect(await publicResponse.text()).not.toContain('http_request_duration_seconds');
});

test('the app link association names the configured app', async () => {
  const response = await fetch(`${second.url}/.well-known/apple-app-site-association`);
  const { applinks } = await response.json();
  expect(applinks.details[0].appIDs).toEqual(['SAMPLETEAM.app.cakemarket']);
});

test('logs contain no token or personal detail', async () => {
  const customer = await newCustomer(first);
  await customer.searchPlaces({ q: 'Kothrud' });
  await expect.poll(first.getOutput).toContain('/api/v1/places');
  for (const secret of [customer.token, customer.email, customer.name, PASSWORD, 'Kothrud']) {
    expect(first.getOutput()).not.toContain(secret);
  }
});

test('SIGTERM lets an in-flight request finish, then exits with code 0', async () => {
  const server = await startProductionServer({ DATABASE_URL: database.url });
  const { email } = await newCustomer(server);
  const login = request(`${server.url}/api/v1/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(login, 'continue');

  const exitCode = server.stop();
  await expect.poll(server.getOutput).toContain('Shutting down');
  login.end(JSON.stringify({ email, password: PASSWORD }));

  const [response] = await once(login, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

test('SIGTERM to `npm start` reaches the server', async () => {
  const env = { ...process.env, ...first.env, PORT: '0', METRICS_PORT: '', LOG_LEVEL: 'info' };
  const npm = spawn('npm', ['start'], { env });
  onTestFinished(() => void npm.kill());
  let output = '';
  npm.stdout.on('data', (chunk) => (output += chunk));
  await expect.poll(() => output, { timeout: 25_000 }).toContain('Server listening');

  npm.kill('SIGTERM');

  await expect.poll(() => output).toContain('Shutting down');
});

test('the operator’s command explains a database that has not been migrated', async () => {
  const emptyDatabase = await createScratchDatabase();
  onTestFinished(() => emptyDatabase.drop());
  const env = { ...first.env, DATABASE_URL: emptyDatabase.url };
  const { stderr } = spawnSync(process.execPath, [OPERATOR_BUNDLE, 'audit'], {
    env,
    encoding: 'utf8',
  });
  expect(stderr).toBe('The database has pending migrations. Start the server to run them.\n');
});

test('the process survives a connection that is cut while a job completes', async () => {
  const ownDatabase = await createScratchDatabase();
  const server = await startProductionServer({ DATABASE_URL: ownDatabase.url });
  const pool = createPool(ownDatabase.url, console);
  onTestFinished(async () => {
    await Promise.all([server.stop(), pool.end()]);
    await ownDatabase.drop();
  });
  await pool.query(`
    create function cut_connection() returns trigger language plpgsql
      as 'begin perform pg_terminate_backend(pg_backend_pid()); return null; end';
    create trigger cut_on_completion before delete on graphile_worker._private_jobs
      for each row execute function cut_connection()`);

  await pool.query("select graphile_worker.add_job('dispatch-notifications')");

  await expect.poll(server.getOutput).toContain('Unhandled rejection');
  expect((await fetch(`${server.url}/readyz`)).status).toBe(200);
});
