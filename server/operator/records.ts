import { displayName, formatMoment } from '@cake-market/contract';
import { sql } from 'kysely';
import { createOperatorImageUrl } from '../src/features/support/operatorImages';
import type { OperatorContext } from './context';
import { quoteUserText } from './terminal';

/** Hidden content survives only in the snapshot of its report. */
const messageText = sql<string>`coalesce(
  (select content_text from reports where subject_id = messages.id and status = 'hidden' order by number limit 1),
  (select description from quotes where id = messages.quote_id),
  (select cake::text from design_copies where id = messages.design_copy_id),
  body
)`;

export function printImageUrls({ services, output }: OperatorContext, imageIds: string[]): void {
  for (const imageId of imageIds) output.log(`  ${createOperatorImageUrl(services, imageId)}`);
}

export async function printUser(
  { services, output }: OperatorContext,
  label: string,
  userId: string,
): Promise<void> {
  const { name, email, phone } = await services.db
    .selectFrom('users')
    .innerJoin('parties', 'parties.id', 'users.id')
    .select(['parties.name', 'email', 'phone'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  const details = [displayName(name), email, phone].filter((detail) => detail !== null);
  output.log(`${label}: ${details.map(quoteUserText).join(' ')}`);
}

export async function printChatRecord(
  context: OperatorContext,
  conversationId: string,
): Promise<void> {
  const messages = await context.services.db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .select(['sentAt', 'role', 'type', 'imageId', messageText.as('text')])
    .where('conversationId', '=', conversationId)
    .orderBy('number')
    .execute();
  context.output.log('\nChat record');
  for (const { sentAt, role, type, imageId, text } of messages) {
    context.output.log(`${formatMoment(sentAt)}  ${role} [${type}]: ${quoteUserText(text)}`);
    if (imageId) printImageUrls(context, [imageId]);
  }
}
