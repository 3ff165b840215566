import type { AppFeature } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Order: { orderId: string };
  }
}

export const orders: AppFeature = { screens: {} };
