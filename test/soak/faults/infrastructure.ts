import { waitUntil } from '../../../dev/waitUntil';
import type { SoakClient } from '../client';
import type { Environment } from '../environment';
import { createRandom } from '../random';
import { serverNames } from '../serverPool';

const MAX_REQUESTS_BETWEEN_FAULTS = 3000;

/** Injects each kind of fault in rotation, at least once, until faults are disabled. */
export async function injectInfrastructureFaults(environment: Environment, clients: SoakClient[]) {
  const { servers, pool, records, seed, orderCount } = environment;
  const random = createRandom(seed, 'infrastructure');

  async function terminateDatabaseConnections() {
    await pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = any($1)`,
      [random.drawBoolean(0.5) ? serverNames : [random.drawItem(serverNames)]],
    );
    records.countFault('database cuts');
  }

  async function killAndRestartServer() {
    const name = random.drawItem(serverNames);
    await servers.killServer(name);
    records.countFault('server kills');
    await servers.startServer(name);
  }

  async function dropSockets() {
    for (const client of clients.filter(() => random.drawBoolean(0.3))) {
      client.socket.dropConnection();
      records.countFault('dropped sockets');
    }
  }

  /** Intervals are counted in requests, so a slow machine gets no more faults than a fast one. */
  function waitForNextFault() {
    const interval = random.drawInteger(1, Math.min(6 * orderCount, MAX_REQUESTS_BETWEEN_FAULTS));
    const dueCount = records.requestCount + interval;
    return waitUntil(
      `requestCount reaches ${dueCount}`,
      () => records.requestCount >= dueCount || !environment.areFaultsEnabled,
    );
  }

  while (environment.areFaultsEnabled) {
    for (const injectFault of [terminateDatabaseConnections, killAndRestartServer, dropSockets]) {
      await waitForNextFault();
      await injectFault();
    }
  }
}
