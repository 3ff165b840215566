import type { RouteTable } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Riders: undefined;
    MyBakers: undefined;
    Job: { orderId: string };
  }
}

export const staffRoutes: RouteTable = {
  Riders: { path: 'account/riders', audience: ['baker'] },
  MyBakers: { path: 'account/bakers', audience: ['delivery'] },
  Job: { path: 'jobs/:orderId', audience: ['delivery'] },
};
