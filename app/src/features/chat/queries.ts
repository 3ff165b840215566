import type { Conversation, Page } from '@cake-market/contract';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../../platform/api';
import { useUser } from '../../platform/currentUser';
import { queryClient, useLiveQuery, usePagedQuery, type PagedQuery } from '../../platform/queries';
import {
  evictErasedMessages,
  evictOlderPages,
  fetchHistory,
  getMessagesKey,
  type MessageHistory,
} from './messageCache';

const getConversationKey = (id: string): QueryKey => ['conversations', id];

/** Call it before `conversation` replaces the cached one. */
function evictHiddenMessages({ id, contentRevision }: Conversation): void {
  const cachedRevision = getCachedConversation(id)?.contentRevision ?? 0;
  if (contentRevision > cachedRevision)
    void queryClient.resetQueries({ queryKey: getMessagesKey(id) });
}

/** Lets the chat screen render without waiting for its own request, and offline. */
function cacheConversation(conversation: Conversation): void {
  evictHiddenMessages(conversation);
  const queryKey = getConversationKey(conversation.id);
  // An open chat fetches for itself, and may hold a newer version.
  const isOpen = queryClient.getQueryCache().find({ queryKey })?.isActive();
  if (!isOpen) queryClient.setQueryData(queryKey, conversation);
  evictErasedMessages(conversation);
}

export function getCachedConversation(id: string): Conversation | undefined {
  return queryClient.getQueryData(getConversationKey(id));
}

export function useConversations(search: string): PagedQuery<Conversation> {
  async function fetchPage({ cursor }: { cursor?: string }): Promise<Page<Conversation>> {
    const page = await api.listConversations({ cursor, q: search });
    page.items.forEach(cacheConversation);
    return page;
  }

  return usePagedQuery(['conversations', 'list', search], fetchPage, {
    shouldPersist: () => search === '',
  });
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  return useLiveQuery({
    queryKey: getConversationKey(id),
    async queryFn() {
      const conversation = await api.getConversation({ id });
      evictHiddenMessages(conversation);
      evictErasedMessages(conversation);
      return conversation;
    },
    staleTime: 0,
  });
}

/** Returns the conversation's id. */
export async function openConversation(bakerId: string, designId?: string): Promise<string> {
  const conversation = await api.openConversation({ bakerId, designId });
  cacheConversation(conversation);
  return conversation.id;
}

export function useMessageHistory(conversationId: string): UseQueryResult<MessageHistory> {
  // Bounds the persisted cache, so that a long chat reopens as fast as a short one.
  useEffect(() => () => evictOlderPages(conversationId), [conversationId]);
  return useLiveQuery({
    queryKey: getMessagesKey(conversationId),
    queryFn: () => fetchHistory(conversationId),
    staleTime: 0,
  });
}

export function useUnreadCount(): number | undefined {
  const { data } = useLiveQuery({
    queryKey: ['conversations', 'unreadCount'],
    queryFn: () => api.countUnreadMessages(),
    enabled: useUser().role !== 'delivery',
  });
  return data?.count;
}
