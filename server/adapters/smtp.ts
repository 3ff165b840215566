import { SECOND } from '@cake-market/contract';
import { createTransport } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import type { Mailer } from '../src/providers';

const TIMEOUT = 15 * SECOND;
const MAX_ENCODED_WORD_LENGTH = 52;

/** Nodemailer sends ASCII unchanged, so a mail app would decode an RFC 2047 word in a user's name. */
function escapeSubject(subject: string): string {
  return subject.includes('=?') ? encodeWord(subject, 'B', MAX_ENCODED_WORD_LENGTH) : subject;
}

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    // Otherwise `smtp://` sends the password in clear text to a server that offers no STARTTLS.
    requireTLS: new URL(url).password !== '',
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return {
    async send(mail) {
      await transport
        .sendMail({ ...mail, from, subject: escapeSubject(mail.subject) })
        .catch((error: { code?: string; responseCode?: number }) => {
          // The mail server's own words quote the recipient, which must stay out of logs and job rows.
          throw new Error(`Mail was not sent: ${error.code} ${error.responseCode ?? ''}`);
        });
    },
  };
}
