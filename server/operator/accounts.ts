import { randomBytes } from 'node:crypto';
import type { Command } from 'commander';
import { hashPassword } from '../src/features/accounts/passwords';
import { endAllSessions } from '../src/features/accounts/sessions';
import {
  findAccount,
  lockAccount,
  updateAccount,
  type Account,
} from '../src/features/accounts/users';
import type { Services, Tx } from '../src/platform/services';
import { parseEmail } from './arguments';
import { recordAction } from './audit';
import { CommandError, type OperatorContext } from './context';
import { getAccountByEmail } from './lookups';
import { suspendAccount } from './suspension';

function changeAccount(
  services: Services,
  command: string,
  email: string,
  applyChange: (tx: Tx, account: Account) => Promise<unknown>,
): Promise<void> {
  return services.transact(async (tx) => {
    const { id } = await getAccountByEmail(tx, email);
    await applyChange(tx, await lockAccount(tx, id));
    await recordAction(tx, command, { id });
  });
}

/** Returns the new password. */
async function recoverAccount(
  services: Services,
  email: string,
  newEmail = email,
): Promise<string> {
  const password = randomBytes(12).toString('base64url');
  const passwordHash = await hashPassword(password);
  await changeAccount(services, 'accounts recover', email, async (tx, { id }) => {
    await endAllSessions(tx, id);
    await updateAccount(tx, id, { passwordHash });
    if (newEmail === email) return;
    if (await findAccount(tx, newEmail)) throw new CommandError(`${newEmail} is already in use.`);
    await updateAccount(tx, id, { email: newEmail, emailConfirmedAt: null });
  });
  return password;
}

export function addAccountCommands(program: Command, { services, output }: OperatorContext): void {
  const accounts = program.command('accounts').description('suspend, restore and recover accounts');
  const addCommand = (name: string, description: string): Command =>
    accounts
      .command(name)
      .description(description)
      .argument('<email>', 'account e-mail address', parseEmail);

  addCommand(
    'suspend',
    'block sign-in, expire quotes, hold payouts and refund a baker’s open orders',
  ).action(async (email: string) => {
    await changeAccount(services, 'accounts suspend', email, suspendAccount);
    output.log(`${email} is suspended.`);
  });
  addCommand('restore', 'end a suspension').action(async (email: string) => {
    await changeAccount(services, 'accounts restore', email, (tx, { id }) =>
      updateAccount(tx, id, { suspendedAt: null }),
    );
    output.log(`${email} is restored.`);
  });
  addCommand(
    'confirm',
    'mark an e-mail address as confirmed, for a site that sends no mail',
  ).action(async (email: string) => {
    await changeAccount(services, 'accounts confirm', email, (tx, { id }) =>
      updateAccount(tx, id, { emailConfirmedAt: tx.clock.now() }),
    );
    output.log(`${email} is confirmed.`);
  });
  addCommand('recover', 'end all sessions and set a random password')
    .argument('[new-email]', 'replacement for a lost e-mail address', parseEmail)
    .action(async (email: string, newEmail?: string) => {
      output.log(`New password: ${await recoverAccount(services, email, newEmail)}`);
    });
}
