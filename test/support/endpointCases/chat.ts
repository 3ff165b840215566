import { randomUUID } from 'node:crypto';
import type { NewMessage } from '@cake-market/contract';
import { bandra, type Person } from '../people';
import { uploadSmallPhoto } from '../pictures';
import { PRIVATE_TEXT, type EndpointCase, type EndpointCases, type Fixture } from './fixture';

const inboxCase: EndpointCase = {
  async build({ baker, createChat }) {
    await createChat();
    return [baker];
  },
};

function defineMessageCase(createContent: (fixture: Fixture) => Promise<NewMessage>): EndpointCase {
  return {
    async build(fixture) {
      const { conversationId } = await fixture.createChat();
      const content = await createContent(fixture);
      return [fixture.customer, { conversationId, id: randomUUID(), ...content }];
    },
  };
}

async function createSavedReply(baker: Person) {
  const reply = { id: randomUUID(), body: PRIVATE_TEXT };
  await baker.setSavedReply(reply);
  return reply;
}

export const chatCases = {
  listConversations: inboxCase,
  openConversation: {
    build: async ({ customer, baker, createDesign }) => [
      customer,
      { bakerId: baker.id, designId: await createDesign() },
    ],
    foreignIdErrors: { bakerId: null },
  },
  getConversation: {
    build: async ({ baker, createChat }) => [baker, { id: (await createChat()).conversationId }],
  },
  listMessages: {
    async build({ baker, createChat }) {
      const { conversationId } = await createChat();
      return [baker, { conversationId }];
    },
  },
  sendMessage: [
    defineMessageCase(async () => ({ type: 'text', body: PRIVATE_TEXT })),
    defineMessageCase(async ({ customer }) => ({
      type: 'image',
      imageId: await uploadSmallPhoto(customer),
    })),
    defineMessageCase(async ({ createDesign }) => ({
      type: 'design',
      designId: await createDesign(),
      requestedLocality: bandra,
    })),
  ],
  markMessagesRead: {
    async build({ baker, createChat }) {
      const { conversationId } = await createChat();
      return [baker, { conversationId, throughNumber: 1 }];
    },
  },
  countUnreadMessages: inboxCase,
  listSavedReplies: {
    async build({ baker }) {
      await createSavedReply(baker);
      return [baker];
    },
  },
  setSavedReply: { build: async ({ baker }) => [baker, await createSavedReply(baker)] },
  deleteSavedReply: {
    build: async ({ baker }) => [baker, { id: (await createSavedReply(baker)).id }],
    readOwnerState: ({ baker }) => baker.listSavedReplies(),
  },
} satisfies EndpointCases;
