import { eq, getTableColumns } from 'drizzle-orm';
import type { ChannelKind } from '../src/adapters/messengers/messenger.ts';
import { getOnlyRow } from '../src/db/queries.ts';
import { channels, type Channel } from '../src/db/schema/channels.ts';
import { chats } from '../src/db/schema/chats.ts';
import { messages, type Message } from '../src/db/schema/messages.ts';
import { connectChannel, createChat, type TestChat } from './chats.ts';
import type { TestMember } from './members.ts';
import { sendStaffMessage } from './messages.ts';
import type { TestServer } from './test-server.ts';

export async function createChatOnNewChannel(
  server: TestServer,
  { businessId }: TestMember,
  kind: ChannelKind,
): Promise<TestChat> {
  return createChat(server, await connectChannel(server, businessId, kind));
}

export async function loadOnlyChannel({ database }: TestServer): Promise<Channel> {
  return getOnlyRow(await database.select().from(channels));
}

export function loadChannelMessages(
  { database }: TestServer,
  channel: Channel,
): Promise<Message[]> {
  return database
    .select(getTableColumns(messages))
    .from(messages)
    .innerJoin(chats, eq(chats.id, messages.chatId))
    .where(eq(chats.channelId, channel.id))
    .orderBy(messages.sequence);
}

/** Sends a staff message and returns its row once the send has ended. */
export async function sendStaffText(
  server: TestServer,
  member: TestMember,
  chat: TestChat,
  body = 'See you at 3',
): Promise<Message> {
  const messageId = await sendStaffMessage(server, member, chat, { body });
  return getOnlyRow(
    await server.database.select().from(messages).where(eq(messages.id, messageId)),
  );
}
