import { SECOND } from '@cake-market/contract';
import { waitUntil } from '../../../dev/waitUntil';
import type { SoakClient } from '../client';
import type { Environment } from '../environment';
import { compareValues } from './compare';

const CONVERGENCE_TIMEOUT = 30 * SECOND;

async function checkCachedOrders({ db }: Environment, { id, role, cache }: SoakClient) {
  const rows = await db
    .selectFrom('orders')
    .select((eb) => [
      'id',
      'status',
      'refunded',
      'riderId',
      eb('closedAt', 'is', null).as('isOpen'),
    ])
    .where((eb) => eb.or({ customerId: id, bakerId: id, riderId: id }))
    .execute();
  const cachedById = new Map(
    cache.orders.map(({ id, status, refunded, rider, isOpen }) => [
      id,
      { id, status, refunded, riderId: rider?.id ?? null, isOpen },
    ]),
  );
  return [
    ...compareValues(`Order count of ${role} ${id}`, cache.orders.length, rows.length),
    ...rows.flatMap((row) => compareValues(`Order of ${role} ${id}`, cachedById.get(row.id), row)),
  ];
}

async function checkCachedMessages({ pool }: Environment, { id, role, cache }: SoakClient) {
  const { rows } = await pool.query(
    `select conversations.id, array_agg(messages.id order by number) as message_ids
     from conversations join messages on conversation_id = conversations.id
     where $1 in (customer_id, baker_id) group by conversations.id`,
    [id],
  );
  return rows.flatMap((row) => {
    const cachedIds = cache.messages.get(row.id)?.map((message) => message.id);
    return compareValues(`Conversation ${row.id} of ${role} ${id}`, cachedIds, row.message_ids);
  });
}

async function listDifferences(environment: Environment, clients: SoakClient[]) {
  const differences: string[] = [];
  for (const client of clients) {
    differences.push(...(await checkCachedOrders(environment, client)));
    differences.push(...(await checkCachedMessages(environment, client)));
  }
  return differences;
}

/** Allows time for hints in flight, but triggers no refetch. */
export async function checkClientCaches(environment: Environment, clients: SoakClient[]) {
  const hasConverged = async () => (await listDifferences(environment, clients)).length === 0;
  try {
    await waitUntil('every cache matches the database', hasConverged, CONVERGENCE_TIMEOUT);
    return [];
  } catch {
    return listDifferences(environment, clients);
  }
}
