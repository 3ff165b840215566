import { DAY } from '@cake-market/contract';
import { orderIn } from './journey';
import { mailedCode } from './mail';
import type { Market } from './market';
import { runOperator } from './operator';
import { newBaker, PASSWORD, type Person } from './people';

/** The baker's share of the sample order: ₹1,500 less 10% commission, plus the ₹100 fee. */
export const SAMPLE_EARNINGS_MINOR = 1450_00;

export const sampleUpiDestination = {
  method: 'upi',
  holderName: 'Sample Baker',
  upiId: 'sample@okbank',
  currentPassword: PASSWORD,
} as const;

export async function createConfirmedBaker(market: Market) {
  const baker = await newBaker(market);
  await baker.confirmEmail({ code: await mailedCode(market, baker.email) });
  return baker;
}

/** Delivers an order and advances the clock until its earnings can be paid out. */
export async function createPayableOrder(market: Market) {
  const baker = await createConfirmedBaker(market);
  await baker.savePayoutDestination(sampleUpiDestination);
  const delivered = await orderIn(market, 'delivered', { baker });
  market.clock.advance(8 * DAY);
  return delivered;
}

/** Returns the payout number. */
export async function reservePayout(market: Market, baker: Person) {
  const { text } = await runOperator(market, 'payouts', 'reserve', baker.email);
  return Number(/^Payout (\d+)/.exec(text)[1]);
}

export async function payBaker(market: Market, baker: Person) {
  const payoutNumber = await reservePayout(market, baker);
  await runOperator(market, 'payouts', 'record', payoutNumber, `UTR000${payoutNumber}`);
}
