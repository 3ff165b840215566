import { chatEndpoints, savedReplyEndpoints } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';
import { openConversation } from './conversations';
import { getConversation } from './inbox';
import { listConversations } from './listConversations';
import { listMessages } from './messages';
import { countUnreadMessages, markMessagesRead } from './readReceipts';
import { deleteSavedReply, listSavedReplies, setSavedReply } from './savedReplies';
import { sendMessage } from './sendMessage';

const savedReplyRoutes = implement(savedReplyEndpoints, {
  listSavedReplies: async ({ services, viewer }) => ({
    items: await listSavedReplies(services, viewer.id),
  }),
  setSavedReply: ({ services, viewer, input }) =>
    services.transact((tx) => setSavedReply(tx, viewer.id, input)),
  deleteSavedReply: ({ services, viewer, input }) =>
    services.transact((tx) => deleteSavedReply(tx, viewer.id, input.id)),
});

export const chat: Feature = {
  routes: implement(chatEndpoints, {
    listConversations: ({ services, viewer, input }) => listConversations(services, viewer, input),
    async openConversation({ services, viewer, input: { bakerId, designId = null } }) {
      const id = await services.transact((tx) =>
        openConversation(tx, { customerId: viewer.id, bakerId, designId }),
      );
      return getConversation(services, viewer, id);
    },
    getConversation: ({ services, viewer, input }) => getConversation(services, viewer, input.id),
    listMessages: ({ services, viewer, input }) => listMessages(services, viewer.id, input),
    sendMessage: ({ services, viewer, input }) =>
      sendMessage(services, { ...input, senderId: viewer.id }),
    markMessagesRead: ({ services, viewer, input }) =>
      services.transact((tx) => markMessagesRead(tx, viewer.id, input)),
    countUnreadMessages: ({ services, viewer }) => countUnreadMessages(services, viewer.id),
  }).concat(savedReplyRoutes),
};
