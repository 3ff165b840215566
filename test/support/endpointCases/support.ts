import { randomUUID } from 'node:crypto';
import { sharedDesign } from '../journey';
import { newBaker, type Person } from '../people';
import { uploadSmallPhoto } from '../pictures';
import { createPreview } from './designs';
import { PRIVATE_TEXT, type EndpointCase, type EndpointCases, type Fixture } from './fixture';

async function createReview({ customer, createOrder }: Fixture) {
  const orderId = await createOrder('delivered');
  const { id } = await customer.reviewOrder({ orderId, rating: 5 });
  return { orderId, id };
}

async function buildEntryInput(author: Person) {
  return { id: randomUUID(), body: PRIVATE_TEXT, imageIds: [await uploadSmallPhoto(author)] };
}

async function buildComplaintInput({ customer, createOrder }: Fixture) {
  const orderId = await createOrder('confirmed');
  return { orderId, category: 'other' as const, ...(await buildEntryInput(customer)) };
}

async function createComplaint(fixture: Fixture) {
  const input = await buildComplaintInput(fixture);
  await fixture.customer.createComplaint(input);
  return input;
}

/** Blocks a new baker, because a block of the fixture's would affect the other cases. */
const blockedBakerCase: EndpointCase = {
  async build({ market, customer }) {
    const { id: userId } = await newBaker(market);
    await customer.blockUser({ userId });
    return [customer, { userId }];
  },
  readOwnerState: ({ customer }, input) => customer.getBlock(input),
};

export const supportCases = {
  reviewOrder: {
    async build({ customer, createOrder }) {
      const imageId = await uploadSmallPhoto(customer);
      return [customer, { orderId: await createOrder('delivered'), rating: 5, imageId }];
    },
  },
  getOrderReview: {
    build: async (fixture) => [fixture.baker, { orderId: (await createReview(fixture)).orderId }],
  },
  replyToReview: {
    build: async (fixture) => [
      fixture.baker,
      { id: (await createReview(fixture)).id, reply: 'Thank you' },
    ],
  },
  listReviews: {
    async build(fixture) {
      await createReview(fixture);
      return [fixture.market.visitor, { bakerId: fixture.baker.id }];
    },
  },
  createComplaint: {
    build: async (fixture) => [fixture.customer, await buildComplaintInput(fixture)],
  },
  listComplaints: {
    build: async (fixture) => [
      fixture.baker,
      { orderId: (await createComplaint(fixture)).orderId },
    ],
  },
  addComplaintEntry: {
    async build(fixture) {
      const { id: complaintId } = await createComplaint(fixture);
      return [fixture.baker, { complaintId, ...(await buildEntryInput(fixture.baker)) }];
    },
  },
  resolveComplaint: {
    build: async (fixture) => [fixture.customer, { id: (await createComplaint(fixture)).id }],
  },
  // Covers the private subjects. Reviews and bakers' profiles are public, so anyone may report them.
  createReport: [
    {
      async build({ baker, createChat }) {
        const { conversationId } = await createChat();
        const { items } = await baker.listMessages({ conversationId });
        return [baker, { subjectType: 'message', subjectId: items[0].id, reason: 'spam' }];
      },
    },
    {
      async build({ baker, customer, createChat }) {
        await createChat();
        return [baker, { subjectType: 'profile', subjectId: customer.id, reason: 'spam' }];
      },
    },
    {
      async build({ market }) {
        const { customer, imageId } = await createPreview(market);
        return [customer, { subjectType: 'preview', subjectId: imageId, reason: 'other' }];
      },
    },
  ],
  listBlockedUsers: {
    async build({ market, customer }) {
      await customer.blockUser({ userId: (await newBaker(market)).id });
      return [customer];
    },
  },
  getBlock: blockedBakerCase,
  blockUser: {
    async build({ market, baker }) {
      const { customer } = await sharedDesign(market, { baker });
      return [baker, { userId: customer.id }];
    },
  },
  unblockUser: blockedBakerCase,
} satisfies EndpointCases;
