import { type } from 'arktype';
import { Party } from './accounts';
import type { EndpointTable } from './core/endpoint';
import { Id, text } from './core/fields';
import { paise, priceRange } from './core/money';
import { pageOf, PageQuery } from './core/paging';
import type { ProblemTable } from './core/refusal';
import { Instant, WindowStart } from './core/time';
import { DesignCopy } from './designs';
import { Image } from './media';
import type { NoticeTable } from './notifications';
import { Place } from './places';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_CHAT_SEARCH_LENGTH = 80;
export const MAX_MESSAGES_PER_CONVERSATION = 20_000;
export const MAX_CONVERSATIONS_PER_CUSTOMER = 2000;

export const chatProblems = {
  chat_closed: [409, 'This person can no longer be reached here.'],
  chat_full: [409, 'This chat is full: it has {{max}} messages. A new design starts a new chat.'],
  chat_limit_reached: [
    409,
    'An account can start {{max}} chats. You can still use the ones you have.',
  ],
} as const satisfies ProblemTable;

export const chatNotices = {
  message_received: ['messages', 'New message from {{name}}'],
} as const satisfies NoticeTable;

/** Sequence number within a conversation, bounded by PostgreSQL's `integer`. The first is 1. */
const MessageNumber = type('0 <= number.integer <= 2147483647');

/** The content of a design message. */
const CakeRequest = type({
  design: DesignCopy.or('null'),
  requestedDeliveryAt: Instant.or('null'),
  requestedLocality: Place.or('null'),
  budgetMinor: 'number.integer | null',
});

export const Message = CakeRequest.merge({
  id: Id,
  conversationId: Id,
  number: MessageNumber,
  senderId: Id,
  type: type.enumerated(
    'text',
    'image',
    'design',
    'quote',
    'quote_requested',
    'quote_declined',
    'request_rejected',
    'hidden',
  ),
  body: 'string',
  image: Image.or('null'),
  quoteId: Id.or('null'),
  sentAt: Instant,
  readAt: Instant.or('null'),
});
export type Message = typeof Message.infer;

export const NewMessage = type.or(
  { type: "'text'", body: text({ min: 1, max: MAX_MESSAGE_LENGTH, multiline: true }) },
  { type: "'image'", imageId: Id },
  {
    type: "'design'",
    designId: Id,
    'requestedDeliveryAt?': WindowStart,
    'requestedLocality?': Place,
    'budgetMinor?': paise(priceRange),
  },
);
export type NewMessage = typeof NewMessage.infer;
export type NewDesignMessage = Extract<NewMessage, { type: 'design' }>;

/** Its `CakeRequest` fields are those of the latest design message. */
export const Conversation = CakeRequest.merge({
  id: Id,
  other: Party,
  /** It takes no messages: the other party is erased or suspended, or a block applies. */
  isClosed: 'boolean',
  /** The viewer blocked the other party. */
  isOtherBlocked: 'boolean',
  /** Increases when the operator hides content, which invalidates cached messages. */
  contentRevision: 'number.integer',
  /** `closed` means that the customer paid another baker for the design. */
  requestStatus: "'none' | 'pending' | 'quoted' | 'rejected' | 'closed'",
  latestQuoteId: Id.or('null'),
  lastMessage: Message.pick('number', 'senderId', 'type', 'body', 'sentAt').or('null'),
  unreadCount: 'number.integer',
  /** The other party has read the viewer's messages up to this number. */
  otherReadNumber: MessageNumber,
});
export type Conversation = typeof Conversation.infer;

const access = ['customer', 'baker'] as const;

export const chatEndpoints = {
  listConversations: {
    summary: 'My chats, latest message first. A baker gets those that await her before the rest',
    method: 'GET',
    path: '/conversations',
    access,
    input: PageQuery.merge({ 'q?': text({ max: MAX_CHAT_SEARCH_LENGTH }) }),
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
    access,
    output: Conversation,
  },
  listMessages: {
    summary: 'A chat’s messages, newest first, optionally only those numbered above `after`',
    method: 'GET',
    path: '/conversations/:conversationId/messages',
    access,
    input: PageQuery.merge({ 'after?': MessageNumber }),
    output: pageOf(Message),
  },
  sendMessage: {
    summary: 'Send a message, idempotently by id. A design is stored in that design’s chat',
    method: 'PUT',
    path: '/conversations/:conversationId/messages/:id',
    access,
    input: NewMessage,
    output: Message,
  },
  markMessagesRead: {
    summary: 'Mark the messages I received as read, up to a number',
    method: 'POST',
    path: '/conversations/:conversationId/read',
    access,
    input: type({ throughNumber: MessageNumber }),
  },
  countUnreadMessages: {
    summary: 'The number of unread messages in all my chats',
    method: 'GET',
    path: '/messages/unread-count',
    access,
    output: type({ count: 'number.integer' }),
  },
} as const satisfies EndpointTable;
