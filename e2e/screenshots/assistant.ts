import { randomUUID } from 'node:crypto';

import { createFaq, updateAssistantConfig } from '../../src/api/generated';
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

test('assistant behaviour', async ({ page, openApp, t }) => {
  await openApp(await signInAs('owner'), '/assistant');
  await expect(page.getByText(t('assistant:status.on'))).toBeVisible();
  await captureScreen(page, 'assistant/behaviour');

  await setOffline(page, true);
  await expect(page.getByText(t('assistant:offline'))).toBeVisible();
  await captureScreen(page, 'assistant/behaviour-offline');
  await setOffline(page, false);

  await page.getByRole('button', { name: t('assistant:instructions.title') }).click();
  await expect(page.getByText(t('assistant:instructions.label'))).toBeVisible();
  await captureScreen(page, 'assistant/instructions');

  await page.getByRole('button', { name: t('ui:close'), exact: true }).click();
  await page.getByRole('button', { name: t('assistant:keywords.title') }).click();
  await expect(page.getByText(t('assistant:keywords.description'))).toBeVisible();
  await captureScreen(page, 'assistant/keywords');

  await page.getByRole('button', { name: t('ui:close'), exact: true }).click();
  await page.getByRole('button', { name: t('assistant:languages.title') }).click();
  await expect(page.getByRole('button', { name: t('common:actions.save') })).toBeInViewport({
    ratio: 1,
  });
  await captureScreen(page, 'assistant/languages');
});

