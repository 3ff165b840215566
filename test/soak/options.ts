import { parseArgs } from 'node:util';
import { type } from 'arktype';

const Options = type({
  orders: type('string.integer.parse').to('number >= 1'),
  seed: 'string.integer.parse',
});

/** Prints the usage and exits if an argument is invalid. */
export function parseOptions() {
  try {
    const { values } = parseArgs({
      options: {
        orders: { type: 'string', default: '2000' },
        seed: { type: 'string', default: '1' },
      },
    });
    const { orders, seed } = Options.assert({ ...values });
    return { orderCount: orders, seed };
  } catch (error) {
    console.error(`${error.message}\nUsage: npm run soak -- [--orders 2000] [--seed 1]`);
    return process.exit(2);
  }
}

export type SoakOptions = ReturnType<typeof parseOptions>;
