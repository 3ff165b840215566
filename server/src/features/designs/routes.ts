import { randomUUID } from 'node:crypto';
import { blankCake, designEndpoints, Refusal } from '@cake-market/contract';
import type { Feature } from '../../platform/feature';
import { implement } from '../../platform/http/route';
import { deleteDesign } from './designs';
import { expireOverdueGenerations, generationJob } from './generationJob';
import { selectPreview, startGeneration } from './previews';
import { getDesign, listDesigns } from './queries';
import { countRemainingGenerations } from './quota';
import { saveDesign } from './saveDesign';

export const designs: Feature = {
  routes: implement(designEndpoints, {
    listDesigns: ({ services, viewer, input }) => listDesigns(services, viewer.id, input),

    getDesign: ({ services, viewer, input }) => getDesign(services, viewer.id, input.id),

    saveDesign({ services, viewer, input }) {
      const {
        id,
        revision = randomUUID(),
        baseRevision,
        referencePhotoIds = [],
        ...fields
      } = input;
      const cake = { ...blankCake, ...fields };
      const request = {
        id,
        customerId: viewer.id,
        revision,
        baseRevision,
        cake,
        referencePhotoIds,
      };
      return services.transact(async (tx) => {
        const designId = await saveDesign(tx, request);
        // A retried save must succeed even if the design has been hidden since.
        return getDesign(tx, viewer.id, designId, { includeHidden: true });
      });
    },

    deleteDesign: ({ services, viewer, input }) =>
      services.transact((tx) => deleteDesign(tx, viewer.id, input.id)),

    generatePreviews({ services, viewer, input }) {
      if (!services.providers.imageGenerator) throw new Refusal('previews_unavailable');
      return services.transact(async (tx) => {
        await startGeneration(tx, viewer.id, input.id);
        return getDesign(tx, viewer.id, input.id);
      });
    },

    selectPreview: ({ services, viewer, input }) =>
      services.transact(async (tx) => {
        await selectPreview(tx, viewer.id, input.id, input.imageId);
        return getDesign(tx, viewer.id, input.id);
      }),

    getPreviewQuota: async ({ services, viewer }) => ({
      remainingCount: await countRemainingGenerations(services, viewer.id),
    }),
  }),
  jobs: [generationJob],
  sweeps: [expireOverdueGenerations],
};
