import { randomUUID } from 'node:crypto';

import { getCurrentUser } from '../src/api/generated';
import { createAccount, createBotToken, expect, test } from './support';
import { waitForMailText } from './support/mailbox';

const CONNECT_PROMPT = 'Connect a channel to start receiving chats.';

test.use({ timezoneId: 'America/Los_Angeles' });

test('Acceptance check 1: sign-up lands on an empty Chats', async ({ page, openApp }) => {
  await openApp(null);

  await page.getByLabel('Business name').fill('Maple Studio');
  await page.getByLabel('Email').fill(`${randomUUID()}@example.com`);
  await page.getByLabel('Password').fill('test-password');
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('button', { name: 'Finish' }).click();

  await expect(page.getByText(CONNECT_PROMPT)).toBeInViewport();
});

test('onboarding stores the time zone of the phone', async ({ page, openApp }) => {
  const account = await createAccount({ onboardingStep: 'business' });
  await openApp(account);

  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: 'Skip' })).toBeVisible();
  const { data } = await getCurrentUser({ client: account.client });
  expect(data.business.timezone).toBe('America/Los_Angeles');
});

test('onboarding resumes at the same step after a restart', async ({ page, openApp }) => {
  await openApp(await createAccount({ onboardingStep: 'channel' }));
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByText('How should it sound?')).toBeVisible();

  await page.reload();

  await expect(page.getByText('How should it sound?')).toBeVisible();
});

test('onboarding continues to the tone once a Telegram bot is connected', async ({
  page,
  openApp,
}) => {
  await openApp(await createAccount({ onboardingStep: 'channel' }));

  await page.getByRole('button', { name: 'Telegram bot' }).click();
  await page.getByRole('textbox').fill(createBotToken());
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('How should it sound?')).toBeVisible();
});

test('sign-in accepts an email with capitals and surrounding spaces', async ({ page, openApp }) => {
  const { email, password } = await createAccount();
  await openApp(null, '/sign-in');

  await page.getByLabel('Email').fill(` ${email.toUpperCase()} `);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByText(CONNECT_PROMPT)).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({ page, openApp }) => {
  const { email } = await createAccount();
  await openApp(null, '/sign-in');
  await page.getByLabel('Email').fill(email);

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code from the email').fill(await waitForMailText(email, /^\d{8}$/m));
  await page.getByLabel('New password').fill('another-password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page.getByText(CONNECT_PROMPT)).toBeVisible();
});
