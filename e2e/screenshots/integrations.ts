import { connectChannel, createChannelTemplate } from '../../src/api/generated';
import {
  captureScreen,
  connectTelegramBot,
  connectWhatsApp,
  createAccount,
  createBotToken,
  createWhatsAppCredentials,
  defineScene,
  expect,
  failRequests,
  getChatByName,
  matchServerPath,
  sendCustomerMessage,
  setOffline,
  setSimulatorControl,
  signInAs,
  stallRequests,
} from '../support';
import { advanceBrowserPastMessagingWindow } from '../support/integrations';

defineScene('integrations/offline', async ({ page, openApp, t }) => {
  await openApp(await signInAs('owner'), '/integrations');
  const card = page.getByTestId('channel-card-whatsapp');
  await expect(card).toBeVisible();
  await captureScreen(page, 'integrations/connected');

  await card.getByRole('button').click();
  await expect(page.getByText(t('integrations:actions.check'))).toBeInViewport();
  await captureScreen(page, 'integrations/menu');

  await page.getByRole('button', { name: t('integrations:actions.disconnect') }).click();
  const dialog = page.getByTestId('confirm-dialog');
  await expect(dialog).toBeVisible();
  await captureScreen(page, 'integrations/disconnect');

  await dialog.getByRole('button', { name: t('common:actions.cancel') }).click();
  await setOffline(page, true);
  await expect(page.getByText(t('integrations:offline'))).toBeVisible();
});

defineScene('integrations/channel-error', async ({ page, openApp, t }) => {
  const account = await createAccount();
  await connectWhatsApp(account);
  await connectChannel({
    client: account.client,
    body: { kind: 'telegram_business', botToken: createBotToken() },
  });
  const channel = await connectTelegramBot(account);
  await setSimulatorControl('channel-token', 'revoked', channel.id);
  await sendCustomerMessage({ channelId: channel.id, name: 'Priya Nair' }, 'Are you open today?');
  await openApp(account, '/chats');
  const fixButton = page.getByRole('button', { name: t('integrations:banner.action') });
  await expect(fixButton).toBeVisible();
  await captureScreen(page, 'integrations/banner');

  await fixButton.click();
  await expect(page.getByText(t('integrations:status.error'), { exact: true })).toBeVisible();
});

defineScene('integrations/loading', async ({ page, openApp, t }) => {
  await stallRequests(page, '/channels');
  await openApp(await signInAs('owner'), '/integrations');
  await expect(
    page.getByText(t('integrations:sections.messengers'), { exact: true }),
  ).toBeVisible();
});

defineScene('integrations/load-error', async ({ page, openApp, t }) => {
  await failRequests(page, '/channels');
  await openApp(await signInAs('owner'), '/integrations');
  await expect(page.getByRole('button', { name: t('common:actions.retry') })).toBeVisible();
});

defineScene('integrations/instagram', async ({ page, openApp, t }) => {
  await openApp(await createAccount(), '/integrations');
  const card = page.getByTestId('channel-card-instagram');
  await expect(card).toBeVisible();
  await captureScreen(page, 'integrations/empty');

  await card.getByRole('button').click();
  await expect(page.getByText(t('integrations:instagram.action'))).toBeVisible();
});

defineScene('integrations/instagram-unavailable', async ({ page, openApp }) => {
  await page.route(matchServerPath('/channels'), (route) =>
    route.fulfill({ json: { items: [], nextCursor: null, unavailableKinds: ['instagram'] } }),
  );
  await openApp(await createAccount(), '/integrations');
  await page.getByTestId('channel-card-instagram').scrollIntoViewIfNeeded();
});

defineScene('integrations/telegram-bot-invalid', async ({ page, openApp, t }) => {
  await openApp(await createAccount(), '/integrations/connect/telegram_bot');
  const tokenField = page.getByLabel(t('integrations:telegram.token.label'));
  await expect(tokenField).toBeVisible();
  await captureScreen(page, 'integrations/telegram-bot');

  await tokenField.fill('@maple_studio_bot');
  await Promise.all([
    page.waitForResponse((response) => response.status() === 422),
    tokenField.press('Enter'),
  ]);
  await page.getByRole('alert').scrollIntoViewIfNeeded();
});

