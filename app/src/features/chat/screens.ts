import type { AppFeature } from '../../platform/routes';
import { ChatScreen } from './ChatScreen';
import { InboxScreen, UnreadBadge } from './InboxScreen';
import { SavedRepliesScreen } from './savedReplies/SavedRepliesScreen';
import { SavedReplyScreen } from './savedReplies/SavedReplyScreen';
import { ShareDesignScreen } from './ShareDesignScreen';

declare module '../../platform/routes' {
  interface Routes {
    Chat: { conversationId: string };
    SavedReplies: undefined;
    SavedReply: { replyId: string };
    ShareDesign: { bakerId: string; conversationId?: string };
  }
}

const inboxTab = { component: InboxScreen, Badge: UnreadBadge };

export const chat: AppFeature = {
  screens: {
    Chat: { path: 'chats/:conversationId', audience: ['customer', 'baker'], component: ChatScreen },
    SavedReplies: { path: 'saved-replies', audience: ['baker'], component: SavedRepliesScreen },
    SavedReply: {
      path: 'saved-replies/:replyId',
      audience: ['baker'],
      component: SavedReplyScreen,
    },
    ShareDesign: {
      path: 'bakers/:bakerId/share',
      audience: ['customer'],
      component: ShareDesignScreen,
    },
  },
  tabs: { Chats: inboxTab, Inbox: inboxTab },
};
