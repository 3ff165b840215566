import type { TablePolicies } from './policy';

export const orderPolicies = {
  orders: {
    // A rider's export has no prices, and only the customer's has the address.
    buildExport: (db, userId) =>
      db
        .selectFrom('orders')
        .select(['id', 'number', 'status', 'refunded', 'deliveryAt', 'createdAt', 'closedAt'])
        .select((eb) => {
          const isCustomer = eb('customerId', '=', userId);
          const isCustomerOrBaker = isCustomer.or('bakerId', '=', userId);
          return [
            eb.case().when(isCustomer).then(eb.ref('address')).end().as('address'),
            eb.case().when(isCustomerOrBaker).then(eb.ref('totalMinor')).end().as('totalMinor'),
            eb.case().when(isCustomerOrBaker).then(eb.ref('cancelReason')).end().as('cancelReason'),
          ];
        })
        .where((eb) => eb.or({ customerId: userId, bakerId: userId, riderId: userId })),
    buildErasure: (db, userId) => [
      db
        .updateTable('orders')
        .set({ address: null, quotedLocality: null })
        .where('customerId', '=', userId),
      db
        .updateTable('orders')
        .set({ cancelReason: null, readyPhotoId: null, deliveryPhotoId: null })
        .where((eb) => eb.or({ customerId: userId, bakerId: userId })),
      db.updateTable('orders').set({ deliveryPhotoId: null }).where('riderId', '=', userId),
    ],
  },
  orderHistory: 'no_personal_data',
} satisfies TablePolicies;
