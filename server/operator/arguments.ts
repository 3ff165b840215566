import {
  describeProblem,
  Email,
  Id,
  isCalendarDay,
  parse,
  parseRupees,
  Refusal,
} from '@cake-market/contract';
import { InvalidArgumentError } from 'commander';

export function parsePositiveInteger(argument: string): number {
  const digits = argument.replace(/^#|\s/g, '');
  if (!/^[1-9]\d{0,8}$/.test(digits))
    throw new InvalidArgumentError('Expected a positive integer.');
  return Number(digits);
}

/** Parses rupees and returns paise. */
export function parseAmount(argument: string): number {
  const amountMinor = parseRupees(argument);
  if (amountMinor instanceof Refusal) throw new InvalidArgumentError(describeProblem(amountMinor));
  if (amountMinor === 0) throw new InvalidArgumentError('Expected an amount above zero.');
  return amountMinor;
}

export function parseEmail(argument: string): string {
  const email = parse(Email, argument);
  if (email instanceof Refusal) throw new InvalidArgumentError('Expected an e-mail address.');
  return email;
}

export function parseId(argument: string): string {
  const id = argument.trim().toLowerCase();
  if (!Id.allows(id)) throw new InvalidArgumentError('Expected a UUID.');
  return id;
}

export function parseDay(argument: string): string {
  if (!isCalendarDay(argument)) throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  return argument;
}

/** Normalises case and spacing, so that the uniqueness constraint catches a retyped reference. */
export function parseBankReference(argument: string): string {
  const reference = argument.replace(/\s/g, '').toUpperCase();
  if (!/^[A-Z\d/-]{6,40}$/.test(reference)) {
    throw new InvalidArgumentError('Expected 6 to 40 letters, digits, slashes or hyphens.');
  }
  return reference;
}

/** The id is a chargeback's idempotency key, so surrounding spaces must not make it a new one. */
export function parseDisputeId(argument: string): string {
  const disputeId = argument.trim();
  if (!/^\S+$/.test(disputeId)) throw new InvalidArgumentError('Expected an id with no spaces.');
  return disputeId;
}
