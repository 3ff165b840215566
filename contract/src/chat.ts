import { type } from 'arktype';
import { Party } from './accounts';
import type { EndpointTable } from './core/endpoint';
import { Id, text } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import type { ProblemTable } from './core/refusal';
import { Instant, WindowStart } from './core/time';
import { DesignCopy } from './designs';
import { Image } from './media';
import type { NoticeTable } from './notifications';
import { Place } from './places';

export const MAX_MESSAGE_LENGTH = 2000;

export const chatProblems = {
  chat_closed: [409, 'This person can no longer be reached here.'],
} as const satisfies ProblemTable;

export const chatNotices = {
  message_received: ['messages', 'New message from {{name}}'],
} as const satisfies NoticeTable;

export const Message = type({
  id: Id,
  conversationId: Id,
  /** Counts up from 1 in each conversation. */
  number: 'number.integer',
  senderId: Id,
  type: "'text' | 'image' | 'design' | 'quote'",
  body: 'string',
  image: Image.or('null'),
  design: DesignCopy.or('null'),
  wantedAt: Instant.or('null'),
  wantedIn: Place.or('null'),
  quoteId: Id.or('null'),
  sentAt: Instant,
  readAt: Instant.or('null'),
});
export type Message = typeof Message.infer;

export const NewMessage = type.or(
  { type: "'text'", body: text({ min: 1, max: MAX_MESSAGE_LENGTH, multiline: true }) },
  { type: "'image'", imageId: Id },
  { type: "'design'", designId: Id, 'wantedAt?': WindowStart, 'wantedIn?': Place },
);
export type NewMessage = typeof NewMessage.infer;

export const Conversation = type({
  id: Id,
  other: Party,
  /** The copy shared last. */
  design: DesignCopy.or('null'),
  lastMessage: Message.pick('number', 'senderId', 'type', 'body', 'sentAt').or('null'),
  unreadCount: 'number.integer',
});
export type Conversation = typeof Conversation.infer;

export const chatEndpoints = {
  listConversations: {
    summary: 'My chats, latest message first',
    method: 'GET',
    path: '/conversations',
    access: ['customer', 'baker'],
    input: PageQuery,
    output: pageOf(Conversation),
  },
  openConversation: {
    summary: 'Find or start my chat with a baker, about a design or about none',
    method: 'POST',
    path: '/conversations',
    access: ['customer'],
    input: type({ bakerId: Id, 'designId?': Id }),
    output: Conversation,
  },
  getConversation: {
    summary: 'One of my chats',
    method: 'GET',
    path: '/conversations/:id',
    access: ['customer', 'baker'],
    output: Conversation,
  },
  listMessages: {
    summary: 'A chat’s messages, newest first',
    method: 'GET',
    path: '/conversations/:conversationId/messages',
    access: ['customer', 'baker'],
    input: PageQuery,
    output: pageOf(Message),
  },
  sendMessage: {
    summary: 'Send a message. Sending the same id again gives the stored one',
    method: 'PUT',
    path: '/conversations/:conversationId/messages/:id',
    access: ['customer', 'baker'],
    input: NewMessage,
    output: Message,
  },
} as const satisfies EndpointTable;
