import { publicAudience, type RouteTable } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Baker: { bakerId: string };
    SetUpBakery: undefined;
    EditBakery: undefined;
    BasePrices: undefined;
    Portfolio: undefined;
  }
}

export const bakerRoutes: RouteTable = {
  Baker: { path: 'bakers/:bakerId', audience: publicAudience },
  SetUpBakery: { path: 'setup/bakery', audience: ['needs_bakery'] },
  EditBakery: { path: 'profile/details', audience: ['baker'] },
  BasePrices: { path: 'profile/prices', audience: ['baker'] },
  Portfolio: { path: 'profile/portfolio', audience: ['baker'] },
};
