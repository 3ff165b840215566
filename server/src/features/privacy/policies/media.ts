import type { TablePolicies } from './policy';

/** The rows hold only ids. `eraseAccount` releases the files, and `exportUserData` links them. */
export const mediaPolicies = {
  images: {
    // The lock waits for a request that is attaching one of them, and hiding refuses later ones.
    buildErasure: (db, userId) => {
      const lockedIds = db
        .selectFrom('images')
        .select('id')
        .where('ownerId', '=', userId)
        .forUpdate();
      return [db.updateTable('images').set({ isHidden: true }).where('id', 'in', lockedIds)];
    },
  },
  deletedImages: 'no_personal_data',
} satisfies TablePolicies;
