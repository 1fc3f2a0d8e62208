import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { acceptInvitation, createInvitation, getTeam } from '../../src/api/generated';
import {
  captureScreen,
  createAccount,
  createApiClient,
  defineScene,
  expect,
  failRequests,
  matchServerPath,
  setOffline,
  signInAs,
  stallRequests,
  test,
} from '../support';
import type { Fixtures } from '../support/fixtures';

async function closeSheet({ page, t }: { page: Page; t: Fixtures['t'] }): Promise<void> {
  await page.getByRole('button', { name: t('ui:close') }).click({ position: { x: 20, y: 20 } });
}

test('team', async ({ page, openApp, t }) => {
  await openApp(await signInAs('owner'), '/team');
  await expect(page.getByText('maya@juniper.example')).toBeVisible();
  await captureScreen(page, 'team/default');

  await page.getByText('maya@juniper.example').click();
  await expect(page.getByText(t('team:revoke.action'))).toBeInViewport();
  await captureScreen(page, 'team/invitation');

  await closeSheet({ page, t });
  await page.getByText('ines@juniper.example').click();
  await expect(page.getByText(t('team:remove.action'))).toBeInViewport();
  await captureScreen(page, 'team/member');

  await page.getByText(t('team:remove.action')).click();
  await captureScreen(page, 'team/remove');

  await page.getByText(t('common:actions.cancel')).click();
  await closeSheet({ page, t });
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

test('team/invitation-expired', async ({ page, openApp, t }) => {
  const account = await signInAs('owner');
  const { data: team } = await getTeam({ client: account.client });
  const invitations = team.invitations.map((invitation) => ({ ...invitation, isExpired: true }));
  await page.route(matchServerPath('/team'), (route) =>
    route.fulfill({ json: { ...team, invitations } }),
  );
  await openApp(account, '/team');
  await expect(page.getByText('maya@juniper.example')).toBeVisible();
  await captureScreen(page, 'team/expired');

  await page.getByText('maya@juniper.example').click();
  await expect(page.getByText(t('team:revoke.action'))).toBeInViewport();
  await captureScreen(page, 'team/invitation-expired');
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

test('team states', async ({ page, openApp, t }) => {
  const owner = await createAccount();
  const { data } = await createInvitation({
    client: owner.client,
    body: {
      email: `alexandra.rozhdestvenskaya.${randomUUID().slice(0, 4)}@example.com`,
      role: 'staff',
    },
  });
  await acceptInvitation({
    client: createApiClient(),
    body: {
      code: data.invitation.code,
      name: 'Александра Рождественская',
      password: 'test-password',
    },
  });
  await createInvitation({
    client: owner.client,
    body: { email: 'maximiliane.mueller-luedenscheidt@haarstudio.example', role: 'owner' },
  });
  await openApp(owner, '/team');
  await expect(page.getByText('Александра')).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByText(t('ui:offline.banner'))).toBeVisible();
  await captureScreen(page, 'team/extreme-offline');

  await setOffline(page, false);
  await page.getByText('Александра').click();
  await page.getByRole('radio', { name: t('team:roleDescriptions.owner') }).click();
  await captureScreen(page, 'team/change-role');

  await page.getByText(t('common:actions.cancel'), { exact: true }).click();
  await closeSheet({ page, t });
  await page.getByText('maximiliane').click();
  await page.getByText(t('team:revoke.action')).click();
  await captureScreen(page, 'team/revoke');
});

defineScene('team/invite-invalid', async ({ page, openApp, t }) => {
  await openApp(await createAccount(), '/team');
  await page.getByRole('button', { name: t('team:invite.title') }).click();
  await page.getByLabel(t('team:invite.email')).fill('leo');
  await page.getByRole('button', { name: t('team:invite.submit') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
});
