import type { Page } from '@playwright/test';

import { listMessages, updateChat } from '../../src/api/generated';
import {
  captureScreen,
  defineScene,
  expect,
  failRequests,
  getChatByName,
  getPlatformMessages,
  matchServerPath,
  sendCustomerMessage,
  setOffline,
  setSimulatorControl,
  signInAs,
  stallRequests,
  test,
} from '../support';
import type { Fixtures } from '../support/fixtures';
import {
  attachFile,
  createAccountWithChat,
  longPress,
  OVERSIZED_PDF,
  SAMPLE_PHOTO,
  sendText,
} from '../support/thread';

async function openSeededChat(openApp: Fixtures['openApp'], customerName: string): Promise<void> {
  const account = await signInAs('owner');
  const chat = await getChatByName(account, customerName);
  await openApp(account, `/chats/${chat.id}`);
}

async function waitForMessages(page: Page): Promise<void> {
  await expect(page.getByTestId('message-row').first()).toBeVisible();
}

test('thread/conversation', async ({ page, openApp, t }) => {
  await openSeededChat(openApp, 'Sofia Alvarez');
  await waitForMessages(page);
  await captureScreen(page, 'thread/conversation');

  await page.getByRole('button', { name: t('thread:sources.faqCount', { count: 1 }) }).click();
  await captureScreen(page, 'thread/sources');

  await page.getByRole('button', { name: t('thread:header.ai.on') }).click();
  await expect(page.getByText(t('thread:pause.title'))).toBeInViewport();
  await captureScreen(page, 'thread/pause-sheet');
});

test('thread/media', async ({ page, openApp, t }) => {
  await openSeededChat(openApp, 'Zoe Rosen');
  await waitForMessages(page);
  await captureScreen(page, 'thread/media');

  await page.getByRole('button', { name: t('thread:file.openPhoto') }).click();
  await expect(page.getByTestId('image-viewer')).toBeVisible();
  await captureScreen(page, 'thread/image-viewer');

  await page.getByRole('button', { name: t('common:actions.close') }).click();
  await page.getByTestId('message-list').hover();
  await page.mouse.wheel(0, -2000);
  await expect(page.getByRole('button', { name: t('thread:list.jumpToLatest') })).toBeVisible();
  await captureScreen(page, 'thread/placeholders');
});

test('thread/photo-error', async ({ page, openApp, t }) => {
  await failRequests(page, '/files/:id');
  await openSeededChat(openApp, 'Zoe Rosen');
  await expect(page.getByText(t('thread:file.photoFailed'))).toBeVisible();
  await captureScreen(page, 'thread/photo-error');

  await page.getByRole('button', { name: t('thread:file.openPhoto') }).click();
  await expect(page.getByRole('button', { name: t('common:actions.retry') })).toBeVisible();
  await captureScreen(page, 'thread/image-viewer-error');
});

test('thread/composer', async ({ page, openApp, t }) => {
  const { account, chat } = await createAccountWithChat();
  await openApp(account, `/chats/${chat.id}`);
  await sendText(page, t, 'Bring a photo of the shade you like!');
  await expect(page.getByText(t('thread:replyHint.text'))).toBeVisible();
  await captureScreen(page, 'thread/reply-hint');

  await longPress(page.getByTestId('message-row').getByText('Bring a photo'));
  await expect(page.getByRole('button', { name: t('common:actions.cancel') })).toBeInViewport();
  await captureScreen(page, 'thread/message-menu');

  await page.getByRole('button', { name: t('common:actions.delete') }).click();
  await expect(page.getByTestId('confirm-dialog')).toBeVisible();
  await captureScreen(page, 'thread/delete-dialog');
  await page.getByRole('button', { name: t('common:actions.cancel') }).click();

  await page.getByRole('button', { name: t('thread:replyHint.dismiss') }).click();
  await attachFile(page, t, SAMPLE_PHOTO);
  await expect(page.getByText(SAMPLE_PHOTO.name)).toBeVisible();
  await captureScreen(page, 'thread/attachment-preview');

  await stallRequests(page, '/files');
  await sendText(page, t, 'These are our warm shades');
  await expect(page.getByRole('button', { name: t('thread:file.cancelUpload') })).toBeVisible();
  await captureScreen(page, 'thread/uploading');

  await attachFile(page, t, OVERSIZED_PDF);
  await expect(page.getByText('16 MB')).toBeVisible();
  await captureScreen(page, 'thread/file-refused');
});

test('thread/offline', async ({ page, openApp, t }) => {
  await openSeededChat(openApp, 'Олена Коваль');
  await waitForMessages(page);
  await setOffline(page, true);
  await sendText(page, t, 'До зустрічі!');
  await captureScreen(page, 'thread/offline');

  await page
    .getByRole('textbox', { name: t('thread:composer.label'), exact: true })
    .fill('A very long message. '.repeat(200));
  await captureScreen(page, 'thread/too-long');
});

for (const [name, customerName] of Object.entries({
  'needs-human': 'Priya Nair',
  'long-name': 'Hannah Lindqvist-Abernathy',
  arabic: 'ليلى حداد',
  'follow-up': 'Mei Chen',
})) {
  defineScene(`thread/${name}`, async ({ page, openApp }) => {
    await openSeededChat(openApp, customerName);
    await waitForMessages(page);
  });
}

