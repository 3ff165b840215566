import { sql } from 'kysely';
import type { Tx } from '../../platform/services';

/** The app discards its cached messages when `contentRevision` changes. */
async function invalidateChat(tx: Tx, conversationId: string): Promise<void> {
  const { customerId, bakerId } = await tx.db
    .updateTable('conversations')
    .set('contentRevision', (eb) => eb('contentRevision', '+', 1))
    .where('id', '=', conversationId)
    .returning(['customerId', 'bakerId'])
    .executeTakeFirstOrThrow();
  tx.hint([customerId, bakerId], ['conversations'], ['quotes'], ['orders']);
}

/** Invalidates the chats that contain one of the images or design copies. */
export async function invalidateChatsWithImages(
  tx: Tx,
  { imageIds, designCopyIds }: { imageIds: string[]; designCopyIds: string[] },
): Promise<void> {
  const rows = await tx.db
    .selectFrom('messages')
    .select('conversationId')
    .distinct()
    .where(sql<boolean>`image_id = any(${imageIds}) or design_copy_id = any(${designCopyIds})`)
    .orderBy('conversationId')
    .execute();
  for (const { conversationId } of rows) await invalidateChat(tx, conversationId);
}

/** Replaces a message with a tombstone that keeps its number. */
export async function hideMessage(tx: Tx, id: string): Promise<void> {
  const { conversationId } = await tx.db
    .updateTable('messages')
    .set({ type: 'hidden', body: '', imageId: null, designCopyId: null, requestedLocality: null })
    .where('id', '=', id)
    .returning('conversationId')
    .executeTakeFirstOrThrow();
  await invalidateChat(tx, conversationId);

  const designMessages = tx.db
    .selectFrom('messages')
    .where('conversationId', '=', conversationId)
    .where('designCopyId', 'is not', null);
  // Without a design, there is no request to quote for.
  await tx.db
    .updateTable('conversations')
    .set({ requestStatus: 'none' })
    .where('id', '=', conversationId)
    .where((eb) => eb.not(eb.exists(designMessages)))
    .execute();
}
