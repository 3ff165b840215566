import { type } from 'arktype';
import { User } from './accounts';
import { roles, type EndpointTable } from './core/endpoint';
import type { ProblemTable } from './core/refusal';
import { DAY } from './core/time';

/** The delay between a deletion request and erasure. */
export const DELETION_GRACE_PERIOD = 30 * DAY;
/** The longest further delay while a refund or payout is outstanding. */
export const MAX_SETTLEMENT_DELAY = 90 * DAY;

export const privacyProblems = {
  deletion_pending: [
    409,
    'You asked to delete your data. Undo that in Account to start something new.',
  ],
  no_new_business: [409, 'This account isn’t taking anything new.'],
} as const satisfies ProblemTable;

export const privacyEndpoints = {
  requestDeletion: {
    summary: 'Mark my account for erasure in 30 days',
    method: 'PUT',
    path: '/me/deletion',
    access: roles,
    output: User,
  },
  undoDeletion: {
    summary: 'Cancel my deletion request',
    method: 'DELETE',
    path: '/me/deletion',
    access: roles,
    output: User,
  },
  exportMyData: {
    summary: 'Get all my data as a JSON document',
    method: 'GET',
    path: '/me/export',
    access: roles,
    output: type({ json: 'string' }),
  },
} as const satisfies EndpointTable;
