import type { AppFeature } from '../../platform/routes';
import { AskBakersScreen } from './comparison/AskBakersScreen';
import { CompareQuotesScreen } from './comparison/CompareQuotesScreen';
import { SendQuoteScreen } from './SendQuoteScreen';

declare module '../../platform/routes' {
  interface Routes {
    AskBakers: undefined;
    CompareQuotes: { designId: string };
    SendQuote: { conversationId: string };
  }
}

export const quotes: AppFeature = {
  screens: {
    AskBakers: { path: 'ask-bakers', audience: ['customer'], component: AskBakersScreen },
    CompareQuotes: {
      path: 'compare/:designId',
      audience: ['customer'],
      component: CompareQuotesScreen,
    },
    SendQuote: {
      path: 'chats/:conversationId/quote',
      audience: ['baker'],
      component: SendQuoteScreen,
    },
  },
};
