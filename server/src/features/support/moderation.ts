import { defineWords } from '@cake-market/contract';
import type { Selectable } from 'kysely';
import type { Reports } from '../../platform/database/tables';
import type { Reader, Tx } from '../../platform/services';
import { updateAccount } from '../accounts/users';
import { removePortfolioImages, replaceBakeryText } from '../bakers/moderation';
import { hideMessage, invalidateChatsWithImages } from '../chat/moderation';
import { removeDesignImages } from '../designs/moderation';
import { hideImages } from '../media/moderation';
import { clearQuoteDescription } from '../quotes/moderation';
import { hideReview, hideReviewReply } from '../reviews/moderation';

export type ReportRow = Selectable<Reports>;

export const profileParts = ['name', 'bio', 'portfolio'] as const;
export type ProfilePart = (typeof profileParts)[number];

const t = defineWords('placeholderNames', { baker: 'Home bakery', customer: 'Customer' });

export async function listReportImageIds({ db }: Reader, reportId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('reportImages')
    .select('imageId')
    .where('reportId', '=', reportId)
    .execute();
  return rows.map(({ imageId }) => imageId);
}

async function hideReportImages(tx: Tx, { id, authorId }: ReportRow): Promise<void> {
  const imageIds = await listReportImageIds(tx, id);
  if (!imageIds.length) return;
  await hideImages(tx, imageIds);
  const designCopyIds = await removeDesignImages(tx, imageIds);
  await invalidateChatsWithImages(tx, { imageIds, designCopyIds });
  await removePortfolioImages(tx, authorId, imageIds);
}

/** A quote keeps its card, because the customer may still accept it or have paid for it. */
async function hideMessageContent(tx: Tx, messageId: string): Promise<void> {
  const { quoteId } = await tx.db
    .selectFrom('messages')
    .select('quoteId')
    .where('id', '=', messageId)
    .executeTakeFirstOrThrow();
  await (quoteId ? clearQuoteDescription(tx, quoteId) : hideMessage(tx, messageId));
}

async function hideBakery(tx: Tx, report: ReportRow, parts: readonly ProfilePart[]): Promise<void> {
  const { authorId } = report;
  if (parts.includes('portfolio')) await hideReportImages(tx, report);
  if (parts.includes('name')) await replaceBakeryText(tx, authorId, { businessName: t('baker') });
  if (parts.includes('bio')) await replaceBakeryText(tx, authorId, { bio: '' });
}

async function hideSubject(
  tx: Tx,
  report: ReportRow,
  parts: readonly ProfilePart[],
): Promise<void> {
  const { subjectType, subjectId, authorId } = report;
  // `lockAccount` would throw for an erased author, whose star rating can still be hidden.
  const author = await tx.db
    .selectFrom('users')
    .select(['role', 'erasedAt'])
    .where('id', '=', authorId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (author.erasedAt && subjectType !== 'review') return;
  if (subjectType === 'profile' && author.role === 'baker') return hideBakery(tx, report, parts);

  await hideReportImages(tx, report);
  if (subjectType === 'profile') await updateAccount(tx, authorId, { name: t('customer') });
  if (subjectType === 'message') await hideMessageContent(tx, subjectId);
  if (subjectType === 'review') await hideReview(tx, subjectId);
  if (subjectType === 'review_reply') await hideReviewReply(tx, subjectId);
}

/**
 * Removes the content from the rows that users read, so no query needs a filter for it. The report's
 * snapshot remains. `parts` applies only to a baker's profile.
 */
export async function hideReportedContent(
  tx: Tx,
  report: ReportRow,
  parts: readonly ProfilePart[] = profileParts,
): Promise<void> {
  await hideSubject(tx, report, parts);
  const { id, subjectType, subjectId } = report;
  // Another report of the same profile may be about a different part, so it stays open.
  const filter = subjectType === 'profile' ? { id } : { subjectType, subjectId };
  await tx.db
    .updateTable('reports')
    .set({ status: 'hidden' })
    .where((eb) => eb.and({ ...filter, status: 'open' }))
    .execute();
}

export async function dismissReport({ db }: Tx, id: string): Promise<void> {
  await db.updateTable('reports').set({ status: 'dismissed' }).where('id', '=', id).execute();
}
