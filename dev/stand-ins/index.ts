import { join } from 'node:path';
import type { FastifyPluginAsync } from 'fastify';
import { diskFileStore } from '../../server/adapters/disk';
import { createSmtpMailer } from '../../server/adapters/smtp';
import type { Providers } from '../../server/src/providers';
import { sketchImageGenerator } from './imageGenerator';
import { startMailbox, type Mailbox } from './mailbox';
import { createPaymentPages } from './paymentPages';
import { createPaymentStandIn, type PaymentStandIn } from './payments';

export interface StandIns {
  providers: Providers;
  mailbox: Mailbox;
  payments: PaymentStandIn;
  /** The pages that the real providers would host. */
  pages: FastifyPluginAsync;
  close(): Promise<void>;
}

export async function startStandIns(mediaDir: string): Promise<StandIns> {
  const mailbox = await startMailbox();
  const payments = createPaymentStandIn(join(mediaDir, '.stand-ins'));
  return {
    providers: {
      files: diskFileStore(mediaDir),
      imageGenerator: sketchImageGenerator,
      mailer: createSmtpMailer({ url: mailbox.smtpUrl, from: 'Cake Market <hello@example.com>' }),
      payments: payments.provider,
    },
    mailbox,
    payments,
    async pages(http) {
      await http.register(mailbox.pages);
      await http.register(createPaymentPages(payments));
    },
    close: () => mailbox.close(),
  };
}
