import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createExpoPushSender } from '../../server/adapters/expoPush';
import { createErrorBody, createPushToken, startExpoPushMock } from '../support/expoPushMock';

const accessToken = 'sample-access-token';
const expo = await startExpoPushMock({ accessToken });
afterAll(() => expo.close());
const sender = createExpoPushSender({ baseUrl: expo.url, accessToken });

function createMessage() {
  return { token: createPushToken(), title: 'Title', body: 'नया संदेश', data: { path: '/jobs' } };
}

async function sendForOutcomes(messages) {
  return (await sender.send(messages)).map((ticket) => ticket.outcome);
}

test('sends the documented message fields', async () => {
  const { token, ...content } = createMessage();
  await sender.send([{ token, ...content }]);
  expect(expo.getMessagesTo(token)).toEqual([
    { to: token, ...content, sound: 'default', priority: 'high', channelId: 'updates' },
  ]);
});

test.each([
  ['DeviceNotRegistered', 'dead_token'],
  ['MessageTooBig', 'failed'],
  ['InvalidCredentials', 'failed'],
])('maps the ticket error %s to %s', async (error, expected) => {
  const message = createMessage();
  expo.ticketErrors.set(message.token, error);
  expect(await sendForOutcomes([createMessage(), message])).toEqual(['sent', expected]);
});

test('keeps ticket order across requests when there are over 100 messages', async () => {
  const messages = Array.from({ length: 250 }, createMessage);
  expo.ticketErrors.set(messages[230].token, 'DeviceNotRegistered');
  expect(await sendForOutcomes(messages)).toEqual(Array(250).fill('sent').with(230, 'dead_token'));
});

test('a token of another project does not block the other messages', async () => {
  const [foreign, own] = [createMessage(), createMessage()];
  expo.foreignTokens.add(foreign.token);
  await sender.send([foreign, own]);
  expect(expo.getMessagesTo(own.token)).toHaveLength(1);
});

test.each([
  ['DeviceNotRegistered', 'dead_token'],
  ['MismatchSenderId', 'failed'],
])('maps the receipt error %s to %s', async (error, expected) => {
  const message = createMessage();
  expo.receiptErrors.set(message.token, error);
  const [{ receiptId }] = await sender.send([message]);
  expect(await sender.readReceipts([receiptId!])).toEqual({ [receiptId!]: expected });
});

test('finds a receipt among over 1,000 ids that have none', async () => {
  const [{ receiptId }] = await sender.send([createMessage()]);
  const unknownIds = Array.from({ length: 1200 }, () => randomUUID());
  expect(await sender.readReceipts([...unknownIds, receiptId!])).toEqual({ [receiptId!]: 'sent' });
});

test.each([
  [429, createErrorBody('TOO_MANY_REQUESTS', createPushToken()), 'TOO_MANY_REQUESTS'],
  [502, '<html>Bad gateway</html>', 'UNKNOWN'],
])('rejects HTTP %i with only its status and code', async (status, body, code) => {
  expo.requestFailures.push({ status, body });
  await expect(sender.send([createMessage()])).rejects.toMatchObject({
    message: `Expo push request failed with HTTP status ${status} and code ${code}`,
  });
});

test('rejects when the access token is missing', async () => {
  const anonymousSender = createExpoPushSender({ baseUrl: expo.url });
  await expect(anonymousSender.send([createMessage()])).rejects.toThrow('UNAUTHORIZED');
});

test('times out when Expo does not respond', async () => {
  expo.requestFailures.push('hang');
  const shortTimeoutSender = createExpoPushSender({
    baseUrl: expo.url,
    accessToken,
    timeoutMs: 200,
  });
  await expect(shortTimeoutSender.send([createMessage()])).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
