import type { DesignCopy, NewDesignMessage, NewMessage } from '@cake-market/contract';
import { atom } from 'jotai';
import { api } from '../../platform/api';
import { store } from '../../platform/currentUser';
import { newId } from '../../platform/ids';
import { defineOutboxKind, type OutboxEntry } from '../../platform/outbox';
import { uploadPhoto, type Photo } from '../../platform/photos';
import { refetch } from '../../platform/queries';
import { resolveSharedDesignId } from '../designs/drafts';
import { cacheSentMessage } from './messageCache';

type QueuedContent =
  | { type: 'text'; body: string }
  | { type: 'image'; image: Photo }
  | (NewDesignMessage & { design: Pick<DesignCopy, 'cake' | 'preview'> });

interface QueuedMessage {
  conversationId: string;
  content: QueuedContent;
}

export type MessageEntry = OutboxEntry<QueuedMessage>;

/** Set when the server stores a shared design in another conversation than it was sent from. */
export const redirectAtom = atom<{ sourceId: string; targetId: string } | null>(null);

async function toNewMessage(content: QueuedContent, id: string): Promise<NewMessage> {
  if (content.type === 'text') return content;
  if (content.type === 'image')
    return { type: 'image', imageId: (await uploadPhoto(content.image)).id };
  const { design: _design, ...message } = content;
  return { ...message, designId: resolveSharedDesignId(content.designId, id) };
}

async function sendQueuedMessage(
  { conversationId, content }: QueuedMessage,
  id: string,
): Promise<void> {
  const message = await api.sendMessage({
    ...(await toNewMessage(content, id)),
    conversationId,
    id,
  });
  cacheSentMessage(message);
  void refetch(['messages', message.conversationId]);
  if (message.conversationId !== conversationId) {
    store.set(redirectAtom, { sourceId: conversationId, targetId: message.conversationId });
  }
}

export const messageOutbox = defineOutboxKind('message', sendQueuedMessage);

export function enqueueMessage(conversationId: string, content: QueuedContent): void {
  void messageOutbox.add(newId(), { conversationId, content });
}
