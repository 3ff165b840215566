import type { AppFeature } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Reviews: { bakerId: string };
  }
}

export const reviews: AppFeature = { screens: {} };
