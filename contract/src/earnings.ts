import { type } from 'arktype';
import { Password, PersonName } from './accounts';
import type { EndpointTable } from './core/endpoint';
import { Id, typedField } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import { Refusal, type ProblemTable } from './core/refusal';
import { DAY, HOUR, Instant } from './core/time';
import { toLatinDigits } from './core/unicode';
import type { NoticeTable } from './notifications';

/** Earnings become payable this long after both the delivery and the end of its window. */
export const EARNINGS_HOLD_DURATION = 3 * DAY;
/** Payouts are held this long after the payout destination changes. */
export const DESTINATION_HOLD_DURATION = 48 * HOUR;

export const earningsProblems = {
  upi_id_invalid: [400, 'Enter a UPI id such as name@bank.'],
  account_number_invalid: [400, 'An account number has 9 to 18 digits.'],
  ifsc_invalid: [400, 'An IFSC has 4 letters, a zero and 6 more characters, such as SBIN0001234.'],
  email_unconfirmed: [409, 'Confirm your e-mail address first.'],
  nothing_payable: [409, 'The baker has no payable earnings.'],
  payout_already_reserved: [409, 'Another payout is reserved. Record or release it first.'],
  payout_destination_missing: [409, 'The baker has entered no payout details.'],
  payout_held_for_destination_change: [409, 'The payout details changed in the last 48 hours.'],
  payout_held_for_suspension: [409, 'The account is suspended.'],
  payout_not_reserved: [409, 'The payout is already paid or released.'],
} as const satisfies ProblemTable;

export const earningsNotices = {
  payout_paid: ['orders', 'We paid you {{amount}}'],
} as const satisfies NoticeTable;

/** Text copied from a banking app can contain invisible format characters. */
const removeWhitespace = (input: string): string =>
  toLatinDigits(input).replace(/[\s\p{Cf}]/gu, '');

const UpiId = typedField((input) => {
  const upiId = removeWhitespace(input).toLowerCase();
  return /^[\w.-]{2,190}@[a-z][a-z\d]{1,63}$/.test(upiId) ? upiId : new Refusal('upi_id_invalid');
});

const AccountNumber = typedField((input) => {
  const digits = removeWhitespace(input).replaceAll('-', '');
  return /^\d{9,18}$/.test(digits) ? digits : new Refusal('account_number_invalid');
});

const Ifsc = typedField((input) => {
  const ifsc = removeWhitespace(input).toUpperCase();
  return /^[A-Z]{4}0[A-Z\d]{6}$/.test(ifsc) ? ifsc : new Refusal('ifsc_invalid');
});

const UpiDestination = type({ method: "'upi'", holderName: PersonName, upiId: UpiId });
const BankDestination = type({
  method: "'bank'",
  holderName: PersonName,
  accountNumber: AccountNumber,
  ifsc: Ifsc,
});
export type PayoutDestination = typeof UpiDestination.infer | typeof BankDestination.infer;

export const PayoutDestinationInput = type.or(
  UpiDestination.merge({ currentPassword: Password }),
  BankDestination.merge({ currentPassword: Password }),
);

export const Earnings = type({
  /** From orders that are undelivered, recently delivered or under complaint. */
  pendingMinor: 'number.integer',
  /** Negative if a refund or chargeback followed a payout. */
  payableMinor: 'number.integer',
  /** In a payout that the operator has reserved and not yet paid. */
  reservedMinor: 'number.integer',
  paidMinor: 'number.integer',
  /** Net earnings of recent months, oldest first. `month` is "2027-01". */
  months: type({ month: 'string', amountMinor: 'number.integer' }).array(),
  /** The UPI id, or the masked bank account. */
  destinationLabel: 'string | null',
  payoutsHeldUntil: Instant.or('null'),
});
export type Earnings = typeof Earnings.infer;

export const earningsEntryKinds = ['capture', 'refund', 'chargeback', 'payout'] as const;

export const EarningsEntry = type({
  id: Id,
  kind: type.enumerated(...earningsEntryKinds),
  /** The change to the baker's balance, net of commission. */
  amountMinor: 'number.integer',
  orderId: Id.or('null'),
  orderNumber: 'string | null',
  bankReference: 'string | null',
  createdAt: Instant,
});
export type EarningsEntry = typeof EarningsEntry.infer;

export const earningsEndpoints = {
  getEarnings: {
    summary: 'Get my balances, monthly earnings and payout destination',
    method: 'GET',
    path: '/earnings',
    access: ['baker'],
    output: Earnings,
  },
  listEarningsEntries: {
    summary: 'List my payments, refunds, chargebacks and payouts, newest first',
    method: 'GET',
    path: '/earnings/entries',
    access: ['baker'],
    input: PageQuery,
    output: pageOf(EarningsEntry),
  },
  getEarningsStatement: {
    summary: 'Get my full statement as CSV',
    method: 'GET',
    path: '/earnings/statement',
    access: ['baker'],
    output: type({ csv: 'string' }),
  },
  savePayoutDestination: {
    summary: 'Set my UPI id or bank account, which holds payouts for 48 hours',
    method: 'PUT',
    path: '/earnings/destination',
    access: ['baker'],
    input: PayoutDestinationInput,
  },
} as const satisfies EndpointTable;
