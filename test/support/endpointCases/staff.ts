import { newPerson, newRider } from '../people';
import { PRIVATE_TEXT, type EndpointCases } from './fixture';

export const staffCases = {
  getLinkCode: {
    async build({ baker }) {
      await baker.createLinkCode();
      return [baker];
    },
  },
  createLinkCode: { build: async ({ baker }) => [baker] },
  joinBaker: {
    build: async ({ market, baker }) => [
      await newPerson(market, 'delivery'),
      { code: (await baker.createLinkCode()).code },
    ],
  },
  listLinks: { build: async ({ baker }) => [baker] },
  setRiderAway: {
    build: async ({ market, baker }) => [
      baker,
      { userId: (await newRider(market, baker)).id, away: true },
    ],
  },
  deleteLink: {
    build: async ({ market, baker }) => [baker, { userId: (await newRider(market, baker)).id }],
  },
  assignRider: {
    build: async ({ baker, rider, createOrder }) => [
      baker,
      { orderId: await createOrder('confirmed'), riderId: rider.id },
    ],
    foreignIdErrors: { riderId: 'rider_unavailable' },
  },
  getDeliveryDetails: {
    build: async ({ rider, createOrder }) => [rider, { orderId: await createOrder('confirmed') }],
  },
  setHandlingNotes: {
    build: async ({ baker, createOrder }) => [
      baker,
      { orderId: await createOrder('confirmed'), instructions: ['fragile'], note: PRIVATE_TEXT },
    ],
  },
  reportDeliveryFailure: {
    build: async ({ rider, createOrder }) => [
      rider,
      { orderId: await createOrder('ready'), reason: 'no_answer' },
    ],
  },
} satisfies EndpointCases;
