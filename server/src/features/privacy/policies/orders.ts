import { sql, type RawBuilder } from 'kysely';
import type { TablePolicies } from './policy';

/** Only the customer's export has the address and the recipient. */
function selectChangeValues(
  column: 'oldValues' | 'newValues',
  userId: string,
): RawBuilder<unknown> {
  const values = sql.ref(column);
  return sql`case when customer_id = ${userId}
    then ${values} else ${values} - 'address' - 'recipient' end`;
}

export const orderPolicies = {
  orders: {
    // A rider's export has no prices, and only the customer's has the address.
    buildExport: (db, userId) =>
      db
        .selectFrom('orders')
        .select(['id', 'number', 'status', 'refunded', 'deliveryAt', 'createdAt', 'closedAt'])
        .select('bakerFssaiNumber')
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
        .set({ address: null, quotedLocality: null, cakeMessage: null })
        .where('customerId', '=', userId),
      db
        .updateTable('orders')
        .set({ cancelReason: null, readyPhotoId: null, deliveryPhotoId: null })
        .where((eb) => eb.or({ customerId: userId, bakerId: userId })),
      db.updateTable('orders').set({ bakerFssaiNumber: null }).where('bakerId', '=', userId),
      db.updateTable('orders').set({ deliveryPhotoId: null }).where('riderId', '=', userId),
    ],
  },
  orderHistory: 'no_personal_data',
  orderChanges: {
    buildExport: (db, userId) =>
      db
        .selectFrom('orderChanges')
        .innerJoin('orders', 'orders.id', 'orderChanges.orderId')
        .select([
          'orderId',
          'proposerId',
          'orderChanges.status',
          'fields',
          selectChangeValues('oldValues', userId).as('oldValues'),
          selectChangeValues('newValues', userId).as('newValues'),
          'orderChanges.createdAt',
          'resolvedAt',
        ])
        .where((eb) => eb.or({ customerId: userId, bakerId: userId })),
    buildErasure: (db, userId) => {
      const clearValues = db.updateTable('orderChanges').set({ oldValues: {}, newValues: {} });
      const ownOrderIds = db.selectFrom('orders').select('id').where('customerId', '=', userId);
      return [
        clearValues.where('orderId', 'in', ownOrderIds),
        clearValues.where('proposerId', '=', userId),
      ];
    },
  },
} satisfies TablePolicies;
