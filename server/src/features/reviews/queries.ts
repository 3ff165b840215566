import { notFound, type Page, type PageQuery, type Review } from '@cake-market/contract';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { fetchPageByTime, mapPage } from '../../platform/database/paging';
import type { DB, Reviews } from '../../platform/database/tables';
import type { Served } from '../../platform/http/route';
import type { Reader } from '../../platform/services';
import { publicImage } from '../media/links';

type ReviewRow = Selectable<Reviews> & { customerName: string | null };

const HONORIFIC_PREFIX = /^(?:dr|mr|mrs|ms|prof|smt)(?:\. ?| )(?=\S)/i;

function getFirstName(fullName: string): string {
  return fullName.replace(HONORIFIC_PREFIX, '').replace(/ .*/, '');
}

function selectReviews({ db }: Reader): SelectQueryBuilder<DB, 'reviews' | 'users', ReviewRow> {
  return db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.customerId')
    .selectAll('reviews')
    .select('users.name as customerName');
}

function toReview(reader: Reader, row: ReviewRow): Served<Review> {
  const { id, rating, text, reply, isHidden, createdAt, imageId, customerName } = row;
  return {
    id,
    rating,
    text,
    reply,
    isHidden,
    createdAt,
    photo: imageId ? publicImage(reader, imageId) : null,
    authorName: customerName && getFirstName(customerName),
  };
}

export async function listReviews(
  reader: Reader,
  { bakerId, ...page }: PageQuery & { bakerId: string },
): Promise<Page<Served<Review>>> {
  const query = selectReviews(reader).where('bakerId', '=', bakerId).where('isHidden', '=', false);
  const rowPage = await fetchPageByTime(query, page, {
    timeColumn: 'reviews.createdAt',
    idColumn: 'reviews.id',
    direction: 'desc',
  });
  return mapPage(rowPage, (row) => toReview(reader, row));
}

export async function getReview(
  reader: Reader,
  bakerId: string,
  reviewId: string,
): Promise<Served<Review>> {
  const row = await selectReviews(reader)
    .where('reviews.id', '=', reviewId)
    .where('bakerId', '=', bakerId)
    .executeTakeFirstOrThrow(notFound);
  return toReview(reader, row);
}

export async function findOrderReview(
  reader: Reader,
  orderId: string,
): Promise<Served<Review> | null> {
  const row = await selectReviews(reader).where('orderId', '=', orderId).executeTakeFirst();
  return row ? toReview(reader, row) : null;
}
