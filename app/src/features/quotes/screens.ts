import type { AppFeature } from '../../platform/routes';
import { SendQuoteScreen } from './SendQuoteScreen';

declare module '../../platform/routes' {
  interface Routes {
    SendQuote: { conversationId: string };
  }
}

export const quotes: AppFeature = {
  screens: {
    SendQuote: {
      path: 'chats/:conversationId/quote',
      audience: ['baker'],
      component: SendQuoteScreen,
    },
  },
};
