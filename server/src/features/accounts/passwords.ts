import {
  HOUR,
  MINUTE,
  Refusal,
  type Language,
  type Role,
  type SignedIn,
} from '@cake-market/contract';
import { hash, verify } from '@node-rs/argon2';
import { spendTry, type Allowance } from '../../platform/allowance';
import { violates } from '../../platform/database/sql';
import type { Served } from '../../platform/http/route';
import type { Viewer } from '../../platform/http/viewer';
import type { Services, Tx } from '../../platform/services';
import { endAllSessions, startSession } from './sessions';
import { findAccount, lockAccount, readAccount, updateAccount, type Account } from './users';

/** The tight limit is per network address too, so that a stranger can't easily lock someone out. */
const guessesPerClient: Allowance = { name: 'password', tries: 10, per: 15 * MINUTE };
const guessesPerAccount: Allowance = { name: 'password-anywhere', tries: 100, per: HOUR };

interface Credentials {
  email: string;
  password: string;
}

export const hashPassword = (password: string): Promise<string> => hash(password);

/** Takes as long without a hash as with one, so that timing doesn't show who has an account. */
async function verifyPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

/** Hashing is too slow to do under a lock, so the lock then checks that nothing changed meanwhile. */
async function lockVerifiedAccount(tx: Tx, checked: Account): Promise<Account> {
  const account = await lockAccount(tx, checked.id);
  if (account.passwordHash !== checked.passwordHash) throw new Refusal('sign_in_wrong');
  return account;
}

export function refuseTakenEmail(error: unknown): never {
  throw violates(error, 'unique') ? Refusal.ofField('email', 'email_taken') : error;
}

export async function register(
  services: Services,
  { email, password, role, language }: Credentials & { role: Role; language?: Language },
): Promise<Served<SignedIn>> {
  const passwordHash = await hashPassword(password);
  return services.transact(async (tx) => {
    const { id } = await tx.db
      .insertInto('users')
      .values({ email, passwordHash, role, language, createdAt: tx.clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(refuseTakenEmail);
    return startSession(tx, await readAccount(tx, id));
  });
}

export async function login(
  services: Services,
  { email, password }: Credentials,
  networkAddress: string,
): Promise<Served<SignedIn>> {
  const attemptRefunds = [
    await spendTry(services, guessesPerClient, `${email} ${networkAddress}`),
    await spendTry(services, guessesPerAccount, email),
  ];
  const account = await findAccount(services, email);
  const isCorrect = await verifyPassword(password, account?.passwordHash);
  if (!account || !isCorrect) throw new Refusal('sign_in_wrong');
  await Promise.all(attemptRefunds.map((refundAttempt) => refundAttempt()));
  return services.transact(async (tx) => startSession(tx, await lockVerifiedAccount(tx, account)));
}

/** Runs a sensitive change, with the account locked, once the user has shown her password again. */
export async function withPassword<Result>(
  services: Services,
  userId: string,
  currentPassword: string,
  change: (tx: Tx, account: Account) => Promise<Result>,
): Promise<Result> {
  const refundAttempt = await spendTry(services, guessesPerClient, userId);
  const account = await readAccount(services, userId);
  if (!(await verifyPassword(currentPassword, account.passwordHash))) {
    throw Refusal.ofField('currentPassword', 'password_wrong');
  }
  await refundAttempt();
  return services.transact(async (tx) => change(tx, await lockVerifiedAccount(tx, account)));
}

export async function changePassword(
  services: Services,
  viewer: Viewer,
  { currentPassword = '', password }: { currentPassword?: string; password: string },
): Promise<Account> {
  const passwordHash = await hashPassword(password);
  const change = async (tx: Tx): Promise<Account> => {
    await endAllSessions(tx, viewer.id, viewer.sessionId);
    return updateAccount(tx, viewer.id, { passwordHash });
  };
  const account = await readAccount(services, viewer.id);
  if (account.passwordHash) return withPassword(services, viewer.id, currentPassword, change);
  return services.transact(async (tx) => {
    await lockVerifiedAccount(tx, account);
    return change(tx);
  });
}
