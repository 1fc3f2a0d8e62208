import { updateChat } from '../../src/api/generated';
import { INDEFINITE_PAUSE_END } from '../../src/utils/chatPause';
import {
  captureScreen,
  connectTelegramBot,
  createAccount,
  defineScene,
  expect,
  failRequests,
  getChatByName,
  sendCustomerMessage,
  setOffline,
  signInAs,
  stallRequests,
  test,
} from '../support';
import { createAccountWithChat } from '../support/thread';

test('chats/list', async ({ page, openApp, t }) => {
  const rows = page.getByTestId('chat-row');
  const searchField = page.getByPlaceholder(t('chats:search'));
  await openApp(await signInAs('owner'));
  await expect(rows.first()).toBeVisible();
  await captureScreen(page, 'chats/list');

  await searchField.fill('nora');
  await expect(page.getByText('Priya Nair')).toBeHidden();
  await captureScreen(page, 'chats/search');

  await searchField.fill('manicure');
  await expect(page.getByText(t('chats:noResults.title'))).toBeVisible();
  await captureScreen(page, 'chats/no-results');

  await page.getByRole('button', { name: t('chats:noResults.showAll') }).click();
  await setOffline(page, true);
  await page.getByRole('checkbox', { name: t('chats:filters.needsHuman') }).click();
  await expect(page.getByText('Sofia Alvarez')).toBeHidden();
  await captureScreen(page, 'chats/offline-filtered');

  await setOffline(page, false);
  await page.getByRole('button', { name: t('chats:filters.channel'), exact: true }).click();
  await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'chats/channel-filter');
});

test('chats/empty', async ({ page, openApp, t }) => {
  const account = await createAccount();
  await openApp(account);
  await expect(page.getByText(t('chats:empty.connectPrompt'))).toBeVisible();
  await captureScreen(page, 'chats/empty');

  await connectTelegramBot(account);
  await expect(page.getByText(t('chats:empty.waiting'))).toBeVisible();
  await captureScreen(page, 'chats/empty-connected');
});

defineScene('chats/extreme-content', async ({ page, openApp }) => {
  const account = await createAccount();
  const { id: channelId } = await connectTelegramBot(account);
  await sendCustomerMessage({ channelId, name: '🌸✨' }, { kind: 'sticker' });
  await sendCustomerMessage({ channelId, name: 'ليلى حداد' }, 'مرحبا، هل يوجد موقف سيارات قريب؟');
  await sendCustomerMessage({ channelId, name: 'Олександра Коваль' }, 'Ви працюєте в суботу?');
  const customer = await sendCustomerMessage(
    { channelId, name: 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff' },
    'Hello',
  );
  const { id } = await getChatByName(account, customer.name);
  await updateChat({
    client: account.client,
    path: { id },
    body: { needsHuman: true, aiPausedUntil: INDEFINITE_PAUSE_END },
  });
  for (let index = 0; index < 100; index++) {
    await sendCustomerMessage(customer, 'One more thing.\n'.repeat(20));
  }

  await openApp(account);
  await expect(page.getByText('99+')).toBeVisible();
});

defineScene('chats/loading', async ({ page, openApp, t }) => {
  await stallRequests(page, '/chats');
  await openApp(await signInAs('owner'));
  await expect(page.getByPlaceholder(t('chats:search'))).toBeVisible();
});

defineScene('chats/error', async ({ page, openApp, t }) => {
  await failRequests(page, '/chats');
  await openApp(await signInAs('owner'));
  await expect(page.getByRole('button', { name: t('common:actions.retry') })).toBeVisible();
});

test('chats/draft', async ({ page, openApp, t }) => {
  const { account, chat } = await createAccountWithChat();
  await openApp(account, `/chats/${chat.id}`);
  await page
    .getByRole('textbox', { name: t('thread:composer.label'), exact: true })
    .fill('We have a spot on Friday');
  await page.getByRole('button', { name: t('ui:back'), exact: true }).click();
  await expect(page.getByText(t('chats:preview.draft'))).toBeVisible();
  await captureScreen(page, 'chats/draft');

  await page.getByRole('checkbox', { name: t('chats:filters.unread') }).click();
  await expect(page.getByText(t('chats:noResults.filters'))).toBeVisible();
  await captureScreen(page, 'chats/no-filter-results');

  await failRequests(page, '/chats');
  await page.getByPlaceholder(t('chats:search')).fill('Ana');
  await page.getByRole('checkbox', { name: t('chats:filters.unread') }).click();
  await expect(page.getByText(t('chats:outdated'))).toBeVisible();
  await captureScreen(page, 'chats/outdated');
});
