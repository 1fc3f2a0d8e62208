import { defineScene, expect, failRequests, signInAs, stallRequests } from '../support';

for (const role of ['owner', 'staff'] as const) {
  defineScene(`app/drawer-${role}`, async ({ page, openApp, t }) => {
    await openApp(await signInAs(role));
    await page.getByRole('button', { name: t('ui:menu') }).click();
    await expect(page.getByTestId('drawer-Settings')).toBeInViewport({ ratio: 1 });
  });
}

defineScene('app/loading', async ({ page, openApp }) => {
  await stallRequests(page, '/me');
  await openApp(await signInAs('owner'));
  await expect(page.getByTestId('loading-screen')).toBeVisible();
});

defineScene('app/error', async ({ page, openApp }) => {
  await failRequests(page, '/me');
  await openApp(await signInAs('owner'));
  await expect(page.getByTestId('fatal-error-screen')).toBeVisible();
});
