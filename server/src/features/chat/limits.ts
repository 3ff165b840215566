import {
  MAX_CONVERSATIONS_PER_CUSTOMER,
  MAX_MESSAGES_PER_CONVERSATION,
  Refusal,
} from '@cake-market/contract';
import { sql } from 'kysely';
import type { Reader } from '../../platform/services';

/** A condition on `conversations`. */
export const isBelowMessageLimit = sql<boolean>`
  last_message_number < ${sql.lit(MAX_MESSAGES_PER_CONVERSATION)}
`;

export async function assertBelowConversationLimit(
  { db }: Reader,
  customerId: string,
): Promise<void> {
  const { conversationCount } = await db
    .selectFrom('conversations')
    .select((eb) => eb.fn.countAll<number>().as('conversationCount'))
    .where('customerId', '=', customerId)
    .executeTakeFirstOrThrow();
  if (conversationCount >= MAX_CONVERSATIONS_PER_CUSTOMER) {
    throw new Refusal('chat_limit_reached', { max: MAX_CONVERSATIONS_PER_CUSTOMER });
  }
}
