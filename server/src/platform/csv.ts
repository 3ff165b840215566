import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { stringify, type Options } from 'csv-stringify/sync';

/** Excel needs the BOM to read UTF-8. Quoting and escaping keep each cell from becoming a formula. */
export const csvOptions: Options = {
  bom: true,
  quoted_string: true,
  escape_formulas: true,
  record_delimiter: 'windows',
};

const CHUNK_ROW_COUNT = 500;

/** Formats `items` in chunks, so a long file doesn't block other requests. */
export async function formatCsv<Item>(
  header: string[],
  items: readonly Item[],
  toRow: (item: Item) => (string | null)[],
): Promise<string> {
  let csv = stringify([header], csvOptions);
  for (let start = 0; start < items.length; start += CHUNK_ROW_COUNT) {
    await yieldToEventLoop();
    const rows = items.slice(start, start + CHUNK_ROW_COUNT).map(toRow);
    csv += stringify(rows, { ...csvOptions, bom: false });
  }
  return csv;
}

/** Rupees in two unsigned columns, because a leading minus sign would be escaped as a formula. */
export function formatCreditAndDebit(amountMinor: number): [string | null, string | null] {
  const rupees = (Math.abs(amountMinor) / 100).toFixed(2);
  return amountMinor < 0 ? [null, rupees] : [rupees, null];
}
