import type { AppFeature } from '../../platform/routes';
import { AddressScreen } from './AddressScreen';
import { CheckoutScreen } from './CheckoutScreen';
import { ReceiptScreen } from './ReceiptScreen';

declare module '../../platform/routes' {
  interface Routes {
    /** `from` is set on return from the provider's payment page. */
    Checkout: { orderId: string; from?: 'payment' };
    CheckoutAddress: { orderId: string };
    Receipt: { orderId: string };
  }
}

export const payments: AppFeature = {
  screens: {
    Checkout: { path: 'checkout/:orderId', audience: ['customer'], component: CheckoutScreen },
    CheckoutAddress: {
      path: 'checkout/:orderId/address',
      audience: ['customer'],
      component: AddressScreen,
    },
    Receipt: {
      path: 'orders/:orderId/receipt',
      audience: ['customer', 'baker'],
      component: ReceiptScreen,
    },
  },
};
