import type { Page } from '@playwright/test';

import { sendMessage } from '../src/api/generated';
import {
  connectTelegramBot,
  connectWhatsApp,
  createAccount,
  createBotToken,
  createWhatsAppCredentials,
  expect,
  getChatByName,
  getPlatformMessages,
  sendCustomerMessage,
  setSimulatorControl,
  test,
} from './support';
import { advanceBrowserPastMessagingWindow, openPopup } from './support/integrations';
import { longPress } from './support/thread';

async function finishGuide(page: Page, kind: string): Promise<void> {
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByTestId(`channel-card-${kind}`)).toContainText('Connected');
}

test('Acceptance check 2: a connected channel delivers into Chats', async ({
  page,
  openApp,
  t,
}) => {
  const account = await createAccount();
  const channel = await connectTelegramBot(account);
  await openApp(account, '/chats');
  await expect(page.getByRole('button', { name: t('ui:menu') })).toBeVisible();

  const customer = await sendCustomerMessage(
    { channelId: channel.id, name: 'Priya Nair' },
    'Are you open today?',
  );

  await expect(page.getByText('Priya Nair')).toBeVisible({ timeout: 5000 });
  await expect
    .poll(() => getChatByName(account, 'Priya Nair'))
    .toMatchObject({ lastMessage: { sender: 'ai', status: 'sent' } });
  expect(await getPlatformMessages(customer)).toMatchObject([
    { sender: 'customer' },
    { sender: 'server' },
  ]);
});

test('Acceptance check 7: Delete is hidden where unsupported', async ({ page, openApp }) => {
  const account = await createAccount();
  const channel = await connectWhatsApp(account);
  await sendCustomerMessage({ channelId: channel.id, name: 'Priya Nair' }, { kind: 'sticker' });
  const chat = await getChatByName(account, 'Priya Nair');
  await sendMessage({
    client: account.client,
    path: { id: chat.id },
    body: { body: 'See you at 3' },
  });
  await expect
    .poll(() => getChatByName(account, 'Priya Nair'))
    .toMatchObject({ lastMessage: { status: 'sent' } });
  await openApp(account, `/chats/${chat.id}`);

  await longPress(page.getByTestId('message-row').getByText('See you at 3'));

  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(0);
});

test('the owner connects a Telegram bot', async ({ page, openApp }) => {
  await openApp(await createAccount(), '/integrations');

  await page.getByRole('button', { name: 'Connect Telegram bot' }).click();
  await page.getByLabel('Code from BotFather').fill(`  ${createBotToken()} `);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Share link' })).toBeVisible();
  await finishGuide(page, 'telegram_bot');
});

test('the owner connects her Telegram account', async ({ page, openApp }) => {
  await openApp(await createAccount(), '/integrations');

  await page.getByRole('button', { name: 'Connect Telegram account' }).click();
  await page.getByLabel('Code from BotFather').fill(createBotToken());
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Finish in Telegram')).toBeVisible();
  const telegramPage = await openPopup(page, 'Open in Telegram');
  await telegramPage.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByText('Only your account can use this bot.')).toBeVisible();
  await telegramPage.getByRole('button', { name: 'Add the bot to my account' }).click();

  await finishGuide(page, 'telegram_business');
});

test('the owner connects WhatsApp', async ({ page, openApp }) => {
  const credentials = createWhatsAppCredentials();
  await openApp(await createAccount(), '/integrations');

  await page.getByRole('button', { name: 'Connect WhatsApp' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Phone number ID').fill(credentials.phoneNumberId);
  await page.getByLabel('WhatsApp Business account ID').fill(credentials.businessAccountId);
  await page.getByLabel('App secret').fill(credentials.appSecret);
  await page.getByLabel('Access token').fill(credentials.accessToken);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();

  await expect(page.getByText('wa.me/14155550134')).toBeVisible();
  await finishGuide(page, 'whatsapp');
});

test('the owner connects Instagram', async ({ page, openApp }) => {
  await openApp(await createAccount(), '/integrations');

  await page.getByRole('button', { name: 'Connect Instagram' }).click();
  const loginPage = await openPopup(page, 'Continue with Instagram');
  await loginPage.getByRole('button', { name: 'Allow' }).click();

  await expect(page.getByText('Instagram is connected')).toBeVisible();
  await finishGuide(page, 'instagram');
});

test('a revoked token leads from the banner in Chats to the red card', async ({
  page,
  openApp,
}) => {
  const account = await createAccount();
  const channel = await connectTelegramBot(account);
  await openApp(account, '/chats');

  await setSimulatorControl('channel-token', 'revoked', channel.id);
  await page.getByRole('button', { name: 'Fix' }).click();

  await expect(page.getByTestId('channel-card-telegram_bot')).toContainText(
    'Telegram signed Foyer out',
  );
});

test('the owner reopens a closed WhatsApp chat with a newly approved template', async ({
  page,
  openApp,
}) => {
  const account = await createAccount();
  const channel = await connectWhatsApp(account);
  const customer = await sendCustomerMessage(
    { channelId: channel.id, name: 'Priya Nair' },
    { kind: 'sticker' },
  );
  await advanceBrowserPastMessagingWindow(page);
  await openApp(account, `/chats/${(await getChatByName(account, 'Priya Nair')).id}`);

  await page.getByRole('button', { name: 'Choose a message' }).click();
  await page.getByRole('button', { name: 'Send for approval' }).click();
  await expect(page.getByText('Waiting for WhatsApp’s approval')).toBeVisible();
  await setSimulatorControl('review-templates', 'approve', channel.id);
  await page.getByRole('button', { name: 'Hello from Maple Studio' }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect
    .poll(() => getPlatformMessages(customer))
    .toContainEqual(expect.objectContaining({ templateName: 'continue_the_chat' }));
});
