import type { FastifyPluginAsync } from 'fastify';
import { diskFileStore } from '../../server/adapters/disk';
import { smtpMailer } from '../../server/adapters/smtp';
import type { Providers } from '../../server/src/providers';
import { sketchImageGenerator } from './imageGenerator';
import { startMailbox, type Mailbox } from './mailbox';

export interface StandIns {
  providers: Providers;
  mailbox: Mailbox;
  /** The pages that the real providers would host. */
  pages: FastifyPluginAsync;
  close(): Promise<void>;
}

export async function startStandIns(mediaDir: string): Promise<StandIns> {
  const mailbox = await startMailbox();
  return {
    providers: {
      files: diskFileStore(mediaDir),
      imageGenerator: sketchImageGenerator,
      mailer: smtpMailer({ url: mailbox.smtpUrl, from: 'Cake Market <hello@example.com>' }),
    },
    mailbox,
    async pages(http) {
      await http.register(mailbox.pages);
    },
    close: () => mailbox.close(),
  };
}
