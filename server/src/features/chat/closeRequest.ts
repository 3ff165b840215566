import type { Tx } from '../../platform/services';
import { notifyUser } from '../notifications/notifyUser';
import type { ConversationRow } from './conversations';

/** Closes a locked conversation's request. The notice omits the chosen baker and her price. */
export async function closeRequest(
  tx: Tx,
  { id, customerId, bakerId }: ConversationRow,
): Promise<void> {
  await tx.db
    .updateTable('conversations')
    .set({ requestStatus: 'closed', awaitsBaker: false })
    .where('id', '=', id)
    .execute();
  tx.hint([customerId, bakerId], ['conversations']);
  await notifyUser(tx, bakerId, {
    kind: 'request_closed',
    actorId: customerId,
    conversationId: id,
  });
}
