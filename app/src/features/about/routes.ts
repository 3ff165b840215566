import { publicAudience, type RouteTable } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    About: undefined;
  }
}

export const aboutRoutes: RouteTable = {
  About: { path: 'about', audience: publicAudience },
};
