import { randomUUID } from 'node:crypto';
import { notFound, Refusal, supportLimits, type NewComplaint } from '@cake-market/contract';
import type { Selectable } from 'kysely';
import type { Complaints } from '../../platform/database/tables';
import { enqueue } from '../../platform/jobs';
import type { Tx } from '../../platform/services';
import { notifyUser } from '../notifications/notifyUser';
import { lockOrder, lockOwnOrder, publishOrderChange, type OrderRow } from '../orders/orderRows';
import { getOtherPartyId, type OrderViewer } from '../orders/visibility';
import { findAppliedCapture } from '../payments/refunds';
import { insertEntry, listEntryIds, type EntryInput } from './complaintEntries';
import { complaintMailJob } from './operatorMail';

type ComplaintRow = Selectable<Complaints>;

export interface LockedComplaint extends ComplaintRow {
  order: OrderRow;
}

/** The order's lock guards its complaints, so the row is read again once that lock is held. */
export async function lockComplaint(tx: Tx, id: string): Promise<LockedComplaint> {
  const query = tx.db.selectFrom('complaints').selectAll().where('id', '=', id);
  const { orderId } = await query.executeTakeFirstOrThrow(notFound);
  const order = await lockOrder(tx, orderId);
  return { ...(await query.executeTakeFirstOrThrow()), order };
}

async function lockOwnComplaint(tx: Tx, userId: string, id: string): Promise<LockedComplaint> {
  const complaint = await lockComplaint(tx, id);
  const { customerId, bakerId } = complaint.order;
  if (userId !== customerId && userId !== bakerId) throw notFound();
  return complaint;
}

function assertCanAddComplaint(existing: ComplaintRow[]): void {
  const openComplaint = existing.find(({ status }) => status === 'open');
  if (openComplaint) throw new Refusal('complaint_already_open', { number: openComplaint.number });
  const max = supportLimits.complaintsPerOrder;
  if (existing.length >= max) throw new Refusal('complaint_limit_reached', { max });
}

/** Idempotent by `id`, which the first entry shares. */
export async function createComplaint(
  tx: Tx,
  customer: OrderViewer,
  { id, orderId, category, ...entry }: NewComplaint & { id: string; orderId: string },
): Promise<void> {
  const order = await lockOwnOrder(tx, customer, orderId);
  if (!(await findAppliedCapture(tx, orderId))) throw new Refusal('complaint_needs_payment');
  const existing = await tx.db
    .selectFrom('complaints')
    .selectAll()
    .where('orderId', '=', orderId)
    .execute();
  if (existing.some((complaint) => complaint.id === id)) return;
  assertCanAddComplaint(existing);

  await tx.db
    .insertInto('complaints')
    .values({ id, orderId, category, createdAt: tx.clock.now() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  await insertEntry(tx, order, 'customer', { ...entry, id, complaintId: id });
  await notifyUser(tx, order.bakerId, { kind: 'complaint_opened', actorId: customer.id, orderId });
  await enqueue(tx, complaintMailJob, { complaintId: id });
  publishOrderChange(tx, order);
}

/** Idempotent by `entry.id`. */
export async function addComplaintEntry(tx: Tx, userId: string, entry: EntryInput): Promise<void> {
  const { order, orderId, status } = await lockOwnComplaint(tx, userId, entry.complaintId);
  const author = userId === order.bakerId ? 'baker' : 'customer';
  const entryIds = await listEntryIds(tx, entry.complaintId, author);
  if (entryIds.includes(entry.id)) return;
  if (status !== 'open') throw new Refusal('complaint_closed');
  const max = supportLimits.entriesPerAuthor;
  if (entryIds.length >= max) throw new Refusal('complaint_entry_limit_reached', { max });

  await insertEntry(tx, order, author, entry);
  const recipientId = getOtherPartyId(order, userId);
  await notifyUser(tx, recipientId, { kind: 'complaint_updated', actorId: userId, orderId });
  publishOrderChange(tx, order);
}

async function closeComplaint(
  tx: Tx,
  { id, order }: LockedComplaint,
  status: 'resolved' | 'settled',
): Promise<void> {
  const closedAt = tx.clock.now();
  await tx.db.updateTable('complaints').set({ status, closedAt }).where('id', '=', id).execute();
  publishOrderChange(tx, order);
}

/** Does nothing if the complaint is already closed. */
export async function resolveComplaint(tx: Tx, customerId: string, id: string): Promise<void> {
  const complaint = await lockOwnComplaint(tx, customerId, id);
  const { order, orderId, status } = complaint;
  if (status !== 'open') return;
  await closeComplaint(tx, complaint, 'resolved');
  await notifyUser(tx, order.bakerId, { kind: 'complaint_resolved', actorId: customerId, orderId });
}

/** Closes the complaint with the operator's `decision`, which both parties can read. */
export async function settleComplaint(
  tx: Tx,
  complaint: LockedComplaint,
  decision: string,
): Promise<void> {
  const { id: complaintId, order, orderId, status } = complaint;
  if (status !== 'open') throw new Refusal('complaint_closed');
  await insertEntry(tx, order, 'operator', { id: randomUUID(), complaintId, body: decision });
  await closeComplaint(tx, complaint, 'settled');
  await notifyUser(tx, order.customerId, { kind: 'complaint_settled', orderId });
  await notifyUser(tx, order.bakerId, { kind: 'complaint_settled', orderId });
}
