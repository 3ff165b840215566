import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as pause } from 'node:timers/promises';
import { API_PREFIX, MINUTE, notFound } from '@cake-market/contract';
import replyFrom from '@fastify/reply-from';
import type { FastifyInstance } from 'fastify';
import { WebSocket } from 'ws';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

const expoUrl = (port: number): string => `http://localhost:${port}`;

export function startExpo(port: number, serverUrl: string): ChildProcess {
  return spawn(process.execPath, [expoCli, 'start', '--port', String(port)], {
    cwd: 'app',
    // With no terminal of its own, Expo leaves the screen and Ctrl-C to us.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: new URL(serverUrl).hostname,
    },
  });
}

export async function untilExpoAnswers(port: number): Promise<void> {
  while (!(await fetch(`${expoUrl(port)}/status`).catch(() => undefined))) await pause(300);
}

/** Serves Expo's web app from the API's address, so that a browser sees one origin. */
export async function forwardToExpo(http: FastifyInstance, port: number): Promise<void> {
  // The first bundle is slow to make.
  await http.register(replyFrom, {
    base: expoUrl(port),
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
      const expo = new WebSocket(expoUrl(port) + request.url);
      browser.pause();
      expo.once('open', () => browser.resume());
      relay(browser, expo);
      relay(expo, browser);
    });
  }
}

function relay(from: WebSocket, to: WebSocket): void {
  from.on('message', (data, binary) => to.send(data, { binary }));
  from.on('error', () => to.terminate());
  from.on('close', () => to.close());
}
