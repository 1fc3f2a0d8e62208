import { captureScreen, createAccount, expect, test } from '../support';

test.use({ timezoneId: 'America/Los_Angeles' });

test('onboarding', async ({ page, openApp, t }) => {
  await openApp(await createAccount({ onboardingStep: 'business' }));
  await expect(page.getByText(t('onboarding:business.title'))).toBeVisible();
  await captureScreen(page, 'onboarding/business');

  await page.getByRole('button', { name: t('settings:business.timeZone') }).click();
  await page.getByLabel(t('ui:search')).fill('san');
  await captureScreen(page, 'onboarding/time-zone');

  await page.getByRole('radio', { name: 'Santiago' }).first().click();
  await page.getByRole('button', { name: t('common:actions.continue') }).click();
  await expect(page.getByText('WhatsApp', { exact: true })).toBeVisible();
  await captureScreen(page, 'onboarding/channel');

  await page.getByRole('button', { name: t('onboarding:skip') }).click();
  await expect(page.getByText(t('onboarding:tone.title'))).toBeVisible();
  await captureScreen(page, 'onboarding/tone');
});
