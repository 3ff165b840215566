import { publicAudience, type AppFeature } from '../../platform/routes';
import { BasePricesScreen } from './bakery/BasePricesScreen';
import { EditBakeryScreen, SetUpBakeryScreen } from './bakery/DetailsScreens';
import { ProfileScreen } from './bakery/ProfileScreen';
import { BakerScreen } from './BakerScreen';
import { PortfolioScreen } from './portfolio/PortfolioScreen';
import { BakersScreen } from './search/BakersScreen';

declare module '../../platform/routes' {
  interface Routes {
    Baker: { bakerId: string };
    SetUpBakery: undefined;
    EditBakery: undefined;
    BasePrices: undefined;
    Portfolio: undefined;
  }
}

export const bakers: AppFeature = {
  screens: {
    Baker: { path: 'bakers/:bakerId', audience: publicAudience, component: BakerScreen },
    SetUpBakery: { path: 'setup/bakery', audience: ['needs_bakery'], component: SetUpBakeryScreen },
    EditBakery: { path: 'profile/details', audience: ['baker'], component: EditBakeryScreen },
    BasePrices: { path: 'profile/prices', audience: ['baker'], component: BasePricesScreen },
    Portfolio: { path: 'profile/portfolio', audience: ['baker'], component: PortfolioScreen },
  },
  tabs: { Bakers: { component: BakersScreen }, Profile: { component: ProfileScreen } },
};
