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

test('team', async ({ page, openApp, t }) => {
  const closeSheet = (): Promise<void> =>
    page.getByRole('button', { name: t('ui:close') }).click({ position: { x: 20, y: 20 } });
  await openApp(await signInAs('owner'), '/team');
  await expect(page.getByText('maya@juniper.example')).toBeVisible();
  await captureScreen(page, 'team/default');

  await page.getByText('maya@juniper.example').click();
  await expect(page.getByText(t('team:revoke.action'))).toBeInViewport();
  await captureScreen(page, 'team/invitation');

  await closeSheet();
  await page.getByText('ines@juniper.example').click();
  await expect(page.getByText(t('team:remove.action'))).toBeInViewport();
  await captureScreen(page, 'team/member');

  await page.getByText(t('team:remove.action')).click();
  await captureScreen(page, 'team/remove');

  await page.getByText(t('common:actions.cancel')).click();
  await closeSheet();
  await setOffline(page, true);
  await page.getByText('nora@juniper.example').click();
  await expect(page.getByText(t('team:lastOwner.title'))).toBeInViewport();
  await captureScreen(page, 'team/last-owner-offline');
});

test('inviting the first member', async ({ page, openApp, t }) => {
  await openApp(await createAccount(), '/team');
  await expect(page.getByText(t('team:empty.title'))).toBeVisible();
  await captureScreen(page, 'team/empty');

  await page.getByRole('button', { name: t('team:invite.title') }).click();
  await page.getByLabel(t('team:invite.email')).fill('leo@example.com');
  await captureScreen(page, 'team/invite');

  await page.getByRole('button', { name: t('team:invite.submit') }).click();
  await expect(page.getByText(t('team:sent.title'))).toBeVisible();
  await captureScreen(page, 'team/invite-sent');
});

defineScene('team/loading', async ({ page, openApp, t }) => {
  await stallRequests(page, '/team');
  await openApp(await createAccount(), '/team');
  await expect(page.getByRole('heading', { name: t('team:title') })).toBeVisible();
});

defineScene('team/error', async ({ page, openApp, t }) => {
  await failRequests(page, '/team');
  await openApp(await createAccount(), '/team');
  await expect(page.getByText(t('ui:errorTitle'))).toBeVisible();
});
