import { sharedDesign } from '../support/journey';
import { button, expect, field, test } from './support/fixtures';

test('a saved reply is appended to the draft in two taps', async ({ openApp, market }) => {
  const { baker, conversationId } = await sharedDesign(market);
  const page = await openApp({ as: baker, path: `/chats/${conversationId}` });
  await button(page, 'Saved replies').click();
  await button(page, 'Add a reply').click();
  await field(page, 'Reply').fill('Which date do you need it for?');
  await button(page, 'Save reply').click();
  await field(page, 'Message').fill('Hello!');

  await button(page, 'Saved replies').click();
  await button(page, 'Which date do you need it for?').click();

  await expect(field(page, 'Message')).toHaveValue('Hello! Which date do you need it for?');
});
