import type { Locator, Page } from '@playwright/test';

import { sendMessage, updateChat } from '../src/api/generated';
import { INDEFINITE_PAUSE_END } from '../src/utils/chatPause';
import {
  expect,
  failRequests,
  getPlatformMessages,
  matchServerPath,
  sendCustomerMessage,
  SERVER_URL,
  setOffline,
  setSimulatorControl,
  test,
  type SimulatedCustomer,
} from './support';
import {
  attachFile,
  createAccountWithChat,
  longPress,
  OVERSIZED_PDF,
  SAMPLE_PDF,
  SAMPLE_PHOTO,
  SAMPLE_VOICE_NOTE,
  sendText,
} from './support/thread';

function getMessage(page: Page, text: string): Locator {
  return page.getByTestId('message-row').getByText(text, { exact: true });
}

async function getReceivedMessages(
  customer: SimulatedCustomer,
): ReturnType<typeof getPlatformMessages> {
  return (await getPlatformMessages(customer)).filter(({ sender }) => sender === 'server');
}

/** Also waits for the AI's answer to the first message, so that later counts are stable. */
async function createAnsweredChat(): ReturnType<typeof createAccountWithChat> {
  const result = await createAccountWithChat();
  await expect.poll(() => getReceivedMessages(result.customer)).toHaveLength(1);
  return result;
}

async function deleteMessage(page: Page, text: string): Promise<void> {
  await expect(
    page.getByTestId('message-row').filter({ hasText: text }).getByLabel('Sent'),
  ).toBeVisible();
  await longPress(getMessage(page, text));
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByTestId('confirm-dialog').getByRole('button', { name: 'Delete' }).click();
}

test('Acceptance check 3: pausing the AI stops replies, and the badge shows until the time passes', async ({
  page,
  openApp,
}) => {
  const { account, chat, customer } = await createAnsweredChat();
  await openApp(account, `/chats/${chat.id}`);
  await page.getByRole('button', { name: 'AI on' }).click();
  await page.getByRole('button', { name: '30 minutes' }).click();
  await expect(
    page.getByTestId('chat-thread').getByRole('button', { name: 'AI paused' }),
  ).toBeVisible();

  await sendCustomerMessage(customer, 'Are you open today?');
  await expect(getMessage(page, 'Are you open today?')).toBeInViewport();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText(/^AI paused until/)).toBeVisible();

  await setSimulatorControl('clock', '31');
  await expect(page.getByText(/^AI paused until/)).toBeHidden();
  expect(await getReceivedMessages(customer)).toHaveLength(1);
});

test('Acceptance check 6: delete works on a supporting channel', async ({ page, openApp, t }) => {
  const { account, chat, customer } = await createAnsweredChat();
  await openApp(account, `/chats/${chat.id}`);
  await sendText(page, t, 'Wrong chat, sorry');
  await expect(getMessage(page, 'Wrong chat, sorry')).toBeVisible();
  await setSimulatorControl('clock', '1');

  await deleteMessage(page, 'Wrong chat, sorry');

  await expect(getMessage(page, 'Message deleted')).toBeInViewport();
  expect((await getReceivedMessages(customer)).at(-1)).toMatchObject({ isDeleted: true });
});

test('the menu of a message quotes its text', async ({ page, openApp }) => {
  const { account, chat } = await createAnsweredChat();
  await openApp(account, `/chats/${chat.id}`);

  await longPress(getMessage(page, 'Hello there'));

  await expect(page.getByText('“Hello there”')).toBeInViewport();
});

test('a message stays, with a toast, when the platform refuses to delete it', async ({
  page,
  openApp,
  t,
}) => {
  const { account, chat } = await createAnsweredChat();
  await openApp(account, `/chats/${chat.id}`);
  await sendText(page, t, 'See you at 3');
  await setSimulatorControl('fail-next-delete', 'fail', chat.channel.id);

  await deleteMessage(page, 'See you at 3');

  await expect(page.getByText('The message couldn’t be deleted.')).toBeVisible();
  await expect(getMessage(page, 'See you at 3')).toBeVisible();
});

