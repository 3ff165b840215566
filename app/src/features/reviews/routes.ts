import { publicAudience, type RouteTable } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Reviews: { bakerId: string };
  }
}

export const reviewRoutes: RouteTable = {
  Reviews: { path: 'bakers/:bakerId/reviews', audience: publicAudience },
};
