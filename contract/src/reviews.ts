import { type } from 'arktype';
import type { EndpointTable } from './core/endpoint';
import { Id, text } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import type { ProblemTable } from './core/refusal';
import { Instant } from './core/time';
import type { NoticeTable } from './notifications';

export const MAX_REVIEW_LENGTH = 300;

export const reviewProblems = {
  review_too_early: [409, 'You can review an order once it is delivered.'],
} as const satisfies ProblemTable;

export const reviewNotices = {
  review_received: ['orders', '{{name}} reviewed order {{order}}'],
} as const satisfies NoticeTable;

export const Review = type({
  id: Id,
  rating: 'number.integer',
  text: 'string',
  authorName: 'string | null',
  createdAt: Instant,
});
export type Review = typeof Review.infer;

export const reviewEndpoints = {
  reviewOrder: {
    summary: 'Review a delivered order, once',
    method: 'PUT',
    path: '/orders/:orderId/review',
    access: ['customer'],
    input: type({
      rating: '1 <= number.integer <= 5',
      'text?': text({ max: MAX_REVIEW_LENGTH, multiline: true }),
    }),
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
