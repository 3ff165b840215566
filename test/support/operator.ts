import { createOperatorProgram } from '../../server/operator/program';
import type { Market } from './market';

/** Runs an operator command in this process, on the test clock, and returns what it printed. */
export async function runOperator({ services }: Market, ...args: (string | number)[]) {
  const lines: string[] = [];
  const tables = [];
  const output = { log: (line) => void lines.push(line), table: (rows) => void tables.push(rows) };
  await createOperatorProgram({ services, output }).parseAsync(args.map(String), { from: 'user' });
  return { text: lines.join('\n'), tables };
}
