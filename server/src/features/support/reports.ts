import { Refusal, type NewReport } from '@cake-market/contract';
import { enqueue } from '../../platform/jobs';
import type { Tx } from '../../platform/services';
import { lockAccount } from '../accounts/users';
import { reportMailJob } from './operatorMail';
import { loadSnapshot, type Snapshot } from './snapshots';

async function findLatestConversationId({ db }: Tx, userIds: string[]): Promise<string | null> {
  const conversation = await db
    .selectFrom('conversations')
    .select('id')
    .where('customerId', 'in', userIds)
    .where('bakerId', 'in', userIds)
    .where('lastMessageNumber', '>', 0)
    .orderBy('lastMessageAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return conversation?.id ?? null;
}

/** Keeps only the author's own images: a design can also reference a baker's portfolio. */
async function insertReportImages({ db }: Tx, reportId: string, snapshot: Snapshot): Promise<void> {
  const imageIds = snapshot.imageIds.filter((imageId) => typeof imageId === 'string');
  if (!imageIds.length) return;
  await db
    .insertInto('reportImages')
    .columns(['reportId', 'imageId'])
    .expression((eb) =>
      eb
        .selectFrom('images')
        .select([eb.val(reportId).as('reportId'), 'id'])
        .where('id', 'in', imageIds)
        .where('ownerId', '=', snapshot.authorId),
    )
    .execute();
}

/** Returns the reporter's open report of the same subject, if there is one. */
export async function createReport(
  tx: Tx,
  reporterId: string,
  { subjectType, subjectId, reason, note = '' }: NewReport,
): Promise<{ number: number }> {
  // The lock serialises parallel retries.
  await lockAccount(tx, reporterId);
  const key = { reporterId, subjectType, subjectId };
  const openReport = await tx.db
    .selectFrom('reports')
    .select('number')
    .where((eb) => eb.and({ ...key, status: 'open' }))
    .executeTakeFirst();
  if (openReport) return openReport;

  const snapshot = await loadSnapshot(tx, reporterId, key);
  const { authorId } = snapshot;
  // A preview is model output, so its owner may report it.
  if (authorId === reporterId && subjectType !== 'preview') throw new Refusal('report_own_content');
  const conversationId =
    snapshot.conversationId ?? (await findLatestConversationId(tx, [reporterId, authorId]));
  const contentText = snapshot.texts.filter(Boolean).join('\n');
  const createdAt = tx.clock.now();
  const { id, number } = await tx.db
    .insertInto('reports')
    .values({ ...key, authorId, conversationId, reason, note, contentText, createdAt })
    .returning(['id', 'number'])
    .executeTakeFirstOrThrow();
  await insertReportImages(tx, id, snapshot);
  await enqueue(tx, reportMailJob, { reportId: id });
  return { number };
}
