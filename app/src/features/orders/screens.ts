import type { AppFeature } from '../../platform/routes';
import { BoardScreen } from './BoardScreen';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';

declare module '../../platform/routes' {
  interface Routes {
    Order: { orderId: string };
  }
}

export const orders: AppFeature = {
  screens: {
    Order: { path: 'orders/:orderId', audience: ['customer', 'baker'], component: OrderScreen },
  },
  tabs: { Orders: { component: OrdersScreen }, Board: { component: BoardScreen } },
};
