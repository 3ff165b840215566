import { defineWords } from '@cake-market/contract';
import type { Services } from '../../platform/services';
import { refuseTakenEmail, withPassword } from './passwords';
import { updateAccount, type Account } from './users';

const t = defineWords('emailChangeMail', {
  subject: 'Your Cake Market e-mail address changed',
  text: 'Your account now uses another e-mail address, and we no longer write to this one.\n\nIf this wasn’t you, contact us at once: {{url}}',
});

/** Not a job, because a job row must not hold the previous address. A failure is only logged. */
async function mailPreviousAddress(
  { providers, settings, log }: Services,
  { email, language }: Account,
): Promise<void> {
  const params = { url: `${settings.publicUrl}/about` };
  await providers.mailer
    ?.send({
      to: email,
      subject: t('subject', params, language),
      text: t('text', params, language),
    })
    .catch((err: unknown) => log.error({ err }, 'The e-mail change notice was not sent'));
}

export async function changeEmail(
  services: Services,
  userId: string,
  { email, currentPassword }: { email: string; currentPassword: string },
): Promise<Account> {
  const { previous, updated } = await withPassword(
    services,
    userId,
    currentPassword,
    async (tx, account) => {
      const changes = account.email === email ? {} : { email, emailConfirmedAt: null };
      return {
        previous: account,
        updated: await updateAccount(tx, userId, changes).catch(refuseTakenEmail),
      };
    },
  );
  if (previous.emailConfirmedAt && previous.email !== email)
    await mailPreviousAddress(services, previous);
  return updated;
}
