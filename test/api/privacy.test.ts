import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { DAY, MINUTE } from '@cake-market/contract';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { tablePolicies } from '../../server/src/features/privacy/policies';
import { expectRefusal, marketForFile } from '../support/api';
import { createPayableOrder, payBaker } from '../support/earnings';
import { orderIn, sampleCake, sharedDesign } from '../support/journey';
import { createMarkedData } from '../support/markedData';
import { marks, type MarkedOrder } from '../support/markedData/marks';
import { newBaker, newCustomer, PASSWORD, type Person } from '../support/people';
import { uploadSmallPhoto } from '../support/pictures';

const market = await marketForFile();

async function listTables() {
  const { rows } = await market.services.pool.query(
    `select table_schema as schema, table_name as name from information_schema.tables
     where table_schema in ('public', 'graphile_worker') and table_name not like 'kysely%'`,
  );
  return rows;
}

async function listTablesContaining(value: string | number) {
  const tableNames = [];
  for (const { schema, name } of await listTables()) {
    const query = `select from ${schema}.${name} as record where record::text ilike $1`;
    const { rowCount } = await market.services.pool.query(query, [`%${value}%`]);
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}

async function listFilesOfImages(imageIds: string[]) {
  const paths = await readdir(market.mediaDir, { recursive: true });
  return paths.filter((path) => imageIds.some((id) => path.includes(id)));
}

async function exportData(person: Person) {
  return JSON.parse((await person.exportMyData()).json);
}

async function advanceAndSweep(milliseconds: number) {
  market.clock.advance(milliseconds);
  await market.sweep();
}

async function eraseAccount(person: Person) {
  await person.requestDeletion();
  await advanceAndSweep(30 * DAY);
}

async function isErased({ id }: Person) {
  const user = await market.services.db
    .selectFrom('users')
    .select('erasedAt')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return user.erasedAt !== null;
}

test('every table has an erasure policy', async () => {
  const tableNames = (await listTables())
    .filter(({ schema }) => schema === 'public')
    .map(({ name }) => name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()));
  expect(new Set(Object.keys(tablePolicies))).toEqual(new Set(tableNames));
});

const markedRoles = Object.keys(marks);

