import { isDeepStrictEqual } from 'node:util';
import {
  changeFields,
  isChangeable,
  MAX_PROPOSALS_PER_PARTY,
  notFound,
  pickChangeValues,
  Refusal,
  splitAddress,
  type ChangeField,
  type ChangeValues,
} from '@cake-market/contract';
import type { Tx } from '../../../platform/services';
import { notifyUser } from '../../notifications/notifyUser';
import { updateOrder, type OrderRow } from '../orderRows';
import { getOtherPartyId, type OrderViewer } from '../visibility';
import { assertReschedulable } from './assertReschedulable';

async function getCurrentValues({ db }: Tx, order: OrderRow): Promise<ChangeValues> {
  const { cake } = await db
    .selectFrom('designCopies')
    .select('cake')
    .where('id', '=', order.designCopyId)
    // Only a closed order of an erased customer has no copy.
    .executeTakeFirstOrThrow(() => new Refusal('order_status_conflict'));
  return {
    message: order.cakeMessage ?? cake.message,
    deliveryAt: order.deliveryAt.toISOString(),
    ...splitAddress(order.address),
  };
}

function listChangedFields(values: ChangeValues, baseline: ChangeValues): ChangeField[] {
  return changeFields.filter(
    (field) => field in values && !isDeepStrictEqual(values[field], baseline[field]),
  );
}

/** Opens a proposal on a locked order. A repeated `id` changes nothing. */
export async function proposeChange(
  tx: Tx,
  proposer: OrderViewer,
  order: OrderRow,
  { id, ...values }: ChangeValues & { id: string },
): Promise<void> {
  const currentValues = await getCurrentValues(tx, order);
  const ownChanges = await tx.db
    .selectFrom('orderChanges')
    .select(['id', 'newValues'])
    .where('orderId', '=', order.id)
    .where('proposerId', '=', proposer.id)
    .execute();
  const storedChange = ownChanges.find((change) => change.id === id);
  if (storedChange) {
    // A form that was edited after a lost response must not be reported as stored.
    const editedFields = listChangedFields(values, { ...currentValues, ...storedChange.newValues });
    if (editedFields.length) throw new Refusal('change_already_sent');
    return;
  }

  if (!isChangeable({ status: order.status, isOpen: !order.closedAt })) {
    throw new Refusal('order_status_conflict');
  }
  if (order.changeResponderId) throw new Refusal('change_already_open');
  if (ownChanges.length >= MAX_PROPOSALS_PER_PARTY) {
    throw new Refusal('change_limit_reached', { max: MAX_PROPOSALS_PER_PARTY });
  }
  if (order.isCollection && (values.address || values.recipient)) {
    throw new Refusal('order_is_collection');
  }

  const fields = listChangedFields(values, currentValues);
  if (!fields.length) throw new Refusal('change_empty');
  const newValues = pickChangeValues(values, fields);
  if (newValues.deliveryAt) await assertReschedulable(tx, order, new Date(newValues.deliveryAt));

  await tx.db
    .insertInto('orderChanges')
    .values({
      id,
      orderId: order.id,
      proposerId: proposer.id,
      fields,
      oldValues: pickChangeValues(currentValues, fields),
      newValues,
      createdAt: tx.clock.now(),
    })
    // A conflicting `id` belongs to another order or proposer.
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  const responderId = getOtherPartyId(order, proposer.id);
  await updateOrder(tx, order, { changeResponderId: responderId });
  await notifyUser(tx, responderId, {
    kind: 'change_proposed',
    actorId: proposer.id,
    orderId: order.id,
  });
}
