import type { Tx } from '../../platform/services';

export async function clearQuoteDescription(tx: Tx, id: string): Promise<void> {
  const { customerId, bakerId } = await tx.db
    .updateTable('quotes')
    .from('conversations')
    .set({ description: '' })
    .where('quotes.id', '=', id)
    .whereRef('conversations.id', '=', 'quotes.conversationId')
    .returning(['customerId', 'bakerId'])
    .executeTakeFirstOrThrow();
  tx.hint([customerId, bakerId], ['quotes', id]);
}
