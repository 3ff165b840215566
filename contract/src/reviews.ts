import { type } from 'arktype';
import type { EndpointTable } from './core/endpoint';
import { Id, text } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import type { ProblemTable } from './core/refusal';
import { Instant } from './core/time';
import { Image } from './media';
import type { NoticeTable } from './notifications';

export const MAX_REVIEW_LENGTH = 300;

export const reviewProblems = {
  review_too_early: [409, 'You can review an order once it is delivered.'],
} as const satisfies ProblemTable;

export const reviewNotices = {
  review_received: ['orders', '{{name}} reviewed order {{order}}'],
  review_replied: ['orders', '{{name}} replied to your review of order {{order}}'],
} as const satisfies NoticeTable;

export const Review = type({
  id: Id,
  rating: 'number.integer',
  text: 'string',
  photo: Image.or('null'),
  /** The first name only. Null once the author is erased. */
  authorName: 'string | null',
  /** Empty, and final, if the operator hid it or the review's author is erased. */
  reply: 'string | null',
  /** A hidden review has no content, is unlisted and does not count toward the rating. */
  isHidden: 'boolean',
  createdAt: Instant,
});
export type Review = typeof Review.infer;

export const reviewEndpoints = {
  reviewOrder: {
    summary: 'Review a delivered order. A repeated request returns the stored review',
    method: 'PUT',
    path: '/orders/:orderId/review',
    access: ['customer'],
    input: type({
      rating: '1 <= number.integer <= 5',
      'text?': text({ max: MAX_REVIEW_LENGTH, multiline: true }),
      'imageId?': Id,
    }),
    output: Review,
  },
  getOrderReview: {
    summary: 'The review of one of my orders, if it has one',
    method: 'GET',
    path: '/orders/:orderId/review',
    access: ['customer', 'baker'],
    output: type({ review: Review.or('null') }),
  },
  replyToReview: {
    summary: 'Reply to a review of my bakery. A repeated request returns the stored reply',
    method: 'PUT',
    path: '/reviews/:id/reply',
    access: ['baker'],
    input: type({ reply: text({ min: 1, max: MAX_REVIEW_LENGTH, multiline: true }) }),
    output: Review,
  },
  listReviews: {
    summary: 'A baker’s reviews, newest first',
    method: 'GET',
    path: '/bakers/:bakerId/reviews',
    access: 'public',
    input: PageQuery,
    output: pageOf(Review),
  },
} as const satisfies EndpointTable;
