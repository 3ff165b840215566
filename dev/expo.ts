import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { API_PREFIX, MINUTE, notFound } from '@cake-market/contract';
import replyFrom from '@fastify/reply-from';
import type { FastifyInstance } from 'fastify';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

const getExpoUrl = (port: number): string => `http://localhost:${port}`;

/** Runs until this process exits, and ends this process if it exits first. */
export async function startExpo(port: number, serverUrl: string): Promise<void> {
  const expo = spawn(process.execPath, [expoCli, 'start', '--port', String(port)], {
    cwd: 'app',
    // Without a TTY, Expo neither clears the screen nor captures Ctrl-C.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: new URL(serverUrl).hostname,
    },
  });
  process.once('exit', () => expo.kill());
  expo.once('exit', (exitCode) => process.exit(exitCode ?? 0));
  createInterface({ input: expo.stdout }).on('line', (line) => {
    // Hides Expo's own URL, at which the app cannot reach the API.
    if (!line.includes('Waiting on')) console.log(line);
  });
  await waitUntil('Expo responds', () => fetch(`${getExpoUrl(port)}/status`).catch(() => null));
}

/** Serves Expo's web app from the API's address, so that a browser sees one origin. */
export async function forwardToExpo(http: FastifyInstance, port: number): Promise<void> {
  // The first bundle takes long to build.
  await http.register(replyFrom, {
    base: getExpoUrl(port),
    disableRequestLogging: true,
    undici: { headersTimeout: 5 * MINUTE },
  });
  http.get('/*', { schema: { hide: true } }, (request, reply) => {
    if (request.url.startsWith(API_PREFIX)) throw notFound();
    // Fast Refresh evaluates code, which the content security policy forbids.
    reply.raw.removeHeader('content-security-policy');
    return reply.from(undefined, {
      rewriteRequestHeaders: (_, { origin: _origin, ...headers }) => headers,
    });
  });
  for (const path of ['/hot', '/message']) {
    http.get(path, { websocket: true }, (browser, request) => {
      const expo = new WebSocket(getExpoUrl(port) + request.url);
      browser.pause();
      expo.once('open', () => browser.resume());
      relayMessages(browser, expo);
      relayMessages(expo, browser);
    });
  }
}

function relayMessages(from: WebSocket, to: WebSocket): void {
  from.on('message', (data, binary) => to.send(data, { binary }));
  from.on('error', () => to.terminate());
  from.on('close', () => to.close());
}
