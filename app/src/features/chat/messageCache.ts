import { HOUR, type Conversation, type Message, type Page } from '@cake-market/contract';
import type { QueryKey } from '@tanstack/react-query';
import { api } from '../../platform/api';
import { queryClient } from '../../platform/queries';

const PAGE_SIZE = 30;
/** Messages are immutable, but their signed image URLs last only a day. */
const HISTORY_TTL = 12 * HOUR;

/** A contiguous range of messages, newest first. New messages are prepended to `latestPage`. */
export interface MessageHistory {
  latestPage: Page<Message>;
  olderPages: Page<Message>[];
  expiresAt: number;
}

export const getMessagesKey = (conversationId: string): QueryKey => ['messages', conversationId];

export function getMessages({ latestPage, olderPages }: MessageHistory): Message[] {
  return [latestPage, ...olderPages].flatMap((page) => page.items);
}

export function getOlderCursor({ latestPage, olderPages }: MessageHistory): string | null {
  return (olderPages.at(-1) ?? latestPage).nextCursor;
}

function getLatestNumber({ latestPage }: MessageHistory): number {
  return latestPage.items[0]?.number ?? 0;
}

function getHistory(conversationId: string): MessageHistory | undefined {
  return queryClient.getQueryData(getMessagesKey(conversationId));
}

function updateHistory(
  conversationId: string,
  update: (history: MessageHistory) => MessageHistory,
): void {
  const history = getHistory(conversationId);
  if (history) queryClient.setQueryData(getMessagesKey(conversationId), update(history));
}

function prependMessages(history: MessageHistory, messages: Message[]): MessageHistory {
  const newMessages = messages.filter(({ number }) => number > getLatestNumber(history));
  const items = [...newMessages, ...history.latestPage.items];
  return { ...history, latestPage: { ...history.latestPage, items } };
}

/** Fetches only the messages after the cached ones. More than a page of them replaces the cache. */
export async function fetchHistory(conversationId: string): Promise<MessageHistory> {
  const query = { conversationId, limit: PAGE_SIZE };
  const cached = getHistory(conversationId);
  if (cached && cached.expiresAt > Date.now()) {
    const delta = await api.listMessages({ ...query, after: getLatestNumber(cached) });
    // Rereads the cache, which a send or an older page may have changed during the request.
    if (!delta.nextCursor)
      return prependMessages(getHistory(conversationId) ?? cached, delta.items);
  }
  const latestPage = await api.listMessages(query);
  return { latestPage, olderPages: [], expiresAt: Date.now() + HISTORY_TTL };
}

export async function fetchOlderPage(conversationId: string, cursor: string): Promise<void> {
  const page = await api.listMessages({ conversationId, cursor, limit: PAGE_SIZE });
  updateHistory(conversationId, (history) =>
    getOlderCursor(history) === cursor
      ? { ...history, olderPages: [...history.olderPages, page] }
      : history,
  );
}

export function evictOlderPages(conversationId: string): void {
  updateHistory(conversationId, (history) => ({ ...history, olderPages: [] }));
}

/** Skips a message that would leave a gap. The next fetch returns it with the missing ones. */
export function cacheSentMessage(message: Message): void {
  updateHistory(message.conversationId, (history) =>
    message.number === getLatestNumber(history) + 1 ? prependMessages(history, [message]) : history,
  );
}

/** An incremental fetch cannot report deletions, so erasure has to reset the cache. */
export function evictErasedMessages({ id, other }: Conversation): void {
  const history = other.name === null && getHistory(id);
  if (!history || !getMessages(history).some(({ senderId }) => senderId === other.id)) return;
  void queryClient.resetQueries({ queryKey: getMessagesKey(id) });
  void queryClient.resetQueries({ queryKey: ['quotes'] });
  void queryClient.resetQueries({ queryKey: ['conversations', 'list'], type: 'inactive' });
}
