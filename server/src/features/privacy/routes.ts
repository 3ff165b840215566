import { privacyEndpoints } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';
import { toUser } from '../accounts/users';
import { exportUserData } from './dataExport';
import { requestDeletion, undoDeletion } from './deletionRequests';
import { eraseDueAccounts } from './erasure';

export const privacy: Feature = {
  routes: implement(privacyEndpoints, {
    requestDeletion: async ({ services, viewer }) =>
      toUser(await services.transact((tx) => requestDeletion(tx, viewer.id))),
    undoDeletion: async ({ services, viewer }) =>
      toUser(await services.transact((tx) => undoDeletion(tx, viewer.id))),
    exportMyData: async ({ services, viewer }) => ({
      json: await exportUserData(services, viewer.id),
    }),
  }),
  sweeps: [eraseDueAccounts],
};
