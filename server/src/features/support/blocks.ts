import { notFound, type Page, type PageQuery, type Party } from '@cake-market/contract';
import { fetchPageByTime, mapPage } from '../../platform/database/paging';
import type { Viewer } from '../../platform/http/viewer';
import type { Reader, Tx } from '../../platform/services';
import { lockAccount } from '../accounts/users';
import { clearAwaitsBaker } from '../chat/closedConversations';
import { expireQuotesBetween } from '../quotes/expiry';
import { getVisibleProfile } from './profiles';

function publishBlockChange(tx: Tx, blockerId: string, blockedId: string): void {
  tx.hint([blockerId], ['blocks']);
  tx.hint([blockerId, blockedId], ['conversations'], ['bakers']);
}

export async function blockUser(tx: Tx, viewer: Viewer, blockedId: string): Promise<void> {
  // Waits for a quote or an accept in progress, which holds a share lock on this user.
  await lockAccount(tx, viewer.id);
  const { role } = await getVisibleProfile(tx, viewer.id, blockedId);
  if (role === viewer.role) throw notFound();
  const pair =
    role === 'baker'
      ? { customerId: viewer.id, bakerId: blockedId }
      : { customerId: blockedId, bakerId: viewer.id };
  await tx.db
    .insertInto('blocks')
    .values({ ...pair, blockerId: viewer.id, createdAt: tx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await clearAwaitsBaker(tx, pair);
  await expireQuotesBetween(tx, pair);
  publishBlockChange(tx, viewer.id, blockedId);
}

export async function unblockUser(tx: Tx, blockerId: string, blockedId: string): Promise<void> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .executeTakeFirstOrThrow();
  if (numDeletedRows) publishBlockChange(tx, blockerId, blockedId);
}

export async function hasBlocked(
  { db }: Reader,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  const block = await db
    .selectFrom('blocks')
    .select('blockedId')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .executeTakeFirst();
  return block !== undefined;
}

export async function listBlockedUsers(
  { db }: Reader,
  blockerId: string,
  page: PageQuery,
): Promise<Page<Party>> {
  const query = db
    .selectFrom('blocks')
    .innerJoin('parties', 'parties.id', 'blockedId')
    .select(['blockedId', 'name', 'createdAt'])
    .where('blockerId', '=', blockerId);
  const rowPage = await fetchPageByTime(query, page, {
    timeColumn: 'createdAt',
    idColumn: 'blockedId',
    direction: 'desc',
  });
  return mapPage(rowPage, (row) => ({ id: row.blockedId, name: row.name }));
}
