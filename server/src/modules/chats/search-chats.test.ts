import { subDays } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { insertCustomerMessage, listAllIds } from '../../../test/chat-list.ts';
import { createChat, type TestChat } from '../../../test/chats.ts';
import { it } from '../../../test/fixtures.ts';
import { TEST_START_TIME, type TestServer } from '../../../test/test-server.ts';
import { chats } from '../../db/schema/chats.ts';
import { messages } from '../../db/schema/messages.ts';
import { mergeSearchKeysTask } from './periodic-tasks.ts';
import { MAX_SCAN_CHAT_COUNT, MIN_SAMPLE_MATCH_COUNT, SAMPLE_CHAT_COUNT } from './search-chats.ts';

const OLD_CHAT = { lastMessageAt: subDays(TEST_START_TIME, 400) };

/** Adds enough recent chats that only the search indexes can reach an older one. */
async function fillRecentChats(
  { database }: TestServer,
  { businessId, customerId, channel }: TestChat,
  chatCount = SAMPLE_CHAT_COUNT,
): Promise<void> {
  await database.insert(chats).values(
    Array.from({ length: chatCount }, (_, index) => ({
      businessId,
      customerId,
      channelId: channel.id,
      externalChatId: `${customerId}:${index}`,
      lastMessageAt: subDays(TEST_START_TIME, 1),
    })),
  );
}

