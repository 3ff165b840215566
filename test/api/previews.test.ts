import { randomUUID } from 'node:crypto';
import {
  atBusinessHour,
  businessDay,
  DAY,
  GENERATION_TIMEOUT,
  GENERATIONS_PER_DAY,
} from '@cake-market/contract';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { waitForGeneration } from '../../dev/waitForGeneration';
import { generationJob } from '../../server/src/features/designs/generationJob';
import { reserveGeneration } from '../../server/src/features/designs/quota';
import { expectRefusal, listenAs, listErrorCodes, marketForFile } from '../support/api';
import { sampleCake } from '../support/journey';
import { newCustomer, type Person } from '../support/people';
import { blankPicture } from '../support/pictures';
import { runGeneration } from '../support/previews';

const png = await blankPicture(16, 16).png().toBuffer();
const generate = vi.fn();
const market = await marketForFile({ providers: { imageGenerator: { generate } } });

let customer: Person;
let id: string;

const saveDesign = (fields = {}) => customer.saveDesign({ id, ...sampleCake, ...fields });
const getRemainingCount = async () => (await customer.getPreviewQuota()).remainingCount;
const setBusinessHour = (hour) =>
  market.clock.set(atBusinessHour(businessDay(market.clock.now()), hour));

/** Creates the state that a server crash leaves: a running generation with no job. */
const reserveWithoutJob = () =>
  market.services.transact((tx) => reserveGeneration(tx, customer.id, id));

/** Starts a generation whose provider call is pending, and returns a function that resolves it. */
async function startPendingGeneration() {
  let resolveCall;
  generate.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  await customer.generatePreviews({ id });
  await expect.poll(() => generate.mock.calls.length).toBe(1);
  return () => resolveCall([png]);
}

function overrideProperty(target, key, value) {
  const originalValue = target[key];
  target[key] = value;
  onTestFinished(() => void (target[key] = originalValue));
}

beforeEach(async () => {
  generate.mockReset().mockResolvedValue([png, png]);
  // A new business day resets the site-wide count.
  market.clock.advance(DAY);
  setBusinessHour(12);
  customer = await newCustomer(market);
  id = randomUUID();
  await saveDesign();
});

describe('generation', () => {
  test('saves the previews and selects the first', async () => {
    const design = await runGeneration(customer, id);
    expect(design).toMatchObject({ generation: { state: 'done' }, selectedPreview: 0 });
    expect(design.previews).toHaveLength(2);
  });

  test('keeps at most four previews', async () => {
    generate.mockResolvedValue(Array(5).fill(png));
    expect((await runGeneration(customer, id)).previews).toHaveLength(4);
  });

  test('rejects an incomplete design', async () => {
    await saveDesign({ flavor: '' });
    await expectRefusal(customer.generatePreviews({ id }), 'design_incomplete');
  });

  test.each(['theme', 'message', 'flavor', 'customShape'])(
    'rejects a blocked word in %s',
    async (field) => {
      await saveDesign({ shape: 'custom', customShape: 'star', [field]: 'nazi flag' });
      await expectRefusal(customer.generatePreviews({ id }), 'theme_refused');
    },
  );

  test('a blocked word saved after the request never reaches the provider', async () => {
    const generationId = await reserveWithoutJob();
    await saveDesign({ theme: 'nazi flag' });
    await generationJob.run(market.services, { generationId });
    expect((await customer.getDesign({ id })).generation.state).toBe('refused');
    expect(generate).not.toHaveBeenCalled();
  });

  test('is unavailable without a provider', async () => {
    overrideProperty(market.services.providers, 'imageGenerator', undefined);
    await expectRefusal(customer.generatePreviews({ id }), 'previews_unavailable');
  });
});

describe('selection', () => {
  test('rejects an image that is not one of the previews', async () => {
    await runGeneration(customer, id);
    await expectRefusal(customer.selectPreview({ id, imageId: randomUUID() }), 'not_found');
  });

  test.each([
    [{ shape: 'heart' }, null],
    [{ notes: 'Less sugar' }, 0],
  ])('after the edit %j the selection is %s', async (fields, expectedIndex) => {
    await runGeneration(customer, id);
    expect((await saveDesign(fields)).selectedPreview).toBe(expectedIndex);
  });

  test('nothing is selected if the appearance changed during the generation', async () => {
    const resolveCall = await startPendingGeneration();
    await saveDesign({ shape: 'heart' });
    resolveCall();
    expect(await waitForGeneration(customer, id)).toMatchObject({
      generation: { state: 'done' },
      selectedPreview: null,
    });
  });
});

