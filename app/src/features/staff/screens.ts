import type { AppFeature } from '../../platform/routes';
import { HistoryScreen, JobsScreen } from './JobListScreens';
import { JobScreen } from './JobScreen';
import { MyBakersScreen } from './MyBakersScreen';
import { OfflineJobCache } from './OfflineJobCache';
import { RidersScreen } from './RidersScreen';

declare module '../../platform/routes' {
  interface Routes {
    Riders: undefined;
    MyBakers: undefined;
    Job: { orderId: string };
  }
}

export const staff: AppFeature = {
  screens: {
    Riders: { path: 'account/riders', audience: ['baker'], component: RidersScreen },
    MyBakers: { path: 'account/bakers', audience: ['delivery'], component: MyBakersScreen },
    Job: { path: 'jobs/:orderId', audience: ['delivery'], component: JobScreen },
  },
  tabs: { Jobs: { component: JobsScreen }, History: { component: HistoryScreen } },
  Background: OfflineJobCache,
};
