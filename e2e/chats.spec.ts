import type { Page } from '@playwright/test';

import { createCustomer, markChatRead, updateCustomer } from '../src/api/generated';
import {
  connectTelegramBot,
  createAccount,
  expect,
  getChatByName,
  sendCustomerMessage,
  test,
  type Account,
} from './support';

const MESSAGES = {
  'Lucía Moreno': 'Are you open on Saturday?',
  'Tom Becker': 'I left my umbrella there',
  'Priya Nair': 'How much is a haircut?',
};

async function createAccountWithChats(): Promise<Account> {
  const account = await createAccount();
  const { id: channelId } = await connectTelegramBot(account);
  for (const [name, text] of Object.entries(MESSAGES)) {
    await sendCustomerMessage({ channelId, name }, text);
  }
  return account;
}

async function openProfile(page: Page, customerName: string): Promise<void> {
  await page.getByTestId('chat-row').filter({ hasText: customerName }).click();
  await page.getByRole('button', { name: /profile/i }).click();
}

test('Acceptance check 4: search finds a chat by customer name', async ({ page, openApp }) => {
  await openApp(await createAccountWithChats());
  await expect(page.getByTestId('chat-row')).toHaveCount(3);

  await page.getByPlaceholder('Search name, phone or message').fill('luci');

  await expect(page.getByTestId('chat-row')).toHaveText([/Lucía Moreno/]);
});

test('Acceptance check 5: the unread filter narrows the list', async ({ page, openApp }) => {
  const account = await createAccountWithChats();
  for (const name of ['Lucía Moreno', 'Priya Nair']) {
    const { id } = await getChatByName(account, name);
    await markChatRead({ client: account.client, path: { id } });
  }
  await openApp(account);
  await expect(page.getByTestId('chat-row')).toHaveCount(3);

  await page.getByRole('checkbox', { name: 'Unread' }).click();

  await expect(page.getByTestId('chat-row')).toHaveText([/Tom Becker/]);
});

test('opening a chat clears its unread count', async ({ page, openApp }) => {
  await openApp(await createAccountWithChats());
  await expect(page.getByLabel('1 unread message')).toHaveCount(3);

  await page.getByText('Tom Becker').click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByLabel('1 unread message')).toHaveCount(2);
});

test('a name edited in the profile appears in the list', async ({ page, openApp }) => {
  await openApp(await createAccountWithChats());
  await openProfile(page, 'Tom Becker');

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Thomas Becker');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Thomas Becker' })).toBeVisible();
  await expect(page.getByTestId('chat-list')).toContainText('Thomas Becker');
});

test('a chat marked "Not a customer" can be restored', async ({ page, openApp }) => {
  const hiddenFilter = page.getByRole('checkbox', { name: 'Hidden' });
  await openApp(await createAccountWithChats());
  await openProfile(page, 'Tom Becker');
  await page.getByRole('button', { name: 'Not a customer' }).click();
  await page.getByRole('button', { name: 'Hide chat' }).click();
  await expect(page.getByTestId('chat-row')).toHaveCount(2);

  await hiddenFilter.click();
  await page.getByText('Tom Becker').click();
  await page.getByRole('button', { name: 'Show again' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await hiddenFilter.click();

  await expect(page.getByTestId('chat-row')).toHaveCount(3);
});

test('linking shows one profile with the chat and the existing notes', async ({
  page,
  openApp,
}) => {
  const account = await createAccountWithChats();
  const { client } = account;
  const { data: existingCustomer } = await createCustomer({ client, body: { name: 'Thomas B.' } });
  await updateCustomer({
    client,
    path: { id: existingCustomer.id },
    body: { notes: 'Scissors only' },
  });
  await openApp(account);
  await openProfile(page, 'Tom Becker');

  await page.getByRole('button', { name: 'Link to existing customer' }).click();
  await page.getByRole('button', { name: 'Thomas B.' }).click();
  await page.getByRole('button', { name: 'Link profiles' }).click();

  await expect(page.getByTestId('customer-profile')).toContainText(
    /Thomas B\..*Scissors only.*Telegram/,
  );
});