defineScene('integrations/telegram-account-attach', async ({ page, openApp, t }) => {
  await openApp(await createAccount(), '/integrations/connect/telegram_business');
  const tokenField = page.getByLabel(t('integrations:telegram.token.label'));
  await expect(tokenField).toBeVisible();
  await captureScreen(page, 'integrations/telegram-account');

  await tokenField.fill(createBotToken());
  await tokenField.press('Enter');
  await expect(page.getByText(t('integrations:attach.title'))).toBeVisible();
});

defineScene('integrations/whatsapp-connected', async ({ page, openApp, t }) => {
  await openApp(await createAccount(), '/integrations/connect/whatsapp');
  const continueButton = page.getByRole('button', {
    name: t('common:actions.continue'),
    exact: true,
  });
  await expect(continueButton).toBeVisible();
  await captureScreen(page, 'integrations/whatsapp-conditions');

  await continueButton.click();
  await captureScreen(page, 'integrations/whatsapp-form');

  const credentials = createWhatsAppCredentials();
  await page
    .getByLabel(t('integrations:whatsapp.number.phoneLabel'))
    .fill(credentials.phoneNumberId);
  await page
    .getByLabel(t('integrations:whatsapp.number.accountLabel'))
    .fill(credentials.businessAccountId);
  await page.getByLabel(t('integrations:whatsapp.secret.label')).fill(credentials.appSecret);
  await page.getByLabel(t('integrations:whatsapp.token.label')).fill(credentials.accessToken);
  await page.getByText(t('integrations:whatsapp.publish.link')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'integrations/whatsapp-form-filled');

  await page.getByRole('button', { name: t('integrations:actions.connect'), exact: true }).click();
  await expect(page.getByText('wa.me/14155550134')).toBeVisible();
});

defineScene('integrations/send-template', async ({ page, openApp, t }) => {
  const account = await createAccount();
  const channel = await connectWhatsApp(account);
  await createChannelTemplate({
    client: account.client,
    path: { id: channel.id },
    body: {
      name: 'sorry_for_the_wait',
      language: 'en',
      category: 'utility',
      body: 'Hi {{1}}, sorry to keep you waiting. We have an answer about {{2}}. Reply here and we’ll pick it up.',
      exampleParameters: ['Ana', 'your visit'],
    },
  });
  await setSimulatorControl('review-templates', 'approve', channel.id);
  await sendCustomerMessage(
    { channelId: channel.id, name: 'Priya Nair', phone: '+15035550142' },
    'Do you do keratin treatments?',
  );
  await advanceBrowserPastMessagingWindow(page);
  await openApp(account, `/chats/${(await getChatByName(account, 'Priya Nair')).id}`);
  const chooseButton = page.getByRole('button', {
    name: t('integrations:closedWindow.chooseTemplate'),
  });
  await expect(chooseButton).toBeVisible();
  await captureScreen(page, 'integrations/closed-window');

  await chooseButton.click();
  await expect(page.getByText(t('integrations:templates.standardTitle'))).toBeInViewport();
  await captureScreen(page, 'integrations/templates');

  await page.getByRole('button', { name: 'sorry to keep you waiting' }).click();
  await page.getByLabel(t('integrations:templates.parameterLabel', { words: 'Hi' })).fill('Priya');
});

defineScene('integrations/telegram-bot-saving', async ({ page, openApp, t }) => {
  const connectButton = page.getByRole('button', {
    name: t('integrations:actions.connect'),
    exact: true,
  });
  await openApp(await createAccount(), '/integrations/connect/telegram_bot');
  await page.getByLabel(t('integrations:telegram.token.label')).fill(createBotToken());
  await failRequests(page, '/channels');
  await connectButton.click();
  await expect(page.getByTestId('form-error')).toBeVisible();
  await captureScreen(page, 'integrations/telegram-bot-error');

  await stallRequests(page, '/channels');
  await connectButton.click();
});

defineScene('integrations/templates-error', async ({ page, openApp, t }) => {
  const account = await createAccount();
  const channel = await connectWhatsApp(account);
  await sendCustomerMessage({ channelId: channel.id, name: 'Priya Nair' }, { kind: 'sticker' });
  await advanceBrowserPastMessagingWindow(page);
  await failRequests(page, '/channels/:id/templates');
  await openApp(account, `/chats/${(await getChatByName(account, 'Priya Nair')).id}`);
  await page.getByRole('button', { name: t('integrations:closedWindow.chooseTemplate') }).click();
  await expect(page.getByRole('button', { name: t('common:actions.retry') })).toBeInViewport();
});
