import { type } from 'arktype';
import { Party } from './accounts';
import type { EndpointTable } from './core/endpoint';
import { defineEnumSet, text, toLatinDigits, typedField } from './core/fields';
import { Refusal, type ProblemTable } from './core/refusal';
import { HOUR, Instant } from './core/time';
import type { NoticeTable } from './notifications';

export const LINK_CODE_LENGTH = 6;
export const LINK_CODE_TTL = 24 * HOUR;
export const MAX_HANDLING_NOTE_LENGTH = 200;

export const staffProblems = {
  link_code_malformed: [400, 'A code has {{length}} letters and digits.'],
  link_code_wrong: [400, 'That code is wrong or has expired. Ask the baker for a new one.'],
} as const satisfies ProblemTable;

export const staffNotices = {
  rider_joined: ['orders', '{{name}} joined you as a rider'],
} as const satisfies NoticeTable;

export const LinkCode = type({ code: 'string', expiresAt: Instant });
export type LinkCode = typeof LinkCode.infer;

/** Ignores case, whitespace and punctuation, including the asterisks of WhatsApp's bold markup. */
const TypedLinkCode = typedField((typed) => {
  const code = toLatinDigits(typed)
    .replace(/[\s\p{P}\p{Cf}]/gu, '')
    .toUpperCase();
  if (!code) return new Refusal('required');
  const isWellFormed = code.length === LINK_CODE_LENGTH && /^[A-Z\d]+$/.test(code);
  return isWellFormed ? code : new Refusal('link_code_malformed', { length: LINK_CODE_LENGTH });
});

export const JoinRequest = type({ code: TypedLinkCode });

export const handlingInstructions = ['keep_level', 'keep_cool', 'fragile', 'car_only'] as const;
export type HandlingInstruction = (typeof handlingInstructions)[number];

export const HandlingNotes = type({
  instructions: defineEnumSet(handlingInstructions),
  note: text({ max: MAX_HANDLING_NOTE_LENGTH }),
});
export type HandlingNotes = typeof HandlingNotes.infer;

export const deliveryFailureReasons = [
  'no_answer',
  'address_not_found',
  'refused',
  'cake_damaged',
  'vehicle_problem',
] as const;
export type DeliveryFailureReason = (typeof deliveryFailureReasons)[number];

export const staffEndpoints = {
  createLinkCode: {
    summary: 'Create a link code for riders, replacing the previous one',
    method: 'POST',
    path: '/link-code',
    access: ['baker'],
    output: LinkCode,
  },
  joinBaker: {
    summary: 'Link to a baker by link code',
    method: 'POST',
    path: '/links',
    access: ['delivery'],
    input: JoinRequest,
    output: Party,
  },
} as const satisfies EndpointTable;
