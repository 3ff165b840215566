import { roles } from '@cake-market/contract';
import type { RouteTable } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Privacy: undefined;
  }
}

export const privacyRoutes: RouteTable = {
  Privacy: { path: 'account/data', audience: roles },
};
