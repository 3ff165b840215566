import { notFound } from '@cake-market/contract';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Conversations, DB } from '../../platform/database/tables';
import type { Reader, Tx } from '../../platform/services';
import { assertNewBusinessAllowed } from '../accounts/newBusiness';
import { lockDesign } from '../designs/designs';
import { requireBakery } from '../schedule/settings';
import { assertBelowConversationLimit, isBelowMessageLimit } from './limits';

export type ConversationRow = Selectable<Conversations>;

type ConversationKey = Pick<ConversationRow, 'customerId' | 'bakerId' | 'designId'>;

function selectOwnConversation(
  { db }: Reader,
  userId: string,
  id: string,
): SelectQueryBuilder<DB, 'conversations', ConversationRow> {
  return db
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', id)
    .where((eb) => eb.or({ customerId: userId, bakerId: userId }));
}

/** Throws `not_found` unless `userId` is a participant. */
export function requireConversation(
  reader: Reader,
  userId: string,
  id: string,
): Promise<ConversationRow> {
  return selectOwnConversation(reader, userId, id).executeTakeFirstOrThrow(notFound);
}

export function lockConversation(tx: Tx, userId: string, id: string): Promise<ConversationRow> {
  return selectOwnConversation(tx, userId, id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);
}

async function findOrCreateConversation(tx: Tx, key: ConversationKey): Promise<string> {
  const identity = { ...key, isGeneral: key.designId === null };
  const query = tx.db
    .selectFrom('conversations')
    .select('id')
    .where((eb) => eb.and(identity));
  const existing = await query.executeTakeFirst();
  if (existing) return existing.id;

  await assertBelowConversationLimit(tx, key.customerId);
  // The lock makes a concurrent rename wait, so that its trigger sees the new conversation.
  const customerSearchName = tx.db
    .selectFrom('users')
    .select((eb) => eb.fn<string | null>('to_inbox_search_name', ['name']).as('searchName'))
    .where('id', '=', key.customerId)
    .forShare();
  await tx.db
    .insertInto('conversations')
    .values({ ...identity, customerSearchName, lastMessageAt: tx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { id } = await query.executeTakeFirstOrThrow();
  return id;
}

/** Returns the conversation's id. It is absent from both lists until its first message. */
export async function openConversation(tx: Tx, key: ConversationKey): Promise<string> {
  const { customerId, bakerId, designId } = key;
  await requireBakery(tx, bakerId);
  await assertNewBusinessAllowed(tx, customerId, bakerId);
  if (designId) await lockDesign(tx, customerId, designId);
  return findOrCreateConversation(tx, key);
}

/**
 * Returns the id of the conversation that receives a design shared in `source`. A general `source`
 * becomes that conversation unless one exists or it is full. The caller holds the design's lock.
 */
export async function resolveDesignConversation(
  tx: Tx,
  source: ConversationRow,
  designId: string,
): Promise<string> {
  const { customerId, bakerId } = source;
  const existing = tx.db.selectFrom('conversations').where((eb) => eb.and({ designId, bakerId }));
  await tx.db
    .updateTable('conversations')
    .set({ designId, isGeneral: false })
    .where('id', '=', source.id)
    .where('isGeneral', '=', true)
    .where(isBelowMessageLimit)
    .where((eb) => eb.not(eb.exists(existing)))
    .execute();
  return findOrCreateConversation(tx, { customerId, bakerId, designId });
}
