import { SECOND } from '@cake-market/contract';
import { createTransport } from 'nodemailer';
import type { Mailer } from '../src/providers';

const TIMEOUT = 15 * SECOND;

export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return {
    async send(mail) {
      await transport
        .sendMail({ ...mail, from })
        .catch((error: { code?: string; responseCode?: number }) => {
          // The mail server's own words quote the recipient, which must stay out of logs and job rows.
          throw new Error(`Mail was not sent: ${error.code} ${error.responseCode ?? ''}`);
        });
    },
  };
}
