import { randomUUID } from 'node:crypto';
import { DAY, HOUR, supportLimits } from '@cake-market/contract';
import { describe, expect, test } from 'vitest';
import { expectRefusal, marketForFile } from '../support/api';
import { openQuote, orderIn, sharedDesign } from '../support/journey';
import { mailsTo } from '../support/mail';
import { runOperator } from '../support/operator';
import { newBaker, newCustomer } from '../support/people';
import { uploadSmallPhoto } from '../support/pictures';
import { runGeneration } from '../support/previews';

const operatorEmail = 'operator@example.com';
const market = await marketForFile({ settings: { operatorEmail } });

const createReport = (reporter, subjectType, subjectId) =>
  reporter.createReport({ subjectType, subjectId, reason: 'abuse' });

const showReport = async (number) => (await runOperator(market, 'reports', 'show', number)).text;
const fetchStatus = async (url) => (await fetch(new URL(url, market.url))).status;

async function listOpenReportNumbers() {
  const { tables } = await runOperator(market, 'reports', 'list');
  return tables[0].map(({ number }) => number);
}

async function reportAndHide(reporter, subjectType, subjectId, ...options) {
  const { number } = await createReport(reporter, subjectType, subjectId);
  await runOperator(market, 'reports', 'hide', number, ...options);
  return number;
}

async function createBakerMessage() {
  const chat = await sharedDesign(market);
  const { baker, conversationId } = chat;
  const message = await baker.sendMessage({
    conversationId,
    id: randomUUID(),
    type: 'text',
    body: 'Rude message',
  });
  return { ...chat, message };
}

async function createReview(rating = 1, given = {}) {
  const context = await orderIn(market, 'delivered', given);
  const { customer, baker, order } = context;
  const imageId = await uploadSmallPhoto(customer);
  const { id } = await customer.reviewOrder({
    orderId: order.id,
    rating,
    text: 'Rude review',
    imageId,
  });
  return { ...context, review: await baker.replyToReview({ id, reply: 'Rude reply' }) };
}

async function createSharedPreview() {
  const chat = await sharedDesign(market);
  const { customer, conversationId, design } = chat;
  const { previews } = await runGeneration(customer, design.id);
  await customer.sendMessage({
    conversationId,
    id: randomUUID(),
    type: 'design',
    designId: design.id,
  });
  return { ...chat, previews };
}

describe('reporting', () => {
  test('a retry returns the same report', async () => {
    const { customer, message } = await createBakerMessage();
    const [first, second] = await Promise.all(
      [1, 2].map(() => createReport(customer, 'message', message.id)),
    );
    expect(second).toEqual(first);
  });

  test('needs access to the subject', async () => {
    const { customer, conversationId, previews } = await createSharedPreview();
    const { items } = await customer.listMessages({ conversationId });
    const otherBaker = await newBaker(market);
    await expectRefusal(createReport(otherBaker, 'message', items[0].id), 'not_found');
    await expectRefusal(createReport(otherBaker, 'profile', customer.id), 'not_found');
    await expectRefusal(createReport(otherBaker, 'preview', previews[0].id), 'not_found');
  });

  test('is refused for the reporter’s own content', async () => {
    const { baker, message } = await createBakerMessage();
    await expectRefusal(createReport(baker, 'message', message.id), 'report_own_content');
  });

  test('is rate-limited', async () => {
    const { customer, baker } = await sharedDesign(market);
    for (let count = 0; count < supportLimits.reportsPerDay; count++) {
      await createReport(customer, 'profile', baker.id);
    }
    await expectRefusal(createReport(customer, 'profile', baker.id), 'too_many_tries');
  });

  test('mails the operator', async () => {
    const { customer, baker } = await sharedDesign(market);
    const { number } = await createReport(baker, 'profile', customer.id);
    await expect
      .poll(() => mailsTo(market, operatorEmail).map(({ subject }) => subject))
      .toContain(`Report ${number} about a profile`);
  });
});

test('dismissing closes a report and keeps the content', async () => {
  const { customer, conversationId, message } = await createBakerMessage();
  const { number } = await createReport(customer, 'message', message.id);
  expect(await listOpenReportNumbers()).toContain(number);
  await runOperator(market, 'reports', 'dismiss', number);
  expect(await listOpenReportNumbers()).not.toContain(number);
  expect((await customer.listMessages({ conversationId })).items[0].body).toBe('Rude message');
});

describe('hiding a message', () => {
  test('removes it from the chat and the inbox', async () => {
    const { customer, baker, conversationId, message } = await createBakerMessage();
    await reportAndHide(customer, 'message', message.id);
    const expected = { type: 'hidden', body: '' };
    expect((await baker.listMessages({ conversationId })).items[0]).toMatchObject(expected);
    expect((await customer.listConversations({})).items[0].lastMessage).toMatchObject(expected);
  });

  test('keeps it in the operator’s chat record', async () => {
    const { customer, message } = await createBakerMessage();
    const number = await reportAndHide(customer, 'message', message.id);
    expect(await showReport(number)).toContain('baker [hidden]: "Rude message"');
  });

  test('is recorded', async () => {
    const { customer, message } = await createBakerMessage();
    await reportAndHide(customer, 'message', message.id);
    expect((await runOperator(market, 'audit', 1)).tables[0][0].command).toBe('reports hide');
  });

  test('with a quote clears the description and keeps the terms', async () => {
    const { customer, conversationId, quote } = await openQuote(market, {
      terms: { description: 'Rude' },
    });
    const { items } = await customer.listMessages({ conversationId });
    await reportAndHide(customer, 'message', items[0].id);
    expect(await customer.getQuote({ id: quote.id })).toMatchObject({
      description: '',
      status: 'open',
    });
  });

  test('with the only design ends the request', async () => {
    const { baker, conversationId } = await sharedDesign(market);
    const { items } = await baker.listMessages({ conversationId });
    await reportAndHide(baker, 'message', items[0].id);
    expect(await baker.getConversation({ id: conversationId })).toMatchObject({
      design: null,
      requestStatus: 'none',
    });
  });
});

