import { randomUUID } from 'node:crypto';
import { splitAddress } from '@cake-market/contract';
import { sampleAddress } from '../journey';
import { proposeChange } from '../orderChanges';
import { uploadSmallPhoto } from '../pictures';
import { PRIVATE_TEXT, type EndpointCase, type EndpointCases } from './fixture';

const unpaidOrderCase: EndpointCase = {
  build: async ({ customer, createOrder }) => [
    customer,
    { orderId: await createOrder('pending_payment') },
  ],
};

export const orderCases = {
  listOrders: {
    async build({ rider, createOrder }) {
      await createOrder('confirmed');
      return [rider];
    },
  },
  countOrders: {
    async build({ baker, createOrder }) {
      await createOrder('pending_payment');
      return [baker];
    },
  },
  getOrder: {
    build: async ({ rider, createOrder }) => [rider, { id: await createOrder('confirmed') }],
  },
  setOrderAddress: {
    build: async ({ customer, createOrder }) => [
      customer,
      { id: await createOrder('pending_payment'), ...sampleAddress },
    ],
  },
  listAddresses: {
    async build({ customer, createOrder }) {
      await createOrder('pending_payment');
      return [customer];
    },
  },
  moveOrder: [
    {
      build: async ({ rider, createOrder }) => [
        rider,
        { id: await createOrder('picked_up'), status: 'delivered' },
      ],
    },
    {
      build: async ({ customer, createOrder }) => [
        customer,
        { id: await createOrder('pending_payment'), status: 'cancelled' },
      ],
    },
  ],
  setOrderPhoto: [
    {
      build: async ({ baker, createOrder }) => [
        baker,
        { id: await createOrder('ready'), imageId: await uploadSmallPhoto(baker) },
      ],
    },
    {
      build: async ({ rider, createOrder }) => [
        rider,
        { id: await createOrder('delivered'), imageId: await uploadSmallPhoto(rider) },
      ],
    },
  ],
  proposeOrderChange: {
    async build({ customer, createOrder }) {
      const values = { message: PRIVATE_TEXT, ...splitAddress(sampleAddress) };
      return [customer, { orderId: await createOrder('confirmed'), id: randomUUID(), ...values }];
    },
  },
  resolveOrderChange: {
    async build({ customer, baker, createOrder }) {
      const orderId = await createOrder('confirmed');
      const change = await proposeChange(customer, orderId, { message: PRIVATE_TEXT });
      return [baker, { ...change, status: 'accepted' }];
    },
  },
  startPayment: unpaidOrderCase,
  checkPayment: unpaidOrderCase,
  getOrderPayment: {
    build: async ({ baker, createOrder }) => [baker, { orderId: await createOrder('confirmed') }],
  },
  refundOrder: {
    build: async ({ baker, createOrder }) => [
      baker,
      { orderId: await createOrder('confirmed'), id: randomUUID(), amountMinor: 100_00 },
    ],
    foreignIdErrors: { id: 'refund_id_conflict' },
  },
} satisfies EndpointCases;
