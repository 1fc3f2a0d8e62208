import { addMinutes, subMinutes } from 'date-fns';
import { describe, expect } from 'vitest';
import { listAllIds } from '../../../test/chat-list.ts';
import { connectChannel, createChat } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import { createOwner } from '../../../test/members.ts';
import { TEST_START_TIME } from '../../../test/test-server.ts';
import { handOffChat } from '../handoffs/hand-off-chat.ts';

describe('GET /chats', () => {
  it('lists the most recent chat first', async ({ server, owner, channel, chat }) => {
    const olderChat = await createChat(server, channel, {
      chat: { lastMessageAt: subMinutes(TEST_START_TIME, 5) },
    });

    expect(await listAllIds(owner, '/chats')).toEqual([chat.id, olderChat.id]);
  });

  it('pages through chats with equal times without a gap or a repeat', async ({
    server,
    owner,
    channel,
  }) => {
    const chats = await Promise.all(Array.from({ length: 5 }, () => createChat(server, channel)));

    const ids = await listAllIds(owner, '/chats', { limit: 2 });

    expect(ids.toSorted()).toEqual(chats.map(({ id }) => id).toSorted());
  });

  it('omits the chats of another business', async ({ server, channel }) => {
    await createChat(server, channel);

    expect(await listAllIds(await createOwner(server), '/chats')).toEqual([]);
  });

  it.for([
    { filter: 'unread', values: { unreadCount: 1 } },
    { filter: 'needsHuman', values: { needsHuman: true } },
    { filter: 'aiPaused', values: { aiPausedUntil: addMinutes(TEST_START_TIME, 1) } },
  ])('applies the $filter filter', async ({ filter, values }, { server, owner, channel }) => {
    await createChat(server, channel);
    const expectedChat = await createChat(server, channel, { chat: values });

    expect(await listAllIds(owner, '/chats', { [filter]: true })).toEqual([expectedChat.id]);
  });

  it('does not count an expired pause as paused', async ({ server, owner, channel }) => {
    await createChat(server, channel, { chat: { aiPausedUntil: TEST_START_TIME } });

    expect(await listAllIds(owner, '/chats', { aiPaused: true })).toEqual([]);
  });

  it('combines the channel filter, the unread filter and search', async ({
    server,
    owner,
    channel,
  }) => {
    const whatsApp = await connectChannel(server, owner.businessId, 'whatsapp');
    const customer = { name: 'Priya Nair' };
    const expectedChat = await createChat(server, whatsApp, { customer, chat: { unreadCount: 1 } });
    await createChat(server, channel, { customer, chat: { unreadCount: 1 } });
    await createChat(server, whatsApp, { customer });
    await createChat(server, whatsApp, { chat: { unreadCount: 1 } });

    expect(
      await listAllIds(owner, '/chats', { channelId: whatsApp.id, unread: true, search: 'priya' }),
    ).toEqual([expectedChat.id]);
  });

  it('previews the question rather than the handoff notice', async ({ server, owner, channel }) => {
    const chat = await createChat(server, channel, {
      chat: { aiPausedUntil: addMinutes(TEST_START_TIME, 1) },
    });
    await chat.postCustomerMessage('Is keratin safe?');
    await handOffChat(server.dependencies, { chatId: chat.id, reason: 'uncertain' });

    const response = await owner.api.get('/chats');

    expect(response.body).toMatchObject({ items: [{ lastMessage: { body: 'Is keratin safe?' } }] });
  });

  it('reports when the messaging window closes', async ({ server, owner }) => {
    await createChat(server, await connectChannel(server, owner.businessId, 'whatsapp'));

    const response = await owner.api.get('/chats');

    expect(response.body).toMatchObject({
      items: [{ messagingWindowClosesAt: '2027-01-15T12:00:00.000Z' }],
    });
  });

  it('refuses a malformed cursor', async ({ owner }) => {
    const response = await owner.api.get('/chats').query({ cursor: 'customer_yesterday_1' });

    expect(response.status).toBe(400);
  });
});

describe('GET /chat-counts', () => {
  it('counts the waiting, unread and hidden chats', async ({ server, owner, channel }) => {
    await createChat(server, channel, { chat: { needsHuman: true, unreadCount: 3 } });
    await createChat(server, channel, { chat: { unreadCount: 1 } });
    await createChat(server, channel, { chat: { isHidden: true } });

    const response = await owner.api.get('/chat-counts');

    expect(response.body).toEqual({ needsHuman: 1, unread: 2, hidden: 1 });
  });
});
