import { HOUR, later, MINUTE } from '@cake-market/contract';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { features } from '../../server/src/features';
import { PROVIDER_BATCH_SIZE } from '../../server/src/features/payments/provider';
import { startSweeps } from '../../server/src/platform/sweeps';
import { marketForFile } from '../support/api';
import { answerPayPage, orderIn } from '../support/journey';
import { getOrderStatus, runSweepsAfter, startCheckout } from '../support/payments';

// The injected faults are logged as errors.
const market = await marketForFile({ settings: { sweepInterval: 100, logLevel: 'silent' } });
const { provider } = market.standIns.payments;
afterEach(() => vi.restoreAllMocks());

const closedLink = { isOpen: false, captures: [] };

describe('the sweep timers', () => {
  const featureSweeps = features.flatMap((feature) => feature.sweeps ?? []);

  function startSweepsForTest(sweeps) {
    const runner = startSweeps(market.services, sweeps);
    onTestFinished(() => runner.stop());
    return runner;
  }

  test('confirm a payment with no return and no webhook', async () => {
    const checkout = await startCheckout(market);
    await answerPayPage(checkout.url, 'succeed');
    startSweepsForTest(featureSweeps);
    await expect.poll(() => getOrderStatus(checkout)).toBe('confirmed');
  });

  test('run the other sweeps while the payment provider does not answer', async () => {
    await startCheckout(market);
    const unpaidOrder = await orderIn(market, 'pending_payment');
    let sendResponse;
    const response = new Promise((resolve) => (sendResponse = resolve));
    const verifyPayment = vi.spyOn(provider, 'verifyPayment').mockReturnValue(response);
    startSweepsForTest(featureSweeps);
    onTestFinished(() => sendResponse(closedLink));
    await expect.poll(() => verifyPayment).toHaveBeenCalled();

    market.clock.advance(30 * MINUTE);

    await expect.poll(() => getOrderStatus(unpaidOrder)).toBe('cancelled');
  });

  test('repeat a sweep that failed', async () => {
    const sweep = vi.fn().mockRejectedValue(new Error('Injected fault'));
    startSweepsForTest([sweep]);
    await expect.poll(() => sweep.mock.calls.length).toBeGreaterThan(1);
  });

  test('stop after the running batch of a backlog', async () => {
    let finishBatch;
    const sweep = vi.fn(() => new Promise((resolve) => (finishBatch = resolve)));
    const runner = startSweepsForTest([sweep]);
    await expect.poll(() => finishBatch).toBeDefined();

    const stopped = runner.stop();
    finishBatch({ hasMore: true });
    await stopped;

    expect(sweep).toHaveBeenCalledOnce();
  });
});

describe('polling closed attempts', () => {
  const BACKLOG_SIZE = 3 * PROVIDER_BATCH_SIZE + 1;

  /** Inserts due attempts that are two hours old. Returns their refs, sorted. */
  async function insertDueAttempts(count: number) {
    const { order } = await orderIn(market, 'confirmed');
    const refs = Array.from({ length: count }, (_, index) => `${order.id}-${index}`);
    const now = market.clock.now();
    const rows = refs.map((providerRef) => ({
      orderId: order.id,
      providerRef,
      returnUrl: '',
      isOpen: false,
      createdAt: later(now, -2 * HOUR),
      nextCheckAt: now,
    }));
    await market.services.db.insertInto('paymentAttempts').values(rows).execute();
    return refs.toSorted();
  }

  const listPolledRefs = (verifyPayment, refs: string[]) =>
    verifyPayment.mock.calls
      .flat()
      .filter((ref) => refs.includes(ref))
      .toSorted();

  test('concurrent sweeps poll each attempt of a backlog once', async () => {
    const refs = await insertDueAttempts(BACKLOG_SIZE);
    const verifyPayment = vi.spyOn(provider, 'verifyPayment').mockResolvedValue(closedLink);
    await Promise.all([market.sweep(), market.sweep()]);
    expect(listPolledRefs(verifyPayment, refs)).toEqual(refs);
  });

  test('failing attempts do not block the rest of a backlog', async () => {
    const refs = await insertDueAttempts(BACKLOG_SIZE);
    const verifyPayment = vi.spyOn(provider, 'verifyPayment');
    verifyPayment.mockRejectedValue(new Error('Injected fault'));
    await market.sweep();
    expect(listPolledRefs(verifyPayment, refs)).toEqual(refs);
  });

  test.each([
    [59, 1],
    [61, 2],
  ])('a two-hour-old attempt has, %i minutes later, %i polls', async (minutes, expectedCount) => {
    const refs = await insertDueAttempts(1);
    const verifyPayment = vi.spyOn(provider, 'verifyPayment').mockResolvedValue(closedLink);
    await market.sweep();
    await runSweepsAfter(market, minutes * MINUTE);
    expect(listPolledRefs(verifyPayment, refs)).toHaveLength(expectedCount);
  });
});
