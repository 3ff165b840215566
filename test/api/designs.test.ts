import { randomUUID } from 'node:crypto';
import { blankCake } from '@cake-market/contract';
import { describe, expect, test } from 'vitest';
import { expectFieldRefusal, expectRefusal, marketForFile } from '../support/api';
import { orderIn, sampleCake, sharedDesign } from '../support/journey';
import { newBaker, newCustomer } from '../support/people';
import { uploadSamplePhoto } from '../support/pictures';
import { runGeneration } from '../support/previews';

const market = await marketForFile();
const customer = await newCustomer(market);
const otherCustomer = await newCustomer(market);
const baker = await newBaker(market);

const createDesign = (fields = {}, owner = customer) =>
  owner.saveDesign({ id: randomUUID(), ...sampleCake, ...fields });
const shareDesign = (cake = {}) => sharedDesign(market, { customer, baker, cake });
const getImageStatus = async (image) => (await fetch(market.url + image.url)).status;
const getSharedCopy = async (conversationId) =>
  (await baker.getConversation({ id: conversationId })).design;

describe('saving', () => {
  test('accepts an empty draft', async () => {
    expect(await customer.saveDesign({ id: randomUUID() })).toMatchObject({
      ...blankCake,
      status: 'draft',
    });
  });

  test('normalizes typed input', async () => {
    const design = await createDesign({ size: '10 inch', colors: [' F0A '], flavor: ' Mango ' });
    expect(design).toMatchObject({ size: '10', colors: ['#ff00aa'], flavor: 'Mango' });
  });

  test('counts the message limit in graphemes', async () => {
    const message = 'कि'.repeat(40);
    expect(await createDesign({ message })).toMatchObject({ message });
  });

  test.each([
    ['tiers', 'stack_too_tall', { size: '6', tiers: 3 }],
    ['message', 'too_long', { message: 'a'.repeat(41) }],
    ['theme', 'too_long', { theme: 'a'.repeat(121) }],
    ['colors', 'too_many', { colors: ['#111', '#222', '#333', '#444', '#555'] }],
    [
      'referencePhotoIds',
      'too_many',
      { referencePhotoIds: Array.from({ length: 4 }, () => randomUUID()) },
    ],
  ] as const)('rejects %s with %s', async (field, code, fields) => {
    await expectFieldRefusal(createDesign(fields), field, code);
  });

  test('pages designs by descending update time', async () => {
    const owner = await newCustomer(market);
    const older = await createDesign({}, owner);
    const newer = await createDesign({}, owner);
    const firstPage = await owner.listDesigns({ limit: 1 });
    const secondPage = await owner.listDesigns({ limit: 1, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items]).toEqual([newer, older]);
  });

  test.each(['getDesign', 'saveDesign', 'deleteDesign', 'generatePreviews', 'selectPreview'])(
    '%s rejects another customer’s design',
    async (endpoint) => {
      const { id } = await createDesign();
      await expectRefusal(otherCustomer[endpoint]({ id, imageId: null }), 'not_found');
    },
  );
});

describe('conflicts', () => {
  const createEdit = (design, flavor) => ({
    id: design.id,
    baseRevision: design.revision,
    revision: randomUUID(),
    flavor,
  });

  test('edits from two devices keep both versions', async () => {
    const design = await createDesign();
    await customer.saveDesign(createEdit(design, 'Mango'));
    const copy = await customer.saveDesign(createEdit(design, 'Coffee'));
    expect(await customer.getDesign({ id: design.id })).toMatchObject({ flavor: 'Mango' });
    expect(await customer.getDesign({ id: copy.id })).toMatchObject({ flavor: 'Coffee' });
  });

  test('a retry after a later edit neither copies nor reverts the design', async () => {
    const edit = createEdit(await createDesign(), 'Mango');
    await customer.saveDesign(createEdit(await customer.saveDesign(edit), 'Coffee'));
    expect(await customer.saveDesign(edit)).toMatchObject({ id: edit.id, flavor: 'Coffee' });
  });

  test('a retried conflicting save returns the same copy', async () => {
    const design = await createDesign();
    await customer.saveDesign(createEdit(design, 'Mango'));
    const staleEdit = createEdit(design, 'Coffee');
    const copy = await customer.saveDesign(staleEdit);
    expect(await customer.saveDesign(staleEdit)).toEqual(copy);
  });

  test('concurrent retries of a first save create one design', async () => {
    const owner = await newCustomer(market);
    const request = { id: randomUUID(), revision: randomUUID() };
    await Promise.all(Array.from({ length: 4 }, () => owner.saveDesign(request)));
    expect((await owner.listDesigns({})).items).toHaveLength(1);
  });
});

describe('reference photos', () => {
  test('rejects another user’s private image', async () => {
    const photo = await uploadSamplePhoto(baker);
    await expectRefusal(
      createDesign({ referencePhotoIds: [photo.id] }),
      'reference_photo_unavailable',
    );
  });

  test('a portfolio image stays usable after the baker removes it', async () => {
    const photo = await uploadSamplePhoto(baker);
    await baker.savePortfolioItem({ imageId: photo.id, caption: '' });
    const { id } = await createDesign({ referencePhotoIds: [photo.id] });
    await baker.deletePortfolioItem({ imageId: photo.id });
    await market.sweep();
    const design = await createDesign({ id, referencePhotoIds: [photo.id] });
    expect(await getImageStatus(design.referencePhotos[0])).toBe(200);
  });

  test('deleting a draft deletes its photo files', async () => {
    const photo = await uploadSamplePhoto(customer);
    const { id } = await createDesign({ referencePhotoIds: [photo.id] });
    await customer.deleteDesign({ id });
    await market.sweep();
    expect(await getImageStatus(photo)).toBe(404);
  });
});

describe('sharing', () => {
  test('rejects an incomplete design', async () => {
    await expectRefusal(shareDesign({ shape: 'custom', customShape: '' }), 'design_incomplete');
  });

  test('a later edit does not change the copy', async () => {
    const photo = await uploadSamplePhoto(customer);
    const { design, conversationId } = await shareDesign({ referencePhotoIds: [photo.id] });
    await customer.saveDesign({ id: design.id, flavor: 'Mango' });
    await market.sweep();
    expect(await getSharedCopy(conversationId)).toMatchObject({
      cake: sampleCake,
      referencePhotos: [{ id: photo.id }],
    });
  });

  test('the copy holds the selected preview', async () => {
    const { design, conversationId } = await shareDesign();
    const { previews } = await runGeneration(customer, design.id);
    await customer.selectPreview({ id: design.id, imageId: previews[2].id });
    await customer.sendMessage({
      conversationId,
      id: randomUUID(),
      type: 'design',
      designId: design.id,
    });
    expect((await getSharedCopy(conversationId)).preview.id).toBe(previews[2].id);
  });

  test('deleting a shared design only hides it', async () => {
    const { design, conversationId, copy } = await shareDesign();
    await customer.deleteDesign({ id: design.id });
    await expectRefusal(customer.getDesign({ id: design.id }), 'not_found');
    expect(await getSharedCopy(conversationId)).toEqual(copy);
  });

  test.each([
    ['pending_payment', 'ordered'],
    ['delivered', 'ordered'],
    ['cancelled', 'shared'],
  ] as const)('with a %s order the status is %s', async (orderStatus, expectedStatus) => {
    const { design } = await orderIn(market, orderStatus, { customer, baker });
    expect((await customer.getDesign({ id: design.id })).status).toBe(expectedStatus);
  });
});

test('a null message is saved as no message', async () => {
  const design = await createDesign({ message: null });
  expect(design.message).toBe('');
});
