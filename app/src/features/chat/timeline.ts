import {
  businessDay,
  DAY,
  formatDate,
  formatDay,
  formatTime,
  later,
  type Conversation,
  type Message,
  type Moment,
} from '@cake-market/contract';
import type { MessageEntry } from './messageOutbox';
import { t } from './words';

/** A row of the chat: a stored message, or one that is still in the outbox. */
export interface TimelineItem {
  id: string;
  content: Message | MessageEntry['payload']['content'];
  sentAt: Moment;
  status: 'received' | 'sending' | 'failed' | 'sent' | 'read';
  outboxEntry?: MessageEntry;
}

function toStoredItem(message: Message, { other, otherReadNumber }: Conversation): TimelineItem {
  const ownStatus = message.number <= otherReadNumber ? 'read' : 'sent';
  const status = message.senderId === other.id ? 'received' : ownStatus;
  return { id: message.id, content: message, sentAt: message.sentAt, status };
}

function toQueuedItem(outboxEntry: MessageEntry): TimelineItem {
  const { id, payload, queuedAt, problem } = outboxEntry;
  const status = problem ? 'failed' : 'sending';
  return { id, content: payload.content, sentAt: queuedAt, status, outboxEntry };
}

/** Returns the rows newest first. A message whose response was lost is both stored and queued. */
export function buildTimeline(
  conversation: Conversation,
  messages: Message[],
  outboxEntries: MessageEntry[],
): TimelineItem[] {
  const storedIds = new Set(messages.map(({ id }) => id));
  const queuedItems = outboxEntries
    .filter(({ id, payload }) => payload.conversationId === conversation.id && !storedIds.has(id))
    .map(toQueuedItem)
    .reverse();
  return [...queuedItems, ...messages.map((message) => toStoredItem(message, conversation))];
}

export function isSameDay(first: Moment, second: Moment): boolean {
  return businessDay(first) === businessDay(second);
}

export function formatRelativeDay(moment: Moment): string {
  const now = new Date();
  if (isSameDay(moment, now)) return t('today');
  if (isSameDay(moment, later(now, -DAY))) return t('yesterday');
  return later(moment, 7 * DAY) > now ? formatDay(moment) : formatDate(moment);
}

/** The time for today, and the day otherwise. */
export function formatRelativeTime(moment: Moment): string {
  return isSameDay(moment, new Date()) ? formatTime(moment) : formatRelativeDay(moment);
}
