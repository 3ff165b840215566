import type { Hint, Message, OrderSummary, Role, ServerEvent } from '@cake-market/contract';
import type { Person } from '../support/people';
import type { Environment } from './environment';
import { createUnreliableApi } from './faults/network';
import { openLiveSocket } from './liveSocket';
import type { Random } from './random';

/** No user has more orders or conversations than this, so each list is one page. */
const PAGE_SIZE = 100;

/** One user's app. Its cache changes only by refetching, after a hint or a reconnection. */
export function startClient(environment: Environment, person: Person, role: Role, random: Random) {
  const api = createUnreliableApi(environment, person.token, random);
  const cache = { orders: [] as OrderSummary[], messages: new Map<string, Message[]>() };
  const fetchingKeys = new Set<string>();
  const staleKeys = new Set<string>();

  /** Runs one fetch per `key` at a time, and repeats it if it was invalidated meanwhile. */
  async function invalidateQuery(key: string, fetchQuery: () => Promise<void>) {
    staleKeys.add(key);
    if (fetchingKeys.has(key)) return;
    fetchingKeys.add(key);
    while (staleKeys.delete(key)) await fetchQuery();
    fetchingKeys.delete(key);
  }

  function refetchOrders() {
    void invalidateQuery('orders', async () => {
      cache.orders = (await api.listOrders({ limit: PAGE_SIZE })).items;
    });
  }

  function getLastCachedNumber(conversationId: string) {
    return cache.messages.get(conversationId)?.at(-1)?.number ?? 0;
  }

  /** Only appends, so a message that becomes visible out of order leaves a permanent gap. */
  function refetchMessages(conversationId: string) {
    void invalidateQuery(conversationId, async () => {
      const after = getLastCachedNumber(conversationId);
      const { items } = await api.listMessages({ conversationId, after, limit: PAGE_SIZE });
      const cachedMessages = cache.messages.get(conversationId) ?? [];
      cache.messages.set(conversationId, [...cachedMessages, ...items.toReversed()]);
    });
  }

  function refetchConversations() {
    void invalidateQuery('conversations', async () => {
      const { items } = await api.listConversations({ limit: PAGE_SIZE });
      for (const { id, lastMessage } of items) {
        if (lastMessage.number > getLastCachedNumber(id)) refetchMessages(id);
      }
    });
  }

  function refetchAll() {
    refetchOrders();
    if (role !== 'delivery') refetchConversations();
  }

  function applyHint([topic, id]: Hint) {
    if (topic === 'orders' && !id) refetchOrders();
    if (topic === 'messages' && id) refetchMessages(id);
  }

  function handleEvent(event: ServerEvent) {
    if (event.type === 'ready') refetchAll();
    if (event.type === 'changed') event.hints.forEach(applyHint);
  }

  const getServerUrl = () => random.drawItem(environment.servers.listUrls());
  const socket = openLiveSocket(getServerUrl, person.token, handleEvent);
  const isIdle = () => socket.isReady() && fetchingKeys.size === 0;
  return { id: person.id, role, api, cache, socket, refetchAll, isIdle };
}

export type SoakClient = ReturnType<typeof startClient>;
