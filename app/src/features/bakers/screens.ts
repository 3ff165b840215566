import type { AppFeature } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Baker: { bakerId: string };
  }
}

export const bakers: AppFeature = { screens: {} };