describe.each(markedRoles)('erasing a %s', (role) => {
  let exportedData;
  let imageIds: string[];

  beforeAll(async () => {
    const marked = await createMarkedData(market);
    const person = marked[role];
    exportedData = await exportData(person);
    imageIds = exportedData.images.map(({ id }) => id);
    expect(await listTablesContaining(marks[role].text)).toContain('users');
    expect(await listFilesOfImages(imageIds)).not.toEqual([]);
    await eraseAccount(person);
    // The next run uses the same marks, so the teardown erases the other participants.
    return async () => {
      const otherRoles = markedRoles.filter((otherRole) => otherRole !== role);
      await Promise.all(otherRoles.map((otherRole) => marked[otherRole].requestDeletion()));
      await advanceAndSweep(30 * DAY);
    };
  });

  test.each(Object.values(marks[role]))('leaves %s in no table', async (mark) => {
    expect(await listTablesContaining(mark)).toEqual([]);
  });

  test('leaves none of her files', async () => {
    expect(await listFilesOfImages(imageIds)).toEqual([]);
  });

  test('the export before it has her phone number and nobody else’s', () => {
    const phones = JSON.stringify(exportedData).match(/\+91\d{10}/g);
    expect(new Set(phones)).toEqual(new Set([marks[role].phone]));
  });

  test('the export before it has no credentials', () => {
    expect(JSON.stringify(exportedData)).not.toMatch(/argon2|Hash"|PushToken/);
  });
});

describe('after a customer is erased', () => {
  let marked: MarkedOrder;
  let orderPhotoIds: string[];

  beforeAll(async () => {
    marked = await createMarkedData(market);
    const { readyPhoto, deliveryPhoto } = await marked.baker.getOrder({ id: marked.orderId });
    orderPhotoIds = [readyPhoto.id, deliveryPhoto.id];
    await eraseAccount(marked.customer);
  });

  test('the baker’s order keeps its amount and status', async () => {
    expect(await marked.baker.getOrder({ id: marked.orderId })).toMatchObject({
      status: 'delivered',
      totalMinor: 1600_00,
      customer: { name: null },
      design: null,
      address: null,
    });
  });

  test('the quote loses the food safety answers, which reveal her allergies', async () => {
    const { quoteId } = await marked.baker.getOrder({ id: marked.orderId });
    expect(await marked.baker.getQuote({ id: quoteId })).toMatchObject({ foodSafety: null });
  });

  test('the photos that others took of her cake are deleted', async () => {
    expect(await listFilesOfImages(orderPhotoIds)).toEqual([]);
  });

  test('the chat keeps only the baker’s messages', async () => {
    const { items } = await marked.baker.listMessages({ conversationId: marked.conversationId });
    expect(new Set(items.map(({ senderId }) => senderId))).toEqual(new Set([marked.baker.id]));
  });

  test('her star rating stays', async () => {
    const { items } = await market.visitor.listReviews({ bakerId: marked.baker.id });
    expect(items).toMatchObject([{ rating: 4, text: '', authorName: null }]);
  });

  test('her e-mail address can register again', async () => {
    const { email, id } = marked.customer;
    const { user } = await market.visitor.register({ email, password: PASSWORD, role: 'baker' });
    expect(user.id).not.toBe(id);
  });
});

test('a customer’s order stays readable after its baker is erased', async () => {
  const { customer, baker, order } = await orderIn(market, 'cancelled');
  await eraseAccount(baker);
  expect(await customer.getOrder({ id: order.id })).toMatchObject({
    baker: { name: null },
    bakerPhone: null,
  });
});

test('the FSSAI number of an erased baker leaves her orders', async () => {
  const fssaiNumber = '21500000000777';
  const baker = await newBaker(market, { fssaiNumber });
  await orderIn(market, 'cancelled', { baker });
  await eraseAccount(baker);
  expect(await listTablesContaining(fssaiNumber)).toEqual([]);
});

test.each(['design', 'design copy'])(
  'a deleted portfolio photo is removed with the erased %s that last used it',
  async (usage) => {
    const [customer, baker] = [await newCustomer(market), await newBaker(market)];
    const imageId = await uploadSmallPhoto(baker);
    await baker.savePortfolioItem({ imageId });
    const cake = { ...sampleCake, referencePhotoIds: [imageId] };
    if (usage === 'design') {
      await customer.saveDesign({ id: randomUUID(), ...cake });
    } else {
      const { design } = await sharedDesign(market, { customer, baker, cake });
      await customer.saveDesign({ id: design.id, referencePhotoIds: [] });
    }
    await baker.deletePortfolioItem({ imageId });
    await market.sweep();

    await eraseAccount(customer);

    expect(await listFilesOfImages([imageId])).toEqual([]);
  },
);

test('a delivered order of an erased baker asks for no review', async () => {
  const { customer, baker, order } = await orderIn(market, 'delivered');
  await baker.refundOrder({ orderId: order.id, id: randomUUID(), amountMinor: order.totalMinor! });
  await eraseAccount(baker);
  expect((await customer.getOrder({ id: order.id })).actions).toEqual([]);
});

describe('the grace period', () => {
  test('lasts 30 days from the first request', async () => {
    const customer = await newCustomer(market);
    await customer.requestDeletion();
    await advanceAndSweep(30 * DAY - MINUTE);
    await customer.requestDeletion();
    expect(await isErased(customer)).toBe(false);
    await advanceAndSweep(MINUTE);
    expect(await isErased(customer)).toBe(true);
  });

  test('also ends while the server is down', async () => {
    const customer = await newCustomer(market);
    await customer.requestDeletion();
    await market.whileDown(() => market.clock.advance(31 * DAY));
    await market.sweep();
    await expectRefusal(customer.getMe(), 'signed_out');
  });

  test('allows the request to be undone', async () => {
    const customer = await newCustomer(market);
    await customer.requestDeletion();
    await advanceAndSweep(29 * DAY);
    await customer.undoDeletion();
    await advanceAndSweep(2 * DAY);
    expect(await customer.getMe()).toMatchObject({ deletionRequestedAt: null });
  });

  test('allows no new business', async () => {
    const customer = await newCustomer(market);
    const baker = await newBaker(market);
    await baker.requestDeletion();
    await expectRefusal(customer.openConversation({ bakerId: baker.id }), 'no_new_business');
  });
});

describe('erasure waits', () => {
  test('for an open order', async () => {
    const { customer, rider, order } = await orderIn(market, 'picked_up');
    await eraseAccount(customer);
    expect(await isErased(customer)).toBe(false);
    await rider.moveOrder({ id: order.id, status: 'delivered' });
    await market.sweep();
    expect(await isErased(customer)).toBe(true);
  });

  test('for a pending refund', async () => {
    market.standIns.payments.setRefundOutcome('pending');
    onTestFinished(() => market.standIns.payments.setRefundOutcome('completed'));
    const { customer, baker, order } = await orderIn(market, 'delivered');
    await baker.refundOrder({ orderId: order.id, id: randomUUID(), amountMinor: 100_00 });
    await eraseAccount(customer);
    expect(await isErased(customer)).toBe(false);
  });

  test('for a baker’s payout', async () => {
    const { baker } = await createPayableOrder(market);
    await eraseAccount(baker);
    expect(await isErased(baker)).toBe(false);
    await payBaker(market, baker);
    await market.sweep();
    expect(await isErased(baker)).toBe(true);
  });

  test('at most 90 days for money owed', async () => {
    const { baker } = await orderIn(market, 'delivered');
    await eraseAccount(baker);
    await advanceAndSweep(90 * DAY - MINUTE);
    expect(await isErased(baker)).toBe(false);
    await advanceAndSweep(MINUTE);
    expect(await isErased(baker)).toBe(true);
  });
});
