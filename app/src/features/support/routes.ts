import type { ReportSubject } from '@cake-market/contract';
import type { RouteTable } from '../../platform/routes';

declare module '../../platform/routes' {
  interface Routes {
    Complaints: { orderId: string };
    NewComplaint: { orderId: string };
    Report: ReportSubject;
    BlockedUsers: undefined;
  }
}

const audience = ['customer', 'baker'] as const;

export const supportRoutes: RouteTable = {
  Complaints: { path: 'orders/:orderId/complaints', audience },
  NewComplaint: { path: 'orders/:orderId/complaints/new', audience: ['customer'] },
  Report: { path: 'report/:subjectType/:subjectId', audience },
  BlockedUsers: { path: 'account/blocked', audience },
};
