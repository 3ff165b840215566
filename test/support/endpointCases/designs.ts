import { randomUUID } from 'node:crypto';
import { sampleCake } from '../journey';
import type { Market } from '../market';
import { newCustomer } from '../people';
import { uploadSmallPhoto } from '../pictures';
import { runGeneration } from '../previews';
import type { EndpointCase, EndpointCases } from './fixture';

const ownDesignCase: EndpointCase = {
  build: async ({ customer, createDesign }) => [customer, { id: await createDesign() }],
};

/** Uses a new customer, because the fixture's would exceed her daily preview quota. */
async function createDesignOfNewCustomer(market: Market) {
  const customer = await newCustomer(market);
  const { id } = await customer.saveDesign({ id: randomUUID(), ...sampleCake });
  return { customer, id };
}

export async function createPreview(market: Market) {
  const { customer, id } = await createDesignOfNewCustomer(market);
  const { previews } = await runGeneration(customer, id);
  return { customer, id, imageId: previews[0].id };
}

export const designCases = {
  listDesigns: {
    async build({ customer, createDesign }) {
      await createDesign();
      return [customer];
    },
  },
  getDesign: ownDesignCase,
  saveDesign: {
    async build({ customer, createDesign }) {
      const { id, revision: baseRevision } = await customer.getDesign({ id: await createDesign() });
      const referencePhotoIds = [await uploadSmallPhoto(customer)];
      return [
        customer,
        { ...sampleCake, id, revision: randomUUID(), baseRevision, referencePhotoIds },
      ];
    },
    foreignIdErrors: {
      'referencePhotoIds.0': 'reference_photo_unavailable',
      revision: null,
      baseRevision: null,
    },
  },
  deleteDesign: ownDesignCase,
  generatePreviews: {
    async build({ market }) {
      const { customer, id } = await createDesignOfNewCustomer(market);
      return [customer, { id }];
    },
  },
  selectPreview: {
    async build({ market }) {
      const { customer, id, imageId } = await createPreview(market);
      return [customer, { id, imageId }];
    },
  },
  getPreviewQuota: { build: async ({ market }) => [(await createPreview(market)).customer] },
} satisfies EndpointCases;
