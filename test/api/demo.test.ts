import { orderStatuses, type Role } from '@cake-market/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createScratchDatabase, runStatement, seedEmptyDatabase } from '../../dev/databases';
import { DEMO_PASSWORD, demoEmails } from '../../dev/demo/accounts';
import { demoBakery, otherCityBakeries } from '../../dev/demo/bakeries';
import { seedDemoData } from '../../dev/demo/seed';
import { httpClient } from '../../dev/httpClient';
import { marketForFile } from '../support/api';

const market = await marketForFile({ seed: seedDemoData });
// `npm run dev` runs the sweeps, which must not undo any of the states.
await market.sweep();

async function signInAs(role: Role) {
  const { token } = await market.visitor.login({
    email: demoEmails[role],
    password: DEMO_PASSWORD,
  });
  return httpClient(market.url, token);
}

const customer = await signInAs('customer');

describe('demo data', () => {
  test('the customer has one order in each status', async () => {
    const { items } = await customer.listOrders({});
    expect(items.map(({ status }) => status).toSorted()).toEqual(orderStatuses.toSorted());
  });

  test('three bakers have an open quote for one design with previews', async () => {
    const { items } = await customer.listConversations({});
    const quoteIds = items.flatMap(({ latestQuoteId }) => latestQuoteId ?? []);
    const quotes = await Promise.all(quoteIds.map((id) => customer.getQuote({ id })));
    const designIds = quotes
      .filter(({ status }) => status === 'open')
      .map(({ design }) => design.designId);

    expect(designIds).toEqual(Array(3).fill(designIds[0]));
    expect((await customer.getDesign({ id: designIds[0] })).previews).toHaveLength(4);
  });

  test.each([
    { locality: demoBakery.locality, bakerCount: 4 },
    ...otherCityBakeries.map(({ locality }) => ({ locality, bakerCount: 1 })),
  ])('$locality has $bakerCount reviewed bakers', async ({ locality, bakerCount }) => {
    const [{ lat, lon }] = (await customer.searchPlaces({ q: locality })).items;
    const { items } = await customer.searchBakers({ lat, lon });
    expect(items.filter(({ ratingCount }) => ratingCount > 0)).toHaveLength(bakerCount);
  });

  test('the rider has open jobs and a history', async () => {
    const rider = await signInAs('delivery');
    expect((await rider.listOrders({ open: true })).items).toHaveLength(4);
    expect((await rider.listOrders({ open: false })).items).not.toHaveLength(0);
  });

  test('the baker has pending, payable and paid earnings over several months', async () => {
    const baker = await signInAs('baker');
    const { pendingMinor, payableMinor, paidMinor, months } = await baker.getEarnings();
    expect(Math.min(pendingMinor, payableMinor, paidMinor)).toBeGreaterThan(0);
    expect(months.filter(({ amountMinor }) => amountMinor > 0).length).toBeGreaterThan(3);
  });
});

describe('seedEmptyDatabase', () => {
  async function createEmptyDatabase() {
    const database = await createScratchDatabase();
    onTestFinished(() => database.drop());
    return database.url;
  }

  test('an interrupted seed starts over on the next run', async () => {
    const url = await createEmptyDatabase();
    const interruptedRun = seedEmptyDatabase(url, async (stagingUrl) => {
      await runStatement(stagingUrl, 'create table first_run ()');
      throw new Error('Interrupted');
    });
    await expect(interruptedRun).rejects.toThrow('Interrupted');

    await seedEmptyDatabase(url, async (stagingUrl) => {
      await runStatement(stagingUrl, 'create table second_run ()');
    });

    const { rows } = await runStatement(url, 'select relname from pg_stat_user_tables');
    expect(rows).toEqual([{ relname: 'second_run' }]);
  });

  test('a database that has a table is not seeded', async () => {
    const url = await createEmptyDatabase();
    await runStatement(url, 'create table existing ()');
    const seed = vi.fn();

    await seedEmptyDatabase(url, seed);

    expect(seed).not.toHaveBeenCalled();
  });
});
