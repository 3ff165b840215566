import { type } from 'arktype';
import { Party } from './accounts';
import type { EndpointTable } from './core/endpoint';
import { Id, text } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import type { ProblemTable } from './core/refusal';
import { Instant } from './core/time';
import { Image } from './media';
import type { NoticeTable } from './notifications';

export const supportLimits = {
  textLength: 1000,
  photosPerEntry: 4,
  entriesPerAuthor: 20,
  complaintsPerOrder: 3,
  reportsPerDay: 20,
};

export const supportProblems = {
  complaint_needs_payment: [409, 'You can report a problem once the order is paid.'],
  complaint_already_open: [409, 'Complaint {{number}} is still open. Please add this to it.'],
  complaint_limit_reached: [409, 'An order can have at most {{max}} complaints.'],
  complaint_closed: [409, 'This complaint is closed.'],
  complaint_entry_limit_reached: [409, 'You can write at most {{max}} times in one complaint.'],
  report_own_content: [409, 'This is your own, so you can’t report it.'],
  user_blocked: [409, 'You blocked this person. Unblock them in Account to go on.'],
} as const satisfies ProblemTable;

export const supportNotices = {
  complaint_opened: ['orders', '{{name}} reported a problem with order {{order}}'],
  complaint_updated: ['orders', '{{name}} wrote about the problem with order {{order}}'],
  complaint_resolved: ['orders', '{{name}} closed the complaint about order {{order}}'],
  complaint_settled: ['orders', 'Cake Market settled the complaint about order {{order}}'],
} as const satisfies NoticeTable;

export const complaintCategories = [
  'not_delivered',
  'damaged',
  'wrong_cake',
  'quality',
  'payment',
  'other',
] as const;
const ComplaintCategory = type.enumerated(...complaintCategories);

export const ComplaintText = text({ min: 1, max: supportLimits.textLength, multiline: true });

export const NewComplaintEntry = type({
  body: ComplaintText,
  'imageIds?': Id.array().atMostLength(supportLimits.photosPerEntry),
});
export type NewComplaintEntry = typeof NewComplaintEntry.infer;

export const NewComplaint = NewComplaintEntry.merge({ category: ComplaintCategory });
export type NewComplaint = typeof NewComplaint.infer;

export const ComplaintEntry = type({
  id: Id,
  author: "'customer' | 'baker' | 'operator'",
  /** Empty once either party is erased. */
  body: 'string',
  photos: Image.array(),
  createdAt: Instant,
});
export type ComplaintEntry = typeof ComplaintEntry.infer;

export const Complaint = type({
  id: Id,
  number: 'number.integer',
  category: ComplaintCategory,
  /** The customer closes a complaint as `resolved`, and the operator as `settled`. */
  status: "'open' | 'resolved' | 'settled'",
  /** The sum of the order's refunds that started while the complaint was open. */
  refundedMinor: 'number.integer',
  /** Oldest first. */
  entries: ComplaintEntry.array(),
});
export type Complaint = typeof Complaint.infer;

export const reportReasons = ['abuse', 'explicit', 'spam', 'impersonation', 'other'] as const;

/** `subjectId` is the id of a message, a user, a review (also for its reply) or a preview image. */
export const ReportSubject = type({
  subjectType: "'message' | 'profile' | 'review' | 'review_reply' | 'preview'",
  subjectId: Id,
});
export type ReportSubject = typeof ReportSubject.infer;

export const ReportDetails = type({
  reason: type.enumerated(...reportReasons),
  'note?': text({ max: supportLimits.textLength, multiline: true }),
});

export const NewReport = ReportSubject.merge(ReportDetails);
export type NewReport = typeof NewReport.infer;

const access = ['customer', 'baker'] as const;

export const supportEndpoints = {
  createComplaint: {
    summary: 'Report a problem with a paid order. A repeated id returns the stored complaint',
    method: 'PUT',
    path: '/orders/:orderId/complaints/:id',
    access: ['customer'],
    input: NewComplaint,
    output: Complaint,
  },
  listComplaints: {
    summary: 'List the complaints about one of my orders, newest first',
    method: 'GET',
    path: '/orders/:orderId/complaints',
    access,
    output: type({ items: Complaint.array() }),
  },
  addComplaintEntry: {
    summary: 'Add to or answer an open complaint, idempotently by id',
    method: 'PUT',
    path: '/complaints/:complaintId/entries/:id',
    access,
    input: NewComplaintEntry,
    output: Complaint,
  },
  resolveComplaint: {
    summary: 'Close my complaint',
    method: 'POST',
    path: '/complaints/:id/resolve',
    access: ['customer'],
    output: Complaint,
  },
  createReport: {
    summary: 'Report content that I can see. A repeated request returns my open report',
    method: 'POST',
    path: '/reports',
    access,
    input: NewReport,
    output: type({ number: 'number.integer' }),
  },
  listBlockedUsers: {
    summary: 'List the people I blocked, newest first',
    method: 'GET',
    path: '/blocks',
    access,
    input: PageQuery,
    output: pageOf(Party),
  },
  getBlock: {
    summary: 'Get whether I blocked a person',
    method: 'GET',
    path: '/blocks/:userId',
    access,
    output: type({ isBlocked: 'boolean' }),
  },
  blockUser: {
    summary: 'Block a baker, or a customer who has a chat with me',
    method: 'PUT',
    path: '/blocks/:userId',
    access,
  },
  unblockUser: {
    summary: 'Remove my block of a person',
    method: 'DELETE',
    path: '/blocks/:userId',
    access,
  },
} as const satisfies EndpointTable;
