import { notFound, type ReportSubject } from '@cake-market/contract';
import { sql } from 'kysely';
import type { Reader, Tx } from '../../platform/services';
import { selectUnerasedUser } from '../../platform/userScope';
import { selectDesignCopy } from '../designs/copies';
import { getVisibleProfile } from './profiles';

/** Reported content as it was at the time of the report. */
export interface Snapshot {
  authorId: string;
  texts: (string | null | undefined)[];
  imageIds: (string | null | undefined)[];
  conversationId?: string;
}

type SnapshotLoader = (reader: Reader, viewerId: string, subjectId: string) => Promise<Snapshot>;

const loadMessage: SnapshotLoader = async ({ db }, viewerId, messageId) => {
  const { design, ...message } = await db
    .selectFrom('messages')
    .leftJoin('quotes', 'quotes.id', 'messages.quoteId')
    .select(['senderId', 'messages.conversationId', 'body', 'imageId', 'quotes.description'])
    .select(selectDesignCopy(sql.ref('messages.designCopyId')).as('design'))
    .where('messages.id', '=', messageId)
    .where('type', '!=', 'hidden')
    .where((eb) => eb.or({ senderId: viewerId, recipientId: viewerId }))
    .executeTakeFirstOrThrow(notFound);
  return {
    authorId: message.senderId,
    conversationId: message.conversationId,
    texts: [message.body, message.description, design && JSON.stringify(design.cake)],
    imageIds: [message.imageId, design?.previewImageId, ...(design?.referencePhotoIds ?? [])],
  };
};

const loadProfile: SnapshotLoader = async (reader, viewerId, userId) => {
  const { name, bio } = await getVisibleProfile(reader, viewerId, userId);
  const portfolio = await reader.db
    .selectFrom('portfolioItems')
    .select(['imageId', 'caption'])
    .where('bakerId', '=', userId)
    .execute();
  return {
    authorId: userId,
    texts: [name, bio, ...portfolio.map(({ caption }) => caption)],
    imageIds: portfolio.map(({ imageId }) => imageId),
  };
};

const loadReview: SnapshotLoader = async ({ db }, _viewerId, id) => {
  const { customerId, text, imageId } = await db
    .selectFrom('reviews')
    .select(['customerId', 'text', 'imageId'])
    .where((eb) => eb.and({ id, isHidden: false }))
    .executeTakeFirstOrThrow(notFound);
  return { authorId: customerId, texts: [text], imageIds: [imageId] };
};

const loadReviewReply: SnapshotLoader = async ({ db }, _viewerId, id) => {
  const { bakerId, reply } = await db
    .selectFrom('reviews')
    .select(['bakerId', 'reply'])
    .where('id', '=', id)
    .where('reply', '!=', '')
    // The reviewer's erasure also erases the reply, without locking its author.
    .forShare()
    .executeTakeFirstOrThrow(notFound);
  return { authorId: bakerId, texts: [reply], imageIds: [] };
};

/** A preview is visible in its customer's design, and in any chat that has a copy with it. */
const loadPreview: SnapshotLoader = async ({ db }, viewerId, imageId) => {
  const inOwnDesign = db
    .selectFrom('designImages')
    .innerJoin('designs', 'designs.id', 'designImages.designId')
    .where((eb) => eb.and({ imageId, kind: 'preview', customerId: viewerId }));
  const inOwnChat = db
    .selectFrom('designCopies')
    .innerJoin('messages', 'messages.designCopyId', 'designCopies.id')
    .where('previewImageId', '=', imageId)
    .where((eb) => eb.or({ senderId: viewerId, recipientId: viewerId }));
  const { ownerId } = await db
    .selectFrom('images')
    .select('ownerId')
    .where('id', '=', imageId)
    .where((eb) => eb.or([eb.exists(inOwnDesign), eb.exists(inOwnChat)]))
    .executeTakeFirstOrThrow(notFound);
  return { authorId: ownerId, texts: [], imageIds: [imageId] };
};

const snapshotLoaders: Record<ReportSubject['subjectType'], SnapshotLoader> = {
  message: loadMessage,
  profile: loadProfile,
  review: loadReview,
  review_reply: loadReviewReply,
  preview: loadPreview,
};

/** Throws `not_found` unless `viewerId` can see the subject. */
export async function loadSnapshot(
  tx: Tx,
  viewerId: string,
  { subjectType, subjectId }: ReportSubject,
): Promise<Snapshot> {
  const loadSubject = snapshotLoaders[subjectType];
  const { authorId } = await loadSubject(tx, viewerId, subjectId);
  // Loads it again under the author's lock, so that it copies nothing that an erasure is removing.
  await selectUnerasedUser(sql.val(authorId)).execute(tx.db);
  return loadSubject(tx, viewerId, subjectId);
}
