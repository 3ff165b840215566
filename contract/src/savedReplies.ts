import { type } from 'arktype';
import type { EndpointTable } from './core/endpoint';
import { Id, text } from './core/fields';
import type { ProblemTable } from './core/refusal';

export const MAX_SAVED_REPLIES = 20;
export const MAX_SAVED_REPLY_LENGTH = 1000;

export const savedReplyProblems = {
  saved_replies_full: [409, 'You can keep {{max}} saved replies. Delete one to add another.'],
} as const satisfies ProblemTable;

export const NewSavedReply = type({
  body: text({ min: 1, max: MAX_SAVED_REPLY_LENGTH, multiline: true }),
});

export const SavedReply = type({ id: Id, body: 'string' });
export type SavedReply = typeof SavedReply.infer;

export const savedReplyEndpoints = {
  listSavedReplies: {
    summary: 'List my saved replies, oldest first',
    method: 'GET',
    path: '/saved-replies',
    access: ['baker'],
    output: type({ items: SavedReply.array() }),
  },
  setSavedReply: {
    summary: 'Create or replace one of my saved replies',
    method: 'PUT',
    path: '/saved-replies/:id',
    access: ['baker'],
    input: NewSavedReply,
  },
  deleteSavedReply: {
    summary: 'Delete one of my saved replies. Repeating the request changes nothing',
    method: 'DELETE',
    path: '/saved-replies/:id',
    access: ['baker'],
  },
} as const satisfies EndpointTable;
