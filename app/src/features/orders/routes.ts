import type { RouteTable } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Order: { orderId: string };
    OrderChange: { orderId: string };
  }
}

export const orderRoutes: RouteTable = {
  Order: { path: 'orders/:orderId', audience: ['customer', 'baker'] },
  OrderChange: { path: 'orders/:orderId/change', audience: ['customer', 'baker'] },
};
