import { Command } from 'commander';
import { parsePositiveInteger } from '../../server/operator/arguments';

export interface SoakOptions {
  orderCount: number;
  seed: number;
}

/** Prints an error and exits if an argument is invalid. */
export function parseOptions(): SoakOptions {
  const { orders, seed } = new Command('npm run soak --')
    .option('--orders <count>', 'orders to run under faults', parsePositiveInteger, 2000)
    .option('--seed <number>', 'seed of the random choices', parsePositiveInteger, 1)
    .parse()
    .opts();
  return { orderCount: orders, seed };
}
