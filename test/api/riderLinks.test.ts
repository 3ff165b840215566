import { HOUR, LINK_CODE_TTL, MINUTE } from '@cake-market/contract';
import { describe, expect, test } from 'vitest';
import { unlinkUser } from '../../server/src/features/staff/links';
import { expectFieldRefusal, expectRefusal, marketForFile } from '../support/api';
import { orderIn } from '../support/journey';
import { listNotificationsOfKind } from '../support/notifications';
import { newBaker, newPerson, newRider, type Person } from '../support/people';
import { createJob, getRiderId } from '../support/staff';

const market = await marketForFile();

async function createInvitation() {
  const [baker, rider] = await Promise.all([newBaker(market), newPerson(market, 'delivery')]);
  return { baker, rider, code: (await baker.createLinkCode()).code };
}

const getLinkedIds = async (person: Person) =>
  (await person.listLinks({})).items.map((link) => link.id);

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
    expect(await listNotificationsOfKind(baker, 'rider_joined')).toMatchObject([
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
      const job = await createJob(market, 'ready');
      await job[actor].deleteLink({ userId: job[other].id });
      expect(await getRiderId(job.baker, job.orderId)).toBeNull();
      expect(await listNotificationsOfKind(job[other], expectedKind)).toMatchObject([
        { orderId: job.orderId },
      ]);
    });

    test('is refused while the rider carries a cake', async () => {
      const job = await createJob(market, 'picked_up');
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
    const { baker, rider, orderId } = await createJob(market, 'ready');
    await baker.setRiderAway({ userId: rider.id, away: true });
    expect(await baker.getOrder({ id: orderId })).toMatchObject({
      rider: null,
      transitions: ['delivered'],
    });
  });

  test('a rider marked away keeps a job already picked up', async () => {
    const { baker, rider, orderId } = await createJob(market, 'picked_up');
    await baker.setRiderAway({ userId: rider.id, away: true });
    expect(await getRiderId(baker, orderId)).toBe(rider.id);
  });

  test('unlinkUser releases a rider’s picked-up job', async () => {
    const { baker, rider, orderId } = await createJob(market, 'picked_up');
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

describe('a baker’s only rider is pending deletion', () => {
  test('the baker delivers an unassigned order herself', async () => {
    const { baker, order } = await orderIn(market, 'ready');
    await (await newRider(market, baker)).requestDeletion();
    const delivered = await baker.moveOrder({ id: order.id, status: 'delivered' });
    expect(delivered.status).toBe('delivered');
  });

  test('an assigned job stays the rider’s to deliver', async () => {
    const { baker, rider, orderId } = await createJob(market, 'ready');
    await rider.requestDeletion();
    expect((await baker.getOrder({ id: orderId })).transitions).toEqual([]);
    expect((await rider.getOrder({ id: orderId })).transitions).toEqual(['picked_up']);
  });
});

test.each([
  ['baker', 'no_new_business'],
  ['rider', 'deletion_pending'],
] as const)('joining is refused while the %s is pending deletion', async (role, expectedCode) => {
  const { code, ...people } = await createInvitation();
  await people[role].requestDeletion();
  await expectRefusal(people.rider.joinBaker({ code }), expectedCode);
});
