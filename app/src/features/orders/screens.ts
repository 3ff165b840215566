import type { AppFeature } from '../../platform/routes';
import { BoardScreen } from './BoardScreen';
import { OrderChangeScreen } from './changes/OrderChangeScreen';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';

declare module '../../platform/routes' {
  interface Routes {
    Order: { orderId: string };
    OrderChange: { orderId: string };
  }
}

export const orders: AppFeature = {
  screens: {
    Order: { path: 'orders/:orderId', audience: ['customer', 'baker'], component: OrderScreen },
    OrderChange: {
      path: 'orders/:orderId/change',
      audience: ['customer', 'baker'],
      component: OrderChangeScreen,
    },
  },
  tabs: { Orders: { component: OrdersScreen }, Board: { component: BoardScreen } },
};
