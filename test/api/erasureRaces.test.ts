import { randomUUID } from 'node:crypto';
import { DELETION_GRACE_PERIOD } from '@cake-market/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { mailCode } from '../../server/src/features/accounts/codes';
import { eraseDueAccounts } from '../../server/src/features/privacy/erasure';
import { expectRefusal, marketForFile } from '../support/api';
import { orderIn, sampleCake, sharedDesign } from '../support/journey';
import { lockRow, lockTable, waitUntilBlocked } from '../support/locks';
import { newBaker, newCustomer, type Person } from '../support/people';
import { smallPhoto, uploadSmallPhoto } from '../support/pictures';

const market = await marketForFile();

async function countRows(tableName: string, columnName: string, value: string) {
  const query = `select from ${tableName} where ${columnName} = $1`;
  return (await market.services.pool.query(query, [value])).rowCount;
}

async function endGracePeriod(person: Person) {
  await person.requestDeletion();
  market.clock.advance(DELETION_GRACE_PERIOD);
  // Records the session's use now, so that the next session lookup writes nothing.
  await person.getMe();
}

/** Calls `sendRequest` after the erasure has deleted the person's rows, and before it commits. */
async function sendDuringErasure(person: Person, sendRequest: () => Promise<unknown>) {
  await endGracePeriod(person);
  // It is the last table that the erasure deletes from.
  const unlockTable = await lockTable(market, 'notification_settings');
  const erasure = eraseDueAccounts(market.services);
  await waitUntilBlocked(market, 1, erasure);
  const request = sendRequest();
  await waitUntilBlocked(market, 2, request);
  await unlockTable();
  await erasure;
  return request;
}

describe('during her own erasure, a user cannot store', () => {
  test('a message', async () => {
    const { baker, conversationId } = await sharedDesign(market);
    const request = sendDuringErasure(baker, () =>
      baker.sendMessage({ conversationId, id: randomUUID(), type: 'text', body: 'Sample' }),
    );
    await expectRefusal(request, 'signed_out');
    expect(await countRows('messages', 'sender_id', baker.id)).toBe(0);
  });

  test('a design', async () => {
    const customer = await newCustomer(market);
    const request = sendDuringErasure(customer, () => customer.saveDesign({ id: randomUUID() }));
    await expectRefusal(request, 'signed_out');
    expect(await countRows('designs', 'customer_id', customer.id)).toBe(0);
  });

  test('an upload', async () => {
    const customer = await newCustomer(market);
    const request = sendDuringErasure(customer, () => uploadSmallPhoto(customer));
    await expectRefusal(request, 'signed_out');
    expect(await countRows('images', 'owner_id', customer.id)).toBe(0);
  });

  test('her bakery and its address', async () => {
    const baker = await newBaker(market);
    const { fssaiNumber: _fssaiNumber, ...bakery } = await baker.getBakery();
    const request = sendDuringErasure(baker, () => baker.saveBakery(bakery));
    await expectRefusal(request, 'signed_out');
    expect(await countRows('bakers', 'user_id', baker.id)).toBe(0);
  });

  test('a review', async () => {
    const { customer, order } = await orderIn(market, 'delivered');
    const request = sendDuringErasure(customer, () =>
      customer.reviewOrder({ orderId: order.id, rating: 5, text: 'Sample' }),
    );
    await expectRefusal(request, 'signed_out');
    expect(await countRows('reviews', 'order_id', order.id)).toBe(0);
  });

  test('a complaint', async () => {
    const { customer, order } = await orderIn(market, 'delivered');
    const complaint = { id: randomUUID(), orderId: order.id, category: 'other', body: 'Sample' };
    const request = sendDuringErasure(customer, () => customer.createComplaint(complaint));
    await expectRefusal(request, 'signed_out');
    expect(await countRows('complaints', 'order_id', order.id)).toBe(0);
  });

  test('a sign-in code', async () => {
    const customer = await newCustomer(market);
    const job = sendDuringErasure(customer, () =>
      mailCode.run(market.services, { userId: customer.id }),
    );
    await expectRefusal(job, 'not_found');
    expect(await countRows('email_codes', 'user_id', customer.id)).toBe(0);
  });
});

