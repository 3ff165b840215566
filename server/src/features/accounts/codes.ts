import { randomInt } from 'node:crypto';
import {
  CODE_LIFETIME,
  DAY,
  defineWords,
  later,
  MINUTE,
  Refusal,
  WRONG_CODES_PER_DAY,
  type SignedIn,
} from '@cake-market/contract';
import { spendTry, type Allowance } from '../../platform/allowance';
import type { Served } from '../../platform/http/route';
import { enqueue, type Job, type JobReference } from '../../platform/jobs';
import type { Services, Tx } from '../../platform/services';
import { sign } from '../../platform/signing';
import { hashPassword } from './passwords';
import { endAllSessions, startSession } from './sessions';
import { findAccount, lockAccount, readAccount, updateAccount, type Account } from './users';

const codeRequests: Allowance = { name: 'code-request', tries: 5, per: 15 * MINUTE };
const codeGuesses: Allowance = {
  name: 'code-guess',
  tries: WRONG_CODES_PER_DAY,
  per: DAY,
  refusal: 'code_guesses_used',
};

const t = defineWords('codeMail', {
  subject: '{{code}} is your Cake Market code',
  text: 'Your code is {{code}}. It works once, for {{minutes}} minutes.\n\nIf you didn’t ask for it, ignore this mail, and tell the code to nobody.',
});

/** Enqueued with `{ bakerId, takenOverAt }`. The earnings feature implements it. */
export const BAKER_TAKEN_OVER_JOB: JobReference = { name: 'baker-taken-over', maxAttempts: 25 };

interface Guess {
  email: string;
  code: string;
}

/** Returns the account that the code is for. Its lock keeps an erasure from missing the row. */
async function storeCode(tx: Tx, userId: string, code: string): Promise<Account> {
  const account = await lockAccount(tx, userId);
  const stored = {
    // With the address in the hash, a code can't confirm one that it wasn't sent to.
    codeHash: sign(tx.settings, 'code', account.email, code),
    expiresAt: later(tx.clock.now(), CODE_LIFETIME),
  };
  await tx.db
    .insertInto('emailCodes')
    .values({ userId, ...stored })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(stored))
    .execute();
  return account;
}

/** The code is made here, so that no job row holds it. */
export const mailCode: Job<{ userId: string }> = {
  name: 'mail-code',
  maxAttempts: 3,
  async run(services, { userId }) {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const { email, language } = await services.transact((tx) => storeCode(tx, userId, code));
    const params = { code, minutes: CODE_LIFETIME / MINUTE };
    await services.providers.mailer?.send({
      to: email,
      subject: t('subject', params, language),
      text: t('text', params, language),
    });
  },
};

export async function requestCode(services: Services, email: string): Promise<void> {
  if (!services.providers.mailer) throw new Refusal('mail_unavailable');
  await spendTry(services, codeRequests, email);
  await services.transact(async (tx) => {
    const account = await findAccount(tx, email);
    if (account) await enqueue(tx, mailCode, { userId: account.id });
  });
}

/** Uses up a right code, which confirms the address. `then` gets the account as it was before. */
async function withCode<Result>(
  services: Services,
  { email, code }: Guess,
  then: (tx: Tx, account: Account) => Promise<Result>,
): Promise<Result> {
  const giveBack = await spendTry(services, codeGuesses, email);
  const wrong = (): Refusal => Refusal.ofField('code', 'code_wrong');
  const result = await services.transact(async (tx) => {
    const found = await findAccount(tx, email);
    if (!found) throw wrong();
    const account = await lockAccount(tx, found.id);
    await tx.db
      .deleteFrom('emailCodes')
      .where('userId', '=', account.id)
      .where('codeHash', '=', sign(tx.settings, 'code', account.email, code))
      .where('expiresAt', '>', tx.clock.now())
      .returning('userId')
      .executeTakeFirstOrThrow(wrong);
    await updateAccount(tx, account.id, { emailConfirmedAt: tx.clock.now() });
    return then(tx, account);
  });
  await giveBack();
  return result;
}

export async function confirmEmail(
  services: Services,
  userId: string,
  code: string,
): Promise<Account> {
  const { email } = await readAccount(services, userId);
  return withCode(services, { email, code }, (tx) => readAccount(tx, userId));
}

async function takeOver(
  tx: Tx,
  { id: userId, role, emailConfirmedAt }: Account,
  passwordHash: string | null,
): Promise<Served<SignedIn>> {
  if (role === 'baker' && !emailConfirmedAt) {
    await enqueue(tx, BAKER_TAKEN_OVER_JOB, { bakerId: userId, takenOverAt: tx.clock.now() });
  }
  await endAllSessions(tx, userId);
  return startSession(tx, await updateAccount(tx, userId, { passwordHash }));
}

/** Whoever registered an address that isn't theirs loses the account to its owner here. */
export function loginWithCode(services: Services, guess: Guess): Promise<Served<SignedIn>> {
  return withCode(services, guess, (tx, account) =>
    account.emailConfirmedAt ? startSession(tx, account) : takeOver(tx, account, null),
  );
}

export async function resetPassword(
  services: Services,
  guess: Guess & { password: string },
): Promise<Served<SignedIn>> {
  const passwordHash = await hashPassword(guess.password);
  return withCode(services, guess, (tx, account) => takeOver(tx, account, passwordHash));
}
