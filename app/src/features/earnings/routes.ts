import type { RouteTable } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Earnings: undefined;
    PayoutDestination: undefined;
  }
}

export const earningsRoutes: RouteTable = {
  Earnings: { path: 'account/earnings', audience: ['baker'] },
  PayoutDestination: { path: 'account/earnings/payout-details', audience: ['baker'] },
};
