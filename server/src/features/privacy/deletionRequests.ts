import type { Tx } from '../../platform/services';
import { lockAccount, updateAccount, type Account } from '../accounts/users';
import { expireQuotesOfUser } from '../quotes/expiry';

/** Idempotent: a repeated request keeps the original erasure date. */
export async function requestDeletion(tx: Tx, userId: string): Promise<Account> {
  const account = await lockAccount(tx, userId);
  if (account.deletionRequestedAt) return account;
  await expireQuotesOfUser(tx, userId);
  return updateAccount(tx, userId, { deletionRequestedAt: tx.clock.now() });
}

export function undoDeletion(tx: Tx, userId: string): Promise<Account> {
  return updateAccount(tx, userId, { deletionRequestedAt: null });
}
