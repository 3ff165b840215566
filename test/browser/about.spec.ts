import { button, expect, shown, test } from './support/fixtures';

test.beforeEach(({ market }) => {
  market.services.settings.about = {
    operatorName: 'Sample Operator Pvt Ltd',
    grievanceContact: 'grievance@example.com',
    termsUrl: `${market.url}/healthz?document=terms`,
    privacyUrl: `${market.url}/healthz?document=privacy`,
  };
});

test('a visitor reads the operator’s details and the app version', async ({ openApp }) => {
  const page = await openApp();
  await button(page, 'About Cake Market').click();
  await expect(shown(page, 'Sample Operator Pvt Ltd')).toBeVisible();
  await expect(shown(page, 'grievance@example.com')).toBeVisible();
  await expect(shown(page, /^\d+\.\d+\.\d+$/)).toBeVisible();
});

test('sign-up links to the terms and the privacy policy', async ({ market, openApp }) => {
  const { termsUrl, privacyUrl } = market.services.settings.about;
  const page = await openApp({ path: '/sign-up' });
  for (const [label, expectedUrl] of [
    ['Terms of use', termsUrl],
    ['Privacy policy', privacyUrl],
  ]) {
    const popup = page.waitForEvent('popup');
    await button(page, label).click();
    await expect(await popup).toHaveURL(expectedUrl);
  }
});
