import type { AppFeature } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Earnings: undefined;
  }
}

export const earnings: AppFeature = { screens: {} };
