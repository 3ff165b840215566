import { once } from 'node:events';
import { createServer } from 'node:net';
import { ensureDatabase } from './databases';

const MAX_PORT = 65_535;

function exitWithMessage(...lines: string[]): never {
  console.error(`\n${lines.join('\n')}\n`);
  process.exit(1);
}

export async function requireFreePort(host: string, port: number, setting: string): Promise<void> {
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    exitWithMessage(`${setting} must be a number from 1 to ${MAX_PORT}.`);
  }
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) =>
    exitWithMessage(
      code === 'EADDRINUSE'
        ? `Port ${port} is taken.`
        : `Can’t listen on ${host}:${port} (${code}).`,
      `Stop what uses it, or choose another: ${setting}=${port + 10} npm run dev`,
    ),
  );
  await once(probe.close(), 'close');
}

export async function requireDatabase(url: string): Promise<void> {
  if (!URL.canParse(url))
    exitWithMessage('DATABASE_URL must look like postgres://user:password@host:5432/name');
  const { host, pathname } = new URL(url);
  await ensureDatabase(url).catch(({ message, code }: NodeJS.ErrnoException) =>
    exitWithMessage(
      `Can’t use the PostgreSQL database at ${host}${pathname}: ${message || code}`,
      'Start PostgreSQL, or set DATABASE_URL in the environment or in .env.',
      'Its role must be allowed to create databases.',
    ),
  );
}
