import { randomUUID } from 'node:crypto';
import { buildQuoteTerms } from '../journey';
import { bandra } from '../people';
import type { EndpointCase, EndpointCases } from './fixture';

const receivedQuoteCase: EndpointCase = {
  build: async ({ customer, createQuote }) => [customer, { id: (await createQuote()).id }],
};

export const quoteCases = {
  sendQuote: {
    async build({ market, baker, createChat }) {
      const { conversationId, copy } = await createChat();
      const terms = { ...buildQuoteTerms(market, copy), locality: bandra };
      return [baker, { conversationId, id: randomUUID(), ...terms }];
    },
    foreignIdErrors: { designCopyId: 'quote_needs_design' },
  },
  getQuote: receivedQuoteCase,
  listComparedRequests: {
    build: async ({ customer, createChat }) => [
      customer,
      { designId: (await createChat()).design.id },
    ],
    readOwnerState: ({ customer }, input) => customer.listComparedRequests(input),
  },
  acceptQuote: receivedQuoteCase,
  declineQuote: receivedQuoteCase,
  withdrawQuote: {
    build: async ({ baker, createQuote }) => [baker, { id: (await createQuote()).id }],
  },
  requestFreshQuote: {
    async build({ customer, createQuote }) {
      const { conversationId } = await customer.declineQuote({ id: (await createQuote()).id });
      return [customer, { conversationId }];
    },
  },
  rejectRequest: {
    async build({ baker, createChat }) {
      const { conversationId } = await createChat();
      return [baker, { conversationId }];
    },
  },
} satisfies EndpointCases;