describe('chat search', () => {
  it.for([
    ['Lucía Moreno', 'lucia'],
    ['Lucia Moreno', '  LUCÍA '],
    ['Lucía Moreno', 'moreno luc'],
    ['Jörg Weiß', 'jorg weiss'],
    ['İpek Işık', 'ipek isik'],
    ['Алёна Коваль', 'АЛЕНА'],
    ['Νίκος', 'ΝΙΚΟΣ'],
    ['لَيْلَى', 'ليلى'],
    ['陈美玲', '美玲'],
  ])('finds the name %s by "%s"', async ([name, search], { server, owner, channel }) => {
    await createChat(server, channel);
    const expectedChat = await createChat(server, channel, { customer: { name } });

    expect(await listAllIds(owner, '/chats', { search })).toEqual([expectedChat.id]);
  });

  it.for([
    '+49 151 2345 0789',
    '(0151) 2345-0789',
    '0049 151 23',
    '0789',
    '0151',
    '٠٧٨٩',
    '\u202a+49 151 23450789\u202c',
  ])('finds a phone number typed as %s', async (search, { server, owner, channel }) => {
    await createChat(server, channel, { customer: { phone: '+14155551789' } });
    const expectedChat = await createChat(server, channel, {
      customer: { phone: '+4915123450789' },
    });

    expect(await listAllIds(owner, '/chats', { search })).toEqual([expectedChat.id]);
  });

  it.for(['%', '_', '\\', '％'])(
    'treats %s as text',
    async (search, { server, owner, channel, chat }) => {
      await insertCustomerMessage(server, chat, 'Is SPRING_20 still 20% off? \\o/');
      await insertCustomerMessage(server, await createChat(server, channel), 'Are you open today?');

      expect(await listAllIds(owner, '/chats', { search })).toEqual([chat.id]);
    },
  );

  it('returns the excerpt of a matching message as it was written', async ({
    server,
    owner,
    chat,
  }) => {
    await insertCustomerMessage(server, chat, '¿Abren el Sábado por la tarde?');
    await insertCustomerMessage(server, chat, 'Gracias');

    const response = await owner.api.get('/chats').query({ search: 'sabado' });

    expect(response.body).toMatchObject({
      items: [
        { searchExcerpt: { before: '¿Abren el ', match: 'Sábado', after: ' por la tarde?' } },
      ],
    });
  });

  it.for(['\n', '  '])(
    'finds a phrase written with %j between its words',
    async (separator, { server, owner, chat }) => {
      await insertCustomerMessage(server, chat, `Are you open${separator}today?`);

      expect(await listAllIds(owner, '/chats', { search: 'open today' })).toEqual([chat.id]);
    },
  );

  it('lists a name match once, before more recent message matches', async ({
    server,
    owner,
    channel,
    chat,
  }) => {
    const namedChat = await createChat(server, channel, {
      customer: { name: 'Nora Lee' },
      chat: OLD_CHAT,
    });
    await insertCustomerMessage(server, namedChat, 'This is Nora');
    await insertCustomerMessage(server, chat, 'Is Nora in today?');

    expect(await listAllIds(owner, '/chats', { search: 'nora', limit: 1 })).toEqual([
      namedChat.id,
      chat.id,
    ]);
  });

  it('finds a message beyond the recent chats', async ({ server, owner, channel, chat }) => {
    await fillRecentChats(server, chat);
    const oldChat = await createChat(server, channel, { chat: OLD_CHAT });
    await insertCustomerMessage(server, oldChat, 'I left my umbrella');
    await insertCustomerMessage(server, chat, 'Bring an umbrella');

    expect(await listAllIds(owner, '/chats', { search: 'umbrella' })).toEqual([
      chat.id,
      oldChat.id,
    ]);
  });

  it('finds a two-character word beyond the chats that a scan reads', async ({
    server,
    owner,
    channel,
    chat,
  }) => {
    await fillRecentChats(server, chat, MAX_SCAN_CHAT_COUNT);
    const oldChat = await createChat(server, channel, { chat: OLD_CHAT });
    await insertCustomerMessage(server, oldChat, '明日の予約をお願いします');

    expect(await listAllIds(owner, '/chats', { search: '予約' })).toEqual([oldChat.id]);
  });

  it.for<[string, string]>([
    ['Qz', 'qz'],
    ['Is my stylist Xu', 'xu'],
    ['Thank you 💅', '💅'],
    ['请帮我取消', '消'],
    ['Is SPA included?', 'spa'],
    ['I left my umbrella', 'ft my umbr'],
    ["It's for Mia & Co", "'s for mia & co"],
    ['Code a:*|(b)!', ':*|(b)!'],
    ['Great \\o/', '\\'],
  ])(
    'finds the message %s by "%s" beyond the recent chats',
    async ([body, search], { server, owner, channel, chat }) => {
      await fillRecentChats(server, chat);
      const oldChat = await createChat(server, channel, { chat: OLD_CHAT });
      await insertCustomerMessage(server, oldChat, body);

      expect(await listAllIds(owner, '/chats', { search })).toEqual([oldChat.id]);
    },
  );

  it('skips a message that has the parts of the term in another order', async ({
    server,
    owner,
    channel,
    chat,
  }) => {
    await fillRecentChats(server, chat);
    const oldChat = await createChat(server, channel, { chat: OLD_CHAT });
    await insertCustomerMessage(server, oldChat, 'nail art, mail and post');

    expect(await listAllIds(owner, '/chats', { search: 'nail and' })).toEqual([]);
  });

  it('finds a message whose search keys would exceed the size of a tsvector', async ({
    server,
    owner,
    channel,
    chat,
  }) => {
    const ideographs = Array.from({ length: 60_000 }, (_, index) =>
      String.fromCodePoint(0x20000 + (index % 40_000) + Math.floor(index / 40_000) * (index % 7)),
    );
    await fillRecentChats(server, chat);
    const oldChat = await createChat(server, channel, { chat: OLD_CHAT });
    await insertCustomerMessage(server, oldChat, `umbrella ${ideographs.join('')}`);

    expect(await listAllIds(owner, '/chats', { search: 'umbrella' })).toEqual([oldChat.id]);
  });

  it('finds an outgoing message once it is sent', async ({ server, owner, channel, chat }) => {
    await fillRecentChats(server, chat);
    const oldChat = await createChat(server, channel, { chat: OLD_CHAT });
    await server.database.insert(messages).values({
      businessId: oldChat.businessId,
      chatId: oldChat.id,
      sender: 'staff',
      status: 'pending',
      body: 'We found your umbrella',
      createdAt: OLD_CHAT.lastMessageAt,
    });

    await server.database
      .update(messages)
      .set({ status: 'sent' })
      .where(eq(messages.chatId, oldChat.id));

    expect(await listAllIds(owner, '/chats', { search: 'umbrella' })).toEqual([oldChat.id]);
  });

  it('continues a scan with the older matches from the index', async ({
    server,
    owner,
    channel,
    chat,
  }) => {
    await fillRecentChats(server, chat, MAX_SCAN_CHAT_COUNT);
    for (let index = 0; index < MIN_SAMPLE_MATCH_COUNT; index++) {
      await insertCustomerMessage(server, await createChat(server, channel), 'Bring an umbrella');
    }
    const oldChat = await createChat(server, channel, { chat: OLD_CHAT });
    await insertCustomerMessage(server, oldChat, 'I left my umbrella');

    const ids = await listAllIds(owner, '/chats', { search: 'umbrella' });

    expect(ids.slice(MIN_SAMPLE_MATCH_COUNT)).toEqual([oldChat.id]);
  });

  it('finds a two-letter name beyond the recent chats', async ({
    server,
    owner,
    channel,
    chat,
  }) => {
    await fillRecentChats(server, chat);
    const oldChat = await createChat(server, channel, { customer: { name: 'Wu' }, chat: OLD_CHAT });

    expect(await listAllIds(owner, '/chats', { search: 'wu' })).toEqual([oldChat.id]);
  });

  it('pages through matches beyond the sample without a gap or a repeat', async ({
    server,
    owner,
    channel,
    chat,
  }) => {
    const otherChat = await createChat(server, channel, { customer: { name: 'Tom Becker' } });
    await fillRecentChats(server, chat);
    await fillRecentChats(server, otherChat);

    const ids = await listAllIds(owner, '/chats', { search: 'becker', limit: 70 });

    expect(ids).toHaveLength(SAMPLE_CHAT_COUNT + 1);
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('leaves no search keys in the pending list after the merge task', async ({ server, chat }) => {
    await insertCustomerMessage(server, chat, 'I left my umbrella');

    await server.runPeriodicTasks([mergeSearchKeysTask]);

    const { rows } = await server.database.execute(
      sql`select gin_clean_pending_list('messages_search_index')::integer as page_count`,
    );
    expect(rows).toEqual([{ page_count: 0 }]);
  });

  it('lists every chat for a blank search', async ({ owner, chat }) => {
    expect(await listAllIds(owner, '/chats', { search: '  ' })).toEqual([chat.id]);
  });
});
