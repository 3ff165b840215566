import { createConfirmedBaker, sampleUpiDestination } from '../earnings';
import { bandra, newBaker, PASSWORD, type Person } from '../people';
import { uploadSmallPhoto } from '../pictures';
import type { EndpointCase, EndpointCases } from './fixture';

async function createPortfolioItem(baker: Person) {
  return (await baker.savePortfolioItem({ imageId: await uploadSmallPhoto(baker) })).id;
}

const earningsCase: EndpointCase = {
  async build({ baker, createOrder }) {
    await createOrder('confirmed');
    return [baker];
  },
};

export const bakerCases = {
  searchPlaces: { build: async ({ market }) => [market.visitor, { q: 'Bandra' }] },
  findNearestPlace: { build: async ({ market }) => [market.visitor, bandra] },
  searchBakers: { build: async ({ customer }) => [customer, bandra], isSharedRead: true },
  getBaker: { build: async ({ market, baker }) => [market.visitor, { id: baker.id }] },
  listPortfolio: {
    async build({ market, baker }) {
      await createPortfolioItem(baker);
      return [market.visitor, { bakerId: baker.id }];
    },
  },
  getBakery: { build: async ({ baker }) => [baker] },
  saveBakery: {
    async build({ market }) {
      const baker = await newBaker(market);
      return [baker, await baker.getBakery()];
    },
  },
  saveBasePrices: {
    build: async ({ baker }) => [baker, { basePrices: [{ size: '8', priceMinor: 900_00 }] }],
  },
  setBakeryPaused: { build: async ({ market }) => [await newBaker(market), { isPaused: true }] },
  savePortfolioItem: {
    build: async ({ baker }) => [baker, { imageId: await createPortfolioItem(baker) }],
  },
  deletePortfolioItem: {
    build: async ({ baker }) => [baker, { imageId: await createPortfolioItem(baker) }],
  },
  resolveShopLink: {
    build: async ({ market, baker }) => [
      market.visitor,
      { slug: (await baker.getShopLink()).slug },
    ],
  },
  getShopLink: { build: async ({ baker }) => [baker] },
  markShopLinkShared: { build: async ({ baker }) => [baker] },
  getEarnings: earningsCase,
  listEarningsEntries: earningsCase,
  getEarningsStatement: earningsCase,
  savePayoutDestination: [
    sampleUpiDestination,
    {
      method: 'bank',
      holderName: 'Sample Baker',
      accountNumber: '123456789012',
      ifsc: 'SBIN0001234',
      currentPassword: PASSWORD,
    },
  ].map((input) => ({ build: async ({ market }) => [await createConfirmedBaker(market), input] })),
} satisfies EndpointCases;
