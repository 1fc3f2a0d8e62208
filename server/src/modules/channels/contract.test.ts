import { buffer } from 'node:stream/consumers';
import { describe, expect } from 'vitest';
import { createFakeCustomer } from '../../../dev/fakes/messengers/driver.ts';
import { SAMPLE_FILES } from '../../../dev/samples/index.ts';
import { loadChannelMessages, loadOnlyChannel, sendStaffText } from '../../../test/channels.ts';
import { connectChannel } from '../../../test/chats.ts';
import { it as baseIt } from '../../../test/fixtures.ts';
import { CHANNEL_KINDS } from '../../adapters/messengers/messenger.ts';
import { secrets, type Channel } from '../../db/schema/channels.ts';
import { openStoredFile } from '../files/open-stored-file.ts';
import { enqueueProfileFetchesTask } from '../inbound/enqueue-profile-fetches.ts';
import { getActiveBusinessChannel } from './connections.ts';

describe.for(CHANNEL_KINDS)('a %s channel', (kind) => {
  const it = baseIt.extend<{ channel: Channel }>({
    channel: async ({ server, owner }, use) =>
      use(await connectChannel(server, owner.businessId, kind)),
  });

  it('is listed as connected', async ({ owner, channel }) => {
    const response = await owner.api.get('/channels').expect(200);

    expect(response.body).toMatchObject({
      items: [
        { id: channel.id, kind, status: 'connected', supportsDelete: kind.startsWith('telegram') },
      ],
    });
  });

  it('keeps its token out of responses, logs and plain database text', async ({
    server,
    owner,
    channel,
  }) => {
    const { token } = server.fakes.messengers.getAccount(channel);

    const response = await owner.api.get('/channels');

    expect(
      JSON.stringify([
        response.text,
        server.logLines,
        channel,
        await server.database.select().from(secrets),
      ]),
    ).not.toContain(token);
  });

  it('lists the chat of a new customer', async ({ server, owner, channel }) => {
    const customer = createFakeCustomer(kind, { name: 'Priya Nair' });

    await server.fakes.messengers.sendAsCustomer(channel, {
      customer,
      text: 'Are you open today?',
    });
    await server.runPendingJobs();
    await server.runPeriodicTasks([enqueueProfileFetchesTask]);

    expect((await owner.api.get('/chats')).body).toMatchObject({
      items: [{ customer: { name: 'Priya Nair' }, lastMessage: { sender: 'ai', status: 'sent' } }],
    });
  });

  it('answers a new customer', async ({ server, channel }) => {
    const customer = createFakeCustomer(kind, { name: 'Priya Nair' });

    await server.fakes.messengers.sendAsCustomer(channel, {
      customer,
      text: 'Are you open today?',
    });
    await server.runPendingJobs();

    expect(server.fakes.messengers.getSentMessages(channel, customer.id)).toHaveLength(1);
  });

  it('stores and answers a repeated webhook once', async ({ server, chat }) => {
    const { redeliver } = await chat.postCustomerMessage('Are you open today?');

    await Promise.all([redeliver(), redeliver()]);
    await server.runPendingJobs();

    expect(await chat.loadMessages()).toMatchObject([{ sender: 'customer' }, { sender: 'ai' }]);
  });

  it('refuses a webhook without its secret', async ({ server, api, channel }) => {
    const webhookUrl = server.fakes.messengers.getAccount(channel).webhook?.url ?? '';

    const response = await api.post(new URL(webhookUrl).pathname).send({});

    expect(response.status).toBe(401);
  });

  it('sends a staff message', async ({ server, owner, chat }) => {
    await sendStaffText(server, owner, chat, 'Ждём вас в 15:00 <3');

    expect(chat.getSentTexts()).toEqual(['Ждём вас в 15:00 <3']);
  });

  it.for(['image', 'document'] as const)(
    'sends a file of kind %s',
    async (fileKind, { server, channel }) => {
      const file = { ...SAMPLE_FILES[fileKind], name: 'Preços' };
      const { adapter, connection } = await getActiveBusinessChannel(
        server.dependencies,
        channel.businessId,
        channel.id,
      );

      await adapter.sendMessage(connection, {
        messageId: 'm1',
        externalChatId: '7',
        text: '',
        file,
        isWrittenByStaff: true,
      });

      expect(server.fakes.messengers.getSentMessages(channel)).toMatchObject([
        { file: { name: 'Preços', mimeType: file.mimeType, sizeBytes: file.content.length } },
      ]);
    },
  );

  it('downloads a customer’s file', async ({ server, chat }) => {
    await chat.postCustomerMessage({ file: SAMPLE_FILES.document });
    await server.runPendingJobs();

    const [message] = await chat.loadMessages();
    const { content } = await openStoredFile(server.dependencies, message?.fileId ?? '');
    expect(await buffer(content)).toEqual(SAMPLE_FILES.document.content);
  });

  it.for([
    ['blocked', 'recipient_unreachable'],
    ['window_closed', 'window_closed'],
    ['rejected', 'rejected'],
    ['connection_lost', 'unknown_outcome'],
  ] as const)(
    'fails only the message when a send ends in %s',
    async ([failure, failureCode], { server, owner, chat }) => {
      server.fakes.messengers.failNextSend(chat.channel, failure);

      expect(await sendStaffText(server, owner, chat)).toMatchObject({
        status: 'failed',
        failureCode,
      });
      expect(await loadOnlyChannel(server)).toMatchObject({ status: 'connected' });
    },
  );

  it('keeps a rate-limited message pending for a retry', async ({ server, owner, chat }) => {
    server.fakes.messengers.failNextSend(chat.channel, 'rate_limited');

    expect(await sendStaffText(server, owner, chat)).toMatchObject({
      status: 'pending',
      sendAttemptCount: 1,
      sendStartedAt: null,
    });
  });

  it('enters the error state when its token is revoked', async ({ server, owner, chat }) => {
    server.fakes.messengers.setTokenRevoked(chat.channel, true);

    await sendStaffText(server, owner, chat);

    expect(await loadOnlyChannel(server)).toMatchObject({
      status: 'error',
      lastError: 'token_revoked',
    });
  });

  it('removes the webhook on disconnect', async ({ server, owner, channel }) => {
    await owner.api.delete(`/channels/${channel.id}`).expect(200);

    expect(server.fakes.messengers.getAccount(channel).webhook).toBeNull();
  });

  it('deletes the secret on disconnect', async ({ server, owner, channel }) => {
    await owner.api.delete(`/channels/${channel.id}`).expect(200);

    expect(await server.database.$count(secrets)).toBe(0);
  });

  it('acknowledges a late webhook after disconnect and stores nothing', async ({
    server,
    owner,
    chat,
  }) => {
    server.fakes.messengers.setUnreachable(chat.channel, true);
    await owner.api.delete(`/channels/${chat.channel.id}`).expect(200);

    await chat.postCustomerMessage('Hello?');

    expect(await loadChannelMessages(server, chat.channel)).toEqual([]);
  });
});
