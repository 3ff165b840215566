import type { Tx } from '../../platform/services';

export async function replaceBakeryText(
  tx: Tx,
  bakerId: string,
  columns: { businessName: string } | { bio: string },
): Promise<void> {
  await tx.db.updateTable('bakers').set(columns).where('userId', '=', bakerId).execute();
  tx.hint([bakerId], ['bakers']);
}

export async function removePortfolioImages(
  tx: Tx,
  bakerId: string,
  imageIds: string[],
): Promise<void> {
  await tx.db.deleteFrom('portfolioItems').where('imageId', 'in', imageIds).execute();
  tx.hint([bakerId], ['bakers']);
}
