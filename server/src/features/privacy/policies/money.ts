import type { TablePolicies } from './policy';

export const moneyPolicies = {
  paymentAttempts: 'no_personal_data',
  paymentCaptures: 'no_personal_data',
  refunds: {
    buildExport: (db, userId) =>
      db
        .selectFrom('refunds')
        .innerJoin('orders', 'orders.id', 'refunds.orderId')
        .select(['orderId', 'amountMinor', 'reason', 'refunds.createdAt', 'completedAt'])
        .where('customerId', '=', userId),
    buildErasure: () => [],
  },
  chargebacks: 'no_personal_data',
  ledgerEntries: {
    buildExport: (db, userId) =>
      db
        .selectFrom('ledgerEntries')
        .select(['kind', 'orderId', 'amountMinor', 'createdAt'])
        .where('bakerId', '=', userId),
    buildErasure: () => [],
  },
  payoutDestinations: {
    buildExport: (db, userId) =>
      db.selectFrom('payoutDestinations').selectAll().where('bakerId', '=', userId),
    buildErasure: (db, userId) => [
      db.deleteFrom('payoutDestinations').where('bakerId', '=', userId),
    ],
  },
  payouts: {
    buildExport: (db, userId) => db.selectFrom('payouts').selectAll().where('bakerId', '=', userId),
    buildErasure: (db, userId) => [
      db.updateTable('payouts').set({ destination: null }).where('bakerId', '=', userId),
    ],
  },
  payoutOrders: 'no_personal_data',
  operatorActions: 'no_personal_data',
} satisfies TablePolicies;
