import type { AppFeature } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    SendQuote: { conversationId: string };
  }
}

export const quotes: AppFeature = { screens: {} };
