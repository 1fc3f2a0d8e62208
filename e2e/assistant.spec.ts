import type { Page } from '@playwright/test';

import { createFaq } from '../src/api/generated';
import { createAccount, expect, test } from './support';

async function sendTestQuestion(page: Page, question: string): Promise<void> {
  await page.getByRole('tab', { name: 'Test' }).click();
  await page.getByPlaceholder('Write as a customer').fill(question);
  await page.getByRole('button', { name: 'Send' }).click();
}

test('Acceptance check 12: FAQs shape answers in Test', async ({ page, openApp }) => {
  await openApp(await createAccount(), '/assistant');

  await page.getByRole('tab', { name: 'FAQs' }).click();
  await page.getByRole('button', { name: 'Add FAQ' }).click();
  await page.getByRole('textbox', { name: 'Question' }).fill('What are your opening hours?');
  await page.getByRole('textbox', { name: 'Answer' }).fill('Our opening hours are 9 to 6.');
  await page.getByRole('button', { name: 'Save' }).click();
  await sendTestQuestion(page, 'What hours are you open?');

  await expect(page.getByTestId('sandbox-reply')).toContainText('9 to 6');
});

test('a new owner gets a first answer in two taps from Chats', async ({ page, openApp }) => {
  await openApp(await createAccount());

  await page.getByRole('button', { name: 'Try your assistant' }).click();
  await page.getByRole('button', { name: 'Are you a real person?' }).click();

  await expect(page.getByTestId('sandbox-reply')).toContainText('AI assistant');
});

test('an owner corrects an answer from the label under it', async ({ page, openApp }) => {
  const account = await createAccount();
  await createFaq({
    client: account.client,
    body: { question: 'Where can I park?', answer: 'On the street.' },
  });
  await openApp(account, '/assistant');
  await sendTestQuestion(page, 'Is there parking?');

  await page.getByRole('button', { name: 'used 1 FAQ' }).click();
  await page.getByRole('button', { name: 'Where can I park?' }).click();
  await page.getByRole('textbox', { name: 'Answer' }).fill('Behind the building.');
  await page.getByRole('button', { name: 'Save' }).click();
  await sendTestQuestion(page, 'Is there parking?');

  await expect(page.getByTestId('sandbox-reply')).toHaveText([
    'On the street.',
    'Behind the building.',
  ]);
});

test('saving the hours and address completes a checklist step', async ({ page, openApp }) => {
  await openApp(await createAccount({ type: 'salon' }), '/assistant');

  await page.getByRole('button', { name: 'Add your hours and address' }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill('12 Maple Lane');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('1 of 5 done')).toBeVisible();
});

test('a new handoff word hands over in Test', async ({ page, openApp }) => {
  await openApp(await createAccount(), '/assistant');

  await page.getByRole('button', { name: 'Handoff words' }).click();
  await page.getByRole('textbox', { name: 'Word or phrase' }).fill('allergy');
  await page.getByRole('button', { name: 'Save' }).click();
  await sendTestQuestion(page, 'I have an ALLERGY.');

  await expect(page.getByText('Your team would take over here')).toBeInViewport();
});

test('Chats shows that the assistant is off', async ({ page, openApp }) => {
  await openApp(await createAccount(), '/assistant');

  await page.getByRole('switch', { name: 'Answer customers' }).click();
  await page.getByTestId('tab-Chats').click();

  await expect(page.getByText('Your assistant is off')).toBeVisible();
});
