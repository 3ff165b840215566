import { type } from 'arktype';
import type { EndpointTable } from './core/endpoint';
import { Id } from './core/fields';

export const ShopLink = type({
  slug: 'string',
  /** Not percent-encoded, so that a name in any script stays short and readable. */
  url: 'string',
  qrPngBase64: 'string',
  isShared: 'boolean',
});
export type ShopLink = typeof ShopLink.infer;

export const shopLinkEndpoints = {
  resolveShopLink: {
    summary: 'The baker whose shop link is /s/{slug}. Ignores letter case',
    method: 'GET',
    path: '/shop-link',
    access: 'public',
    input: type({ slug: 'string' }),
    output: type({ bakerId: Id }),
  },
  getShopLink: {
    summary: 'My shop link and its QR code',
    method: 'GET',
    path: '/bakery/shop-link',
    access: ['baker'],
    output: ShopLink,
  },
  markShopLinkShared: {
    summary: 'Complete the "Share your shop link" step of my checklist',
    method: 'PUT',
    path: '/bakery/shop-link/shared',
    access: ['baker'],
  },
} as const satisfies EndpointTable;
