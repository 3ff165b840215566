import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../platform/database/connect';
import type { DB } from '../../../platform/database/tables';
import type { TablePolicies } from './policy';

type IdQuery<Table extends keyof DB> = SelectQueryBuilder<DB, Table, { id: string }>;

function selectComplaintIds(db: Database, userId: string): IdQuery<'complaints' | 'orders'> {
  return db
    .selectFrom('complaints')
    .innerJoin('orders', 'orders.id', 'complaints.orderId')
    .select('complaints.id')
    .where((eb) => eb.or({ customerId: userId, bakerId: userId }));
}

/** Includes the entries of every author, because any of them may describe the user. */
function selectEntryIds(db: Database, userId: string): IdQuery<'complaintEntries'> {
  return db
    .selectFrom('complaintEntries')
    .select('id')
    .where('complaintId', 'in', selectComplaintIds(db, userId));
}

function selectReportIdsAbout(db: Database, userId: string): IdQuery<'reports'> {
  return db.selectFrom('reports').select('id').where('authorId', '=', userId);
}

function selectReviewIds(db: Database, userId: string): IdQuery<'reviews'> {
  return db.selectFrom('reviews').select('id').where('customerId', '=', userId);
}

const erasedReportText = { note: '', contentText: '' };

export const supportPolicies = {
  complaints: {
    buildExport: (db, userId) =>
      db.selectFrom('complaints').selectAll().where('id', 'in', selectComplaintIds(db, userId)),
    buildErasure: () => [],
  },
  complaintEntries: {
    buildExport: (db, userId) => selectEntryIds(db, userId).selectAll().orderBy('createdAt'),
    buildErasure: (db, userId) => [
      db
        .updateTable('complaintEntries')
        .set({ body: '' })
        .where('complaintId', 'in', selectComplaintIds(db, userId)),
    ],
  },
  complaintPhotos: {
    buildExport: (db, userId) =>
      db
        .selectFrom('complaintPhotos')
        .selectAll()
        .where('entryId', 'in', selectEntryIds(db, userId)),
    buildErasure: (db, userId) => [
      db.deleteFrom('complaintPhotos').where('entryId', 'in', selectEntryIds(db, userId)),
    ],
  },
  reports: {
    // Reports about the user are omitted, because they would identify the reporter.
    buildExport: (db, userId) =>
      db
        .selectFrom('reports')
        .select(['number', 'subjectType', 'subjectId', 'reason', 'note', 'status', 'createdAt'])
        .where('reporterId', '=', userId),
    buildErasure: (db, userId) => [
      // The reported content may name the reporter, as a quote's description does.
      db.updateTable('reports').set(erasedReportText).where('reporterId', '=', userId),
      db.updateTable('reports').set(erasedReportText).where('authorId', '=', userId),
      // A reply is erased with the review that it answers.
      db
        .updateTable('reports')
        .set(erasedReportText)
        .where('subjectId', 'in', selectReviewIds(db, userId)),
    ],
  },
  reportImages: {
    buildErasure: (db, userId) => [
      db.deleteFrom('reportImages').where('reportId', 'in', selectReportIdsAbout(db, userId)),
    ],
  },
  blocks: {
    buildExport: (db, userId) =>
      db.selectFrom('blocks').select(['blockedId', 'createdAt']).where('blockerId', '=', userId),
    buildErasure: (db, userId) => [
      db.deleteFrom('blocks').where((eb) => eb.or({ customerId: userId, bakerId: userId })),
    ],
  },
} satisfies TablePolicies;

/** Erasure must release these, because the other party owns some of them. */
export async function listComplaintImageIds(db: Database, userId: string): Promise<string[]> {
  const photos = await supportPolicies.complaintPhotos.buildExport(db, userId).execute();
  return photos.map(({ imageId }) => imageId);
}
