import type { AppFeature } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Privacy: undefined;
  }
}

export const privacy: AppFeature = { screens: {} };
