import { updateCurrentUser } from '../../src/api/generated';
import {
  captureScreen,
  createAccount,
  defineScene,
  expect,
  failRequests,
  setOffline,
  signInAs,
  stallRequests,
  test,
} from '../support';
import { SAMPLE_PHOTO } from '../support/thread';

test('settings', async ({ page, openApp, t }) => {
  const pressButton = (name: string): Promise<void> => page.getByRole('button', { name }).click();
  const account = await createAccount({ type: 'salon', timezone: 'America/Los_Angeles' });
  await openApp(account, '/settings');
  await expect(page.getByRole('switch').first()).toBeVisible();
  await captureScreen(page, 'settings/default');

  await pressButton(account.email);
  await captureScreen(page, 'settings/profile');

  await pressButton(t('ui:back'));
  await pressButton(t('settings:business.summary'));
  await captureScreen(page, 'settings/business');

  await pressButton(t('ui:back'));
  await pressButton(t('settings:preferences.appearance'));
  await expect(page.getByText(t('settings:preferences.dark'))).toBeInViewport();
  await captureScreen(page, 'settings/appearance');

  await page.getByRole('radio', { name: t('settings:preferences.system') }).click();
  await pressButton(t('settings:password.title'));
  await page.getByLabel(t('settings:password.current')).fill(account.password);
  await page.getByLabel(t('auth:newPassword')).fill('another-password');
  await captureScreen(page, 'settings/password');

  await pressButton(t('settings:password.submit'));
  await expect(page.getByText(t('settings:password.changed'))).toBeVisible();
  await captureScreen(page, 'settings/password-changed');

  await expect(page.getByText(t('settings:password.changed'))).not.toBeInViewport();
  await pressButton(t('settings:signOut.action'));
  await captureScreen(page, 'settings/sign-out');

  await pressButton(t('common:actions.cancel'));
  await pressButton(t('settings:deleteAccount.title'));
  await captureScreen(page, 'settings/delete-account');
});

defineScene('settings/staff', async ({ page, openApp }) => {
  await openApp(await signInAs('staff'), '/settings');
  await expect(page.getByRole('switch').first()).toBeVisible();
});

test('reporting an issue', async ({ page, openApp, t }) => {
  const description = page.getByLabel(t('settings:report.description'));
  const submitButton = page.getByRole('button', { name: t('settings:report.submit') });
  await openApp(await createAccount(), '/report-issue');
  await expect(description).toBeVisible();
  await captureScreen(page, 'report/default');

  await description.fill('Broke');
  await submitButton.click();
  await captureScreen(page, 'report/invalid');

  await page.getByRole('button', { name: t('ui:back') }).click();
  await captureScreen(page, 'report/unsaved');

  await page.getByText(t('ui:unsavedChanges.keepEditing')).click();
  await description.fill('The chat list did not refresh this morning.');
  await submitButton.click();
  await expect(page.getByText(t('settings:report.sentTitle'))).toBeVisible();
  await captureScreen(page, 'report/sent');
});

defineScene('settings/time-picker', async ({ page, openApp, t }) => {
  await openApp(await createAccount(), '/settings');
  await page.getByRole('button', { name: t('assistant:facts.title') }).click();
  await page.getByRole('button', { name: /\d:00/ }).first().click();
  await expect(page.getByRole('radio', { name: ':55' })).toBeInViewport();
});

test('settings states', async ({ page, openApp, t }) => {
  const account = await createAccount({
    name: 'Haarverlängerungsstudio Müller-Lüdenscheidt & Töchter 💇‍♀️',
  });
  await updateCurrentUser({
    client: account.client,
    body: { name: 'Александра Константиновна Рождественская' },
  });
  await openApp(account, '/settings');
  await expect(page.getByRole('switch').first()).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByText(t('ui:offline.banner'))).toBeVisible();
  await captureScreen(page, 'settings/extreme-offline');

  await setOffline(page, false);
  await page.getByText(t('settings:deleteAccount.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/account');

  await page.getByText(t('settings:preferences.language'), { exact: true }).click();
  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeInViewport();
  await captureScreen(page, 'settings/language');

  await page.getByRole('radio', { name: t('settings:preferences.system') }).click();
  await page.getByRole('button', { name: t('settings:deleteAccount.title') }).click();
  await page.getByLabel(t('settings:deleteAccount.password')).fill('wrong-password');
  await page.getByRole('button', { name: t('settings:deleteAccount.submit') }).click();
  await expect(page.getByTestId('confirm-dialog')).toBeVisible();
  await captureScreen(page, 'settings/delete-account-confirm');

  await page.getByRole('button', { name: t('settings:deleteAccount.confirm') }).click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/delete-account-invalid');
});

defineScene('settings/notifications-denied', async ({ page, openApp, t }) => {
  await openApp(await signInAs('staff'), '/settings?deny=push');
  await expect(page.getByRole('switch').first()).toBeVisible();
  await page.getByText(t('push:permission.openSettings')).scrollIntoViewIfNeeded();
});

defineScene('settings/notifications-loading', async ({ page, openApp, t }) => {
  await stallRequests(page, '/notifications/settings');
  await openApp(await signInAs('staff'), '/settings');
  await expect(page.getByText(t('push:title'), { exact: true })).toBeVisible();
});

defineScene('settings/notifications-error', async ({ page, openApp, t }) => {
  await failRequests(page, '/notifications/settings');
  await openApp(await signInAs('staff'), '/settings');
  await expect(page.getByText(t('ui:errorTitle'))).toBeVisible();
});

defineScene('report/error', async ({ page, openApp, t }) => {
  await openApp(await createAccount(), '/report-issue');
  await page.getByLabel(t('settings:report.description')).fill('The colours look wrong.');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('settings:report.addScreenshot') }).click();
  await (await fileChooser).setFiles(SAMPLE_PHOTO);
  await expect(
    page.getByRole('button', { name: t('settings:report.removeScreenshot') }),
  ).toBeVisible();
  await failRequests(page, '/issues');
  await page.getByRole('button', { name: t('settings:report.submit') }).click();
  await expect(page.getByTestId('form-error')).toBeVisible();
});
