import { stringify, type Options } from 'csv-stringify/sync';

/** Excel needs the BOM to read UTF-8. Quoting and escaping keep each cell from becoming a formula. */
export const csvOptions: Options = {
  bom: true,
  quoted_string: true,
  escape_formulas: true,
  record_delimiter: 'windows',
};

export function formatCsv(rows: (string | null)[][]): string {
  return stringify(rows, csvOptions);
}

/** Rupees in two unsigned columns, because a leading minus sign would be escaped as a formula. */
export function formatCreditAndDebit(amountMinor: number): [string | null, string | null] {
  const rupees = (Math.abs(amountMinor) / 100).toFixed(2);
  return amountMinor < 0 ? [null, rupees] : [rupees, null];
}
