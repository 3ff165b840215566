import type { Environment } from '../environment';
import { compareValues } from './compare';

async function checkStoredOnce({ db, records }: Environment) {
  const rows = await db
    .selectFrom('messages')
    .select(['id', 'conversationId', 'senderId', 'number', 'body'])
    .where('type', 'in', ['text', 'design'])
    .execute();
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return [
    ...compareValues('Message count', rows.length, records.messages.length),
    ...records.messages.flatMap((message) =>
      compareValues(`Message ${message.id}`, rowsById.get(message.id), message),
    ),
  ];
}

function checkSendOrder({ records }: Environment) {
  const violations: string[] = [];
  const lastNumbers = new Map<string, number>();
  for (const { id, conversationId, senderId, number } of records.messages) {
    const key = `${conversationId}/${senderId}`;
    const lastNumber = lastNumbers.get(key) ?? 0;
    if (number <= lastNumber) {
      violations.push(
        `Message ${id} has number ${number}, but was sent after number ${lastNumber}`,
      );
    }
    lastNumbers.set(key, number);
  }
  return violations;
}

async function checkContiguousNumbers({ pool }: Environment) {
  const { rows } = await pool.query(
    'select conversation_id from messages group by conversation_id having max(number) <> count(*)',
  );
  return rows.map((row) => `Conversation ${row.conversation_id} has a gap in its message numbers`);
}

export async function checkMessages(environment: Environment) {
  return [
    ...(await checkStoredOnce(environment)),
    ...checkSendOrder(environment),
    ...(await checkContiguousNumbers(environment)),
  ];
}
