import type { RouteTable } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    AskBakers: undefined;
    CompareQuotes: { designId: string };
    SendQuote: { conversationId: string };
  }
}

export const quoteRoutes: RouteTable = {
  AskBakers: { path: 'ask-bakers', audience: ['customer'] },
  CompareQuotes: { path: 'compare/:designId', audience: ['customer'] },
  SendQuote: { path: 'chats/:conversationId/quote', audience: ['baker'] },
};
