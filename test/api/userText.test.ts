import { randomUUID } from 'node:crypto';
import { MINUTE } from '@cake-market/contract';
import { expect, test } from 'vitest';
import { formatCsv } from '../../server/src/platform/csv';
import { expectFieldRefusal, marketForFile } from '../support/api';
import { sharedDesign } from '../support/journey';
import { mailedCode, mailsTo } from '../support/mail';
import { runSweepsAfter } from '../support/payments';
import { newBaker } from '../support/people';

const market = await marketForFile();

/** Returns the mail that tells a customer about a message from `businessName`. */
async function receiveMessageMail(businessName: string) {
  const baker = await newBaker(market, { businessName });
  const { customer, conversationId } = await sharedDesign(market, { baker });
  await customer.confirmEmail({ code: await mailedCode(market, customer.email) });
  await baker.sendMessage({ conversationId, id: randomUUID(), type: 'text', body: 'Hello' });
  // The first sweep dispatches the notification, and the second sends its fallback mail.
  await market.sweep();
  await runSweepsAfter(market, 5 * MINUTE);
  const findMail = () =>
    mailsTo(market, customer.email).find(({ subject }) => subject.startsWith('New message'));
  await expect.poll(findMail).toBeDefined();
  return findMail();
}

test('markup and template syntax in a name stay text in a mail', async () => {
  const businessName = '<b>Sample</b> {{url}} $t(pushTitle) $& केक';
  const expectedText = `New message from ${businessName}`;
  expect(await receiveMessageMail(businessName)).toMatchObject({
    subject: expectedText,
    text: expect.stringContaining(expectedText),
  });
});

test('a line break in a name adds no mail header', async () => {
  const { subject } = await receiveMessageMail('Sample\r\nBcc: other@example.com');
  expect(subject).toBe('New message from Sample Bcc: other@example.com');
  expect(mailsTo(market, 'other@example.com')).toEqual([]);
});

test('a MIME encoded word in a name is not decoded in a subject', async () => {
  const businessName = '=?utf-8?Q?Other=20Name?=';
  expect((await receiveMessageMail(businessName)).subject).toBe(`New message from ${businessName}`);
});

test.each([
  'a@example.com\r\nBcc: b@example.com',
  'a@example.com,b@example.com',
  'Sample <a@example.com>',
])('the e-mail address %j is refused', (email) =>
  expectFieldRefusal(market.visitor.requestCode({ email }), 'email', 'email_invalid'),
);

test('a message with SQL, JSON and HTML syntax is stored unchanged', async () => {
  const { customer, baker, conversationId } = await sharedDesign(market);
  const body = `'); select 1; -- $1 \\u0000 "},{"a":<img src=x>&amp;`;
  await customer.sendMessage({ conversationId, id: randomUUID(), type: 'text', body });
  expect((await baker.getConversation({ id: conversationId })).lastMessage.body).toBe(body);
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1+1'])(
  'the CSV cell %j is not a formula',
  async (cell) => {
    const csv = await formatCsv(['Name'], [cell], (name) => [name]);
    expect(csv).toBe(`\uFEFF"Name"\r\n"'${cell}"\r\n`);
  },
);
