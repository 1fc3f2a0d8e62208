import { describe, expect } from 'vitest';
import { createWhatsAppPayload } from '../../../dev/fakes/messengers/whatsapp-webhooks.ts';
import { loadOnlyChannel, sendStaffText } from '../../../test/channels.ts';
import { connectChannel } from '../../../test/chats.ts';
import { it as baseIt } from '../../../test/fixtures.ts';
import { createOwner } from '../../../test/members.ts';
import type { TestServer } from '../../../test/test-server.ts';
import { getOnlyRow } from '../../db/queries.ts';
import type { Channel } from '../../db/schema/channels.ts';
import { customers } from '../../db/schema/customers.ts';
import { messages, type Message } from '../../db/schema/messages.ts';
import { reportFailedSendsTask } from '../handoffs/report-failed-sends.ts';

const it = baseIt.extend<{ channel: Channel }>({
  channel: async ({ server, owner }, use) =>
    use(await connectChannel(server, owner.businessId, 'whatsapp')),
});

async function postValue(
  server: TestServer,
  channel: Channel,
  value: object,
  phoneNumberId = channel.externalAccountId,
): Promise<void> {
  expect(
    await server.fakes.messengers.postWebhook(channel, createWhatsAppPayload(phoneNumberId, value)),
  ).toBe(200);
}

function postStatus(
  server: TestServer,
  channel: Channel,
  message: Message,
  status: string,
  errorCode?: number,
): Promise<void> {
  const errors = errorCode === undefined ? undefined : [{ code: errorCode }];
  return postValue(server, channel, {
    statuses: [
      { id: message.externalMessageId, status, errors, biz_opaque_callback_data: message.id },
    ],
  });
}

it('verifies the signature over the raw bytes', async ({ server, chat }) => {
  const message = {
    id: 'wamid.1',
    from_user_id: chat.fakeCustomer.id,
    type: 'text',
    text: { body: 'Olá' },
  };
  const rawBody = JSON.stringify(
    createWhatsAppPayload(chat.channel.externalAccountId, { messages: [message] }),
    null,
    3,
  ).replace('á', '\\u00e1');

  await server.fakes.messengers.postWebhook(chat.channel, rawBody);

  expect((await chat.loadMessages())[0]).toMatchObject({ body: 'Olá' });
});

it('stores nothing from a signed payload that names another channel’s number', async ({
  server,
  channel,
}) => {
  const otherChannel = await connectChannel(
    server,
    (await createOwner(server)).businessId,
    'whatsapp',
  );

  await postValue(
    server,
    channel,
    { messages: [{ id: 'wamid.1', from: '12025550101', type: 'text', text: { body: 'Hi' } }] },
    otherChannel.externalAccountId,
  );

  expect(await server.database.$count(messages)).toBe(0);
});

it('refuses a handshake with a wrong verify token', async ({ api, channel }) => {
  const response = await api
    .get(`/webhooks/whatsapp/${channel.id}`)
    .query({ 'hub.verify_token': 'wrong', 'hub.challenge': '1' });

  expect(response.status).toBe(403);
});

describe('a status', () => {
  it('never moves a read message backwards', async ({ server, owner, chat }) => {
    const message = await sendStaffText(server, owner, chat);

    for (const status of ['read', 'sent', 'failed']) {
      await postStatus(server, chat.channel, message, status);
    }

    expect(await chat.loadMessages()).toMatchObject([{ status: 'delivered' }]);
  });

  it('fails an accepted message with its reason', async ({ server, owner, chat }) => {
    await postStatus(
      server,
      chat.channel,
      await sendStaffText(server, owner, chat),
      'failed',
      131047,
    );

    expect(await chat.loadMessages()).toMatchObject([
      { status: 'failed', failureCode: 'window_closed' },
    ]);
  });

  it('of an earlier attempt does not fail a message that was sent again', async ({
    server,
    owner,
    chat,
  }) => {
    const firstAttempt = await sendStaffText(server, owner, chat);
    await postStatus(server, chat.channel, firstAttempt, 'failed', 131026);
    await owner.api.post(`/messages/${firstAttempt.id}/retry`);
    await server.runPendingJobs();

    await postStatus(server, chat.channel, firstAttempt, 'failed', 131026);

    expect(await chat.loadMessages()).toMatchObject([{ status: 'sent' }]);
  });

  it('that reports a billing problem sets the channel error', async ({ server, owner, chat }) => {
    await postStatus(
      server,
      chat.channel,
      await sendStaffText(server, owner, chat),
      'failed',
      131042,
    );

    expect(await loadOnlyChannel(server)).toMatchObject({
      status: 'error',
      lastError: 'payment_required',
    });
  });

  it('that fails an AI reply hands the chat to a person', async ({ server, chat }) => {
    await chat.postCustomerMessage('Are you open today?');
    await server.runPendingJobs();
    const reply = getOnlyRow((await chat.loadMessages()).filter(({ sender }) => sender === 'ai'));

    await postStatus(server, chat.channel, reply, 'failed', 131026);
    await server.runPeriodicTasks([reportFailedSendsTask]);

    expect(await chat.loadRow()).toMatchObject({ needsHuman: true, handoffReason: 'send_failed' });
  });

  it('cannot reach the message of another business', async ({ server, owner, chat }) => {
    const message = await sendStaffText(server, owner, chat);
    const otherChannel = await connectChannel(
      server,
      (await createOwner(server)).businessId,
      'whatsapp',
    );

    await postStatus(server, otherChannel, message, 'failed');

    expect(await chat.loadMessages()).toMatchObject([{ status: 'sent' }]);
  });
});

describe('a system message', () => {
  it('moves the chat to a changed user id', async ({ server, chat }) => {
    const system = {
      type: 'user_changed_user_id',
      previous_user_id: chat.fakeCustomer.id,
      user_id: 'MX.99',
    };

    await postValue(server, chat.channel, {
      messages: [{ id: 'wamid.1', type: 'system', system }],
    });

    expect(await chat.loadRow()).toMatchObject({ externalChatId: 'MX.99' });
  });

  it('gives the customer a changed phone number', async ({ server, chat }) => {
    await server.database.update(customers).set({ phone: '+12025550101', isPhoneVerified: true });
    const system = { type: 'user_changed_number', wa_id: '12025550102' };

    await postValue(server, chat.channel, {
      messages: [{ id: 'wamid.1', from: '12025550101', type: 'system', system }],
    });

    expect(await server.database.select().from(customers)).toMatchObject([
      { phone: '+12025550102' },
    ]);
  });
});
