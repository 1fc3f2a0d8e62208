import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect } from 'vitest';
import { loadOnlyChannel, sendStaffText } from '../../../test/channels.ts';
import { connectChannel } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import { registerDevice } from '../../../test/notifications.ts';
import type { TestServer } from '../../../test/test-server.ts';
import { applyChannelState } from './channel-state.ts';
import { getActiveBusinessChannel } from './connections.ts';
import { scheduleChannelChecksTask } from './health-checks.ts';

async function runChecksAfter(server: TestServer, minutes: number): Promise<void> {
  server.clock.setTime(addMinutes(server.clock.now(), minutes));
  await server.runPeriodicTasks([scheduleChannelChecksTask]);
}

async function exhaustCheckRetries(server: TestServer): Promise<void> {
  await server.retryFailedJobs();
  await server.retryFailedJobs();
}

it('notifies only the owner of a revoked token, and only once', async ({
  server,
  owner,
  staff,
  channel,
}) => {
  const ownerToken = await registerDevice(owner);
  await registerDevice(staff);
  server.fakes.messengers.setTokenRevoked(channel, true);

  await runChecksAfter(server, 15);
  await runChecksAfter(server, 15);

  expect(server.fakes.pushGateway.sentMessages).toMatchObject([{ token: ownerToken }]);
});

it('stores a message that arrives during a channel error', async ({ server, chat }) => {
  server.fakes.messengers.setTokenRevoked(chat.channel, true);
  await runChecksAfter(server, 15);

  await chat.postCustomerMessage('Anyone there?');

  expect(await chat.loadMessages()).toMatchObject([{ body: 'Anyone there?' }]);
});

it('hands off a chat whose message arrives during a channel error', async ({ server, chat }) => {
  server.fakes.messengers.setTokenRevoked(chat.channel, true);
  await runChecksAfter(server, 15);

  await chat.postCustomerMessage('Anyone there?');

  expect(await chat.loadRow()).toMatchObject({ needsHuman: true, handoffReason: 'channel_error' });
});

it('stays connected through an outage that ends before the last retry', async ({
  server,
  channel,
}) => {
  server.fakes.messengers.setUnreachable(channel, true);
  await runChecksAfter(server, 15);

  server.fakes.messengers.setUnreachable(channel, false);
  await exhaustCheckRetries(server);

  expect(await loadOnlyChannel(server)).toMatchObject({ status: 'connected' });
});

it('reports an outage that a send met and that persists through retries', async ({
  server,
  owner,
  chat,
}) => {
  server.fakes.messengers.setUnreachable(chat.channel, true);
  await sendStaffText(server, owner, chat);

  await runChecksAfter(server, 0);
  await exhaustCheckRetries(server);

  expect(await loadOnlyChannel(server)).toMatchObject({
    status: 'error',
    lastError: 'unreachable',
  });
});

it('restores an unreachable channel at the check a minute later', async ({ server, channel }) => {
  await applyChannelState(server.dependencies, channel, {
    status: 'error',
    errorCode: 'unreachable',
  });

  await runChecksAfter(server, 1);

  expect(await loadOnlyChannel(server)).toMatchObject({ status: 'connected', lastError: null });
});

it('keeps a billing error, which a periodic check cannot observe', async ({ server, channel }) => {
  await applyChannelState(server.dependencies, channel, {
    status: 'error',
    errorCode: 'payment_required',
  });

  await runChecksAfter(server, 15);

  expect(await loadOnlyChannel(server)).toMatchObject({
    status: 'error',
    lastError: 'payment_required',
  });
});

it('ends a billing error when the owner checks again', async ({ server, owner, channel }) => {
  await applyChannelState(server.dependencies, channel, {
    status: 'error',
    errorCode: 'payment_required',
  });

  const response = await owner.api.post(`/channels/${channel.id}/check`);

  expect(response.body).toMatchObject({ status: 'connected' });
});

it('discards a result that was observed before a disconnect', async ({
  server,
  owner,
  channel,
}) => {
  await owner.api.delete(`/channels/${channel.id}`);

  await applyChannelState(server.dependencies, channel, { status: 'connected' });

  expect(await loadOnlyChannel(server)).toMatchObject({ status: 'disconnected' });
});

it.for(['telegram_bot', 'whatsapp', 'instagram'] as const)(
  'registers a lost %s webhook again',
  async (kind, { server, owner }) => {
    const account = server.fakes.messengers.getAccount(
      await connectChannel(server, owner.businessId, kind),
    );
    const { webhook } = account;
    account.webhook = null;

    await runChecksAfter(server, 15);

    expect(account.webhook).toEqual(webhook);
  },
);

describe.for(['telegram_bot', 'whatsapp'] as const)(
  'a %s webhook that another service has taken',
  (kind) => {
    const otherWebhook = { url: 'https://other.example/hook', secret: '' };

    it('sets the channel error', async ({ server, owner }) => {
      const channel = await connectChannel(server, owner.businessId, kind);
      server.fakes.messengers.getAccount(channel).webhook = otherWebhook;

      await runChecksAfter(server, 15);

      expect(await loadOnlyChannel(server)).toMatchObject({ lastError: 'webhook_replaced' });
    });

    it('is not removed by a disconnect', async ({ server, owner }) => {
      const channel = await connectChannel(server, owner.businessId, kind);
      server.fakes.messengers.getAccount(channel).webhook = otherWebhook;

      await owner.api.delete(`/channels/${channel.id}`).expect(200);

      expect(server.fakes.messengers.getAccount(channel).webhook).toEqual(otherWebhook);
    });
  },
);

it('reports a WhatsApp number that is not registered', async ({ server, owner }) => {
  const channel = await connectChannel(server, owner.businessId, 'whatsapp');
  server.fakes.messengers.getAccount(channel).isRegistered = false;

  await runChecksAfter(server, 15);

  expect(await loadOnlyChannel(server)).toMatchObject({ lastError: 'permission_missing' });
});

it.for([
  [6, false],
  [7, true],
] as const)(
  'refreshes an Instagram token that is %i days old: %s',
  async ([ageDays, isRefreshExpected], { server, owner }) => {
    const channel = await connectChannel(server, owner.businessId, 'instagram');
    const { token: firstToken } = server.fakes.messengers.getAccount(channel);

    await runChecksAfter(server, ageDays * 24 * 60);

    const { connection } = await getActiveBusinessChannel(
      server.dependencies,
      owner.businessId,
      channel.id,
    );
    expect(connection.credentials.accessToken !== firstToken).toBe(isRefreshExpected);
  },
);
