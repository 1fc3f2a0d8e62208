import { describe, expect } from 'vitest';
import { insertCustomerMessage } from '../../../test/chat-list.ts';
import { createChat, type TestChat } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import { createOwner } from '../../../test/members.ts';
import { registerDevice } from '../../../test/notifications.ts';
import type { TestServer } from '../../../test/test-server.ts';
import type { PushMessage } from '../../adapters/push/push-gateway.ts';
import { deviceTokens } from '../../db/schema/notifications.ts';
import { handOffChat } from '../handoffs/hand-off-chat.ts';
import { notifyMembers } from './notify-members.ts';

/** Hands the chat off and returns every push sent so far. */
async function triggerHandoff(server: TestServer, chat: TestChat): Promise<PushMessage[]> {
  await handOffChat(server.dependencies, { chatId: chat.id, reason: 'uncertain' });
  await server.runPendingJobs();
  return server.fakes.pushGateway.sentMessages;
}

describe('notification content', () => {
  it('names the customer and omits her text by default', async ({ server, staff, chat }) => {
    const token = await registerDevice(staff);
    await insertCustomerMessage(server, chat, 'Is keratin safe while pregnant?');

    expect(await triggerHandoff(server, chat)).toMatchObject([
      {
        token,
        title: 'Ana Silva',
        body: 'Needs a reply from your team.',
        target: { screen: 'chat', chatId: chat.id },
      },
    ]);
  });

  it('adds the text for a member who turned previews on', async ({ server, staff, chat }) => {
    await registerDevice(staff);
    await staff.api.patch('/notifications/preferences').send({ messagePreviews: true });
    await insertCustomerMessage(server, chat, 'Is keratin safe?');

    expect(await triggerHandoff(server, chat)).toMatchObject([
      { body: 'Needs a reply from your team.\nIs keratin safe?' },
    ]);
  });

  it('is in the language of each member', async ({ server, owner, staff, chat }) => {
    await registerDevice(owner, 'owner-phone');
    await registerDevice(staff, 'staff-phone');
    await staff.api.patch('/me').send({ language: 'de' });

    const pushes = await triggerHandoff(server, chat);

    expect(Object.fromEntries(pushes.map(({ token, body }) => [token, body]))).toEqual({
      'owner-phone': 'Needs a reply from your team.',
      'staff-phone': 'Braucht eine Antwort von deinem Team.',
    });
  });

  it('gives a visit in the time zone of the business', async ({ server, owner, chat }) => {
    await registerDevice(owner);
    await owner.api.patch('/business').send({ timezone: 'America/Los_Angeles' });

    await notifyMembers(server.database, {
      event: 'visit_change',
      businessId: owner.businessId,
      chatId: chat.id,
      change: 'booked',
      serviceName: 'Balayage',
      startsAt: '2027-01-15T23:30:00Z',
    });
    await server.runPendingJobs();

    expect(server.fakes.pushGateway.sentMessages[0]?.body).toMatch(
      /^The AI booked a visit: Balayage, Fri, Jan 15, 3:30\sPM$/,
    );
  });
});

describe('notification recipients', () => {
  it('are told of a message that the AI will not answer', async ({ server, staff, channel }) => {
    await registerDevice(staff);
    const chat = await createChat(server, channel, {
      chat: { aiPausedUntil: new Date('9999-01-01') },
    });

    await chat.postCustomerMessage('Hello?');
    await server.runPendingJobs();

    expect(server.fakes.pushGateway.sentMessages).toMatchObject([
      { body: 'Sent a message that the AI won’t answer.' },
    ]);
  });

  it('are only owners for a channel error', async ({ server, owner, staff, channel }) => {
    const token = await registerDevice(owner);
    await registerDevice(staff);

    await notifyMembers(server.database, {
      event: 'channel_error',
      businessId: owner.businessId,
      channelId: channel.id,
    });
    await server.runPendingJobs();

    expect(server.fakes.pushGateway.sentMessages).toMatchObject([
      { token, target: { screen: 'integrations' } },
    ]);
  });

  it('exclude a member who turned the event off', async ({ server, staff, chat }) => {
    await registerDevice(staff);
    await staff.api.patch('/notifications/preferences').send({ handoffs: false });

    expect(await triggerHandoff(server, chat)).toEqual([]);
  });

  it('exclude a session that has signed out', async ({ server, staff, chat }) => {
    await registerDevice(staff);
    await staff.api.post('/auth/signout').expect(204);

    expect(await triggerHandoff(server, chat)).toEqual([]);
  });

  it('exclude a phone on which another account has signed in', async ({ server, staff, chat }) => {
    const token = await registerDevice(staff);
    await registerDevice(await createOwner(server), token);

    expect(await triggerHandoff(server, chat)).toEqual([]);
  });

  it('have only the latest token of a session', async ({ server, staff, chat }) => {
    await registerDevice(staff);
    const token = await registerDevice(staff);

    expect(await triggerHandoff(server, chat)).toMatchObject([{ token }]);
  });
});

describe('notification delivery', () => {
  it('deletes a token that the platform no longer knows', async ({ server, staff, chat }) => {
    server.fakes.pushGateway.invalidTokens.add(await registerDevice(staff));

    await triggerHandoff(server, chat);

    expect(await server.database.$count(deviceTokens)).toBe(0);
  });

  it('is retried after a gateway outage', async ({ server, staff, chat }) => {
    await registerDevice(staff);
    server.fakes.pushGateway.isReachable = false;
    await triggerHandoff(server, chat);

    server.fakes.pushGateway.isReachable = true;
    await server.retryFailedJobs();

    expect(server.fakes.pushGateway.sentMessages).toHaveLength(1);
  });
});

describe('notification settings', () => {
  it('keep the preferences that a change omits', async ({ staff }) => {
    await staff.api.patch('/notifications/preferences').send({ visitChanges: false });
    await staff.api.patch('/notifications/preferences').send({ messagePreviews: true });

    const response = await staff.api.get('/notifications/settings');

    expect(response.body).toMatchObject({
      preferences: { handoffs: true, visitChanges: false, messagePreviews: true },
    });
  });

  it('send a test only to the phone that asks for it', async ({ server, owner, staff }) => {
    await registerDevice(owner);
    const token = await registerDevice(staff);

    await staff.api.post('/notifications/test').expect(204);

    expect(server.fakes.pushGateway.sentMessages).toMatchObject([{ token }]);
  });

  it('report a test that the gateway did not accept', async ({ server, staff }) => {
    await registerDevice(staff);
    server.fakes.pushGateway.isReachable = false;

    expect((await staff.api.post('/notifications/test')).body).toMatchObject({
      code: 'push_failed',
    });
  });

  it('report a server without a gateway', async ({ server, staff }) => {
    server.dependencies.pushGateway = null;

    expect((await staff.api.post('/notifications/test')).body).toMatchObject({
      code: 'push_unavailable',
    });
  });
});