describe('hiding a review', () => {
  test('removes it from the list and, once, from the rating', async () => {
    const { baker, review } = await createReview(1);
    await createReview(5, { baker });
    const number = await reportAndHide(baker, 'review', review.id);
    await runOperator(market, 'reports', 'hide', number);
    expect((await market.visitor.listReviews({ bakerId: baker.id })).items).toMatchObject([
      { rating: 5 },
    ]);
    expect(await baker.getBakery()).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  test('prevents a second review of the order', async () => {
    const { customer, baker, order, review } = await createReview();
    await reportAndHide(baker, 'review', review.id);
    expect(
      await customer.reviewOrder({ orderId: order.id, rating: 1, text: 'Again' }),
    ).toMatchObject({ isHidden: true, text: '' });
  });

  test('closes the other reports of it', async () => {
    const { baker, review } = await createReview();
    const { number } = await createReport(await newCustomer(market), 'review', review.id);
    await reportAndHide(baker, 'review', review.id);
    expect(await listOpenReportNumbers()).not.toContain(number);
  });

  test('revokes the public links to its photo', async () => {
    const { baker, review } = await createReview();
    expect(await fetchStatus(review.photo.url)).toBe(200);
    await reportAndHide(baker, 'review', review.id);
    expect(await fetchStatus(review.photo.url)).toBe(404);
    expect(await fetchStatus(review.photo.thumbnailUrl)).toBe(404);
  });

  test('leaves the operator an expiring link to its photo', async () => {
    const { baker, review } = await createReview();
    const number = await reportAndHide(baker, 'review', review.id);
    market.clock.advance(2 * DAY);
    await market.sweep();
    const [url] = /http\S+/.exec(await showReport(number));
    expect(await fetchStatus(url)).toBe(200);
    market.clock.advance(HOUR);
    expect(await fetchStatus(url)).toBe(403);
  });
});

test('hiding a reply keeps the review and prevents another reply', async () => {
  const { customer, baker, review } = await createReview();
  await reportAndHide(customer, 'review_reply', review.id);
  expect(await baker.replyToReview({ id: review.id, reply: 'Again' })).toMatchObject({
    text: 'Rude review',
    reply: '',
  });
});

describe('hiding a preview', () => {
  test('removes it from shared copies', async () => {
    const { baker, conversationId, previews } = await createSharedPreview();
    await reportAndHide(baker, 'preview', previews[0].id);
    expect(await baker.getConversation({ id: conversationId })).toMatchObject({
      design: { preview: null },
      contentRevision: 1,
    });
  });

  test('keeps another preview selected', async () => {
    const { customer, design, previews } = await createSharedPreview();
    await customer.selectPreview({ id: design.id, imageId: previews[1].id });
    await reportAndHide(customer, 'preview', previews[0].id);
    const updated = await customer.getDesign({ id: design.id });
    expect(updated.previews).toEqual(previews.slice(1));
    expect(updated.selectedPreview).toBe(0);
  });
});

describe('hiding a profile', () => {
  test('removes only the chosen parts of a bakery', async () => {
    const { customer, baker } = await sharedDesign(market);
    await baker.savePortfolioItem({ imageId: await uploadSmallPhoto(baker) });
    await reportAndHide(customer, 'profile', baker.id, '--only', 'bio', 'portfolio');
    expect(await baker.getBakery()).toMatchObject({ businessName: 'Sample Bakes', bio: '' });
    expect((await customer.listPortfolio({ bakerId: baker.id })).items).toEqual([]);
  });

  test('replaces a customer’s name', async () => {
    const { customer, baker, conversationId } = await sharedDesign(market);
    await reportAndHide(baker, 'profile', customer.id);
    expect((await baker.getConversation({ id: conversationId })).other.name).toBe('Customer');
  });
});

test('erasing a customer clears the snapshots of her review and its reply', async () => {
  const { customer, baker, review } = await createReview();
  const reviewReport = await createReport(baker, 'review', review.id);
  const replyReport = await createReport(customer, 'review_reply', review.id);
  await customer.requestDeletion();
  market.clock.advance(31 * DAY);
  await market.sweep();
  expect(await showReport(reviewReport.number)).toContain('Content: ""');
  expect(await showReport(replyReport.number)).toContain('Content: ""');
});

test('the review of an erased customer can still be hidden', async () => {
  const { customer, baker, review } = await createReview();
  const { number } = await createReport(baker, 'review', review.id);
  await customer.requestDeletion();
  market.clock.advance(31 * DAY);
  await market.sweep();
  await runOperator(market, 'reports', 'hide', number);
  expect((await baker.getBakery()).ratingCount).toBe(0);
});
