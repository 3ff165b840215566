import type { RouteTable } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    /** `portfolioImageId` names a photo of `bakerId` that a new design starts with. */
    Builder: { designId: string; step?: string; bakerId?: string; portfolioImageId?: string };
  }
}

/** The builder's `designId` until the first edit, so that an untouched design is never saved. */
export const NEW_DESIGN_ID = 'new';

export const designRoutes: RouteTable = {
  Builder: { path: 'designs/:designId', audience: ['customer'] },
};
