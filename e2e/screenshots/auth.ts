import { randomUUID } from 'node:crypto';

import { createInvitation, signOut } from '../../src/api/generated';
import {
  captureScreen,
  createAccount,
  defineScene,
  expect,
  matchServerPath,
  setOffline,
  stallRequests,
  test,
} from '../support';

test('sign-up', async ({ page, openApp, t }) => {
  await openApp(null);
  await page.getByLabel(t('auth:businessName')).fill('Juniper Hair Studio');
  await page.getByLabel(t('auth:email')).fill('nora@juniper.example');
  await page.getByLabel(t('auth:password')).fill('test-password');
  await captureScreen(page, 'auth/sign-up');

  await page.getByLabel(t('auth:email')).fill('nora');
  await page.getByLabel(t('auth:password')).fill('short');
  await page.getByRole('button', { name: t('auth:signUp.submit') }).click();
  await expect(page.getByText(t('common:validation.email'))).toBeVisible();
  await captureScreen(page, 'auth/sign-up-invalid');
});

test('sign-in and password reset', async ({ page, openApp, t }) => {
  await openApp(null, '/sign-in');
  await page.getByLabel(t('auth:email')).fill(`nora.${randomUUID().slice(0, 4)}@example.com`);
  await captureScreen(page, 'auth/sign-in');

  await page.getByLabel(t('auth:password'), { exact: true }).fill('wrong-password');
  await page.getByRole('button', { name: t('auth:signIn.submit') }).click();
  await expect(page.getByTestId('form-error')).toBeVisible();
  await captureScreen(page, 'auth/sign-in-error');

  await page.getByRole('button', { name: t('auth:signIn.forgotPassword') }).click();
  await expect(page.getByText(t('auth:reset.title'))).toBeVisible();
  await captureScreen(page, 'auth/reset-email');

  await page.getByRole('button', { name: t('auth:reset.sendCode') }).click();
  await expect(page.getByText(t('auth:reset.sentTitle'))).toBeVisible();
  await captureScreen(page, 'auth/reset-code');
});

test('accepting an invitation', async ({ page, openApp, t }) => {
  const { client } = await createAccount();
  const { data } = await createInvitation({
    client,
    body: { email: 'leo@example.com', role: 'staff' },
  });
  await page.goto(data.invitation.url);
  await captureScreen(page, 'auth/invitation-page');

  await openApp(null, '/invitation?code=WRONG-CODE');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth/invitation-invalid');

  await page.getByLabel(t('auth:invitation.code')).fill(data.invitation.code);
  await page.getByRole('button', { name: t('common:actions.continue') }).click();
  await page.getByLabel(t('auth:name')).fill('Leo');
  await captureScreen(page, 'auth/invitation-accept');
});

test('auth/invitation-expired', async ({ page, openApp, locale }) => {
  // Moving the server's clock past the expiry would affect every later scene.
  const message = locale?.startsWith('de')
    ? 'Diese Einladung ist abgelaufen. Bitte um eine neue.'
    : 'This invitation has expired. Ask for a new one.';
  await page.route(matchServerPath('/auth/invitation/preview'), (route) =>
    route.fulfill({
      status: 410,
      json: { code: 'invitation_expired', message, fieldErrors: { code: message } },
    }),
  );
  await openApp(null, '/invitation?code=K7M2P-9XQ4R');
  await expect(page.getByRole('alert')).toHaveText(message);
  await captureScreen(page, 'auth/invitation-expired');
});

test('an invitation while signed in', async ({ page, openApp, t }) => {
  const { client } = await createAccount({ name: 'Cedar Studio' });
  const { data } = await createInvitation({
    client,
    body: { email: 'leo@example.com', role: 'staff' },
  });
  await openApp(await createAccount(), `/invitation?code=${data.invitation.code}`);
  await expect(page.getByText(t('auth:switchAccount.submit'))).toBeVisible();
  await captureScreen(page, 'auth/invitation-signed-in');
});

test('sign-in states', async ({ page, openApp, t }) => {
  const account = await createAccount();
  await signOut({ client: account.client });
  await openApp(account);
  await expect(page.getByText(t('auth:signIn.sessionExpired'))).toBeVisible();
  await captureScreen(page, 'auth/session-expired');

  await openApp(null, '/sign-in');
  await page.getByLabel(t('auth:email')).fill(account.email);
  await page.getByLabel(t('auth:password'), { exact: true }).fill(account.password);
  await setOffline(page, true);
  await expect(page.getByText(t('common:errors.offline'))).toBeVisible();
  await captureScreen(page, 'auth/sign-in-offline');

  await setOffline(page, false);
  await stallRequests(page, '/auth/signin');
  await page.getByRole('button', { name: t('auth:signIn.submit') }).click();
  await captureScreen(page, 'auth/sign-in-saving');
});

defineScene('auth/reset-code-invalid', async ({ page, openApp, t }) => {
  await openApp(null, '/forgot-password');
  await page.getByLabel(t('auth:email')).last().fill(`${randomUUID()}@example.com`);
  await page.getByRole('button', { name: t('auth:reset.sendCode') }).click();
  await page.getByLabel(t('auth:reset.code')).fill('12345678');
  await page.getByLabel(t('auth:newPassword')).fill('another-password');
  await page.getByRole('button', { name: t('auth:reset.submit') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
});
