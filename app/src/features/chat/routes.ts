import type { RouteTable } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Chat: { conversationId: string };
    SavedReplies: undefined;
    SavedReply: { replyId: string };
    ShareDesign: { bakerId: string; conversationId?: string };
  }
}

export const chatRoutes: RouteTable = {
  Chat: { path: 'chats/:conversationId', audience: ['customer', 'baker'] },
  SavedReplies: { path: 'saved-replies', audience: ['baker'] },
  SavedReply: { path: 'saved-replies/:replyId', audience: ['baker'] },
  ShareDesign: { path: 'bakers/:bakerId/share', audience: ['customer'] },
};
