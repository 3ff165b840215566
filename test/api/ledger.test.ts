import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getBakerBalance, insertPosting } from '../../server/src/features/ledger/entries';
import { postPayout } from '../../server/src/features/ledger/postings';
import { refundOrder } from '../../server/src/features/payments/refunds';
import { marketForFile } from '../support/api';
import { orderIn } from '../support/journey';
import { getLedgerBalances, refundAsBaker, runOrderOperation } from '../support/payments';

const market = await marketForFile();
const { services } = market;

const createPayout = ({ baker }, amountMinor: number, id = randomUUID()) =>
  services.transact((tx) => postPayout(tx, { id, bakerId: baker.id, amountMinor }));

describe('the database', () => {
  test.each([
    'update ledger_entries set amount_minor = 1',
    'delete from ledger_entries',
    'truncate ledger_entries',
  ])('rejects "%s"', async (statement) => {
    await expect(services.pool.query(statement)).rejects.toThrow('append-only');
  });

  test('rejects an unbalanced posting', async () => {
    const posting = {
      kind: 'payout',
      sourceId: randomUUID(),
      amounts: { bank: 2, gateway: -1 },
    } as const;
    await expect(services.transact((tx) => insertPosting(tx, posting))).rejects.toThrow('sum to 0');
  });
});

describe('captures and refunds', () => {
  test('a capture is split into baker share, commission and gateway fee', async () => {
    expect(await getLedgerBalances(market, await orderIn(market, 'confirmed'))).toEqual({
      gateway: -1568_00,
      gateway_fees: -32_00,
      baker: 1450_00,
      commission: 150_00,
    });
  });

  test('a partial refund returns commission pro rata', async () => {
    const fixture = await orderIn(market, 'confirmed');
    await refundAsBaker(fixture, 400_00);
    expect(await getLedgerBalances(market, fixture)).toMatchObject({
      baker: 1087_50,
      commission: 112_50,
    });
  });

  test('uneven refunds of the whole total leave only the gateway fee', async () => {
    const fixture = await orderIn(market, 'confirmed', { terms: { priceMinor: 1099_10 } });
    for (const amountMinor of [1_01, 333_33, 7_77, 1_05]) await refundAsBaker(fixture, amountMinor);
    await runOrderOperation(market, fixture, refundOrder, { reason: 'operator' });
    await expect
      .poll(() => getLedgerBalances(market, fixture))
      .toEqual({ gateway: 23_98, gateway_fees: -23_98 });
  });

  test('the customer does not see the baker’s earnings', async () => {
    const { customer, order } = await orderIn(market, 'confirmed');
    expect((await customer.getOrderPayment({ orderId: order.id })).bakerEarningsMinor).toBeNull();
  });
});

describe('a payout', () => {
  test('posted twice debits the baker once', async () => {
    const fixture = await orderIn(market, 'confirmed');
    const payoutId = randomUUID();
    await createPayout(fixture, 1000_00, payoutId);
    await createPayout(fixture, 1000_00, payoutId);
    expect(await getBakerBalance(services, fixture.baker.id)).toBe(450_00);
  });

  test('followed by a refund leaves a negative balance', async () => {
    const fixture = await orderIn(market, 'confirmed');
    await createPayout(fixture, 1450_00);
    await refundAsBaker(fixture, 400_00);
    expect(await getBakerBalance(services, fixture.baker.id)).toBe(-362_50);
  });
});
