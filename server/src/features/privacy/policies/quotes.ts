import type { TablePolicies } from './policy';

export const quotePolicies = {
  quotes: {
    buildExport: (db, userId) =>
      db
        .selectFrom('quotes')
        .innerJoin('conversations', 'conversations.id', 'quotes.conversationId')
        .selectAll('quotes')
        .where((eb) => eb.or({ customerId: userId, bakerId: userId })),
    buildErasure: (db, userId) => [
      db
        .updateTable('quotes')
        .from('conversations')
        .set({ description: '', locality: null })
        .whereRef('conversations.id', '=', 'quotes.conversationId')
        .where((eb) => eb.or({ customerId: userId, bakerId: userId })),
      // The answers reveal the customer's allergies.
      db
        .updateTable('quotes')
        .from('conversations')
        .set({ foodSafety: null })
        .whereRef('conversations.id', '=', 'quotes.conversationId')
        .where('customerId', '=', userId),
    ],
  },
} satisfies TablePolicies;
