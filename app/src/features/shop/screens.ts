import { publicAudience, type AppFeature } from '../../platform/routes';
import { ShopLinkScreen } from './ShopLinkScreen';
import { ShopScreen } from './ShopScreen';

declare module '../../platform/routes' {
  interface Routes {
    Shop: { slug: string };
    ShopLink: undefined;
  }
}

export const shop: AppFeature = {
  screens: {
    Shop: { path: 's/:slug', audience: publicAudience, component: ShopScreen },
    ShopLink: { path: 'profile/shop-link', audience: ['baker'], component: ShopLinkScreen },
  },
};
