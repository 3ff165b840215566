import type { AppFeature } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Chat: { conversationId: string };
    ShareDesign: { bakerId: string; conversationId?: string };
  }
}

export const chat: AppFeature = { screens: {} };
