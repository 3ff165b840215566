import { buildSlugRetirement } from '../../bakers/shop/retiredSlugs';
import type { TablePolicies } from './policy';

export const bakerPolicies = {
  bakers: {
    buildExport: (db, userId) => db.selectFrom('bakers').selectAll().where('userId', '=', userId),
    buildErasure: (db, userId) => [
      // Runs first, because the deletion cascades to `shop_links`.
      buildSlugRetirement(db, userId),
      db.deleteFrom('bakers').where('userId', '=', userId),
    ],
  },
  bakerNameSuffixes: { buildErasure: () => [] },
  // A view of `users` and `bakers`.
  parties: { buildErasure: () => [] },
  portfolioItems: {
    buildExport: (db, userId) =>
      db.selectFrom('portfolioItems').selectAll().where('bakerId', '=', userId),
    buildErasure: () => [],
  },
  shopLinks: {
    buildExport: (db, userId) =>
      db.selectFrom('shopLinks').selectAll().where('bakerId', '=', userId),
    buildErasure: () => [],
  },
  retiredShopSlugs: 'no_personal_data',
  reviews: {
    buildExport: (db, userId) =>
      db
        .selectFrom('reviews')
        .select(['orderId', 'rating', 'text', 'imageId', 'reply', 'createdAt'])
        .where((eb) => eb.or({ customerId: userId, bakerId: userId })),
    buildErasure: (db, userId) => [
      // The reply may name the customer. It is left empty, not null, so that none can follow.
      db
        .updateTable('reviews')
        .set({ text: '', imageId: null, reply: '' })
        .where('customerId', '=', userId),
      db.updateTable('reviews').set({ reply: null }).where('bakerId', '=', userId),
    ],
  },
} satisfies TablePolicies;
