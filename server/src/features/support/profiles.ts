import { notFound, type Role } from '@cake-market/contract';
import type { Reader } from '../../platform/services';

/** A bakery is public. A customer is visible only to the bakers that she has written to. */
export function getVisibleProfile(
  { db }: Reader,
  viewerId: string,
  userId: string,
): Promise<{ role: Role; name: string | null; bio: string | null }> {
  const sharedConversation = db
    .selectFrom('conversations')
    .where((eb) => eb.and({ customerId: userId, bakerId: viewerId }))
    .where('lastMessageNumber', '>', 0);
  return db
    .selectFrom('users')
    .innerJoin('parties', 'parties.id', 'users.id')
    .leftJoin('bakers', 'bakers.userId', 'users.id')
    .select(['role', 'parties.name', 'bio'])
    .where('users.id', '=', userId)
    .where('erasedAt', 'is', null)
    .where((eb) => eb.or([eb('bakers.userId', 'is not', null), eb.exists(sharedConversation)]))
    .executeTakeFirstOrThrow(notFound);
}