test('assistant setup', async ({ page, openApp, t }) => {
  await openApp(await createAccount({ type: 'salon' }), '/assistant');
  await page.getByRole('button', { name: t('assistant:checklist.steps.hasBusinessFacts') }).click();
  await expect(page.getByText(t('assistant:facts.prefilledTitle'))).toBeVisible();
  await captureScreen(page, 'assistant/business-facts');

  await page.getByRole('button', { name: t('common:actions.save') }).click();
  await expect(
    page.getByText(t('assistant:checklist.progress', { completedCount: 1, stepCount: 5 })),
  ).toBeVisible();
  await expect(page.getByText(t('assistant:saved'))).toBeHidden();
  await captureScreen(page, 'assistant/checklist');

  await page.getByText(t('assistant:keywords.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'assistant/behaviour-no-calendar');

  await page.getByRole('button', { name: t('assistant:checklist.steps.hasFaqs') }).click();
  await expect(page.getByText(t('assistant:faqs.starters'))).toBeVisible();
  await captureScreen(page, 'assistant/faqs-empty');

  await page.getByRole('button', { name: t('assistant:faqs.add') }).click();
  await page.getByRole('button', { name: t('common:actions.save') }).click();
  await expect(page.getByText(t('common:validation.required'))).toHaveCount(2);
  await captureScreen(page, 'assistant/faq-editor-invalid');
});

test('assistant FAQs', async ({ page, openApp, t }) => {
  await openApp(await signInAs('owner'), '/assistant?tab=faqs');
  await expect(
    page.getByRole('button', { name: t('assistant:suggestions.approve') }),
  ).toBeVisible();
  await captureScreen(page, 'assistant/faqs');

  await setOffline(page, true);
  await expect(page.getByText(t('assistant:offline'))).toBeVisible();
  await captureScreen(page, 'assistant/faqs-offline');
  await setOffline(page, false);

  await page.getByPlaceholder(t('assistant:faqs.search')).fill('perm');
  await expect(page.getByText(t('assistant:faqs.noResultsTitle'))).toBeVisible();
  await captureScreen(page, 'assistant/faqs-no-results');

  await page.getByPlaceholder(t('assistant:faqs.search')).fill('park');
  await page.getByText('Where can I park?').click();
  await expect(page.getByText(t('assistant:faqEditor.editTitle'))).toBeVisible();
  await captureScreen(page, 'assistant/faq-editor');

  await page.getByRole('button', { name: t('assistant:faqEditor.delete') }).click();
  await expect(page.getByTestId('confirm-dialog')).toBeVisible();
  await captureScreen(page, 'assistant/faq-delete');
});

test('assistant Test', async ({ page, openApp, t }) => {
  async function sendQuestion(question: string): Promise<void> {
    await page.getByPlaceholder(t('assistant:test.placeholder')).fill(question);
    await page.getByRole('button', { name: t('ui:send') }).click();
  }

  await openApp(await signInAs('owner'), '/assistant?tab=test');
  await expect(page.getByRole('button', { name: /\?$/ })).toHaveCount(4);
  await captureScreen(page, 'assistant/test-empty');

  await sendQuestion('How much is a haircut?');
  await page.getByRole('button', { name: t('thread:sources.faqCount', { count: 1 }) }).click();
  await sendQuestion('Can I talk to the manager?');
  await expect(page.getByText(t('assistant:test.handoff'))).toBeInViewport();
  await captureScreen(page, 'assistant/test');

  await failRequests(page, '/assistant/test');
  await sendQuestion('Where can I park?');
  await expect(page.getByRole('button', { name: t('common:actions.retry') })).toBeInViewport();
  await captureScreen(page, 'assistant/test-error');

  await stallRequests(page, '/assistant/test');
  await page.getByRole('button', { name: t('common:actions.retry') }).click();
  await expect(page.getByText(t('assistant:test.writing'))).toBeInViewport();
  await captureScreen(page, 'assistant/test-writing');
});

defineScene('assistant/behaviour-error', async ({ page, openApp, t }) => {
  await failRequests(page, '/assistant');
  await openApp(await signInAs('owner'), '/assistant');
  await expect(page.getByRole('button', { name: t('common:actions.retry') })).toBeVisible();
});

defineScene('assistant/faqs-loading', async ({ page, openApp, t }) => {
  await stallRequests(page, '/faqs');
  await openApp(await signInAs('owner'), '/assistant?tab=faqs');
  await expect(page.getByRole('tab', { name: t('assistant:tabs.test') })).toBeVisible();
});

defineScene('assistant/faqs-error', async ({ page, openApp, t }) => {
  await failRequests(page, '/faqs');
  await openApp(await signInAs('owner'), '/assistant?tab=faqs');
  await expect(page.getByRole('button', { name: t('common:actions.retry') })).toBeVisible();
});

defineScene('assistant/faqs-extreme', async ({ page, openApp }) => {
  const account = await createAccount();
  const questions = [
    'Wie funktioniert die Haarverlängerungsberatungsterminvereinbarung am Wochenende und an Feiertagen?',
    'هل يوجد موقف للسيارات؟',
    'Можно ли оплатить картой? 💳',
  ];
  for (const question of questions) {
    await createFaq({
      client: account.client,
      body: { question, answer: `${question} `.repeat(15) },
    });
  }
  await openApp(account, '/assistant?tab=faqs');
  await expect(page.getByText('💳').first()).toBeVisible();
});

defineScene('assistant/faq-staff', async ({ page, openApp, t }) => {
  await openApp(await signInAs('staff'), '/assistant?tab=faqs');
  await page.getByText('How much is a haircut?').click();
  await expect(page.getByText(t('assistant:faqEditor.ownerOnly'))).toBeVisible();
});

defineScene('assistant/faq-deleted', async ({ page, openApp, t }) => {
  await openApp(await signInAs('owner'), `/faq-editor?faqId=${randomUUID()}`);
  await expect(page.getByText(t('assistant:faqEditor.deletedTitle'))).toBeVisible();
});

defineScene('assistant/off-banner', async ({ page, openApp, t }) => {
  const account = await createAccount();
  await updateAssistantConfig({ client: account.client, body: { isEnabled: false } });
  await openApp(account);
  await expect(page.getByText(t('assistant:status.offTitle'))).toBeVisible();
});

defineScene('assistant/behaviour-loading', async ({ page, openApp, t }) => {
  await stallRequests(page, '/assistant');
  await openApp(await signInAs('owner'), '/assistant');
  await expect(page.getByRole('tab', { name: t('assistant:tabs.test') })).toBeVisible();
});

test('assistant behaviour states', async ({ page, openApp, t }) => {
  await openApp(await createAccount(), '/assistant');
  await page.getByText(t('onboarding:tone.friendly.sampleReply')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'assistant/behaviour-tone');

  await page.getByRole('button', { name: t('assistant:keywords.title') }).click();
  await page.getByRole('textbox').fill('Haarverlängerung'.repeat(10));
  await page.getByRole('button', { name: t('common:actions.add'), exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'assistant/keywords-invalid');

  await page.getByRole('button', { name: t('ui:close'), exact: true }).click();
  await page.getByRole('button', { name: t('ui:unsavedChanges.discard') }).click();
  await page.getByRole('button', { name: t('assistant:instructions.title') }).click();
  await page.getByLabel(t('assistant:instructions.label')).fill('Привет! مرحبا 👋 '.repeat(240));
  await page.getByRole('button', { name: t('common:actions.save') }).click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'assistant/instructions-invalid');
});

defineScene('assistant/currency', async ({ page, openApp, t }) => {
  await openApp(await createAccount(), '/business-facts');
  await page.getByRole('button', { name: t('assistant:facts.currency') }).click();
  await expect(page.getByLabel(t('ui:search'))).toBeInViewport();
});

test('assistant FAQ editor states', async ({ page, openApp, t }) => {
  const saveButton = page.getByRole('button', { name: t('common:actions.save') });
  await openApp(await createAccount(), '/faq-editor?question=Do+you+do+perms%3F');
  await page.getByRole('textbox', { name: t('assistant:faqEditor.answer') }).fill('Yes, from $90.');
  await failRequests(page, '/faqs');
  await saveButton.click();
  await expect(page.getByTestId('form-error')).toBeVisible();
  await captureScreen(page, 'assistant/faq-editor-error');

  await stallRequests(page, '/faqs');
  await saveButton.click();
  await captureScreen(page, 'assistant/faq-editor-saving');
});

test('assistant staff states', async ({ page, openApp, t }) => {
  await openApp(await signInAs('staff'), '/assistant');
  await expect(page.getByPlaceholder(t('assistant:faqs.search'))).toBeVisible();
  await captureScreen(page, 'assistant/faqs-staff');

  await page.getByRole('tab', { name: t('assistant:tabs.test') }).click();
  await setOffline(page, true);
  await expect(page.getByText(t('assistant:offline'))).toBeVisible();
  await captureScreen(page, 'assistant/test-offline');
});
