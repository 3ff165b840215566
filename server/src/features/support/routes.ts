import { DAY, supportEndpoints, supportLimits } from '@cake-market/contract';
import { spendTry, type Allowance } from '../../platform/allowance';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';
import { requireOwnOrder } from '../orders/orderRows';
import { blockUser, hasBlocked, listBlockedUsers, unblockUser } from './blocks';
import { getComplaint, listComplaints } from './complaintQueries';
import { addComplaintEntry, createComplaint, resolveComplaint } from './complaints';
import { serveOperatorImages } from './operatorImages';
import { complaintMailJob, reportMailJob } from './operatorMail';
import { createReport } from './reports';

const reportRateLimit: Allowance = { name: 'report', tries: supportLimits.reportsPerDay, per: DAY };

export const support: Feature = {
  routes: implement(supportEndpoints, {
    async createComplaint({ services, viewer, input }) {
      await services.transact((tx) => createComplaint(tx, viewer, input));
      return getComplaint(services, input.id);
    },
    async listComplaints({ services, viewer, input }) {
      const order = await requireOwnOrder(services, viewer, input.orderId);
      return { items: await listComplaints(services, order.id) };
    },
    async addComplaintEntry({ services, viewer, input }) {
      await services.transact((tx) => addComplaintEntry(tx, viewer.id, input));
      return getComplaint(services, input.complaintId);
    },
    async resolveComplaint({ services, viewer, input }) {
      await services.transact((tx) => resolveComplaint(tx, viewer.id, input.id));
      return getComplaint(services, input.id);
    },
    async createReport({ services, viewer, input }) {
      await spendTry(services, reportRateLimit, viewer.id);
      return services.transact((tx) => createReport(tx, viewer.id, input));
    },
    listBlockedUsers: ({ services, viewer, input }) => listBlockedUsers(services, viewer.id, input),
    getBlock: async ({ services, viewer, input }) => ({
      isBlocked: await hasBlocked(services, viewer.id, input.userId),
    }),
    blockUser: ({ services, viewer, input }) =>
      services.transact((tx) => blockUser(tx, viewer, input.userId)),
    unblockUser: ({ services, viewer, input }) =>
      services.transact((tx) => unblockUser(tx, viewer.id, input.userId)),
  }),
  rawRoutes: serveOperatorImages,
  jobs: [complaintMailJob, reportMailJob],
};
