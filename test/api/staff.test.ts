import { describe, expect, test } from 'vitest';
import { expectRefusal, marketForFile } from '../support/api';
import { orderIn } from '../support/journey';
import { listNotificationsOfKind } from '../support/notifications';
import { createCollectionOrder } from '../support/orders';
import { newBaker, newRider } from '../support/people';
import { createJob, getRiderId } from '../support/staff';

const market = await marketForFile();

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

describe('assignment', () => {
  test('repeating it notifies the rider once', async () => {
    const { baker, rider, orderId } = await createJob(market, 'confirmed');
    await baker.assignRider({ orderId, riderId: rider.id });
    expect(await listNotificationsOfKind(rider, 'job_assigned')).toMatchObject([{ orderId }]);
  });

  test('the first rider loses access to a reassigned job', async () => {
    const { baker, rider, orderId } = await createJob(market, 'ready');
    await baker.assignRider({ orderId, riderId: (await newRider(market, baker)).id });
    await expectRefusal(rider.moveOrder({ id: orderId, status: 'picked_up' }), 'not_found');
    await expectRefusal(rider.getDeliveryDetails({ orderId }), 'not_found');
    await expectRefusal(rider.reportDeliveryFailure({ orderId, reason: 'refused' }), 'not_found');
    expect((await rider.listOrders({})).items).toEqual([]);
  });

  test('a second rider can complete a picked-up job', async () => {
    const { baker, orderId } = await createJob(market, 'picked_up');
    const secondRider = await newRider(market, baker);
    await baker.assignRider({ orderId, riderId: secondRider.id });
    expect(await secondRider.moveOrder({ id: orderId, status: 'delivered' })).toMatchObject({
      status: 'delivered',
    });
  });

  test('a picked-up job cannot be left without a rider', async () => {
    const { baker, orderId } = await createJob(market, 'picked_up');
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
    const { baker, orderId } = await createJob(market, 'confirmed');
    const stranger = await newRider(market, await newBaker(market));
    await expectRefusal(baker.assignRider({ orderId, riderId: stranger.id }), 'rider_unavailable');
  });

  test('is refused for another baker’s order', async () => {
    const { orderId } = await createJob(market, 'confirmed');
    const stranger = await newBaker(market);
    const rider = await newRider(market, stranger);
    await expectRefusal(stranger.assignRider({ orderId, riderId: rider.id }), 'not_found');
  });

  test('is refused only while the rider is away', async () => {
    const { baker, rider, orderId } = await createJob(market, 'confirmed');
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
    const { baker, rider, orderId } = await createJob(market, 'confirmed');
    const { order: secondOrder } = await orderIn(market, 'confirmed', { baker });
    const outcomes = await raceRequests(
      orderId,
      () => rider.deleteLink({ userId: baker.id }),
      () => baker.assignRider({ orderId: secondOrder.id, riderId: rider.id }),
    );
    expect(outcomes).toEqual(['ok', 'rider_unavailable']);
  });

  test('an unlink during a pickup is refused', async () => {
    const { baker, rider, orderId } = await createJob(market, 'ready');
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
    const job = await createJob(market, 'confirmed');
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
    const { orderId } = await createJob(market, 'confirmed');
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
    const { baker, customer, rider, orderId } = await createJob(market, 'picked_up');
    await rider.reportDeliveryFailure({ orderId, reason: 'no_answer' });
    await rider.reportDeliveryFailure({ orderId, reason: 'no_answer' });
    for (const person of [baker, customer]) {
      expect(await listNotificationsOfKind(person, 'delivery_failed')).toMatchObject([{ orderId }]);
    }
  });

  test('is shown until the job is reassigned', async () => {
    const { baker, customer, rider, orderId } = await createJob(market, 'ready');
    await rider.reportDeliveryFailure({ orderId, reason: 'vehicle_problem' });
    expect(await customer.getDeliveryDetails({ orderId })).toMatchObject({
      failure: { reason: 'vehicle_problem' },
    });
    await baker.assignRider({ orderId, riderId: (await newRider(market, baker)).id });
    expect(await customer.getDeliveryDetails({ orderId })).toMatchObject({ failure: null });
  });

  test.each(['baking', 'delivered'] as const)('is refused for a %s order', async (status) => {
    const { rider, orderId } = await createJob(market, status);
    await expectRefusal(
      rider.reportDeliveryFailure({ orderId, reason: 'no_answer' }),
      'order_status_conflict',
    );
  });
});
