import { describe, expect, vi } from 'vitest';
import { createFakeBotToken } from '../../../dev/fakes/messengers/credentials.ts';
import { loadOnlyChannel } from '../../../test/channels.ts';
import { it } from '../../../test/fixtures.ts';
import { createOwner } from '../../../test/members.ts';
import { MessengerError } from '../../adapters/messengers/messenger.ts';
import { secrets } from '../../db/schema/channels.ts';

function createBotRequest(botId?: string): { kind: string; botToken: string } {
  return { kind: 'telegram_bot', botToken: createFakeBotToken(botId) };
}

describe('a Telegram token', () => {
  it.for([
    ['with surrounding spaces', '  TOKEN \n'],
    [
      'inside BotFather’s message',
      'Use this token to access the HTTP API:\nTOKEN\nKeep your token secure.',
    ],
  ] as const)('is accepted %s', async ([, pastedText], { owner }) => {
    const response = await owner.api
      .post('/channels')
      .send({ kind: 'telegram_bot', botToken: pastedText.replace('TOKEN', createFakeBotToken()) });

    expect(response.body).toMatchObject({ status: 'connected' });
  });

  it('is refused under its field if it is not a token', async ({ owner }) => {
    const response = await owner.api
      .post('/channels')
      .send({ kind: 'telegram_bot', botToken: '@my_bot' })
      .expect(422);

    expect(response.body).toHaveProperty(
      'fieldErrors.botToken',
      expect.stringContaining('BotFather'),
    );
  });

  it('is refused once it is revoked', async ({ server, owner, channel }) => {
    server.fakes.messengers.setTokenRevoked(channel, true);

    const response = await owner.api
      .post('/channels')
      .send({ kind: 'telegram_bot', botToken: server.fakes.messengers.getAccount(channel).token });

    expect(response.body).toMatchObject({ code: 'invalid_token' });
  });

  it('is not blamed when Telegram is down', async ({ server, owner }) => {
    server.fakes.messengers.setUnreachable(
      { kind: 'telegram_bot', externalAccountId: '8100200300' },
      true,
    );

    const response = await owner.api.post('/channels').send(createBotRequest('8100200300'));

    expect(response.body).toMatchObject({ code: 'platform_unreachable' });
  });
});

describe('an account', () => {
  it('is connected to only one of two businesses that ask at once', async ({ server, owner }) => {
    const otherOwner = await createOwner(server);
    const request = createBotRequest();

    const responses = await Promise.all(
      [owner, otherOwner].map(({ api }) => api.post('/channels').send(request)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('can move to another business after a disconnect', async ({ server, owner, channel }) => {
    const otherOwner = await createOwner(server);
    await owner.api.delete(`/channels/${channel.id}`);

    const response = await otherOwner.api
      .post('/channels')
      .send(createBotRequest(channel.externalAccountId));

    expect(response.body).toMatchObject({ status: 'connected' });
  });

  it('cannot serve as both Telegram kinds', async ({ owner, channel }) => {
    const response = await owner.api
      .post('/channels')
      .send({ ...createBotRequest(channel.externalAccountId), kind: 'telegram_business' });

    expect(response.body).toMatchObject({ code: 'account_in_use' });
  });

  it('continues its chats after a reconnect', async ({ server, owner, chat }) => {
    await owner.api.delete(`/channels/${chat.channel.id}`);

    await owner.api
      .post('/channels')
      .send(createBotRequest(chat.channel.externalAccountId))
      .expect(201);
    await chat.postCustomerMessage('Hello again');
    await server.runPendingJobs();

    expect(await chat.loadMessages()).toMatchObject([{ body: 'Hello again' }, { sender: 'ai' }]);
  });

  it('keeps only the newest secret when its token is replaced', async ({
    server,
    owner,
    channel,
  }) => {
    await owner.api.post('/channels').send(createBotRequest(channel.externalAccountId)).expect(201);

    expect(await server.database.$count(secrets)).toBe(1);
  });

  it('keeps working when a reconnect fails', async ({ server, owner, chat }) => {
    vi.spyOn(server.dependencies.messengers.telegram_bot, 'activate').mockRejectedValue(
      new MessengerError('transient', 'rate limit'),
    );

    await owner.api
      .post('/channels')
      .send(createBotRequest(chat.channel.externalAccountId))
      .expect(424);
    await chat.postCustomerMessage('Are you open today?');
    await server.runPendingJobs();

    expect(await chat.loadMessages()).toMatchObject([
      { sender: 'customer' },
      { sender: 'ai', status: 'sent' },
    ]);
  });

  it('cannot be disconnected by another business', async ({ server, channel }) => {
    const otherOwner = await createOwner(server);

    await otherOwner.api.delete(`/channels/${channel.id}`).expect(404);

    expect(await loadOnlyChannel(server)).toMatchObject({ status: 'connected' });
  });
});
