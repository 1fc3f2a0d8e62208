import { randomUUID } from 'node:crypto';

import { getCurrentUser } from '../src/api/generated';
import { createAccount, expect, test } from './support';
import { waitForMailText } from './support/mailbox';
import { SAMPLE_PHOTO } from './support/thread';

const SUPPORT_EMAIL = 'support@foyer.example';

test('Acceptance check 11: issue reports are validated', async ({ page, openApp }) => {
  const description = randomUUID().slice(0, 20);
  await openApp(await createAccount(), '/report-issue');

  await page.getByLabel('What happened?').fill('Broke');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();

  await page.getByLabel('What happened?').fill(description);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Thanks for telling us')).toBeVisible();
  expect(await waitForMailText(SUPPORT_EMAIL, new RegExp(description))).toBe(description);
});

test('a report is saved with its screenshot', async ({ page, openApp }) => {
  await openApp(await createAccount(), '/report-issue');
  await page.getByLabel('What happened?').fill('The colours look wrong');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a screenshot' }).click();
  await (await fileChooser).setFiles(SAMPLE_PHOTO);
  await expect(page.getByRole('button', { name: 'Remove screenshot' })).toBeVisible();
  const reportRequest = page.waitForRequest('**/issues');

  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Thanks for telling us')).toBeVisible();
  expect((await reportRequest).postDataJSON()).toHaveProperty('screenshotFileId');
});

test('the chosen interface language survives a restart', async ({ page, openApp }) => {
  await openApp(await createAccount(), '/settings');
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});

test('Settings shows a changed business name', async ({ page, openApp }) => {
  await openApp(await createAccount(), '/settings');

  await page.getByRole('button', { name: 'Maple Studio' }).click();
  await page.getByLabel('Business name').fill('Cedar Studio');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Cedar Studio' })).toBeVisible();
});

test('signing out ends the session on the server', async ({ page, openApp }) => {
  const account = await createAccount();
  await openApp(account, '/settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByTestId('confirm-dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(() =>
    expect(getCurrentUser({ client: account.client })).rejects.toMatchObject({ status: 401 }),
  ).toPass();
});

test('deleting the account returns to Sign in', async ({ page, openApp }) => {
  const account = await createAccount();
  await openApp(account, '/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Enter your password to confirm').fill(account.password);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(getCurrentUser({ client: account.client })).rejects.toMatchObject({ status: 401 });
});
