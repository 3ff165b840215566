import { setTimeout as pause } from 'node:timers/promises';
import type { Market } from './market';

export const mailsTo = (market: Market, email: string) =>
  market.standIns.mailbox.mails.filter((mail) => mail.to === email);

/** Gives the code in the mail that `ask` causes. */
export async function mailedCode(
  market: Market,
  email: string,
  ask: () => Promise<unknown> = () => market.visitor.requestCode({ email }),
) {
  const codes = () =>
    mailsTo(market, email).flatMap((mail) => /code is (\d{6})/.exec(mail.text)?.[1] ?? []);
  const before = codes().length;
  await ask();
  for (let waited = 0; waited < 15_000; waited += 25) {
    if (codes().length > before) return codes().at(-1)!;
    await pause(25);
  }
  throw new Error(`No code reached ${email}.`);
}
