import type { ChangeValues, OrderChange } from '@cake-market/contract';
import type { Served } from '../../../platform/http/route';
import type { Reader } from '../../../platform/services';
import type { Visibility } from '../visibility';

function toVisibleValues(values: ChangeValues, visibility: Visibility): ChangeValues {
  if (!visibility.terms) return {};
  if (visibility.deliveryAddress) return values;
  return { message: values.message, deliveryAt: values.deliveryAt };
}

/** Oldest first. A viewer without `visibility.terms` gets only accepted changes, without values. */
export async function listChanges(
  { db }: Reader,
  orderId: string,
  visibility: Visibility,
): Promise<Served<OrderChange>[]> {
  const rows = await db
    .selectFrom('orderChanges')
    .select(['id', 'proposerId', 'status', 'fields', 'oldValues', 'newValues', 'resolvedAt'])
    .where('orderId', '=', orderId)
    .$if(!visibility.terms, (query) => query.where('status', '=', 'accepted'))
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => ({
    ...row,
    oldValues: toVisibleValues(row.oldValues, visibility),
    newValues: toVisibleValues(row.newValues, visibility),
  }));
}
