import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import escapeHtml from 'escape-html';
import type { FastifyPluginAsync } from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/src/providers';
import { sendPage } from './page';

export const MAILBOX_PATH = '/stand-ins/mailbox';

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: Mail[];
  pages: FastifyPluginAsync;
  close(): Promise<void>;
}

function showMail({ to, subject, text }: Mail): string {
  return `<article><h2>${escapeHtml(subject)}</h2><small>To ${escapeHtml(to)}</small><pre>${escapeHtml(text)}</pre></article>`;
}

/** A real SMTP server that keeps what it gets and delivers nothing. */
export async function startMailbox(): Promise<Mailbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done): void {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        done();
      }, done);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    async pages(http) {
      http.get(MAILBOX_PATH, { schema: { hide: true } }, (_request, reply) =>
        sendPage(
          reply,
          'Stand-in mailbox',
          mails.toReversed().map(showMail).join('') || '<p>No mail yet.</p>',
        ),
      );
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