test('Acceptance check 8: oversized files are refused', async ({ page, openApp, t }) => {
  const { account, chat } = await createAnsweredChat();
  const requestUrls: URL[] = [];
  page.on('request', (request) => requestUrls.push(new URL(request.url())));
  await openApp(account, `/chats/${chat.id}`);

  await attachFile(page, t, OVERSIZED_PDF);

  await expect(page.getByText('This file is 20 MB. You can send up to 16 MB.')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  expect(requestUrls.filter(matchServerPath('/files'))).toEqual([]);
});

test.describe('after messages are composed offline and the app restarts', () => {
  let customer: SimulatedCustomer;

  test.beforeEach(async ({ page, openApp, t }) => {
    const answeredChat = await createAnsweredChat();
    customer = answeredChat.customer;
    await openApp(answeredChat.account, `/chats/${answeredChat.chat.id}`);
    await expect(getMessage(page, 'Hello there')).toBeVisible();
    await page.waitForFunction(
      "localStorage.getItem('foyer.queryCache')?.includes('previousCursor')",
    );
    await setOffline(page, true);
    await sendText(page, t, 'First');
    await attachFile(page, t, { ...SAMPLE_PDF, name: 'Уход.pdf' });
    await expect(page.getByRole('button', { name: 'Remove attachment' })).toBeVisible();
    await sendText(page, t, 'Second');
    await sendText(page, t, 'Third');

    // A browser downloads the app's code at each start, so only the server stays unreachable.
    await page.route(`${SERVER_URL}/**`, (route) => route.abort('internetdisconnected'));
    await setOffline(page, false);
    await page.reload();
  });

  test('the thread shows them after its stored messages', async ({ page }) => {
    await expect(getMessage(page, 'Hello there')).toBeVisible();
    await expect(page.getByTestId('outbox-row')).toHaveCount(3);
  });

  test('they are delivered once, in order', async ({ page }) => {
    await expect(page.getByTestId('outbox-row')).toHaveCount(3);

    await page.unroute(`${SERVER_URL}/**`);

    await expect(page.getByTestId('outbox-row')).toHaveCount(0);
    await expect
      .poll(async () => (await getReceivedMessages(customer)).slice(1))
      .toMatchObject([
        { text: 'First' },
        { text: 'Second', file: { name: 'Уход.pdf' } },
        { text: 'Third' },
      ]);
  });
});

test('a failed message is sent by its retry button', async ({ page, openApp, t }) => {
  const { account, chat, customer } = await createAnsweredChat();
  await openApp(account, `/chats/${chat.id}`);
  await setSimulatorControl('fail-next-send', 'rejected', chat.channel.id);
  await sendText(page, t, 'See you at 3');

  await page.getByRole('button', { name: 'Send again' }).click();

  await expect
    .poll(async () => (await getReceivedMessages(customer)).at(-1)?.text)
    .toBe('See you at 3');
});

test('a sent photo opens full screen', async ({ page, openApp, t }) => {
  const { account, chat } = await createAnsweredChat();
  await openApp(account, `/chats/${chat.id}`);
  await attachFile(page, t, SAMPLE_PHOTO);
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await page.getByRole('button', { name: 'Open photo' }).click();

  await expect(page.getByTestId('image-viewer').locator('img')).toHaveJSProperty(
    'naturalWidth',
    800,
  );
});

test('a photo that failed to load full screen loads on Retry', async ({ page, openApp, t }) => {
  const { account, chat } = await createAnsweredChat();
  await failRequests(page, '/files/:id');
  await openApp(account, `/chats/${chat.id}`);
  await attachFile(page, t, SAMPLE_PHOTO);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Open photo' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByTestId('image-viewer').locator('img')).toHaveJSProperty(
    'naturalWidth',
    800,
  );
});

test('a received voice note plays inline', async ({ page, openApp }) => {
  const { account, chat, customer } = await createAnsweredChat();
  await openApp(account, `/chats/${chat.id}`);
  const { name, mimeType, buffer } = SAMPLE_VOICE_NOTE;
  await sendCustomerMessage(customer, {
    file: { name, mimeType, content: buffer.toString('base64') },
  });

  await page.getByRole('button', { name: 'Play' }).click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /[1-6]/);
});

test.describe('a thread of several pages', () => {
  const MESSAGE_COUNT = 70;
  let customer: SimulatedCustomer;

  test.beforeEach(async ({ page, openApp }) => {
    const answeredChat = await createAnsweredChat();
    const { account, chat } = answeredChat;
    const request = { client: account.client, path: { id: chat.id } };
    customer = answeredChat.customer;
    await updateChat({ ...request, body: { aiPausedUntil: INDEFINITE_PAUSE_END } });
    for (let number = 1; number <= MESSAGE_COUNT; number++) {
      await sendMessage({ ...request, body: { body: `Note ${number}` } });
    }
    await openApp(account, `/chats/${chat.id}`);
    await expect(getMessage(page, `Note ${MESSAGE_COUNT}`)).toBeInViewport();
    await page.getByTestId('message-list').hover();
  });

  test('keeps its position when an older page loads', async ({ page }) => {
    const olderPage = page.waitForResponse(/cursor=/);

    await page.mouse.wheel(0, -10_000);
    await olderPage;

    await expect(getMessage(page, 'Note 20')).toBeAttached();
    await expect(getMessage(page, 'Note 21')).toBeInViewport();
  });

  test('keeps its position when a message arrives', async ({ page }) => {
    await page.mouse.wheel(0, -800);
    await expect(getMessage(page, 'Note 45')).toBeInViewport();

    await sendCustomerMessage(customer, 'One more thing');

    await expect(page.getByRole('button', { name: 'Jump to latest message' })).toContainText('1');
    await expect(getMessage(page, 'Note 45')).toBeInViewport();
  });

  test('keeps the latest message in view when a keyboard takes its space', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 500 });

    await expect(page.getByTestId('chat-thread')).toHaveCSS('height', '500px');
    await expect(getMessage(page, `Note ${MESSAGE_COUNT}`)).toBeInViewport();
  });

  test('jumps to the latest message', async ({ page }) => {
    await page.mouse.wheel(0, -800);

    await page.getByRole('button', { name: 'Jump to latest message' }).click();

    await expect(getMessage(page, `Note ${MESSAGE_COUNT}`)).toBeInViewport();
  });
});
