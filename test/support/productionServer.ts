import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const SERVER_BUNDLE = 'server/dist/main.js';
/** As in `npm start`. */
const NODE_FLAGS = ['--heap-growing-percent=25'];

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isReady(url: string): Promise<boolean> {
  const response = await fetch(`${url}/readyz`).catch(() => undefined);
  return response?.ok ?? false;
}

/**
 * Runs the built production entry in a child process, and waits until it is ready.
 * With `logFileDescriptor`, its log goes to that file instead of `getOutput`.
 */
export async function startProductionServer(
  variables: Record<string, string>,
  logFileDescriptor?: number,
) {
  const port = variables.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const env = {
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: url,
    SECRET_KEY: 'a secret key that only the tests use',
    ...variables,
  };
  const child = spawn(process.execPath, [...NODE_FLAGS, SERVER_BUNDLE], {
    env,
    stdio: ['ignore', logFileDescriptor ?? 'pipe', 'pipe'],
  });
  const exited = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  }
  while (!(await isReady(url))) {
    if (child.exitCode !== null)
      throw new Error(`Server exited with code ${child.exitCode}:\n${output}`);
    await sleep(100);
  }
  return {
    url,
    env,
    exited,
    getOutput: () => output,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;
