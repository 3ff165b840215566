import { type, type Type } from 'arktype';
import { typedField, type TypedField } from './fields';
import { Refusal, type ProblemTable } from './refusal';
import { toLatinDigits } from './unicode';

export const moneyProblems = {
  amount_unreadable: [400, 'Write the amount in digits, such as 1,500 or 1099.10.'],
  amount_negative: [400, 'An amount can’t be negative.'],
  amount_comma: [400, 'A comma is out of place. Write 1,500, and use a point for paise.'],
  amount_decimals: [
    400,
    'Paise take at most two digits after the point. For thousands, write 1,500.',
  ],
  amount_out_of_range: [400, 'Enter an amount from {{min}} to {{max}}.'],
} as const satisfies ProblemTable;

/** In paise, like every amount whose name ends in `Minor`. */
export interface AmountRange {
  min: number;
  max: number;
}

export const priceRange: AmountRange = { min: 100, max: 5_00_000_00 };
export const feeRange: AmountRange = { ...priceRange, min: 0 };

const indianGrouping = new Intl.NumberFormat('en-IN');

/** "1,50,000" or "1,099.10" */
export function formatAmount(amountMinor: number): string {
  const fraction = amountMinor % 100;
  const whole = indianGrouping.format((amountMinor - fraction) / 100);
  return fraction ? `${whole}.${String(fraction).padStart(2, '0')}` : whole;
}

export function formatRupees(amountMinor: number): string {
  return `${amountMinor < 0 ? '−' : ''}₹${formatAmount(Math.abs(amountMinor))}`;
}

const CURRENCY_MARKS = /^(?:₹|rs\.?|inr|रु\.?) ?|(?: ?(?:\/[-=]?|₹|rs\.?|inr|rupees?|only))+$/gi;
const WESTERN_OR_INDIAN_GROUPS = /^(?:\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})$/;
const LONGEST_AMOUNT = 40;

/** Reads rupees as people type them, and gives paise. */
export function parseRupees(typed: string): number | Refusal {
  const spaced = toLatinDigits(typed).replace(/\s+/g, ' ').trim();
  if (spaced.length > LONGEST_AMOUNT) return new Refusal('amount_unreadable');
  const bare = spaced.replace(CURRENCY_MARKS, '');
  if (!bare) return new Refusal('required');
  if (/^[-−–]/.test(bare)) return new Refusal('amount_negative');
  if (!/^(?=.*\d)[\d,]*(?:\.\d*)?$/.test(bare)) return new Refusal('amount_unreadable');
  const [whole = '', fraction = ''] = bare.split('.');
  if (!WESTERN_OR_INDIAN_GROUPS.test(whole)) return new Refusal('amount_comma');
  if (fraction.length > 2) return new Refusal('amount_decimals');
  return Number(whole.replaceAll(',', '') + fraction.padEnd(2, '0'));
}

/** An amount in the API. */
export function paise({ min, max }: AmountRange): Type<number> {
  return type('number.integer').atLeast(min).atMost(max);
}

/** An amount in a form: rupees go in and paise come out. */
export function rupees({ min, max }: AmountRange): TypedField<number> {
  return typedField((typed) => {
    const amount = parseRupees(typed);
    if (amount instanceof Refusal || (amount >= min && amount <= max)) return amount;
    return new Refusal('amount_out_of_range', { min: formatRupees(min), max: formatRupees(max) });
  });
}

/** Form field for an optional price in rupees. Outputs paise, or null for blank input. */
export const OptionalPriceInput = type('string')
  .pipe((input) => input.trim() || null)
  .pipe(rupees(priceRange).or('null'));
