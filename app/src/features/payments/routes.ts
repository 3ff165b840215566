import type { RouteTable } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    /** `from` is set on return from the provider's payment page. */
    Checkout: { orderId: string; from?: 'payment' };
    CheckoutAddress: { orderId: string };
    Receipt: { orderId: string };
  }
}

export const paymentRoutes: RouteTable = {
  Checkout: { path: 'checkout/:orderId', audience: ['customer'] },
  CheckoutAddress: { path: 'checkout/:orderId/address', audience: ['customer'] },
  Receipt: { path: 'orders/:orderId/receipt', audience: ['customer', 'baker'] },
};
