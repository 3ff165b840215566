import { randomUUID } from 'node:crypto';
import { MAX_SAVED_REPLIES } from '@cake-market/contract';
import { expect, test } from 'vitest';
import { expectFieldRefusal, expectRefusal, marketForFile } from '../support/api';
import { newBaker } from '../support/people';

const market = await marketForFile();

const body = 'Thank you!\nWhich date do you need it for?';

async function createBakerWithReply() {
  const baker = await newBaker(market);
  const id = randomUUID();
  await baker.setSavedReply({ id, body });
  return { baker, id };
}

function createReplies(baker, count) {
  return Promise.allSettled(
    Array.from({ length: count }, () => baker.setSavedReply({ id: randomUUID(), body })),
  );
}

async function listReplies(baker) {
  return (await baker.listSavedReplies()).items;
}

test('saving under the same id edits the reply', async () => {
  const { baker, id } = await createBakerWithReply();
  await baker.setSavedReply({ id, body: 'Edited' });
  expect(await listReplies(baker)).toEqual([{ id, body: 'Edited' }]);
});

test('a baker deletes her reply', async () => {
  const { baker, id } = await createBakerWithReply();
  await baker.deleteSavedReply({ id });
  expect(await listReplies(baker)).toEqual([]);
});

test('a blank reply is refused', async () => {
  const baker = await newBaker(market);
  await expectFieldRefusal(
    baker.setSavedReply({ id: randomUUID(), body: ' \n' }),
    'body',
    'required',
  );
});

test('concurrent saves stay within the limit', async () => {
  const results = await createReplies(await newBaker(market), MAX_SAVED_REPLIES + 1);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'saved_replies_full' } },
  ]);
});

test('a reply can be edited at the limit', async () => {
  const { baker, id } = await createBakerWithReply();
  await createReplies(baker, MAX_SAVED_REPLIES - 1);
  await baker.setSavedReply({ id, body: 'Edited' });
  expect(await listReplies(baker)).toContainEqual({ id, body: 'Edited' });
});

test('another baker has no access to a reply', async () => {
  const { baker, id } = await createBakerWithReply();
  const otherBaker = await newBaker(market);
  await expectRefusal(otherBaker.setSavedReply({ id, body: 'Edited' }), 'not_found');
  await otherBaker.deleteSavedReply({ id });
  expect(await listReplies(otherBaker)).toEqual([]);
  expect(await listReplies(baker)).toEqual([{ id, body }]);
});

test('replies are in the baker’s data export', async () => {
  const { baker } = await createBakerWithReply();
  expect(JSON.parse((await baker.exportMyData()).json).savedReplies).toMatchObject([{ body }]);
});