defineScene('thread/paused-sheet', async ({ page, openApp, t }) => {
  await openSeededChat(openApp, 'James Whitfield');
  await page
    .getByTestId('chat-thread')
    .getByRole('button', { name: t('thread:header.ai.paused') })
    .click();
  await expect(page.getByText(t('thread:pause.resume'))).toBeInViewport();
});

defineScene('thread/loading', async ({ page, openApp }) => {
  await stallRequests(page, '/chats/:id/messages');
  await openSeededChat(openApp, 'Sofia Alvarez');
  await expect(page.getByTestId('chat-thread').getByRole('progressbar')).toBeVisible();
});

defineScene('thread/error', async ({ page, openApp, t }) => {
  await failRequests(page, '/chats/:id/messages');
  await openSeededChat(openApp, 'Sofia Alvarez');
  await expect(page.getByRole('button', { name: t('common:actions.retry') })).toBeVisible();
});

defineScene('thread/download-errors', async ({ page, openApp, t }) => {
  const { account, chat } = await createAccountWithChat();
  const { data } = await listMessages({ client: account.client, path: { id: chat.id } });
  const message = { ...data.items.at(-1), body: '' };
  const items = [
    { ...message, id: 'failed', kind: 'voice', mediaStatus: 'failed' },
    { ...message, id: 'refused', kind: 'document', mediaStatus: 'refused' },
  ];
  await page.route(matchServerPath('/chats/:id/messages'), (route) =>
    route.fulfill({ json: { ...data, items } }),
  );
  await openApp(account, `/chats/${chat.id}`);
  await expect(page.getByRole('button', { name: t('thread:media.retry') })).toBeVisible();
});

defineScene('thread/empty', async ({ page, openApp, t }) => {
  await page.route(matchServerPath('/chats/:id/messages'), (route) =>
    route.fulfill({ json: { items: [], nextCursor: null, previousCursor: null } }),
  );
  await openSeededChat(openApp, 'Sofia Alvarez');
  await expect(page.getByText(t('thread:list.emptyTitle'))).toBeVisible();
});

test('thread/send-failed', async ({ page, openApp, t }) => {
  const { account, chat, customer } = await createAccountWithChat();
  await expect.poll(() => getPlatformMessages(customer)).toHaveLength(2);
  await openApp(account, `/chats/${chat.id}`);
  await page.getByRole('button', { name: t('thread:attach.button') }).click();
  const cancelButton = page.getByRole('button', { name: t('common:actions.cancel') });
  await expect(cancelButton).toBeInViewport();
  await captureScreen(page, 'thread/attach-menu');

  await cancelButton.click();
  await setSimulatorControl('fail-next-send', 'blocked', chat.channel.id);
  await sendText(page, t, 'See you at 3');
  await expect(page.getByRole('button', { name: t('thread:failure.retry') })).toBeVisible();
  await captureScreen(page, 'thread/send-failed');

  await setSimulatorControl('channel-token', 'revoked', chat.channel.id);
  await expect(page.getByText(t('thread:composer.cannotSend'))).toBeVisible();
  await captureScreen(page, 'thread/channel-unavailable');

  await page.getByRole('button', { name: t('thread:header.ai.unavailable') }).click();
  await expect(page.getByText(t('thread:pause.unavailableTitle'))).toBeInViewport();
  await captureScreen(page, 'thread/inactive-sheet');
});

defineScene('thread/pause-sheet-offline', async ({ page, openApp, t }) => {
  await openSeededChat(openApp, 'Sofia Alvarez');
  await waitForMessages(page);
  await setOffline(page, true);
  await page.getByRole('button', { name: t('thread:header.ai.on') }).click();
  await expect(page.getByText(t('thread:pause.offline'))).toBeInViewport();
});

defineScene('thread/camera-denied', async ({ page, openApp, t }) => {
  const { account, chat } = await createAccountWithChat();
  await openApp(account, `/chats/${chat.id}?deny=camera`);
  await page.getByRole('button', { name: t('thread:attach.button') }).click();
  await page.getByRole('button', { name: t('thread:attach.sources.camera') }).click();
  await expect(page.getByText(t('thread:attach.cameraDeniedTitle'))).toBeVisible();
});

defineScene('thread/hidden-long-message', async ({ page, openApp, t }) => {
  const { account, chat, customer } = await createAccountWithChat();
  await expect.poll(() => getPlatformMessages(customer)).toHaveLength(2);
  await sendCustomerMessage(customer, 'Haarverlängerungsberatung 🌸 '.repeat(135));
  await expect.poll(() => getPlatformMessages(customer)).toHaveLength(4);
  await updateChat({ client: account.client, path: { id: chat.id }, body: { isHidden: true } });
  await openApp(account, `/chats/${chat.id}`);
  await expect(page.getByText(t('chats:hidden.title'))).toBeVisible();
  await expect(page.getByText('Danke für deine Nachricht')).toBeInViewport();
});
