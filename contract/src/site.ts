import { type } from 'arktype';
import type { EndpointTable } from './core/endpoint';

export const Site = type({
  /** A feature is off while its provider isn't set up. */
  features: { payments: 'boolean', previews: 'boolean', mail: 'boolean', push: 'boolean' },
  commissionPercent: 'number',
  requireFssai: 'boolean',
  about: {
    operatorName: 'string | null',
    grievanceContact: 'string | null',
    termsUrl: 'string | null',
    privacyUrl: 'string | null',
  },
  /** For the map in a browser. */
  mapTiles: type({ url: 'string', attribution: 'string' }).or('null'),
});
export type Site = typeof Site.infer;

export const siteEndpoints = {
  getSite: {
    summary: 'What this installation offers',
    method: 'GET',
    path: '/site',
    access: 'public',
    output: Site,
  },
} as const satisfies EndpointTable;
