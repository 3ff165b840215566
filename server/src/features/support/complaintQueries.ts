import { notFound, type Complaint, type ComplaintEntry } from '@cake-market/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../platform/database/tables';
import type { Served } from '../../platform/http/route';
import type { Reader } from '../../platform/services';
import { privateImage } from '../media/links';

interface EntryRow extends Pick<ComplaintEntry, 'id' | 'author' | 'body'> {
  imageIds: string[];
  createdAt: string;
}

interface ComplaintDetailsRow extends Omit<Complaint, 'entries'> {
  entries: EntryRow[];
}

const entriesJson = sql<EntryRow[]>`(
  select json_agg(json_build_object(
    'id', entry.id, 'author', author, 'body', body, 'createdAt', entry.created_at,
    'imageIds', array(select image_id from complaint_photos where entry_id = entry.id order by position)
  ) order by entry.created_at)
  from complaint_entries as entry where complaint_id = complaints.id
)`;

const refundedMinor = sql<number>`(
  select coalesce(sum(amount_minor), 0)::integer from refunds
  where refunds.order_id = complaints.order_id and reason <> 'unapplied_payment'
    and refunds.created_at between complaints.created_at and coalesce(complaints.closed_at, 'infinity')
)`;

function selectComplaints({
  db,
}: Reader): SelectQueryBuilder<DB, 'complaints', ComplaintDetailsRow> {
  return db
    .selectFrom('complaints')
    .select(['id', 'number', 'category', 'status', refundedMinor.as('refundedMinor')])
    .select(entriesJson.as('entries'));
}

function toComplaint(reader: Reader, row: ComplaintDetailsRow): Served<Complaint> {
  const entries = row.entries.map(({ imageIds, createdAt, ...entry }) => ({
    ...entry,
    photos: imageIds.map((imageId) => privateImage(reader, imageId)),
    createdAt: new Date(createdAt),
  }));
  return { ...row, entries };
}

/** The caller must have checked access to the complaint's order. */
export async function getComplaint(reader: Reader, id: string): Promise<Served<Complaint>> {
  const row = await selectComplaints(reader).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  return toComplaint(reader, row);
}

/** Unpaged, because `supportLimits` bounds both complaints and entries. */
export async function listComplaints(
  reader: Reader,
  orderId: string,
): Promise<Served<Complaint>[]> {
  const rows = await selectComplaints(reader)
    .where('orderId', '=', orderId)
    .orderBy('number', 'desc')
    .execute();
  return rows.map((row) => toComplaint(reader, row));
}
