import type { AppFeature } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Builder: { designId: string };
  }
}

export const designs: AppFeature = { screens: {} };
