import { publicAudience, type RouteTable } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Shop: { slug: string };
    ShopLink: undefined;
  }
}

export const shopRoutes: RouteTable = {
  Shop: { path: 's/:slug', audience: publicAudience },
  ShopLink: { path: 'profile/shop-link', audience: ['baker'] },
};
