import type { TablePolicies } from './policy';

export const staffPolicies = {
  // `eraseAccount` deletes the rows of these two through `unlinkUser`.
  linkCodes: 'no_personal_data',
  riderLinks: {
    buildExport: (db, userId) =>
      db
        .selectFrom('riderLinks')
        .selectAll()
        .where((eb) => eb.or({ bakerId: userId, riderId: userId })),
    buildErasure: () => [],
  },
  handlingNotes: {
    buildExport: (db, userId) =>
      db
        .selectFrom('handlingNotes')
        .innerJoin('orders', 'orders.id', 'handlingNotes.orderId')
        .selectAll('handlingNotes')
        .where('bakerId', '=', userId),
    buildErasure: (db, userId) => [
      db
        .deleteFrom('handlingNotes')
        .using('orders')
        .whereRef('orders.id', '=', 'handlingNotes.orderId')
        .where((eb) => eb.or({ customerId: userId, bakerId: userId })),
    ],
  },
  deliveryFailures: 'no_personal_data',
} satisfies TablePolicies;
