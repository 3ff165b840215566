import { shopLinkEndpoints } from '@cake-market/contract';
import type { Feature } from '../../../platform/feature';
import { implement } from '../../../platform/http/route';
import { getShopLink, markShopLinkShared, resolveShopLink } from './links';
import { serveShopPages } from './pages';

export const shopLinks: Feature = {
  routes: implement(shopLinkEndpoints, {
    resolveShopLink: ({ services, input }) => resolveShopLink(services, input.slug),
    getShopLink: ({ services, viewer }) => getShopLink(services, viewer.id),
    markShopLinkShared: ({ services, viewer }) =>
      services.transact((tx) => markShopLinkShared(tx, viewer.id)),
  }),
  rawRoutes: serveShopPages,
};
