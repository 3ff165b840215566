import {
  businessDay,
  listAllowedVegMarks,
  notFound,
  Refusal,
  scheduleLimits,
  type NewOutsideOrder,
  type OutsideOrder,
} from '@cake-market/contract';
import type { Selectable } from 'kysely';
import type { OutsideOrders } from '../../platform/database/tables';
import type { Served } from '../../platform/http/route';
import type { Reader, Tx } from '../../platform/services';
import { releaseImages, requireOwnImage } from '../media/images';
import { privateImage } from '../media/links';
import { isDueOn } from './dayStatus';
import { getLastSchedulableDay, requireBakery } from './settings';

function toOutsideOrder(reader: Reader, row: Selectable<OutsideOrders>): Served<OutsideOrder> {
  const { bakerId: _bakerId, imageId, ...order } = row;
  return { ...order, image: imageId ? privateImage(reader, imageId) : null };
}

export async function getOutsideOrder(
  reader: Reader,
  bakerId: string,
  id: string,
): Promise<Served<OutsideOrder>> {
  const row = await reader.db
    .selectFrom('outsideOrders')
    .selectAll()
    .where((eb) => eb.and({ id, bakerId }))
    .executeTakeFirstOrThrow(notFound);
  return toOutsideOrder(reader, row);
}

export async function listOutsideOrders(
  reader: Reader,
  bakerId: string,
  day: string,
): Promise<Served<OutsideOrder>[]> {
  const rows = await reader.db
    .selectFrom('outsideOrders')
    .selectAll()
    .where('bakerId', '=', bakerId)
    .where(isDueOn(day))
    .orderBy('deliveryAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => toOutsideOrder(reader, row));
}

/** The media sweep keeps a released image while a row still refers to it. */
async function releaseStoredImage(tx: Tx, bakerId: string, id: string): Promise<void> {
  const stored = await tx.db
    .selectFrom('outsideOrders')
    .select('imageId')
    .where((eb) => eb.and({ id, bakerId }))
    .forUpdate()
    .executeTakeFirst();
  if (stored?.imageId) await releaseImages(tx, [stored.imageId]);
}

/** Bounds a day's order list and the public availability, neither of which is paged. */
async function assertWithinLimits(
  { db, clock }: Tx,
  { id, bakerId, day }: { id: string; bakerId: string; day: string },
): Promise<void> {
  if (day > getLastSchedulableDay(clock.now())) {
    throw Refusal.ofField('deliveryAt', 'day_out_of_range');
  }
  const { otherOrderCount } = await db
    .selectFrom('outsideOrders')
    .select((eb) => eb.fn.countAll<number>().as('otherOrderCount'))
    .where('bakerId', '=', bakerId)
    .where('id', '!=', id)
    .where(isDueOn(day))
    .executeTakeFirstOrThrow();
  const max = scheduleLimits.outsideOrdersPerDay;
  if (otherOrderCount >= max) {
    throw Refusal.ofField('deliveryAt', 'outside_order_limit_reached', { max });
  }
}

/** Checks no capacity: the baker may overbook herself. */
export async function saveOutsideOrder(
  tx: Tx,
  bakerId: string,
  {
    id,
    weightKg = null,
    vegMark = null,
    imageId = null,
    ...details
  }: NewOutsideOrder & { id: string },
): Promise<Served<OutsideOrder>> {
  if (vegMark && !listAllowedVegMarks(details).includes(vegMark)) {
    throw new Refusal('egg_not_allowed');
  }
  await requireBakery(tx, bakerId);
  await assertWithinLimits(tx, { id, bakerId, day: businessDay(details.deliveryAt) });
  if (imageId) await requireOwnImage(tx, bakerId, imageId);
  await releaseStoredImage(tx, bakerId, id);
  const columns = {
    ...details,
    weightKg,
    vegMark,
    imageId,
    deliveryAt: new Date(details.deliveryAt),
  };
  const row = await tx.db
    .insertInto('outsideOrders')
    .values({ ...columns, id, bakerId })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(columns).where('outsideOrders.bakerId', '=', bakerId),
    )
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  tx.hint([bakerId], ['orders']);
  return toOutsideOrder(tx, row);
}

export async function deleteOutsideOrder(tx: Tx, bakerId: string, id: string): Promise<void> {
  await releaseStoredImage(tx, bakerId, id);
  await tx.db
    .deleteFrom('outsideOrders')
    .where((eb) => eb.and({ id, bakerId }))
    .execute();
  tx.hint([bakerId], ['orders']);
}
