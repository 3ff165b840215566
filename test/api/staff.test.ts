import { HOUR, LINK_CODE_TTL, MINUTE, type OrderStatus } from '@cake-market/contract';
import { describe, expect, test } from 'vitest';
import { unlinkUser } from '../../server/src/features/staff/links';
import { expectFieldRefusal, expectRefusal, marketForFile } from '../support/api';
import { orderIn } from '../support/journey';
import { createCollectionOrder } from '../support/orders';
import { newBaker, newPerson, newRider, type Person } from '../support/people';

const market = await marketForFile();

async function createJob(status: OrderStatus) {
  const baker = await newBaker(market);
  const rider = await newRider(market, baker);
  const { customer, order } = await orderIn(market, status, { baker, rider });
  return { baker, rider, customer, orderId: order.id };
}

async function createInvitation() {
  const [baker, rider] = await Promise.all([newBaker(market), newPerson(market, 'delivery')]);
  return { baker, rider, code: (await baker.createLinkCode()).code };
}

const getLinkedIds = async (person: Person) =>
  (await person.listLinks({})).items.map((link) => link.id);
const getRiderId = async (baker: Person, id: string) =>
  (await baker.getOrder({ id })).rider?.id ?? null;
const getNotifications = async (person: Person, kind: string) =>
  (await person.listNotifications({})).items.filter((item) => item.kind === kind);

