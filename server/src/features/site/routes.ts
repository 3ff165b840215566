import { siteEndpoints } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';

export const site: Feature = {
  routes: implement(siteEndpoints, {
    getSite: ({ services: { providers, settings } }) => ({
      features: {
        payments: Boolean(providers.payments),
        previews: Boolean(providers.imageGenerator),
        mail: Boolean(providers.mailer),
        push: Boolean(providers.push),
      },
      commissionPercent: settings.commissionPercent,
      requireFssai: settings.requireFssai,
      about: settings.about,
      mapTiles: settings.mapTiles,
    }),
  }),
};
