import { expect, onTestFinished, test } from 'vitest';
import { startMailbox } from '../../dev/stand-ins/mailbox';
import { createSmtpMailer } from '../../server/adapters/smtp';

test('a password is not sent to a server without STARTTLS', async () => {
  const mailbox = await startMailbox();
  onTestFinished(() => mailbox.close());
  const url = mailbox.smtpUrl.replace('//', '//user:password@');
  const mailer = createSmtpMailer({ url, from: 'hello@example.com' });

  const mail = { to: 'sample@example.com', subject: 'Sample', text: 'Sample' };
  await expect(mailer.send(mail)).rejects.toThrow('ETLS');
});
