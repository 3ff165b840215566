import { spawn } from 'node:child_process';
import { once } from 'node:events';
import getPort from 'get-port';
import { waitUntil } from '../../dev/waitUntil';

export const SERVER_BUNDLE = 'server/dist/main.js';
export const OPERATOR_BUNDLE = 'server/dist/operator.js';
const HOST = '127.0.0.1';
/** As in `npm start`. */
const NODE_FLAGS = ['--heap-growing-percent=25'];

export const findFreePort = () => getPort({ host: HOST });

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
  const url = `http://${HOST}:${port}`;
  const env = {
    HOST,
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
  await waitUntil(`${url} is ready`, () => {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) throw new Error(`Server exited with ${exitStatus}:\n${output}`);
    return isReady(url);
  }).catch((error: unknown) => {
    child.kill('SIGKILL');
    throw error;
  });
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
