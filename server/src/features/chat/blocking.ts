import { sql, type Expression, type RawBuilder } from 'kysely';

const conversationBlocks = sql`
  select from blocks
  where blocks.customer_id = conversations.customer_id and blocks.baker_id = conversations.baker_id
`;

/** A condition on `conversations`: either party blocked the other, and it has no open order. */
export const isClosedByBlock = sql<boolean>`exists (
  ${conversationBlocks}
  and not exists (select from orders where conversation_id = conversations.id and closed_at is null)
)`;

/** A condition on `conversations`: `userId` blocked the other party. */
export function isBlockedBy(userId: Expression<string>): RawBuilder<boolean> {
  return sql`exists (${conversationBlocks} and blocker_id = ${userId})`;
}
