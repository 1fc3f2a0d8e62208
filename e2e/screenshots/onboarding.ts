import { captureScreen, createAccount, expect, failRequests, setOffline, test } from '../support';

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

test('onboarding states', async ({ page, openApp, t }) => {
  await openApp(await createAccount({ onboardingStep: 'business' }));
  await page.getByRole('button', { name: t('settings:business.language') }).click();
  await expect(page.getByLabel(t('ui:search'))).toBeInViewport();
  await captureScreen(page, 'onboarding/language');

  await page.getByLabel(t('ui:search')).fill('xyz');
  await captureScreen(page, 'onboarding/language-no-results');

  await page.getByRole('button', { name: t('ui:close') }).click();
  await failRequests(page, '/business');
  await page.getByRole('button', { name: t('common:actions.continue') }).click();
  await expect(page.getByTestId('form-error')).toBeVisible();
  await captureScreen(page, 'onboarding/business-error');
});

test('onboarding guide states', async ({ page, openApp, t }) => {
  await openApp(await createAccount({ onboardingStep: 'channel' }));
  await page.getByTestId('channel-card-telegram_bot').getByRole('button').click();
  await captureScreen(page, 'onboarding/guide');

  await setOffline(page, true);
  await expect(page.getByText(t('ui:offline.banner'))).toBeVisible();
  await captureScreen(page, 'onboarding/guide-offline');
});
