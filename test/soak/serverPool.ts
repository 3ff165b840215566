import { startProductionServer, type ProductionServer } from '../support/productionServer';

export const serverNames = ['soak-server-1', 'soak-server-2'];
const CRASH_OUTPUT_LENGTH = 3000;

/** Acts as the process supervisor and the load balancer. */
export function createServerPool(
  variables: Record<string, string>,
  onCrash: (error: Error) => void,
) {
  const readyServers = new Map<string, ProductionServer>();
  const launches: Promise<ProductionServer>[] = [];
  let isClosed = false;

  async function reportCrash(name: string, server: ProductionServer) {
    const [exitCode] = await server.exited;
    if (readyServers.get(name) !== server) return;
    const output = server.getOutput().slice(-CRASH_OUTPUT_LENGTH);
    onCrash(new Error(`${name} exited unexpectedly with code ${exitCode}:\n${output}`));
  }

  async function startServer(name: string) {
    if (isClosed) return;
    // PGAPPNAME identifies the process's connections in pg_stat_activity.
    const launch = startProductionServer({ ...variables, PGAPPNAME: name });
    launches.push(launch);
    const server = await launch;
    readyServers.set(name, server);
    void reportCrash(name, server);
  }

  async function killServer(name: string) {
    const server = readyServers.get(name);
    readyServers.delete(name);
    await server?.stop('SIGKILL');
  }

  return {
    startServer,
    killServer,
    listUrls: () => [...readyServers.values()].map((server) => server.url),
    /** Includes the output of killed processes. */
    async listLogLines() {
      return (await Promise.all(launches)).flatMap((server) => server.getOutput().split('\n'));
    },
    async close() {
      isClosed = true;
      readyServers.clear();
      await Promise.allSettled(launches.map(async (launch) => (await launch).stop('SIGKILL')));
    },
  };
}
