import { expect } from 'vitest';
import { getQueryParameter } from '../../../dev/fakes/messengers/connect-fake-channel.ts';
import { createFakeBotToken } from '../../../dev/fakes/messengers/credentials.ts';
import { createFakeCustomer } from '../../../dev/fakes/messengers/driver.ts';
import type { FakeAccount } from '../../../dev/fakes/messengers/store.ts';
import {
  attachBot,
  FAKE_TELEGRAM_OWNER,
  openBotLink,
} from '../../../dev/fakes/messengers/telegram-updates.ts';
import {
  createChatOnNewChannel,
  loadChannelMessages,
  loadOnlyChannel,
  sendStaffText,
} from '../../../test/channels.ts';
import { it as baseIt } from '../../../test/fixtures.ts';
import type { Channel } from '../../db/schema/channels.ts';
import { getChannelSetup } from './channel-view.ts';
import { connectChannel } from './connect-channel.ts';

const OTHER_USER = { ...FAKE_TELEGRAM_OWNER, id: 666, username: 'other_user' };

/** `setup` is a channel whose token is accepted and whose verification link is still unused. */
const it = baseIt.extend<{ setup: { channel: Channel; bot: FakeAccount; code: string } }>({
  async setup({ server, owner }, use) {
    const channel = await connectChannel(server.dependencies, owner.businessId, {
      kind: 'telegram_business',
      botToken: createFakeBotToken(),
    });
    const { verificationUrl } = await getChannelSetup(
      server.dependencies,
      owner.businessId,
      channel.id,
    );
    await use({
      channel,
      bot: server.fakes.messengers.getAccount(channel),
      code: getQueryParameter(verificationUrl, 'start'),
    });
  },
});

it('refuses a bot without business mode', async ({ server, owner }) => {
  server.fakes.messengers.getAccount({
    kind: 'telegram_business',
    externalAccountId: '8100200300',
  }).isRegistered = false;

  const response = await owner.api
    .post('/channels')
    .send({ kind: 'telegram_business', botToken: createFakeBotToken('8100200300') });

  expect(response.body).toMatchObject({ code: 'business_mode_disabled' });
});

it('connects under the owner’s name once she has verified herself and attached the bot', async ({
  server,
  setup,
}) => {
  await openBotLink(setup.bot, setup.code);
  await attachBot(setup.bot);

  expect(await loadOnlyChannel(server)).toMatchObject({
    status: 'connected',
    accountName: '@nora_juniper',
  });
});

it('stays connecting after a wrong verification code', async ({ server, setup }) => {
  await openBotLink(setup.bot, 'wrong-code');
  await attachBot(setup.bot);

  expect(await loadOnlyChannel(server)).toMatchObject({ status: 'connecting' });
});

it('accepts the verification link only once', async ({ server, setup }) => {
  await openBotLink(setup.bot, setup.code);

  await openBotLink(setup.bot, setup.code, OTHER_USER);
  await attachBot(setup.bot, { user: OTHER_USER });

  expect(await loadOnlyChannel(server)).toMatchObject({ status: 'connecting' });
});

it('stores nothing from the chats of another user who attached the bot', async ({
  server,
  setup,
}) => {
  await openBotLink(setup.bot, setup.code);
  await attachBot(setup.bot);
  const connectionId = await attachBot(setup.bot, { user: OTHER_USER });

  const message = {
    business_connection_id: connectionId,
    message_id: 1,
    chat: { id: 7, type: 'private' },
    from: { id: 7 },
    text: 'Private',
  };
  const statusCode = await server.fakes.messengers.postWebhook(setup.channel, {
    business_message: message,
  });

  expect(statusCode).toBe(200);
  expect(await loadChannelMessages(server, setup.channel)).toEqual([]);
});

it('answers a message that arrives before its connection update', async ({ server, setup }) => {
  await openBotLink(setup.bot, setup.code);
  await attachBot(setup.bot, { isReported: false });

  await server.fakes.messengers.sendAsCustomer(setup.channel, {
    customer: createFakeCustomer('telegram_business'),
    text: 'Are you open?',
  });
  await server.runPendingJobs();

  expect(await loadChannelMessages(server, setup.channel)).toMatchObject([
    { sender: 'customer' },
    { sender: 'ai', status: 'sent' },
  ]);
});

it.for([
  ['removes the bot', { is_enabled: false }, { status: 'error', lastError: 'account_detached' }],
  [
    'withholds the right to reply',
    { rights: {} },
    { status: 'error', lastError: 'permission_missing' },
  ],
  [
    'withholds the right to delete',
    { rights: { can_reply: true } },
    { status: 'connected', supportsDelete: false },
  ],
] as const)(
  'updates the channel when the owner %s',
  async ([, changes, expectedChannel], { server, setup }) => {
    await openBotLink(setup.bot, setup.code);

    await attachBot(setup.bot, changes);

    expect(await loadOnlyChannel(server)).toMatchObject(expectedChannel);
  },
);

it('deletes a sent message in the owner’s account', async ({ server, owner }) => {
  const chat = await createChatOnNewChannel(server, owner, 'telegram_business');
  const message = await sendStaffText(server, owner, chat);

  await owner.api.delete(`/messages/${message.id}`).expect(200);

  expect(server.fakes.messengers.getSentMessages(chat.channel)).toMatchObject([
    { isDeleted: true },
  ]);
});

it('accepts a new token after Telegram has discarded the business connection', async ({
  owner,
  setup,
}) => {
  await openBotLink(setup.bot, setup.code);
  await attachBot(setup.bot);
  setup.bot.businessConnections = [];

  const response = await owner.api
    .post('/channels')
    .send({ kind: 'telegram_business', botToken: createFakeBotToken(setup.bot.id) });

  expect(response.body).toMatchObject({ status: 'error', lastError: 'account_detached' });
});
