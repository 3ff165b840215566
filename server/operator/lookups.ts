import { findAccount, type Account } from '../src/features/accounts/users';
import { lockOrder, type OrderRow } from '../src/features/orders/orderRows';
import type { Reader, Tx } from '../src/platform/services';
import { CommandError } from './context';

export async function getAccountByEmail(reader: Reader, email: string): Promise<Account> {
  const account = await findAccount(reader, email);
  if (!account) throw new CommandError(`No account has the e-mail address ${email}.`);
  return account;
}

export async function lockOrderByNumber(tx: Tx, orderNumber: number): Promise<OrderRow> {
  const { id } = await tx.db
    .selectFrom('orders')
    .select('id')
    .where('number', '=', String(orderNumber))
    .executeTakeFirstOrThrow(() => new CommandError(`No order has the number ${orderNumber}.`));
  return lockOrder(tx, id);
}

export async function assertPayoutExists({ db }: Reader, payoutNumber: number): Promise<void> {
  await db
    .selectFrom('payouts')
    .select('id')
    .where('number', '=', payoutNumber)
    .executeTakeFirstOrThrow(() => new CommandError(`No payout has the number ${payoutNumber}.`));
}