describe('during a user’s erasure, another user cannot', () => {
  async function createPortfolioPhoto() {
    const baker = await newBaker(market);
    const imageId = await uploadSmallPhoto(baker);
    await baker.savePortfolioItem({ imageId });
    return { baker, imageId };
  }

  async function createReview() {
    const { customer, baker, order } = await orderIn(market, 'delivered');
    const { id } = await customer.reviewOrder({ orderId: order.id, rating: 5 });
    return { customer, baker, id };
  }

  test('copy her message into a report', async () => {
    const { customer, baker, conversationId } = await sharedDesign(market);
    const { items } = await baker.listMessages({ conversationId });
    const request = sendDuringErasure(customer, () =>
      baker.createReport({ subjectType: 'message', subjectId: items[0].id, reason: 'other' }),
    );
    await expectRefusal(request, 'not_found');
  });

  test('copy the reply to her review into a report', async () => {
    const { customer, baker, id } = await createReview();
    await baker.replyToReview({ id, reply: 'Thank you, Sample Customer' });
    const reporter = await newCustomer(market);
    const request = sendDuringErasure(customer, () =>
      reporter.createReport({ subjectType: 'review_reply', subjectId: id, reason: 'other' }),
    );
    await expectRefusal(request, 'not_found');
  });

  test('reply to her review', async () => {
    const { customer, baker, id } = await createReview();
    const request = sendDuringErasure(customer, () => baker.replyToReview({ id, reply: 'Sample' }));
    expect(await request).toMatchObject({ reply: '' });
  });

  test('attach her portfolio photo to a design', async () => {
    const { baker, imageId } = await createPortfolioPhoto();
    const customer = await newCustomer(market);
    const request = sendDuringErasure(baker, () =>
      customer.saveDesign({ id: randomUUID(), referencePhotoIds: [imageId] }),
    );
    await expectRefusal(request, 'reference_photo_unavailable');
  });

  test('share her portfolio photo in a design copy', async () => {
    const { baker, imageId } = await createPortfolioPhoto();
    const cake = { ...sampleCake, referencePhotoIds: [imageId] };
    const { customer, design, conversationId } = await sharedDesign(market, { cake });
    const message = { conversationId, id: randomUUID(), type: 'design', designId: design.id };
    const request = sendDuringErasure(baker, () => customer.sendMessage(message));
    expect(await request).toMatchObject({ design: { referencePhotos: [] } });
  });

  test.each([
    ['customer', 'baker'],
    ['baker', 'customer'],
  ])('send the %s a message', async (recipientRole, senderRole) => {
    const people = { customer: await newCustomer(market), baker: await newBaker(market) };
    const conversation = await people.customer.openConversation({ bakerId: people.baker.id });
    const message = { conversationId: conversation.id, id: randomUUID(), type: 'text', body: 'Hi' };
    const request = sendDuringErasure(people[recipientRole], () =>
      people[senderRole].sendMessage(message),
    );
    await expectRefusal(request, 'chat_closed');
  });

  test('leave her a notification', async () => {
    const { customer, baker, order } = await orderIn(market, 'cancelled');
    const complaint = { id: randomUUID(), orderId: order.id, category: 'other', body: 'Sample' };
    await market.sweep();
    await sendDuringErasure(baker, () => customer.createComplaint(complaint));
    expect(await countRows('notifications', 'user_id', baker.id)).toBe(0);
  });
});

test('an erasure waits for a message in progress, and then deletes it', async () => {
  const { baker, conversationId } = await sharedDesign(market);
  await endGracePeriod(baker);
  const unlockRow = await lockRow(market, 'conversations', conversationId);
  const request = baker.sendMessage({ conversationId, id: randomUUID(), type: 'text', body: 'Hi' });
  await waitUntilBlocked(market, 1, request);
  const erasure = eraseDueAccounts(market.services);
  await waitUntilBlocked(market, 2, erasure);
  await unlockRow();
  await Promise.all([request, erasure]);
  expect(await countRows('messages', 'sender_id', baker.id)).toBe(0);
});

test('files that an upload writes after its owner’s erasure are removed', async () => {
  const customer = await newCustomer(market);
  await endGracePeriod(customer);
  const { files } = market.services.providers;
  const writeFile = files.write.bind(files);
  let sweep: Promise<void> | undefined;
  const writeSpy = vi.spyOn(files, 'write').mockImplementation(async (key, bytes) => {
    sweep ??= market.sweep().then(() => market.sweep());
    await sweep;
    await writeFile(key, bytes);
  });
  onTestFinished(() => writeSpy.mockRestore());

  await expectRefusal(customer.uploadImage({ bytes: smallPhoto }), 'signed_out');

  const storedFiles = await Promise.all(writeSpy.mock.calls.map(([key]) => files.read(key)));
  expect(storedFiles).toEqual([null, null]);
});

test.each(['customer', 'baker'])(
  'a rider cannot add a delivery photo after the %s’s erasure',
  async (role) => {
    const job = await orderIn(market, 'picked_up');
    const { rider, order } = job;
    await job[role].requestDeletion();
    // Both the grace period and the wait for money owed have ended.
    await market.services.pool.query(
      `update users set deletion_requested_at = '2000-01-01' where id = $1`,
      [job[role].id],
    );
    await rider.moveOrder({ id: order.id, status: 'delivered' });
    await eraseDueAccounts(market.services);
    const imageId = await uploadSmallPhoto(rider);
    await expectRefusal(rider.setOrderPhoto({ id: order.id, imageId }), 'order_status_conflict');
  },
);
