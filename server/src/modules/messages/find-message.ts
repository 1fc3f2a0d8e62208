import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { channels, type Channel } from '../../db/schema/channels.ts';
import { chats, type Chat } from '../../db/schema/chats.ts';
import { messages, type Message } from '../../db/schema/messages.ts';
import { createNotFoundError } from '../../http/api-error.ts';

export interface ChatWithChannel {
  chat: Chat;
  channel: Channel;
}

export async function getChatWithChannel(
  database: Database,
  businessId: string,
  chatId: string,
): Promise<ChatWithChannel> {
  const [row] = await database
    .select({ chat: chats, channel: channels })
    .from(chats)
    .innerJoin(channels, eq(channels.id, chats.channelId))
    .where(and(eq(chats.id, chatId), eq(chats.businessId, businessId)));
  if (!row) throw createNotFoundError();
  return row;
}

export async function getBusinessMessage(
  database: Database,
  businessId: string,
  messageId: string,
): Promise<Message> {
  const [message] = await database
    .select()
    .from(messages)
    .where(and(eq(messages.id, messageId), eq(messages.businessId, businessId)));
  if (!message) throw createNotFoundError();
  return message;
}
