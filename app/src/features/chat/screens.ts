import type { AppFeature } from '../../platform/routes';
import { ChatScreen } from './ChatScreen';
import { InboxScreen, UnreadBadge } from './InboxScreen';
import { ShareDesignScreen } from './ShareDesignScreen';

declare module '../../platform/routes' {
  interface Routes {
    Chat: { conversationId: string };
    ShareDesign: { bakerId: string; conversationId?: string };
  }
}

const inboxTab = { component: InboxScreen, Badge: UnreadBadge };

export const chat: AppFeature = {
  screens: {
    Chat: { path: 'chats/:conversationId', audience: ['customer', 'baker'], component: ChatScreen },
    ShareDesign: {
      path: 'bakers/:bakerId/share',
      audience: ['customer'],
      component: ShareDesignScreen,
    },
  },
  tabs: { Chats: inboxTab, Inbox: inboxTab },
};
