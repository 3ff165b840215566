import { User } from './accounts';
import { roles, type EndpointTable } from './core/endpoint';
import type { ProblemTable } from './core/refusal';
import { DAY } from './core/time';

export const TIME_TO_UNDO_DELETION = 30 * DAY;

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
    summary: 'Keep my account after all',
    method: 'DELETE',
    path: '/me/deletion',
    access: roles,
    output: User,
  },
} as const satisfies EndpointTable;
