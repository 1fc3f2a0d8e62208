import type { WebSocketRoute } from '@playwright/test';

import { signOut } from '../src/api/generated';
import {
  connectTelegramBot,
  createAccount,
  expect,
  sendCustomerMessage,
  SERVER_URL,
  signInAs,
  test,
} from './support';

test('cached chats are shown after a restart while the server is unreachable', async ({
  page,
  openApp,
}) => {
  await openApp(await signInAs('owner'));
  await page.waitForFunction(() =>
    localStorage.getItem('foyer.queryCache')?.includes('Priya Nair'),
  );

  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByText('Priya Nair')).toBeVisible();
});

test('a message that arrived while the socket was down appears after the reconnect', async ({
  page,
  openApp,
}) => {
  const account = await createAccount();
  const channel = await connectTelegramBot(account);
  // These sockets never reach the server, so only a refetch can show the message.
  const sockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/\/events/, (socket) => void sockets.push(socket));
  await openApp(account);
  await expect(page.getByText('No chats yet')).toBeVisible();
  await sendCustomerMessage({ channelId: channel.id, name: 'Lena Park' }, 'Hello!');

  await sockets[0]?.close();

  await expect(page.getByText('Lena Park')).toBeVisible();
});

test('a session that the server ends returns to Sign in', async ({ page, openApp }) => {
  const account = await createAccount();
  await openApp(account);
  await expect(page.getByText('No chats yet')).toBeVisible();

  await signOut({ client: account.client });

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});
