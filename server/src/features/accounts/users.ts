import { notFound, type User } from '@cake-market/contract';
import type { NotNull, Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import type { DB, Users } from '../../platform/database/tables';
import type { Served } from '../../platform/http/route';
import type { Reader, Tx } from '../../platform/services';

/** A user who hasn't been erased. */
export type Account = Selectable<Users> & { email: string; hasBakery: boolean };

function selectAccounts({ db }: Reader): SelectQueryBuilder<DB, 'users', Account> {
  return db
    .selectFrom('users')
    .selectAll()
    .select((eb) =>
      eb
        .exists(eb.selectFrom('bakers').whereRef('bakers.userId', '=', 'users.id'))
        .$castTo<boolean>()
        .as('hasBakery'),
    )
    .where('erasedAt', 'is', null)
    .$narrowType<{ email: NotNull }>();
}

export function readAccount(reader: Reader, id: string): Promise<Account> {
  return selectAccounts(reader).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export function lockAccount(tx: Tx, id: string): Promise<Account> {
  return selectAccounts(tx).where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);
}

export function findAccount(reader: Reader, email: string): Promise<Account | undefined> {
  return selectAccounts(reader).where('email', '=', email).executeTakeFirst();
}

export async function updateAccount(
  tx: Tx,
  id: string,
  changes: Updateable<Users>,
): Promise<Account> {
  if (Object.keys(changes).length) {
    await tx.db.updateTable('users').set(changes).where('id', '=', id).execute();
    tx.hint([id], ['me']);
  }
  return readAccount(tx, id);
}

function getNextSetupStep({ name, phone, role, hasBakery }: Account): User['needs'] {
  if (!name || !phone) return 'details';
  return role === 'baker' && !hasBakery ? 'bakery' : null;
}

export function toUser(account: Account): Served<User> {
  const { id, role, email, name, phone, language, createdAt, deletionRequestedAt } = account;
  return {
    id,
    role,
    email,
    name,
    phone,
    language,
    createdAt,
    deletionRequestedAt,
    emailConfirmed: account.emailConfirmedAt !== null,
    hasPassword: account.passwordHash !== null,
    needs: getNextSetupStep(account),
  };
}
