import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createInvitation, listChannels, signIn } from '../src/api/generated';
import {
  connectTelegramBot,
  createApiClient,
  createBotToken,
  expect,
  getPlatformMessages,
  sendCustomerMessage,
  test,
  type SimulatedCustomer,
} from './support';
import { createCalendar } from './support/booking';

const PASSWORD = 'test-password';

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function typeIntoField(page: Page, name: string, text: string): Promise<void> {
  const field = page.getByRole('textbox', { name, exact: true });
  await field.click();
  await field.fill(text);
}

/** Returns the new account's email. */
async function submitSignUp(page: Page): Promise<string> {
  const email = `maya.${randomUUID().slice(0, 8)}@example.com`;
  await typeIntoField(page, 'Business name', 'Maple Studio');
  await typeIntoField(page, 'Email', email);
  await typeIntoField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');
  return email;
}

async function getFirstChannelId(email: string): Promise<string> {
  const session = await signIn({ client: createApiClient(), body: { email, password: PASSWORD } });
  const { data } = await listChannels({ client: createApiClient(session.data.token) });
  const [channel] = data.items;
  if (!channel) throw new Error(`The business of email ${email} has no channel`);
  return channel.id;
}

async function waitForMessage(customer: SimulatedCustomer, pattern: RegExp): Promise<void> {
  await expect
    .poll(async () => (await getPlatformMessages(customer)).at(-1)?.text)
    .toMatch(pattern);
}

/** Books from the open chat on a Wednesday at least a week away, whatever today's date is. */
async function bookHaircut(page: Page): Promise<void> {
  await pressButton(page, 'Visits');
  await pressButton(page, 'Book');
  await pressButton(page, /^Haircut/);
  await pressButton(page, 'Choose a date');
  await pressButton(page, 'Next month');
  await page.getByRole('dialog').getByRole('radio', { name: 'Wednesday' }).nth(1).click();
  await page.getByRole('radio', { name: /^11:00\sAM/ }).click();
  await pressButton(page, 'Confirm booking');
}

test('a new owner gets a first AI answer in at most 10 taps', async ({ page, openApp }) => {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.addInitScript("addEventListener('pointerdown', () => countTap(), true)");
  await openApp(null);

  await submitSignUp(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Skip');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Try your assistant');
  await pressButton(page, 'Are you a real person?');

  await expect(page.getByTestId('sandbox-reply')).toContainText('AI assistant');
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(10);
});

test('a new owner gets from sign-up to a booked visit with a scheduled reminder', async ({
  page,
  openApp,
}) => {
  await openApp(null);
  const email = await submitSignUp(page);

  await test.step('connects Telegram during onboarding', async () => {
    await pressButton(page, 'Continue');
    await pressButton(page, /Telegram bot/);
    await page.getByRole('textbox').fill(createBotToken());
    await pressButton(page, 'Connect');
    await pressButton(page, 'Done');
    await pressButton(page, 'Finish');
  });

  await test.step('sets up the calendar', async () => {
    await page.getByTestId('tab-Today').click();
    await pressButton(page, 'Set up my calendar');
    await pressButton(page, 'Create my calendar');
    await expect(page.getByRole('button', { name: /^Haircut/ })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('turns on reminders from the checklist', async () => {
    await page.getByTestId('tab-Assistant').click();
    await pressButton(page, 'Turn on visit reminders');
    const reminderSwitch = page.getByRole('switch', { name: 'Visit reminder' });
    await reminderSwitch.click();
    await expect(reminderSwitch).toBeChecked();
    await pressButton(page, 'Back');
  });

  await test.step('books the first customer', async () => {
    const channelId = await getFirstChannelId(email);
    await sendCustomerMessage({ channelId, name: 'Ana Silva' }, 'Hello!');
    await page.getByTestId('tab-Chats').click();
    await pressButton(page, /Ana Silva/);
    await bookHaircut(page);
    await expect(page.getByTestId('visit-card')).toContainText('Haircut');
    await pressButton(page, 'Back');
  });

  await pressButton(page, 'Open menu');
  await pressButton(page, 'Follow-ups');
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByRole('radio', { name: 'Scheduled' })).toBeChecked();
  await expect(page.getByTestId('follow-up-job')).toContainText(/Ana Silva.*Visit reminder/);
});

test('a staff member joins, takes over a chat, books a visit and signs out', async ({
  page,
  openApp,
}) => {
  const { account: owner } = await createCalendar();
  const channel = await connectTelegramBot(owner);
  const { data } = await createInvitation({
    client: owner.client,
    body: { email: `leo.${randomUUID().slice(0, 8)}@example.com`, role: 'staff' },
  });
  const customer = await sendCustomerMessage(
    { channelId: channel.id, name: 'Ana Silva' },
    'I want to talk to a human',
  );

  await test.step('joins from the link', async () => {
    await openApp(null, `/invitation?code=${data.invitation.code}`);
    await typeIntoField(page, 'Your name', 'Leo');
    await typeIntoField(page, 'Choose a password', PASSWORD);
    await pressButton(page, 'Join the team');
  });

  await test.step('answers the chat that needs a human', async () => {
    await pressButton(page, /Ana Silva.*Needs human/);
    await typeIntoField(page, 'Message', 'Hi Ana, this is Leo.');
    await pressButton(page, 'Send');
    await waitForMessage(customer, /this is Leo/);
  });

  await test.step('books the customer', async () => {
    await bookHaircut(page);
    await waitForMessage(customer, /Haircut.*11:00/);
    await expect(page.getByTestId('visit-card')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('checks the day', async () => {
    await expect(page.getByRole('button', { name: /Ana Silva/ })).not.toContainText('Needs human');
    await page.getByTestId('tab-Today').click();
    await expect(page.getByText('No visits on this day')).toBeVisible();
  });

  await pressButton(page, 'Open menu');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page.getByTestId('confirm-dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
