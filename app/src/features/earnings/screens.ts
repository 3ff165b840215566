import type { AppFeature } from '../../platform/routes';
import { EarningsScreen } from './EarningsScreen';
import { PayoutDestinationScreen } from './PayoutDestinationScreen';

declare module '../../platform/routes' {
  interface Routes {
    Earnings: undefined;
    PayoutDestination: undefined;
  }
}

export const earnings: AppFeature = {
  screens: {
    Earnings: { path: 'account/earnings', audience: ['baker'], component: EarningsScreen },
    PayoutDestination: {
      path: 'account/earnings/payout-details',
      audience: ['baker'],
      component: PayoutDestinationScreen,
    },
  },
};
