import { SECOND } from '@cake-market/contract';
import { waitUntil } from '../../dev/waitUntil';
import type { Market } from './market';

export const mailsTo = (market: Market, email: string) =>
  market.standIns.mailbox.mails.filter((mail) => mail.to === email);

const MAIL_TIMEOUT = 15 * SECOND;

/** Returns the code in the mail that `requestCode` causes. */
export async function mailedCode(
  market: Market,
  email: string,
  requestCode: () => Promise<unknown> = () => market.visitor.requestCode({ email }),
) {
  const listCodes = () =>
    mailsTo(market, email).flatMap((mail) => /code is (\d{6})/.exec(mail.text)?.[1] ?? []);
  const previousCount = listCodes().length;
  await requestCode();
  return waitUntil(
    `a code reaches ${email}`,
    () => listCodes().slice(previousCount).at(-1),
    MAIL_TIMEOUT,
  );
}
