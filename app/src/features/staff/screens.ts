import type { AppFeature } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Riders: undefined;
    MyBakers: undefined;
    Job: { orderId: string };
  }
}

export const staff: AppFeature = { screens: {} };
