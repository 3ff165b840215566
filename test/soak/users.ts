import type { Role } from '@cake-market/contract';
import { newBaker, newCustomer, newRider, type Person } from '../support/people';
import { startClient, type SoakClient } from './client';
import type { Environment } from './environment';
import { createRandom } from './random';

export const DAILY_CAPACITY = 3;
const ORDERS_PER_CUSTOMER = 10;
const ORDERS_PER_BAKER = 32;

/** Registers the customers, and the bakers with one rider each, and starts a client for each. */
export async function createUsers(environment: Environment) {
  const { servers, seed, orderCount } = environment;
  const server = { url: servers.listUrls()[0] };
  const clients: SoakClient[] = [];

  function addClient(person: Person, role: Role) {
    const random = createRandom(seed, `client ${clients.length}`);
    const client = startClient(environment, person, role, random);
    clients.push(client);
    return client;
  }

  const customers: SoakClient[] = [];
  while (customers.length < orderCount / ORDERS_PER_CUSTOMER) {
    customers.push(addClient(await newCustomer(server), 'customer'));
  }

  const bakeries: { baker: SoakClient; rider: SoakClient }[] = [];
  while (bakeries.length < orderCount / ORDERS_PER_BAKER) {
    const baker = await newBaker(server);
    const rider = await newRider(server, baker);
    await baker.saveScheduleSettings({ dailyCapacity: DAILY_CAPACITY });
    bakeries.push({ baker: addClient(baker, 'baker'), rider: addClient(rider, 'delivery') });
  }

  return { clients, customers, bakeries };
}

export type Users = Awaited<ReturnType<typeof createUsers>>;
