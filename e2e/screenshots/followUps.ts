import {
  captureScreen,
  createAccount,
  defineScene,
  expect,
  failRequests,
  matchServerPath,
  setOffline,
  signInAs,
  stallRequests,
} from '../support';

defineScene('followUps/offline', async ({ page, openApp, t }) => {
  await openApp(await signInAs('owner'), '/follow-ups');
  await expect(page.getByTestId('rule-reminder')).toContainText(
    t('followUps:approval.not_submitted.badge'),
  );
  await captureScreen(page, 'followUps/rules');

  await page.getByRole('tab', { name: t('followUps:tabs.activity') }).click();
  for (const state of ['scheduled', 'sent', 'failed', 'cancelled'] as const) {
    await page.getByRole('radio', { name: t(`followUps:states.${state}.name`) }).click();
    await expect(page.getByTestId('follow-up-job').first()).toBeVisible();
    await captureScreen(page, `followUps/activity-${state}`);
  }

  await page.getByRole('tab', { name: t('followUps:tabs.rules') }).click();
  await setOffline(page, true);
  await expect(page.getByText(t('followUps:offline'))).toBeVisible();
});

defineScene('followUps/editor-delete', async ({ page, openApp, t }) => {
  await openApp(await signInAs('owner'), '/follow-ups');
  await page.getByTestId('rule-reminder').click();
  await expect(page.getByTestId('approval-not_submitted')).toBeVisible();
  await captureScreen(page, 'followUps/editor');

  await page
    .getByRole('button', { name: t('followUps:editor.addTranslation') })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'followUps/editor-languages');

  await page
    .getByRole('textbox', { name: t('followUps:editor.message'), exact: true })
    .fill('Hi {nickname}!');
  await page.getByRole('button', { name: t('common:actions.save') }).click();
  await expect(page.getByText(/Foyer .*\{nickname\}/)).toBeVisible();
  await captureScreen(page, 'followUps/editor-invalid');

  await page.getByRole('button', { name: t('followUps:deletion.label') }).click();
  await expect(page.getByTestId('confirm-dialog')).toBeVisible();
});

for (const status of ['pending', 'rejected'] as const) {
  defineScene(`followUps/editor-approval-${status}`, async ({ page, openApp, t }) => {
    await page.route(matchServerPath('/follow-up-rules/:id/approval'), (route) =>
      route.fulfill({ json: { status } }),
    );
    await openApp(await signInAs('owner'), '/follow-ups');
    const ruleCard = page.getByTestId('rule-reminder');
    await expect(ruleCard).toContainText(t(`followUps:approval.${status}.badge`));
    await captureScreen(page, `followUps/rules-approval-${status}`);

    await ruleCard.click();
    await page.getByTestId(`approval-${status}`).scrollIntoViewIfNeeded();
  });
}

defineScene('followUps/editor-add-language', async ({ page, openApp, t }) => {
  await openApp(await signInAs('owner'), '/follow-up-editor?trigger=no_reply');
  await page.getByRole('textbox', { name: t('followUps:editor.hours') }).fill('48');
  const addButton = page.getByRole('button', { name: t('followUps:editor.addTranslation') });
  await addButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'followUps/editor-unreachable');

  await addButton.click();
  await expect(page.getByText(t('ui:languages.es'), { exact: true })).toBeInViewport();
});

defineScene('followUps/editor-deleted', async ({ page, openApp, t }) => {
  await openApp(await signInAs('owner'), `/follow-up-editor?ruleId=${crypto.randomUUID()}`);
  await expect(page.getByText(t('followUps:deleted.title'))).toBeVisible();
});

defineScene('followUps/activity-empty', async ({ page, openApp, t }) => {
  await openApp(await createAccount(), '/follow-ups');
  await expect(page.getByText(t('followUps:empty.title'))).toBeVisible();
  await captureScreen(page, 'followUps/empty');

  await page.getByRole('tab', { name: t('followUps:tabs.activity') }).click();
  await expect(page.getByText(t('followUps:states.scheduled.emptyTitle'))).toBeVisible();
});

defineScene('followUps/loading', async ({ page, openApp, t }) => {
  await stallRequests(page, '/follow-up-rules');
  await openApp(await signInAs('owner'), '/follow-ups');
  await expect(page.getByRole('tab', { name: t('followUps:tabs.rules') })).toBeVisible();
});

defineScene('followUps/error', async ({ page, openApp, t }) => {
  await failRequests(page, '/follow-up-rules');
  await openApp(await signInAs('owner'), '/follow-ups');
  await expect(page.getByText(t('common:errors.unexpected'))).toBeVisible();
});

defineScene('followUps/activity-error', async ({ page, openApp, t }) => {
  await stallRequests(page, '/follow-up-jobs');
  await openApp(await signInAs('owner'), '/follow-ups');
  await page.getByText(t('followUps:quietHours.description')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'followUps/quiet-hours');

  await page.getByRole('tab', { name: t('followUps:tabs.activity') }).click();
  await captureScreen(page, 'followUps/activity-loading');

  await failRequests(page, '/follow-up-jobs');
  await page.getByRole('radio', { name: t('followUps:states.sent.name') }).click();
  await expect(page.getByText(t('ui:errorTitle'))).toBeVisible();
});

defineScene('followUps/editor-offline', async ({ page, openApp, t }) => {
  await openApp(await createAccount(), '/follow-up-editor');
  await page.getByRole('textbox', { name: t('followUps:editor.hours') }).fill('999');
  await captureScreen(page, 'followUps/editor-hours-invalid');

  await page.getByRole('textbox', { name: t('followUps:editor.hours') }).fill('719');
  await page
    .getByRole('textbox', { name: t('followUps:editor.message'), exact: true })
    .fill('Здравствуйте, {customer}! مرحبا 🌸 '.repeat(4));
  await setOffline(page, true);
  await expect(page.getByText(t('followUps:offline'))).toBeVisible();
});
