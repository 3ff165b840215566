import { DAY, DELETION_GRACE_PERIOD } from '@cake-market/contract';
import { describe, expect, test } from 'vitest';
import { expectFieldRefusal, expectRefusal, marketForFile } from '../support/api';
import { orderIn, type Given } from '../support/journey';
import { listNotificationsOfKind } from '../support/notifications';
import { newBaker, newCustomer, type Person } from '../support/people';
import { uploadSamplePhoto } from '../support/pictures';

const market = await marketForFile();

async function createDeliveredOrder(given?: Given) {
  const { customer, baker, order } = await orderIn(market, 'delivered', given);
  return { customer, baker, orderId: order.id };
}

async function createReview(given?: Given) {
  const delivered = await createDeliveredOrder(given);
  const { customer, orderId } = delivered;
  return {
    ...delivered,
    review: await customer.reviewOrder({ orderId, rating: 4, text: 'Lovely' }),
  };
}

const getProfile = (baker: Person) => market.visitor.getBaker({ id: baker.id });

describe('review', () => {
  test.each(['picked_up', 'cancelled'] as const)('is rejected for a %s order', async (status) => {
    const { customer, order } = await orderIn(market, status);
    await expectRefusal(customer.reviewOrder({ orderId: order.id, rating: 5 }), 'review_too_early');
  });

  test('a repeated request returns the stored review', async () => {
    const { customer, orderId, review } = await createReview();
    expect(await customer.reviewOrder({ orderId, rating: 1, text: 'Changed' })).toEqual(review);
  });

  test('keeps its photo after the sweep of unused uploads', async () => {
    const { customer, orderId } = await createDeliveredOrder();
    const { id: imageId } = await uploadSamplePhoto(customer);
    const { photo } = await customer.reviewOrder({ orderId, rating: 5, imageId });
    market.clock.advance(DAY);
    await market.sweep();
    expect((await fetch(market.url + photo.url)).status).toBe(200);
  });

  test('parallel reviews and retries count each order once', async () => {
    const baker = await newBaker(market);
    const ratings = [5, 4, 2, 2];
    const orders = [];
    for (const rating of ratings)
      orders.push({ rating, ...(await createDeliveredOrder({ baker })) });
    await Promise.all(
      [...orders, ...orders].map(({ customer, orderId, rating }) =>
        customer.reviewOrder({ orderId, rating }),
      ),
    );
    expect(await getProfile(baker)).toMatchObject({ ratingCount: 4, ratingAvg: 3.25 });
  });

  test('notifies the baker once', async () => {
    const { customer, baker, orderId } = await createReview();
    await customer.reviewOrder({ orderId, rating: 4 });
    expect(await listNotificationsOfKind(baker, 'review_received')).toMatchObject([{ orderId }]);
  });

  test('its photo is public', async () => {
    const { customer, baker, orderId } = await createDeliveredOrder();
    const image = await uploadSamplePhoto(customer);
    await customer.reviewOrder({ orderId, rating: 5, imageId: image.id });
    const { items } = await market.visitor.listReviews({ bakerId: baker.id });
    const response = await fetch(market.url + items[0].photo!.url);
    expect(response.headers.get('cache-control')).toMatch(/^public/);
  });

  test('is readable by the order’s baker', async () => {
    const { baker, orderId, review } = await createReview();
    expect(await baker.getOrderReview({ orderId })).toEqual({ review });
  });
});

describe('an unreviewed order', async () => {
  const { customer, baker, orderId } = await createDeliveredOrder();
  const otherCustomer = await newCustomer(market);

  test('has a null review', async () => {
    expect(await customer.getOrderReview({ orderId })).toEqual({ review: null });
  });

  test('cannot be reviewed by another customer', async () => {
    await expectRefusal(otherCustomer.reviewOrder({ orderId, rating: 1 }), 'not_found');
  });

  test('cannot be queried by another customer', async () => {
    await expectRefusal(otherCustomer.getOrderReview({ orderId }), 'not_found');
  });

  test('rejects another user’s image', async () => {
    const { id: imageId } = await uploadSamplePhoto(baker);
    await expectRefusal(customer.reviewOrder({ orderId, rating: 5, imageId }), 'not_found');
  });

  test.each([
    [0, 'too_small'],
    [6, 'too_big'],
    [4.5, 'invalid'],
  ] as const)('rejects a rating of %d', async (rating, code) => {
    await expectFieldRefusal(customer.reviewOrder({ orderId, rating }), 'rating', code);
  });

  test('rejects text of 301 characters', async () => {
    const request = customer.reviewOrder({ orderId, rating: 5, text: 'a'.repeat(301) });
    await expectFieldRefusal(request, 'text', 'too_long');
  });
});

describe('reply', () => {
  test('a second reply returns the first', async () => {
    const { baker, review } = await createReview();
    await baker.replyToReview({ id: review.id, reply: 'Thank you' });
    const { reply } = await baker.replyToReview({ id: review.id, reply: 'Changed' });
    expect(reply).toBe('Thank you');
  });

  test('notifies the customer once', async () => {
    const { customer, baker, orderId, review } = await createReview();
    const sendReply = () => baker.replyToReview({ id: review.id, reply: 'Thank you' });
    await Promise.all([sendReply(), sendReply()]);
    expect(await listNotificationsOfKind(customer, 'review_replied')).toMatchObject([{ orderId }]);
  });

  test('cannot be written again after the customer’s erasure', async () => {
    const { customer, baker, review } = await createReview();
    await baker.replyToReview({ id: review.id, reply: 'Thank you' });
    await customer.requestDeletion();
    market.clock.advance(DELETION_GRACE_PERIOD);
    await market.sweep();
    const { reply } = await baker.replyToReview({ id: review.id, reply: 'Thank you again' });
    expect(reply).toBe('');
  });

  test('is rejected from another baker', async () => {
    const { review } = await createReview();
    const otherBaker = await newBaker(market);
    await expectRefusal(otherBaker.replyToReview({ id: review.id, reply: 'Hello' }), 'not_found');
  });
});

describe('review list', () => {
  test.each(['Sample Customer', 'Dr. Sample Customer', 'Sample'])(
    'shows the author %j by first name',
    async (name) => {
      const { baker } = await createReview({ customer: await newCustomer(market, name) });
      const { items } = await market.visitor.listReviews({ bakerId: baker.id });
      expect(items).toMatchObject([{ authorName: 'Sample' }]);
    },
  );

  test('is paged, newest first', async () => {
    const { baker, review: olderReview } = await createReview();
    const { review: newerReview } = await createReview({ baker });
    const query = { bakerId: baker.id, limit: 1 };
    const firstPage = await market.visitor.listReviews(query);
    const secondPage = await market.visitor.listReviews({
      ...query,
      cursor: firstPage.nextCursor!,
    });
    expect(firstPage.items).toEqual([newerReview]);
    expect(secondPage).toEqual({ items: [olderReview], nextCursor: null });
  });
});
