import { earningsEndpoints } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';
import { destinationChangedJob, saveDestination } from './destinations';
import { listEarningsEntries } from './entries';
import { renderStatementCsv } from './statement';
import { getEarnings } from './summary';
import { bakerTakenOverJob } from './takeover';

export const earnings: Feature = {
  routes: implement(earningsEndpoints, {
    getEarnings: ({ services, viewer }) => getEarnings(services, viewer.id),
    listEarningsEntries: ({ services, viewer, input }) =>
      listEarningsEntries(services, viewer.id, input),
    getEarningsStatement: async ({ services, viewer }) => ({
      csv: await renderStatementCsv(services, viewer.id),
    }),
    savePayoutDestination: ({ services, viewer, input }) =>
      saveDestination(services, viewer.id, input),
  }),
  jobs: [destinationChangedJob, bakerTakenOverJob],
};