describe('quota', () => {
  test('parallel requests make exactly the daily limit of provider calls', async () => {
    const designs = await Promise.all(
      Array.from({ length: GENERATIONS_PER_DAY + 3 }, () => saveDesign({ id: randomUUID() })),
    );
    const errorCodes = await listErrorCodes(
      designs.map((design) => runGeneration(customer, design.id)),
    );
    expect(errorCodes).toEqual(Array(3).fill('generation_limit_reached'));
    expect(generate).toHaveBeenCalledTimes(GENERATIONS_PER_DAY);
  });

  test('a repeated request during a generation reserves nothing more', async () => {
    const resolveCall = await startPendingGeneration();
    await customer.generatePreviews({ id });
    resolveCall();
    expect(await getRemainingCount()).toBe(GENERATIONS_PER_DAY - 1);
  });

  test('resets at midnight in India', async () => {
    setBusinessHour(23);
    await runGeneration(customer, id);
    setBusinessHour(24);
    expect(await getRemainingCount()).toBe(GENERATIONS_PER_DAY);
  });

  test('deleting the design does not restore quota', async () => {
    await runGeneration(customer, id);
    await customer.deleteDesign({ id });
    expect(await getRemainingCount()).toBe(GENERATIONS_PER_DAY - 1);
  });

  test.each([
    ['an error', 'failed', () => Promise.reject(new Error('status=500'))],
    ['no images', 'failed', () => Promise.resolve([])],
    ['an undecodable image', 'failed', () => Promise.resolve([Buffer.from('text')])],
    ['a moderation refusal', 'refused', () => Promise.resolve('refused')],
  ])('%s ends as %s and is refunded', async (_, expectedState, implementation) => {
    generate.mockImplementation(implementation);
    expect((await runGeneration(customer, id)).generation.state).toBe(expectedState);
    expect(await getRemainingCount()).toBe(GENERATIONS_PER_DAY);
  });

  test('the site-wide cap counts another customer’s failed call', async () => {
    overrideProperty(market.services.settings, 'previewCallsPerDay', 1);
    generate.mockRejectedValue(new Error('status=500'));
    const otherCustomer = await newCustomer(market);
    const otherDesign = await otherCustomer.saveDesign({ id: randomUUID(), ...sampleCake });
    await runGeneration(otherCustomer, otherDesign.id);
    await expectRefusal(customer.generatePreviews({ id }), 'previews_unavailable');
  });
});

describe('timeout', () => {
  test('aborts a provider call at the deadline', async () => {
    generate.mockReturnValue(new Promise(() => {}));
    const generationId = await reserveWithoutJob();
    const { startedAt } = (await customer.getDesign({ id })).generation;
    const frozenClock = { now: () => new Date(Date.parse(startedAt) + GENERATION_TIMEOUT - 1) };
    await generationJob.run({ ...market.services, clock: frozenClock }, { generationId });
    const [, , signal] = generate.mock.calls[0];
    expect(signal.aborted).toBe(true);
    expect((await customer.getDesign({ id })).generation.state).toBe('timed_out');
  });

  test('discards a result that arrives after the deadline', async () => {
    generate.mockImplementation(async () => {
      market.clock.advance(GENERATION_TIMEOUT);
      return [png];
    });
    await generationJob.run(market.services, { generationId: await reserveWithoutJob() });
    expect(await customer.getDesign({ id })).toMatchObject({
      generation: { state: 'timed_out' },
      previews: [],
    });
  });

  test('a lost generation is refunded without a sweep', async () => {
    await reserveWithoutJob();
    market.clock.advance(GENERATION_TIMEOUT);
    expect(await getRemainingCount()).toBe(GENERATIONS_PER_DAY);
  });

  test('the sweep notifies the app of a lost generation', async () => {
    await reserveWithoutJob();
    await market.whileDown(() => market.clock.advance(GENERATION_TIMEOUT));
    const { hints } = await listenAs(market, customer);
    await market.sweep();
    await expect.poll(() => hints).toContainEqual(['designs']);
  });

  test('a retry succeeds after a timeout', async () => {
    await reserveWithoutJob();
    market.clock.advance(GENERATION_TIMEOUT);
    expect((await runGeneration(customer, id)).generation.state).toBe('done');
  });
});
