import type { AppFeature } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Checkout: { orderId: string };
  }
}

export const payments: AppFeature = { screens: {} };
