import type { Conversation, Message, Moment } from '@cake-market/contract';
import type { MessageEntry } from './messageOutbox';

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