async function countBlockedQueries() {
  const { rowCount } = await market.services.pool.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Holds the order's lock until both requests are blocked, `first` ahead of `second`. */
async function raceRequests(
  orderId: string,
  first: () => Promise<unknown>,
  second: () => Promise<unknown>,
) {
  const outcomes: Promise<string>[] = [];
  await market.services.transact(async ({ db }) => {
    await db.selectFrom('orders').select('id').where('id', '=', orderId).forUpdate().execute();
    for (const sendRequest of [first, second]) {
      outcomes.push(
        sendRequest().then(
          () => 'ok',
          (error) => error.code,
        ),
      );
      await expect.poll(countBlockedQueries).toBe(outcomes.length);
    }
  });
  return Promise.all(outcomes);
}

describe('link codes', () => {
  test('contain no look-alike characters', async () => {
    const baker = await newBaker(market);
    const linkCodes = await Promise.all(Array.from({ length: 40 }, () => baker.createLinkCode()));
    for (const { code } of linkCodes) expect(code).toMatch(/^[^\W_a-z01OILBSZU]{6}$/);
  });

  test.each([
    ['lower case and spaces', (code) => ` ${code.slice(0, 3)} ${code.slice(3)}\n`.toLowerCase()],
    ['pasted punctuation', (code) => `*${code.slice(0, 3)}-${code.slice(3)}*.`],
  ])('are accepted with %s', async (_name, formatCode) => {
    const { baker, rider, code } = await createInvitation();
    expect(await rider.joinBaker({ code: formatCode(code) })).toEqual({
      id: baker.id,
      name: 'Sample Bakes',
    });
  });

  test('of the wrong length get a specific message', async () => {
    const rider = await newPerson(market, 'delivery');
    await expectFieldRefusal(rider.joinBaker({ code: 'ACD' }), 'code', 'link_code_malformed');
  });

  test('work until 24 hours have passed', async () => {
    const { rider, code } = await createInvitation();
    market.clock.advance(24 * HOUR - MINUTE);
    await rider.joinBaker({ code });
    market.clock.advance(MINUTE);
    await expectRefusal(rider.joinBaker({ code }), 'link_code_wrong');
  });

  test('are shown to the baker until they expire', async () => {
    const { baker, code } = await createInvitation();
    expect(await baker.getLinkCode()).toMatchObject({ linkCode: { code } });
    market.clock.advance(LINK_CODE_TTL);
    expect(await baker.getLinkCode()).toEqual({ linkCode: null });
  });

  test('stop working when replaced', async () => {
    const { baker, rider, code } = await createInvitation();
    await baker.createLinkCode();
    await expectRefusal(rider.joinBaker({ code }), 'link_code_wrong');
  });

  test('are refused after ten wrong guesses', async () => {
    const { rider, code } = await createInvitation();
    for (let attempt = 0; attempt < 10; attempt++) {
      await expectRefusal(rider.joinBaker({ code: '000000' }), 'link_code_wrong');
    }
    await expectRefusal(rider.joinBaker({ code }), 'too_many_tries');
  });

  test('cannot be reused by a rider whom the baker removed', async () => {
    const { baker, rider, code } = await createInvitation();
    await rider.joinBaker({ code });
    await baker.deleteLink({ userId: rider.id });
    await expectRefusal(rider.joinBaker({ code }), 'link_code_wrong');
  });
});

describe('links', () => {
  test('joining twice notifies the baker once', async () => {
    const { baker, rider, code } = await createInvitation();
    await Promise.all([rider.joinBaker({ code }), rider.joinBaker({ code })]);
    expect(await getNotifications(baker, 'rider_joined')).toMatchObject([
      { actorName: rider.name },
    ]);
  });

  test('a rider lists several bakers, page by page', async () => {
    const [first, second] = [await newBaker(market), await newBaker(market)];
    const rider = await newRider(market, first);
    await rider.joinBaker({ code: (await second.createLinkCode()).code });
    const firstPage = await rider.listLinks({ limit: 1 });
    const secondPage = await rider.listLinks({ cursor: firstPage.nextCursor! });
    expect([...firstPage.items, ...secondPage.items]).toEqual(
      [first, second].map(({ id }) => ({
        id,
        name: 'Sample Bakes',
        phone: '+919876543210',
        away: false,
      })),
    );
  });

  describe.each([
    ['baker', 'rider', 'job_unassigned'],
    ['rider', 'baker', 'rider_needed'],
  ])('unlinking by the %s', (actor, other, expectedKind) => {
    test('unassigns a waiting job', async () => {
      const job = await createJob('ready');
      await job[actor].deleteLink({ userId: job[other].id });
      expect(await getRiderId(job.baker, job.orderId)).toBeNull();
      expect(await getNotifications(job[other], expectedKind)).toMatchObject([
        { orderId: job.orderId },
      ]);
    });

    test('is refused while the rider carries a cake', async () => {
      const job = await createJob('picked_up');
      await expectRefusal(job[actor].deleteLink({ userId: job[other].id }), 'delivery_in_progress');
      expect(await getLinkedIds(job.baker)).toEqual([job.rider.id]);
    });
  });

  test('a baker cannot change another baker’s link', async () => {
    const rider = await newRider(market, await newBaker(market));
    const stranger = await newBaker(market);
    await expectRefusal(stranger.deleteLink({ userId: rider.id }), 'not_found');
    await expectRefusal(stranger.setRiderAway({ userId: rider.id, away: true }), 'not_found');
  });

  test('a baker whose only rider is away delivers the order herself', async () => {
    const { baker, rider, orderId } = await createJob('ready');
    await baker.setRiderAway({ userId: rider.id, away: true });
    expect(await baker.getOrder({ id: orderId })).toMatchObject({
      rider: null,
      transitions: ['delivered'],
    });
  });

  test('a rider marked away keeps a job already picked up', async () => {
    const { baker, rider, orderId } = await createJob('picked_up');
    await baker.setRiderAway({ userId: rider.id, away: true });
    expect(await getRiderId(baker, orderId)).toBe(rider.id);
  });

  test('unlinkUser releases a rider’s picked-up job', async () => {
    const { baker, rider, orderId } = await createJob('picked_up');
    await market.services.transact((tx) => unlinkUser(tx, rider.id));
    expect(await getRiderId(baker, orderId)).toBeNull();
  });

  test('unlinkUser deletes a baker’s links and code', async () => {
    const { baker, rider, code } = await createInvitation();
    await rider.joinBaker({ code });
    await market.services.transact((tx) => unlinkUser(tx, baker.id));
    expect(await getLinkedIds(rider)).toEqual([]);
    await expectRefusal(rider.joinBaker({ code }), 'link_code_wrong');
  });
});

describe('assignment', () => {
  test('repeating it notifies the rider once', async () => {
    const { baker, rider, orderId } = await createJob('confirmed');
    await baker.assignRider({ orderId, riderId: rider.id });
    expect(await getNotifications(rider, 'job_assigned')).toMatchObject([{ orderId }]);
  });

  test('the first rider loses access to a reassigned job', async () => {
    const { baker, rider, orderId } = await createJob('ready');
    await baker.assignRider({ orderId, riderId: (await newRider(market, baker)).id });
    await expectRefusal(rider.moveOrder({ id: orderId, status: 'picked_up' }), 'not_found');
    await expectRefusal(rider.getDeliveryDetails({ orderId }), 'not_found');
    await expectRefusal(rider.reportDeliveryFailure({ orderId, reason: 'refused' }), 'not_found');
    expect((await rider.listOrders({})).items).toEqual([]);
  });

  test('a second rider can complete a picked-up job', async () => {
    const { baker, orderId } = await createJob('picked_up');
    const secondRider = await newRider(market, baker);
    await baker.assignRider({ orderId, riderId: secondRider.id });
    expect(await secondRider.moveOrder({ id: orderId, status: 'delivered' })).toMatchObject({
      status: 'delivered',
    });
  });

  test('a picked-up job cannot be left without a rider', async () => {
    const { baker, orderId } = await createJob('picked_up');
    await expectRefusal(baker.assignRider({ orderId, riderId: null }), 'delivery_in_progress');
  });

  test.each(['pending_payment', 'delivered', 'cancelled'] as const)(
    'is refused for a %s order',
    async (status) => {
      const { baker, order } = await orderIn(market, status);
      const rider = await newRider(market, baker);
      await expectRefusal(
        baker.assignRider({ orderId: order.id, riderId: rider.id }),
        'order_status_conflict',
      );
    },
  );

  test('is refused for a collection order', async () => {
    const { baker, order } = await createCollectionOrder(market);
    const rider = await newRider(market, baker);
    await expectRefusal(
      baker.assignRider({ orderId: order.id, riderId: rider.id }),
      'order_is_collection',
    );
  });

  test('is refused for another baker’s rider', async () => {
    const { baker, orderId } = await createJob('confirmed');
    const stranger = await newRider(market, await newBaker(market));
    await expectRefusal(baker.assignRider({ orderId, riderId: stranger.id }), 'rider_unavailable');
  });

  test('is refused for another baker’s order', async () => {
    const { orderId } = await createJob('confirmed');
    const stranger = await newBaker(market);
    const rider = await newRider(market, stranger);
    await expectRefusal(stranger.assignRider({ orderId, riderId: rider.id }), 'not_found');
  });

  test('is refused only while the rider is away', async () => {
    const { baker, rider, orderId } = await createJob('confirmed');
    await baker.setRiderAway({ userId: rider.id, away: true });
    await expectRefusal(baker.assignRider({ orderId, riderId: rider.id }), 'rider_unavailable');
    await baker.setRiderAway({ userId: rider.id, away: false });
    expect(await baker.assignRider({ orderId, riderId: rider.id })).toMatchObject({
      rider: { id: rider.id },
    });
  });
});

describe('races', () => {
  test('an unlink during an assignment unassigns that job', async () => {
    const { baker, order } = await orderIn(market, 'confirmed');
    const rider = await newRider(market, baker);
    const outcomes = await raceRequests(
      order.id,
      () => baker.assignRider({ orderId: order.id, riderId: rider.id }),
      () => rider.deleteLink({ userId: baker.id }),
    );
    expect(outcomes).toEqual(['ok', 'ok']);
    expect(await getRiderId(baker, order.id)).toBeNull();
  });

  test('an assignment during an unlink is refused', async () => {
    const { baker, rider, orderId } = await createJob('confirmed');
    const { order: secondOrder } = await orderIn(market, 'confirmed', { baker });
    const outcomes = await raceRequests(
      orderId,
      () => rider.deleteLink({ userId: baker.id }),
      () => baker.assignRider({ orderId: secondOrder.id, riderId: rider.id }),
    );
    expect(outcomes).toEqual(['ok', 'rider_unavailable']);
  });

  test('an unlink during a pickup is refused', async () => {
    const { baker, rider, orderId } = await createJob('ready');
    const outcomes = await raceRequests(
      orderId,
      () => rider.moveOrder({ id: orderId, status: 'picked_up' }),
      () => baker.deleteLink({ userId: rider.id }),
    );
    expect(outcomes).toEqual(['ok', 'delivery_in_progress']);
  });
});

describe('handling notes', () => {
  const handling = { instructions: ['keep_level', 'car_only'], note: 'Gate code 4321' };

  async function createJobWithNotes() {
    const job = await createJob('confirmed');
    await job.baker.setHandlingNotes({ orderId: job.orderId, ...handling });
    return job;
  }

  test('are visible to the rider but not to the customer', async () => {
    const { rider, customer, orderId } = await createJobWithNotes();
    expect(await rider.getDeliveryDetails({ orderId })).toEqual({ handling, failure: null });
    expect(await customer.getDeliveryDetails({ orderId })).toEqual({
      handling: null,
      failure: null,
    });
  });

  test('cannot be set by another baker', async () => {
    const { orderId } = await createJob('confirmed');
    const stranger = await newBaker(market);
    await expectRefusal(stranger.setHandlingNotes({ orderId, ...handling }), 'not_found');
  });

  test('are deleted only once the order closes', async () => {
    const { customer, orderId } = await createJobWithNotes();
    const storedNotes = market.services.db
      .selectFrom('handlingNotes')
      .selectAll()
      .where('orderId', '=', orderId);
    await market.sweep();
    expect(await storedNotes.execute()).toHaveLength(1);
    await customer.moveOrder({ id: orderId, status: 'cancelled' });
    await market.sweep();
    expect(await storedNotes.execute()).toEqual([]);
  });
});

describe('a delivery failure', () => {
  test('alerts the baker and the customer once, however often it is sent', async () => {
    const { baker, customer, rider, orderId } = await createJob('picked_up');
    await rider.reportDeliveryFailure({ orderId, reason: 'no_answer' });
    await rider.reportDeliveryFailure({ orderId, reason: 'no_answer' });
    for (const person of [baker, customer]) {
      expect(await getNotifications(person, 'delivery_failed')).toMatchObject([{ orderId }]);
    }
  });

  test('is shown until the job is reassigned', async () => {
    const { baker, customer, rider, orderId } = await createJob('ready');
    await rider.reportDeliveryFailure({ orderId, reason: 'vehicle_problem' });
    expect(await customer.getDeliveryDetails({ orderId })).toMatchObject({
      failure: { reason: 'vehicle_problem' },
    });
    await baker.assignRider({ orderId, riderId: (await newRider(market, baker)).id });
    expect(await customer.getDeliveryDetails({ orderId })).toMatchObject({ failure: null });
  });

  test.each(['baking', 'delivered'] as const)('is refused for a %s order', async (status) => {
    const { rider, orderId } = await createJob(status);
    await expectRefusal(
      rider.reportDeliveryFailure({ orderId, reason: 'no_answer' }),
      'order_status_conflict',
    );
  });
});
