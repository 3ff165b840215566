import type { Market } from './market';

export async function countJobs(market: Market, ...names: string[]) {
  const { rowCount } = await market.services.pool.query(
    'select from graphile_worker.jobs where task_identifier = any($1)',
    [names],
  );
  return rowCount!;
}
