import type { ReportSubject } from '@cake-market/contract';
import type { AppFeature } from '../../platform/routes';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { ComplaintsScreen } from './ComplaintsScreen';
import { NewComplaintScreen } from './NewComplaintScreen';
import { ReportScreen } from './ReportScreen';

declare module '../../platform/routes' {
  interface Routes {
    Complaints: { orderId: string };
    NewComplaint: { orderId: string };
    Report: ReportSubject;
    BlockedUsers: undefined;
  }
}

const audience = ['customer', 'baker'] as const;

export const support: AppFeature = {
  screens: {
    Complaints: { path: 'orders/:orderId/complaints', audience, component: ComplaintsScreen },
    NewComplaint: {
      path: 'orders/:orderId/complaints/new',
      audience: ['customer'],
      component: NewComplaintScreen,
    },
    Report: { path: 'report/:subjectType/:subjectId', audience, component: ReportScreen },
    BlockedUsers: { path: 'account/blocked', audience, component: BlockedUsersScreen },
  },
};
